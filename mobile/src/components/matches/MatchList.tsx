/** One section of a player's matches. */
import type { Match, MatchSection } from '@tamis/shared/api/matches';
import { formatDayAndTime } from '@tamis/shared/utils/time';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { refreshTopics } from '../../api/cache';
import { usePagedQuery } from '../../api/hooks';
import { space } from '../../constants/theme';
import { MatchErrorContext, type MatchError } from '../../contexts/MatchErrorContext';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useFreshMatches } from '../../hooks/useFreshMatches';
import { useReader } from '../../hooks/useReader';
import { EmptyState, Notice, PagedList, type IconName } from '../ui';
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
  const { t } = useTranslation(['matches', 'common']);
  const { cache } = useRuntime();
  const reader = useReader();
  const query = usePagedQuery('GET /matches', { query: { section } });
  useFreshMatches(query.data);
  const [lastError, setLastError] = useState<MatchError>();
  // A card shows its own error, but a rejected command often means that it has left this section.
  const isCardListed = query.data?.some(({ id }) => id === lastError?.match.id);

  return (
    <MatchErrorContext value={setLastError}>
      {lastError?.error.refused && !isCardListed && (
        <View style={styles.notice}>
          <Notice
            tone="danger"
            title={lastError.error.message}
            text={`${lastError.match.partner.displayName} · ${formatDayAndTime(lastError.match.startAt, reader)}`}
            action={{
              label: t('common:close'),
              variant: 'dangerOutline',
              onPress: () => setLastError(undefined),
            }}
          />
        </View>
      )}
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
            action={{ label: t('common:findPartner'), onPress: () => router.navigate('/') }}
          />
        }
      />
    </MatchErrorContext>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.md, paddingTop: space.sm },
});
