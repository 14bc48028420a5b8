/** Reminds the partner, or counts down to when that is allowed again. */
import type { Match } from '@tamis/shared/api/matches';
import { HOUR, MINUTE, SECOND } from '@tamis/shared/constants/durations';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMatchCommand } from '../../hooks/useMatchCommand';
import { useNow } from '../../hooks/useNow';
import { Button, Dialog, type ButtonProps } from '../ui';

type Props = { match: Match } & Pick<ButtonProps, 'small' | 'style'>;

/** "11 h 59", "42 min" or "9 s", which read the same in both languages. */
function formatWait(wait: number): string {
  if (wait < MINUTE) return `${Math.ceil(wait / SECOND)}\u00a0s`;
  const minutes = Math.floor((wait % HOUR) / MINUTE);
  if (wait < HOUR) return `${minutes}\u00a0min`;
  return `${Math.floor(wait / HOUR)}\u00a0h\u00a0${String(minutes).padStart(2, '0')}`;
}

export function RemindButton({ match, ...look }: Props): ReactNode {
  const { t } = useTranslation(['matches', 'common']);
  // Keeps the dialog open during a retry: iOS cannot present it again while it is being dismissed.
  const [retriedError, setRetriedError] = useState<Error>();
  const remind = useMatchCommand('POST /matches/:id/remind', match, () =>
    setRetriedError(undefined),
  );
  const { nextReminderAt } = match;
  const now = useNow(nextReminderAt ? SECOND : MINUTE);
  if (!nextReminderAt && !match.actions.includes('remind')) return null;

  const wait = nextReminderAt ? Date.parse(nextReminderAt) - now : 0;
  const words = { wait: formatWait(wait) };
  const error = remind.failure.error ?? retriedError;

  function retryReminder(): void {
    setRetriedError(error);
    remind.send();
  }

  function closeDialog(): void {
    setRetriedError(undefined);
    remind.reset();
  }

  return (
    <>
      <Button
        {...look}
        writes
        variant="soft"
        label={wait > 0 ? t('countdown', words) : t('remind')}
        spokenLabel={wait > 0 ? t('remindIn', words) : undefined}
        disabled={wait > 0}
        busy={remind.busy}
        onPress={remind.send}
      />
      {error && wait <= 0 && (
        <Dialog
          visible
          title={t('remindFailed')}
          body={error.message}
          confirm={{ label: t('common:retry'), busy: remind.busy, onPress: retryReminder }}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
