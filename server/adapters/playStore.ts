/** Google Play, through its Developer API. A receipt is a purchase token. */
import { SECOND } from '@tamis/shared/constants/durations';
import { z } from 'zod';
import type { Purchase, PurchaseState, Store } from '../ports/stores';
import { planOf } from '../rules/purchase';
import { createGoogleAuth, type GoogleAccount } from './googleAuth';

export const PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const PURCHASE_TOKEN = /^\w[\w.-]{0,999}$/;
/** A malformed token, one of another app, and one that ran out over 60 days ago. */
const UNKNOWN_TOKEN = [400, 404, 410];

const STATES: Record<string, PurchaseState> = {
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  // Only the renewal is cancelled: the paid period runs on.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_ON_HOLD: 'on_hold',
  SUBSCRIPTION_STATE_PAUSED: 'on_hold',
};

const subscriptionPurchase = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.coerce.date().optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});

export interface PlayStoreOptions {
  packageName: string;
  serviceAccount: GoogleAccount;
  apiUrl?: string;
  timeoutMs?: number;
}

export function createPlayStore(options: PlayStoreOptions): Store {
  const { apiUrl = 'https://androidpublisher.googleapis.com', timeoutMs = 6 * SECOND } = options;
  const purchasesUrl = `${apiUrl}/androidpublisher/v3/applications/${options.packageName}/purchases`;
  const auth = createGoogleAuth(options.serviceAccount, PLAY_SCOPE);

  async function call(method: 'GET' | 'POST', path: string): Promise<string | null> {
    const response = await fetch(purchasesUrl + path, {
      method,
      headers: { authorization: `Bearer ${await auth.accessToken()}` },
      signal: AbortSignal.timeout(timeoutMs),
    });
    const body = await response.text();
    if (response.ok) return body;
    if (method === 'GET' && UNKNOWN_TOKEN.includes(response.status)) return null;
    if (response.status === 401) auth.forget();
    throw new Error(`Google Play answered ${response.status}`);
  }

  async function readPurchase(token: string): Promise<Purchase | null> {
    const body =
      PURCHASE_TOKEN.test(token) && (await call('GET', `/subscriptionsv2/tokens/${token}`));
    if (!body) return null;
    const found = subscriptionPurchase.parse(JSON.parse(body));
    // During a deferred change of plan there are two items, and the one in force ends last.
    const [item] = found.lineItems.sort(
      (a, b) => Number(b.expiryTime ?? 0) - Number(a.expiryTime ?? 0),
    );
    const plan = planOf(item?.productId);
    if (!item || !plan) return null;

    const state = STATES[found.subscriptionState] ?? 'ended';
    const paid = state === 'active' || state === 'grace';
    const purchase: Purchase = {
      id: token,
      plan,
      state,
      expiresAt: item.expiryTime ?? null,
      renews: item.autoRenewingPlan?.autoRenewEnabled ?? false,
      accountId: found.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
      replaces: paid ? (found.linkedPurchaseToken ?? null) : null,
    };
    if (paid && found.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
      purchase.acknowledge = async () => {
        await call('POST', `/subscriptions/${item.productId}/tokens/${token}:acknowledge`);
      };
    }
    return purchase;
  }

  return { readReceipt: readPurchase, readPurchase };
}
