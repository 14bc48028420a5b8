/** The mark of a subscriber. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../ui';

export function SubscriberBadge(): ReactNode {
  return <Pill tone="ball" icon="star" label={useTranslation().t('subscriber')} />;
}
