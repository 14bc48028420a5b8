/** Proposes another time for an accepted match. */
import type { Match } from '@tamis/shared/api/matches';
import { formatDayAndTime } from '@tamis/shared/utils/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/hooks';
import { useMatchCommand } from '../../hooks/useMatchCommand';
import { useReader } from '../../hooks/useReader';
import { StartPicker } from '../composer/StartPicker';
import { Button, Chip, ChipStrip, Column, ErrorNotice, Sheet, Text } from '../ui';

const SHARED_TIMES_SHOWN = 8;

export interface RequestProps {
  match: Match;
  onClose: () => void;
  onSent: () => void;
}

export function MoveSheet({ match, onClose, onSent }: RequestProps): ReactNode {
  const { t } = useTranslation('matches');
  const reader = useReader();
  const [startAt, setStartAt] = useState<string>();
  const ask = useMatchCommand('POST /matches/:id/change', match, onSent);
  const times = useApiQuery('GET /players/:id/times', { params: { id: match.partner.id } });
  const shared = (times.data?.items ?? [])
    .filter((time) => time.durationMin >= match.durationMin)
    .slice(0, SHARED_TIMES_SHOWN);

  return (
    <Sheet
      visible
      title={t('change.move')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={ask.failure.error} />
          <Button
            writes
            label={
              startAt
                ? t('change.propose', { time: formatDayAndTime(startAt, reader) })
                : t('change.pickTime')
            }
            disabled={!startAt}
            busy={ask.busy}
            onPress={() => startAt && ask.send({ kind: 'reschedule', startAt })}
          />
        </>
      }
    >
      <Text color="second">
        {t('change.moveBody', {
          name: match.partner.displayName,
          time: formatDayAndTime(match.startAt, reader),
        })}
      </Text>
      {shared.length > 0 && (
        <Column gap="none">
          <Text variant="label">{t('change.bothFree')}</Text>
          <ChipStrip>
            {shared.map((time) => (
              <Chip
                key={time.startAt}
                label={formatDayAndTime(time.startAt, reader)}
                selected={time.startAt === startAt}
                onPress={() => setStartAt(time.startAt)}
              />
            ))}
          </ChipStrip>
        </Column>
      )}
      <StartPicker value={startAt} onChange={setStartAt} />
    </Sheet>
  );
}
