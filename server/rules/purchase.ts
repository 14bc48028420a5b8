/** What a store's word on a purchase gives, and when to ask the store again. */
import { DAY, HOUR, MINUTE } from '@tamis/shared/constants/durations';
import { PLANS, PRODUCT_IDS, type Plan } from '@tamis/shared/constants/plans';
import { later } from '@tamis/shared/utils/time';
import type { Purchase } from '../ports/stores';

/** A store can be late to renew, or down when asked. Neither should cost a subscriber anything. */
const RENEWAL_LEEWAY = DAY;

export interface Entitlement {
  accessUntil: Date | null;
  checkAt: Date | null;
}

export function planOf(productId: string | undefined): Plan | undefined {
  return PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
}

function earlier(a: Date, b: Date): Date {
  return a < b ? a : b;
}

export function entitlementOf(purchase: Purchase, now: Date): Entitlement {
  const { state, expiresAt, renews, acknowledge } = purchase;
  if (state === 'pending') return { accessUntil: null, checkAt: later(now, HOUR) };
  if (!expiresAt) return { accessUntil: null, checkAt: null };
  if (state === 'ended') return { accessUntil: earlier(expiresAt, now), checkAt: null };
  if (state === 'on_hold')
    return { accessUntil: earlier(expiresAt, now), checkAt: later(now, DAY) };

  const routine = later(now, acknowledge ? 10 * MINUTE : DAY);
  return {
    accessUntil: state === 'active' && renews ? later(expiresAt, RENEWAL_LEEWAY) : expiresAt,
    checkAt: earlier(routine, expiresAt > now ? expiresAt : later(now, HOUR)),
  };
}
