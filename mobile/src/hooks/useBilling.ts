/** The store's side of the subscription: its offers, and receipts on their way to the server. */
import type { Subscription } from '@tamis/shared/api/subscription';
import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { refreshTopics, setRouteData } from '../api/cache';
import { ApiError } from '../api/errors';
import { useMe } from '../contexts/MeContext';
import { useRuntime, useServices } from '../contexts/RuntimeContext';
import { i18n } from '../i18n';
import type { BillingService, PlanOffer, StoreReceipt } from '../services/billing';
import { useOffline } from './useOffline';

type ReceiptSource = (billing: BillingService) => Promise<StoreReceipt | null>;

/** Its data is null when the store gave no receipt. */
type Redemption = UseMutationResult<Subscription | null, ApiError, ReceiptSource>;

export function isRunning(subscription: Subscription | null | undefined): boolean {
  return subscription?.status === 'active' || subscription?.status === 'grace';
}

/** Returns the store account's receipt if its subscription is active, without any prompt. */
export async function getActiveReceipt(billing: BillingService): Promise<StoreReceipt | null> {
  const status = await billing.status();
  return status.state === 'active' ? status : null;
}

function storeFailed(): never {
  throw new ApiError(i18n.t('storeFailed', { ns: 'subscription' }), 'store_failed', 0);
}

/** Shows the subscription that a write answered with, and reads again what follows from it. */
export function useShowSubscription(): (subscription: Subscription) => void {
  const { cache } = useRuntime();
  return (subscription) => {
    setRouteData(cache, 'GET /subscription', {}, subscription);
    void refreshTopics(cache, ['me']);
  };
}

export function usePlanOffers(): UseQueryResult<PlanOffer[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['plan offers'],
    queryFn: billing ? () => billing.getPlans().catch(storeFailed) : skipToken,
  });
}

export function useRedemption(): Redemption {
  const { client, services } = useRuntime();
  const show = useShowSubscription();
  return useMutation({
    async mutationFn(obtain: ReceiptSource) {
      const body = services.billing && (await obtain(services.billing).catch(storeFailed));
      return body ? client.call('POST /subscription/verify', { body }) : null;
    },
    onSuccess: (subscription) => subscription && show(subscription),
  });
}

/** Hands in a purchase that the server never heard of, as when the app closed just after paying. */
export function usePurchaseRecovery(): void {
  const { subscriber } = useMe();
  const offline = useOffline();
  const { mutate } = useRedemption();

  useEffect(() => {
    if (subscriber || offline) return;
    mutate(getActiveReceipt);
  }, [subscriber, offline, mutate]);
}
