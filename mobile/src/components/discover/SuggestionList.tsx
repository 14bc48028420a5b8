/** "For you": the suggestions of automatic matchmaking. */
import type { Sport } from '@tamis/shared/constants/sports';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useApiQuery } from '../../api/hooks';
import { space } from '../../constants/theme';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { EmptyState, Hero, Loaded } from '../ui';
import { usePullToRefresh } from '../ui/usePullToRefresh';
import { NoPlayers } from './NoPlayers';
import { PausedNotice } from './PausedNotice';
import { SuggestionCard } from './SuggestionCard';

export function SuggestionList({ sport }: { sport: Sport }): ReactNode {
  const { t } = useTranslation('discover');
  const query = useApiQuery('GET /suggestions', { query: { sport } });
  const refreshControl = usePullToRefresh(query.refetch);
  useRefreshOnReturn('GET /suggestions');

  return (
    <ScrollView
      tabIndex={0}
      refreshControl={refreshControl}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      <PausedNotice />
      <Loaded query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <>
              <Hero eyebrow={t('suggestions.eyebrow')} line={t('suggestions.line')} />
              {items.map((suggestion) => (
                <SuggestionCard key={suggestion.player.id} suggestion={suggestion} />
              ))}
            </>
          ) : (
            <NoPlayers sport={sport}>
              <EmptyState
                icon="sparkles-outline"
                title={t('suggestions.empty')}
                help={t('suggestions.emptyHelp')}
                action={{
                  label: t('empty.addSlots'),
                  onPress: () => router.navigate('/settings/availability'),
                }}
              />
            </NoPlayers>
          )
        }
      </Loaded>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: space.ms },
  content: { gap: space.ms, paddingHorizontal: space.md, paddingBottom: space.md },
});
