/** Says what cancelling costs before it is done, and offers the free way out when there is one. */
import type { Match } from '@tamis/shared/api/matches';
import { formatPrice } from '@tamis/shared/utils/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/useLocale';
import { useMatchCommand } from '../../hooks/useMatchCommand';
import { Dialog, Notice } from '../ui';

export function CancelDialog({ match, onClose }: { match: Match; onClose: () => void }): ReactNode {
  const { t } = useTranslation('matches');
  const cancel = useMatchCommand('POST /matches/:id/cancel', match, onClose);
  const ask = useMatchCommand('POST /matches/:id/change', match, onClose);

  const { cancelFeeCents, cancelIsLate } = match;
  const words = { name: match.partner.displayName, fee: formatPrice(cancelFeeCents, useLocale()) };
  const subject = match.state === 'accepted' ? 'match' : 'challenge';
  const cost = cancelFeeCents > 0 ? 'fee' : cancelIsLate ? 'late' : 'free';

  return (
    <Dialog
      visible
      title={t(`cancelling.${subject}.title`)}
      body={t(`cancelling.${cost}`, words)}
      error={cancel.failure.error ?? ask.failure.error}
      confirm={{
        label: cost === 'fee' ? t('cancelling.pay', words) : t(`cancelling.${subject}.confirm`),
        variant: 'danger',
        writes: true,
        busy: cancel.busy,
        onPress: () => cancel.send({ expectedFeeCents: cancelFeeCents }),
      }}
      dismissLabel={t(`cancelling.${subject}.keep`)}
      onClose={onClose}
    >
      {cancelIsLate && match.actions.includes('change') && (
        <Notice
          icon="rainy"
          text={t('cancelling.instead', words)}
          action={{
            label: t('change.askCallOff'),
            writes: true,
            busy: ask.busy,
            onPress: () => ask.send({ kind: 'call_off' }),
          }}
        />
      )}
    </Dialog>
  );
}
