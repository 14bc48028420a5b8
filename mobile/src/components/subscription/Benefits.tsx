/** The three things that a subscription gives. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoRow, RowGroup } from '../ui';

const BENEFITS = [
  { name: 'commission', icon: 'wallet' },
  { name: 'price', icon: 'pricetag' },
  { name: 'listing', icon: 'star' },
] as const;

export function Benefits({ label }: { label?: string }): ReactNode {
  const { t } = useTranslation('subscription');
  return (
    <RowGroup label={label}>
      {BENEFITS.map(({ name, icon }) => (
        <InfoRow
          key={name}
          icon={icon}
          title={t(`benefits.${name}`)}
          help={t(`benefits.${name}Help`)}
        />
      ))}
    </RowGroup>
  );
}
