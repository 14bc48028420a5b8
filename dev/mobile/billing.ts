/** Billing at the local store: nothing is charged, and a purchase lasts one period of the dev clock. */
import { Platform } from 'react-native';
import type { Services } from '../../mobile/src/services';
import type { BillingService, BillingStatus, PlanOffer } from '../../mobile/src/services/billing';

/** It stands for the store account, so it outlives a sign-out from Tamis. */
const RECEIPT_KEY = 'tamis.localReceipt';

const OFFERS: PlanOffer[] = [
  { plan: 'month', priceCents: 699 },
  { plan: 'quarter', priceCents: 1799 },
  { plan: 'half', priceCents: 2999 },
];

const platform = Platform.OS === 'android' ? 'android' : 'ios';

export function createLocalBilling({
  secrets,
  apiUrl,
}: Pick<Services, 'secrets' | 'apiUrl'>): BillingService {
  const till = `${apiUrl}/dev/stores/sale`;

  async function status(): Promise<BillingStatus> {
    const receipt = await secrets.read(RECEIPT_KEY);
    if (!receipt) return { state: 'none' };
    const answer = await fetch(`${till}?platform=${platform}&receipt=${receipt}`);
    const sale = (await answer.json()) as { standing: string } | null;
    if (!sale) return { state: 'none' };
    const state = ['running', 'grace'].includes(sale.standing) ? 'active' : 'expired';
    return { state, platform, receipt };
  }

  return {
    status,
    getPlans: () => Promise.resolve(OFFERS),
    async purchase(plan, accountId) {
      const receipt = `test:${plan}:${Math.random().toString(36).slice(2)}`;
      await fetch(till, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ platform, receipt, accountId }),
      });
      await secrets.write(RECEIPT_KEY, receipt);
      return { platform, receipt };
    },
    async restore() {
      const known = await status();
      return known.state === 'none' ? null : { platform, receipt: known.receipt };
    },
  };
}
