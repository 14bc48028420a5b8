/** Accept or Decline. A paying Challenger gives their card on the way. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMatchCommand } from '../../hooks/useMatchCommand';
import { useOpenPaymentSheet } from '../payment/PaymentSheetProvider';
import { Button, ErrorNotice } from '../ui';
import { ActionRow, inRow, type ActionProps } from './ActionRow';

export function AnswerActions({
  match,
  small,
  onAccepted,
}: ActionProps & { onAccepted?: () => void }): ReactNode {
  const { t } = useTranslation('matches');
  const openPaymentSheet = useOpenPaymentSheet();
  const accept = useMatchCommand('POST /matches/:id/accept', match, onAccepted);
  const decline = useMatchCommand('POST /matches/:id/decline', match);

  return (
    <>
      <ErrorNotice {...(decline.failure.error ? decline : accept).failure} />
      <ActionRow small={small}>
        <Button
          {...inRow(small)}
          writes
          variant="soft"
          label={t('decline')}
          busy={decline.busy}
          disabled={accept.busy}
          onPress={decline.send}
        />
        <Button
          {...inRow(small)}
          writes
          label={t('accept')}
          busy={accept.busy}
          disabled={decline.busy}
          onPress={() => {
            decline.reset();
            if (match.actions.includes('authorize'))
              openPaymentSheet({ match, onAuthorized: accept.send });
            else accept.send();
          }}
        />
      </ActionRow>
    </>
  );
}
