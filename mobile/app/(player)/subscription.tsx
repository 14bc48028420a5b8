/** Subscription: the offer, or a subscriber's plan and prices. */
import type { Plan } from '@tamis/shared/constants/plans';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../src/api/hooks';
import { Checkout } from '../../src/components/subscription/Checkout';
import { Membership } from '../../src/components/subscription/Membership';
import { Offer } from '../../src/components/subscription/Offer';
import { Loaded, Screen } from '../../src/components/ui';
import { isRunning, usePlanOffers } from '../../src/hooks/useBilling';

export { ErrorBoundary } from '../../src/components/shell/ErrorBoundary';

export default function SubscriptionScreen(): ReactNode {
  const { t } = useTranslation('subscription');
  const query = useApiQuery('GET /subscription', {});
  const [plan, setPlan] = useState<Plan>('month');
  const offer = usePlanOffers().data?.find((each) => each.plan === plan);
  const running = isRunning(query.data);

  return (
    <Screen
      // A purchase opens the subscriber's page at its top.
      key={String(running)}
      back
      title={t('title')}
      onRefresh={query.refetch}
      footer={query.data && !running && offer && <Checkout offer={offer} />}
    >
      <Loaded query={query}>
        {(subscription) =>
          running ? (
            <Membership subscription={subscription} />
          ) : (
            <Offer subscription={subscription} plan={plan} onPlan={setPlan} />
          )
        }
      </Loaded>
    </Screen>
  );
}
