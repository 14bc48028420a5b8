/** The Subscription screen of a subscriber. */
import type { Subscription } from '@tamis/shared/api/subscription';
import { formatDate } from '@tamis/shared/utils/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useReader } from '../../hooks/useReader';
import { Hero, LinkRow, Notice, RowGroup } from '../ui';
import { Benefits } from './Benefits';
import { PriceList } from './PriceList';
import { Savings } from './Savings';
import { StoreLinks } from './StoreLinks';

const STORE_PAGES = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
};

export function Membership({ subscription }: { subscription: Subscription }): ReactNode {
  const { t } = useTranslation('subscription');
  const reader = useReader();
  const { status, plan, platform, expiresAt, renews, prices, savings } = subscription;
  const date = expiresAt && formatDate(expiresAt, reader);
  const openStore = (): void => void (platform && Linking.openURL(STORE_PAGES[platform]));

  return (
    <>
      {status === 'grace' && (
        <Notice
          tone="warning"
          icon="card"
          title={t('grace.title')}
          text={t('grace.text', { date })}
          action={{ label: t('grace.action'), onPress: openStore }}
        />
      )}
      <Hero
        eyebrow={t(plan ? `active.plans.${plan}` : 'offer.eyebrow')}
        title={t('active.title')}
        line={t(renews && status === 'active' ? 'active.renews' : 'active.ends', { date })}
      >
        <Savings wording="active.saved" cents={savings.savedCents} />
      </Hero>
      <PriceList prices={prices} />
      <Benefits label={t('benefits.title')} />
      {platform && (
        <RowGroup>
          <LinkRow
            icon="storefront"
            title={t('manage')}
            help={t(`stores.${platform}`)}
            onPress={openStore}
          />
        </RowGroup>
      )}
      <StoreLinks />
    </>
  );
}
