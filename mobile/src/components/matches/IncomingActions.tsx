/** Accept or Decline. A paying Challenger gives their card on the way. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMatchCommand } from '../../hooks/useMatchCommand';
import { useOpenPaymentSheet } from '../payment/PaymentSheetProvider';
import { AcceptDeclineButtons } from './AcceptDeclineButtons';
import type { ActionProps } from './ActionRow';

export function IncomingActions({
  match,
  small,
  onAccepted,
}: ActionProps & { onAccepted?: () => void }): ReactNode {
  const { t } = useTranslation('matches');
  const openPaymentSheet = useOpenPaymentSheet();
  const accept = useMatchCommand('POST /matches/:id/accept', match, onAccepted);
  const decline = useMatchCommand('POST /matches/:id/decline', match);

  function acceptChallenge(): void {
    if (match.actions.includes('authorize')) openPaymentSheet({ match, onAuthorized: accept.send });
    else accept.send();
  }

  return (
    <AcceptDeclineButtons
      small={small}
      accept={{ label: t('accept'), command: accept, onPress: acceptChallenge }}
      decline={{ label: t('decline'), command: decline, onPress: decline.send }}
    />
  );
}
