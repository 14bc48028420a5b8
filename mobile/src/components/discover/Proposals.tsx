/** "For you": what automatic matchmaking proposes. */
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
import { ProposalCard } from './ProposalCard';

export function Proposals({ sport }: { sport: Sport }): ReactNode {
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
              <Hero eyebrow={t('proposals.eyebrow')} line={t('proposals.line')} />
              {items.map((proposal) => (
                <ProposalCard key={proposal.player.id} proposal={proposal} />
              ))}
            </>
          ) : (
            <NoPlayers sport={sport}>
              <EmptyState
                icon="sparkles-outline"
                title={t('proposals.empty')}
                help={t('proposals.emptyHelp')}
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
