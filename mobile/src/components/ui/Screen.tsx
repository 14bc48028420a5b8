/** The frame of a screen: the evergreen header, then content kept clear of bars and keyboard. */
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '../../constants/theme';
import { goBack } from '../../utils/navigation';
import { ConnectionStrip } from './ConnectionStrip';
import { Column, Row } from './Flex';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useBottomInset } from './useBottomInset';
import { usePullToRefresh } from './usePullToRefresh';

interface Props {
  /** Words, or a control that takes their place. */
  title: ReactNode;
  /** Shows a back arrow, which leaves the screen unless given something else to do. */
  back?: boolean | (() => void);
  right?: ReactNode;
  /** Pinned under the content, above the keyboard. */
  footer?: ReactNode;
  /** The content fills the screen and scrolls by itself, as a list or a map does. */
  fixed?: boolean;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  title,
  back,
  right,
  footer,
  fixed,
  onRefresh,
  scrollRef,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const refreshControl = usePullToRefresh(onRefresh);

  return (
    <KeyboardAvoidingView behavior="padding" role="main" style={styles.screen}>
      <View style={[styles.header, { paddingTop: top }]}>
        <Row gap="none" style={styles.bar}>
          {back ? (
            <IconButton
              icon="chevron-back"
              color="onBar"
              label={t('back')}
              onPress={back === true ? goBack : back}
            />
          ) : (
            <View style={styles.gutter} />
          )}
          <Row grow>
            {typeof title === 'string' ? (
              <Text variant="name" weight="bold" color="onBar" role="heading" numberOfLines={2}>
                {title}
              </Text>
            ) : (
              title
            )}
          </Row>
          {right}
        </Row>
      </View>
      <ConnectionStrip />
      {fixed ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <FormScrollView
          ref={scrollRef}
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, !footer && { paddingBottom: bottom + space.md }]}
        >
          {children}
        </FormScrollView>
      )}
      {footer ? (
        <Column style={[styles.footer, { paddingBottom: bottom + space.ms }]}>{footer}</Column>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { zIndex: 1, backgroundColor: colors.bar, boxShadow: '0 4px 12px rgba(0, 0, 0, 0.18)' },
  bar: { minHeight: 56, paddingHorizontal: space.xs },
  gutter: { width: space.ms },
  fill: { flex: 1 },
  content: { gap: space.ms, padding: space.md },
  footer: {
    paddingHorizontal: space.md,
    paddingTop: space.ms,
    borderTopWidth: 1,
    borderTopColor: colors.faintLine,
    backgroundColor: colors.card,
  },
}));
