/** What a match means for one's pocket: "You pay 10 €", "You earn 8.50 €" or "Free". */
import type { Quote } from '@tamis/shared/api/players';
import { formatPrice } from '@tamis/shared/utils/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/useReader';
import { Pill } from '../ui';

export function StakePill({
  quote: { myRole, priceCents, commissionCents },
}: {
  quote: Omit<Quote, 'steps'>;
}): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  if (priceCents === 0) return <Pill tone="sky" label={t('stake.free')} />;
  return myRole === 'slicer' ? (
    <Pill
      tone="ball"
      label={t('stake.earn', { amount: formatPrice(priceCents - commissionCents, locale) })}
    />
  ) : (
    <Pill tone="brand" label={t('stake.pay', { amount: formatPrice(priceCents, locale) })} />
  );
}
