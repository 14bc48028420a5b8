/** Proposes another time for an accepted match. */
import { formatDayAndTime } from '@tamis/shared/utils/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMatchCommand } from '../../hooks/useMatchCommand';
import { useReader } from '../../hooks/useReader';
import { SharedTimePicker } from '../composer/SharedTimePicker';
import { StartPicker } from '../composer/StartPicker';
import { Button, ErrorNotice, Sheet, Text } from '../ui';
import type { MatchDialogProps } from './dialogProps';

export function RescheduleSheet({ match, onClose, onSent }: MatchDialogProps): ReactNode {
  const { t } = useTranslation(['matches', 'composer']);
  const reader = useReader();
  const [startAt, setStartAt] = useState<string>();
  const changeRequest = useMatchCommand('POST /matches/:id/change', match, onSent);

  return (
    <Sheet
      visible
      title={t('change.move')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={changeRequest.failure.error} />
          <Button
            writes
            label={
              startAt
                ? t('change.propose', { time: formatDayAndTime(startAt, reader) })
                : t('composer:pickTime')
            }
            disabled={!startAt}
            busy={changeRequest.busy}
            onPress={() => startAt && changeRequest.send({ kind: 'reschedule', startAt })}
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
      <SharedTimePicker
        playerId={match.partner.id}
        requiredDurationMin={match.durationMin}
        value={startAt}
        onSelect={(time) => setStartAt(time.startAt)}
      />
      <StartPicker value={startAt} onChange={setStartAt} />
    </Sheet>
  );
}
