/** The Slicer reports that the Challenger never came. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMatchCommand } from '../../hooks/useMatchCommand';
import { Dialog } from '../ui';
import type { MatchDialogProps } from './dialogProps';

export function NoShowDialog({ match, onClose, onSent }: MatchDialogProps): ReactNode {
  const { t } = useTranslation('matches');
  const report = useMatchCommand('POST /matches/:id/no-show', match, onSent);
  return (
    <Dialog
      visible
      title={t('noShow.title')}
      body={t(match.priceCents > 0 ? 'noShow.paid' : 'noShow.free', {
        name: match.partner.displayName,
      })}
      error={report.failure.error}
      confirm={{
        label: t('noShow.confirm'),
        variant: 'danger',
        writes: true,
        busy: report.busy,
        onPress: report.send,
      }}
      onClose={onClose}
    />
  );
}
