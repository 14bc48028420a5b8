/** The evergreen bar of tabs, with counts for what awaits the player. */
import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiQuery } from '../../api/hooks';
import { gradients, space, themedStyles } from '../../constants/theme';
import { Count, Icon, Row, Text, Touchable } from '../ui';

const TABS = [
  { route: 'index', name: 'discover', icon: 'compass' },
  { route: 'matches', name: 'matches', icon: 'tennisball' },
  { route: 'chats', name: 'chats', icon: 'chatbubbles' },
  { route: 'wallet', name: 'wallet', icon: 'wallet' },
  { route: 'settings', name: 'settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const counts: Partial<Record<string, number>> = {
    matches: useApiQuery('GET /matches/waiting', {}).data?.count,
    chats: useApiQuery('GET /chats/unread', {}).data?.count,
  };

  return (
    <View role="navigation" style={styles.backdrop}>
      <LinearGradient
        colors={gradients.tabBar}
        style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}
      >
        <Row role="tablist" gap="none">
          {TABS.map(({ route, name, icon }) => {
            const selected = state.routes[state.index]?.name === route;
            const ink = selected ? 'mint' : 'onBarIdle';
            const [tab, count] = [t(`tabs.${name}`), counts[name] ?? 0];
            return (
              <Touchable
                key={route}
                role="tab"
                aria-selected={selected}
                aria-label={count ? t('tabs.waiting', { tab, count }) : tab}
                onPress={() => navigation.navigate(route)}
                style={styles.tab}
              >
                <Icon name={icon} size={24} color={ink} />
                <Text
                  variant="micro"
                  color={ink}
                  numberOfLines={1}
                  allowFontScaling={false}
                  style={styles.label}
                >
                  {tab}
                </Text>
                <View style={styles.count}>
                  <Count value={count} color="danger" />
                </View>
              </Touchable>
            );
          })}
        </Row>
      </LinearGradient>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { backgroundColor: colors.page },
  bar: { paddingTop: space.sm, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  label: { textTransform: 'uppercase', letterSpacing: 0.1 },
  count: { position: 'absolute', top: -2, left: '50%', marginLeft: 6 },
}));
