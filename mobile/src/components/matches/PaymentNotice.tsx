/** Asks the Challenger for a card when theirs has failed, and keeps the Slicer informed. */
import type { Match } from '@tamis/shared/api/matches';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenPaymentSheet } from '../payment/PaymentSheetProvider';
import { Notice } from '../ui';
import { moneyPhaseOf } from './phase';

function troubleOf(match: Match): 'draft' | 'beforeMatch' | 'afterMatch' | 'unsettled' | undefined {
  if (match.state === 'draft') return 'draft';
  const money = moneyPhaseOf(match);
  if (money === 'unsettled') return money;
  if (money === 'uncharged' || !['renewal_refused', 'lapsed'].includes(match.funding))
    return undefined;
  return match.state === 'accepted' ? 'beforeMatch' : 'afterMatch';
}

export function PaymentNotice({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation('matches');
  const openPaymentSheet = useOpenPaymentSheet();
  const trouble = troubleOf(match);
  if (!trouble) return null;
  if (!match.actions.includes('authorize')) {
    const text = t('payment.partner', { name: match.partner.displayName });
    return <Notice tone="warning" icon="card" text={text} />;
  }

  return (
    <Notice
      tone="warning"
      icon="card"
      text={t(`payment.${trouble}`)}
      action={{
        label: t(trouble === 'unsettled' ? 'payment.settle' : 'payment.giveCard'),
        writes: true,
        onPress: () => openPaymentSheet({ match }),
      }}
    />
  );
}
