/** Hands an accepted match to the phone's calendar, or to a friend. */
import type { Match } from '@tamis/shared/api/matches';
import { sportName } from '@tamis/shared/utils/sports';
import { formatDay } from '@tamis/shared/utils/time';
import { useMutation } from '@tanstack/react-query';
import { createURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/RuntimeContext';
import { useReader } from '../../hooks/useReader';
import { ErrorNotice, LinkRow, RowGroup } from '../ui';
import { endOf, formatHours } from './phase';

export function GetReady({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation('matches');
  const reader = useReader();
  const services = useServices();
  const handOver = useMutation({ mutationFn: (task: () => Promise<void>) => task() });
  const title = t('ready.event', {
    sport: sportName(match.sport, reader.locale),
    name: match.partner.displayName,
  });

  function addToCalendar(): Promise<void> {
    return services.addToCalendar({
      title,
      startDate: new Date(match.startAt),
      endDate: endOf(match),
      location: match.venueNote ?? undefined,
      notes: `${t('ready.signature')}\n${createURL(`match/${match.id}`)}`,
    });
  }

  function share(): Promise<void> {
    const when = `${formatDay(match.startAt, reader)}, ${formatHours(match, reader)}`;
    return services.shareText(
      [title, when, match.venueNote, t('ready.signature')].filter(Boolean).join('\n'),
    );
  }

  return (
    <>
      <RowGroup label={t('ready.title')}>
        <LinkRow
          icon="calendar"
          title={t('ready.calendar')}
          onPress={() => handOver.mutate(addToCalendar)}
        />
        <LinkRow
          icon="share-social"
          title={t('ready.share')}
          help={t('ready.shareHelp')}
          onPress={() => handOver.mutate(share)}
        />
      </RowGroup>
      <ErrorNotice error={handOver.error} />
    </>
  );
}
