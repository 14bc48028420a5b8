/** A question that needs an answer before going on. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { radius, space, themedStyles } from '../../constants/theme';
import { Button, type ButtonProps } from './Button';
import { Column } from './Flex';
import { ErrorNotice } from './Notice';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';

interface Props extends OverlayProps {
  body: string;
  confirm: ButtonProps;
  dismissLabel?: string;
  error?: unknown;
}

export function Dialog({
  body,
  confirm,
  dismissLabel,
  error,
  children,
  ...overlay
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Overlay {...overlay} layout={styles.layout}>
      <ScrollView
        style={styles.dialog}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        bounces={false}
      >
        <Text variant="title" role="heading">
          {overlay.title}
        </Text>
        <Text color="second">{body}</Text>
        {children}
        <ErrorNotice error={error} />
        <Column style={styles.actions}>
          <Button {...confirm} />
          <Button variant="soft" label={dismissLabel ?? t('cancel')} onPress={overlay.onClose} />
        </Column>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  layout: { justifyContent: 'center', paddingHorizontal: space.lg, paddingBottom: space.xxl },
  dialog: {
    flexGrow: 0,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  actions: { marginTop: space.xs },
  content: { gap: space.ms, padding: space.lg },
}));
