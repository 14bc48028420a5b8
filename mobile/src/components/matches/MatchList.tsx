/** One section of a player's matches. */
import type { Match, MatchSection } from '@tamis/shared/api/matches';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshTopics } from '../../api/cache';
import { usePagedQuery } from '../../api/hooks';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useFreshMatches } from '../../hooks/useFreshMatches';
import { EmptyState, PagedList, type IconName } from '../ui';
import { MatchCard } from './MatchCard';

const ICONS: Record<MatchSection, IconName> = {
  incoming: 'mail-open-outline',
  upcoming: 'calendar-outline',
  past: 'tennisball-outline',
};

const idOf = (match: Match): string => match.id;

interface Props {
  section: MatchSection;
  onAccepted: () => void;
}

export function MatchList({ section, onAccepted }: Props): ReactNode {
  const { t } = useTranslation('matches');
  const { cache } = useRuntime();
  const query = usePagedQuery('GET /matches', { query: { section } });
  useFreshMatches(query.data);

  return (
    <PagedList
      query={query}
      keyOf={idOf}
      renderItem={(match) => <MatchCard match={match} onAccepted={onAccepted} />}
      onRefresh={() => refreshTopics(cache, ['matches'])}
      empty={
        <EmptyState
          icon={ICONS[section]}
          title={t(`empty.${section}.title`)}
          help={t(`empty.${section}.help`)}
          action={{ label: t('empty.action'), onPress: () => router.navigate('/') }}
        />
      }
    />
  );
}
