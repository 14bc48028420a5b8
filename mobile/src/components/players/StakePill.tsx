/** What a match means for one's pocket: "You pay 10 €", "You earn 8.50 €" or "Free". */
import type { Quote } from '@tamis/shared/api/players';
import { formatPrice } from '@tamis/shared/utils/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/useLocale';
import { getStakeCents } from '../../utils/quote';
import { Pill } from '../ui';

export function StakePill({ quote }: { quote: Omit<Quote, 'steps'> }): ReactNode {
  const { t } = useTranslation();
  const amount = formatPrice(getStakeCents(quote), useLocale());
  if (quote.priceCents === 0) return <Pill tone="sky" label={t('stake.free')} />;
  if (quote.myRole === 'slicer') return <Pill tone="ball" label={t('stake.earn', { amount })} />;
  return <Pill tone="brand" label={t('stake.pay', { amount })} />;
}
