/** A subscriber's price in each sport that they play. */
import type { Subscription } from '@tamis/shared/api/subscription';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../contexts/MeContext';
import { RowGroup } from '../ui';
import { PriceRow } from './PriceRow';

export function PriceList({ prices }: Pick<Subscription, 'prices'>): ReactNode {
  const { t } = useTranslation('subscription');
  return (
    <RowGroup label={t('prices.title')}>
      {useMe().levels.map((level) => (
        <PriceRow
          key={level.sport}
          level={level}
          savedCents={prices.find(({ sport }) => sport === level.sport)?.amountCents}
        />
      ))}
    </RowGroup>
  );
}
