/** A panel at the bottom of the screen, with content that scrolls and a pinned footer. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, themedStyles } from '../../constants/theme';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { Column, Row } from './Flex';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';

export function Sheet({
  footer,
  children,
  ...overlay
}: OverlayProps & { footer?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = (useKeyboardVisible() ? 0 : bottom) + space.md;

  return (
    <Overlay {...overlay} layout={styles.layout}>
      <View style={[styles.sheet, { paddingBottom }]}>
        <Row style={styles.head}>
          <Text variant="heading" role="heading" style={styles.title}>
            {overlay.title}
          </Text>
          <IconButton icon="close" color="muted" label={t('close')} onPress={overlay.onClose} />
        </Row>
        <FormScrollView contentContainerStyle={styles.part}>{children}</FormScrollView>
        {footer ? <Column style={styles.footer}>{footer}</Column> : null}
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  layout: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
  },
  head: { paddingTop: space.sm, paddingLeft: space.md, paddingRight: space.xs },
  title: { flex: 1, paddingVertical: space.sm },
  part: {
    gap: space.ms,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: space.ms,
  },
  footer: {
    paddingHorizontal: space.md,
    paddingTop: space.ms,
    borderTopWidth: 1,
    borderTopColor: colors.faintLine,
  },
}));
