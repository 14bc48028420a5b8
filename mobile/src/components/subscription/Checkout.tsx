/** The button that buys the chosen plan, with what it commits to. */
import { formatAmount } from '@tamis/shared/utils/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../contexts/MeContext';
import { getActiveReceipt, useRedemption } from '../../hooks/useBilling';
import { useLocale } from '../../hooks/useLocale';
import type { PlanOffer } from '../../services/billing';
import { feelFailure, feelSuccess } from '../../utils/haptics';
import { Button, ErrorNotice, Text } from '../ui';

export function Checkout({ offer: { plan, priceCents } }: { offer: PlanOffer }): ReactNode {
  const { t } = useTranslation('subscription');
  const { id } = useMe();
  const amount = formatAmount(priceCents, useLocale());
  const purchase = useRedemption();

  function subscribe(): void {
    purchase
      .mutateAsync(async (billing) => {
        // A second try, after the server missed the first receipt, must not buy again.
        const activeReceipt = await getActiveReceipt(billing);
        return activeReceipt ?? billing.purchase(plan, id);
      })
      .then((bought) => bought && feelSuccess(), feelFailure);
  }

  return (
    <>
      <ErrorNotice error={purchase.error} />
      <Button writes label={t('subscribe')} busy={purchase.isPending} onPress={subscribe} />
      <Text variant="caption" color="second" center>
        {t('commitment', { amount, every: t(`every.${plan}`) })}
      </Text>
    </>
  );
}
