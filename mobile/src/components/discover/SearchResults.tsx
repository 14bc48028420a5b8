/** The players that a search finds, as a list or on the map. One query feeds both. */
import type { Candidate } from '@tamis/shared/api/search';
import type { Sport } from '@tamis/shared/constants/sports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePagedQuery } from '../../api/hooks';
import { space } from '../../constants/theme';
import { useMe } from '../../contexts/MeContext';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { PlayerCard } from '../players/PlayerCard';
import { EmptyState, PagedList, Text } from '../ui';
import { isFiltered, type Filters } from './filters';
import { MorePlayers } from './MorePlayers';
import { NoPlayers } from './NoPlayers';
import { PausedNotice } from './PausedNotice';
import { PlayerMap } from './PlayerMap';

interface Props {
  sport: Sport;
  filters: Filters;
  onMap: boolean;
  onClearFilters: () => void;
}

const idOf = ({ id }: Candidate): string => id;

export function SearchResults({ sport, filters, onMap, onClearFilters }: Props): ReactNode {
  const { t } = useTranslation('discover');
  const { home, radiusKm } = useMe();
  const query = usePagedQuery('GET /discover', { query: { sport, ...filters } });
  useRefreshOnReturn('GET /discover');

  if (onMap && home && query.data?.length) {
    const area = { ...home, radiusKm: Math.min(radiusKm, filters.maxKm ?? radiusKm) };
    return <PlayerMap key={JSON.stringify(area)} area={area} query={query} />;
  }

  return (
    <PagedList
      // Other filters make another list, which starts from its top.
      key={JSON.stringify(filters)}
      query={query}
      keyOf={idOf}
      renderItem={(player) => <PlayerCard player={player} weekday={filters.weekday} />}
      header={<PausedNotice />}
      empty={
        <NoPlayers sport={sport}>
          <EmptyState
            icon="funnel-outline"
            title={t('filters.noMatch')}
            help={t('filters.noMatchHelp')}
            action={{ label: t('filters.clear'), onPress: onClearFilters }}
          />
        </NoPlayers>
      }
      footer={
        query.data?.length && !isFiltered(filters) ? (
          <>
            <Text variant="tag" color="muted" center style={styles.end}>
              {t('more.everyone', { km: radiusKm })}
            </Text>
            <MorePlayers sport={sport} />
          </>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ end: { paddingVertical: space.sm } });
