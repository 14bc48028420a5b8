/** The rows that reschedule or call off an accepted match, or report the partner. */
import type { Match } from '@tamis/shared/api/matches';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOffline } from '../../hooks/useOffline';
import { CancelAndReport } from '../safety/CancelAndReport';
import { LinkRow, RowGroup } from '../ui';
import { CallOffDialog } from './CallOffDialog';
import type { MatchDialogProps } from './dialogProps';
import { NoShowDialog } from './NoShowDialog';
import { RescheduleSheet } from './RescheduleSheet';

const OPTIONS = [
  { dialog: 'move', action: 'change', icon: 'swap-horizontal', tone: 'brand' },
  { dialog: 'callOff', action: 'change', icon: 'rainy', tone: 'brand' },
  { dialog: 'noShow', action: 'no_show', icon: 'person-remove', tone: 'warning' },
  { dialog: 'report', action: 'cancel', icon: 'flag', tone: 'danger' },
] as const;

export function PlanChangeRows({ match, onSent }: { match: Match; onSent: () => void }): ReactNode {
  const { t } = useTranslation('matches');
  const offline = useOffline();
  const [openDialog, setOpenDialog] = useState<(typeof OPTIONS)[number]['dialog']>();
  const availableOptions = OPTIONS.filter(({ action }) => match.actions.includes(action));

  const onClose = (): void => setOpenDialog(undefined);
  const dialogProps: MatchDialogProps = {
    match,
    onClose,
    onSent() {
      onClose();
      onSent();
    },
  };

  return (
    <>
      {match.state === 'accepted' && (
        <RowGroup label={t('planChanges.title')}>
          {availableOptions.map(({ dialog, icon, tone }) => (
            <LinkRow
              key={dialog}
              icon={icon}
              tone={tone}
              title={t(`planChanges.${dialog}.title`)}
              help={t(`planChanges.${dialog}.help`)}
              disabled={offline}
              onPress={() => setOpenDialog(dialog)}
            />
          ))}
        </RowGroup>
      )}
      {openDialog === 'move' && <RescheduleSheet {...dialogProps} />}
      {openDialog === 'callOff' && <CallOffDialog {...dialogProps} />}
      {openDialog === 'noShow' && <NoShowDialog {...dialogProps} />}
      <CancelAndReport match={match} visible={openDialog === 'report'} onClose={onClose} />
    </>
  );
}
