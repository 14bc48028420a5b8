/** Asks the partner to call an accepted match off, with no fee. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMatchCommand } from '../../hooks/useMatchCommand';
import { Dialog } from '../ui';
import type { MatchDialogProps } from './dialogProps';

export function CallOffDialog({ match, onClose, onSent }: MatchDialogProps): ReactNode {
  const { t } = useTranslation('matches');
  const changeRequest = useMatchCommand('POST /matches/:id/change', match, onSent);
  return (
    <Dialog
      visible
      title={t('change.callOffTitle')}
      body={t('change.callOffBody', { name: match.partner.displayName })}
      error={changeRequest.failure.error}
      confirm={{
        label: t('change.askCallOff'),
        writes: true,
        busy: changeRequest.busy,
        onPress: () => changeRequest.send({ kind: 'call_off' }),
      }}
      dismissLabel={t('cancelling.match.keep')}
      onClose={onClose}
    />
  );
}
