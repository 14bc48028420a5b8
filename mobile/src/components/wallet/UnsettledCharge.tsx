/** Asks the player to settle a charge that their bank refused. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/hooks';
import { useOpenPaymentSheet } from '../payment/PaymentSheetProvider';
import { ErrorNotice, Notice } from '../ui';

export function UnsettledCharge({ matchId }: { matchId: string }): ReactNode {
  const { t } = useTranslation('wallet');
  const openPaymentSheet = useOpenPaymentSheet();
  const matchRequest = useApiMutation('GET /matches/:id', {
    onSuccess: (match) => openPaymentSheet({ match }),
  });

  return (
    <>
      <Notice
        tone="danger"
        icon="card"
        title={t('unsettled.title')}
        text={t('unsettled.help')}
        action={{
          label: t('unsettled.action'),
          writes: true,
          busy: matchRequest.isPending,
          onPress: () => matchRequest.mutate({ params: { id: matchId } }),
        }}
      />
      <ErrorNotice error={matchRequest.error} />
    </>
  );
}
