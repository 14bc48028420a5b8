/** Asks the player to settle a charge that their bank refused. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/hooks';
import { PaymentSheet } from '../payment/PaymentSheet';
import { ErrorNotice, Notice } from '../ui';

export function UnsettledCharge({ matchId }: { matchId: string }): ReactNode {
  const { t } = useTranslation('wallet');
  const [paying, setPaying] = useState(false);
  const match = useApiQuery('GET /matches/:id', { params: { id: matchId } });
  const close = (): void => setPaying(false);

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
          busy: paying && match.isLoading,
          onPress: () => setPaying(true),
        }}
      />
      {match.data ? (
        <PaymentSheet match={match.data} visible={paying} onClose={close} onAuthorized={close} />
      ) : (
        paying && <ErrorNotice error={match.error} onRetry={() => void match.refetch()} />
      )}
    </>
  );
}
