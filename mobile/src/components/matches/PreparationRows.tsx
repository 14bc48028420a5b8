/** The rows that add an accepted match to the calendar and share its details. */
import type { Match } from '@tamis/shared/api/matches';
import { sportName } from '@tamis/shared/utils/sports';
import { formatDay } from '@tamis/shared/utils/time';
import { useMutation } from '@tanstack/react-query';
import { createURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/RuntimeContext';
import { useReader } from '../../hooks/useReader';
import { formatTimeRange, getEndTime } from '../../utils/matchTime';
import { ErrorNotice, LinkRow, RowGroup } from '../ui';

export function PreparationRows({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation('matches');
  const reader = useReader();
  const services = useServices();
  const systemSheet = useMutation({ mutationFn: (task: () => Promise<void>) => task() });
  const title = t('preparation.event', {
    sport: sportName(match.sport, reader.locale),
    name: match.partner.displayName,
  });

  function addToCalendar(): Promise<void> {
    return services.addToCalendar({
      title,
      startDate: new Date(match.startAt),
      endDate: getEndTime(match),
      location: match.venueNote ?? undefined,
      notes: `${t('preparation.signature')}\n${createURL(`match/${match.id}`)}`,
    });
  }

  function shareMatch(): Promise<void> {
    const when = `${formatDay(match.startAt, reader)}, ${formatTimeRange(match, reader)}`;
    return services.shareText(
      [title, when, match.venueNote, t('preparation.signature')].filter(Boolean).join('\n'),
    );
  }

  return (
    <>
      <RowGroup label={t('preparation.title')}>
        <LinkRow
          icon="calendar"
          title={t('preparation.calendar')}
          onPress={() => systemSheet.mutate(addToCalendar)}
        />
        <LinkRow
          icon="share-social"
          title={t('preparation.share')}
          help={t('preparation.shareHelp')}
          onPress={() => systemSheet.mutate(shareMatch)}
        />
      </RowGroup>
      <ErrorNotice error={systemSheet.error} />
    </>
  );
}
