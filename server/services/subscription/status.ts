/** A player's subscription as they see it. */
import type { Held } from '@tamis/shared/api/endpoint';
import type { subscription } from '@tamis/shared/api/subscription';
import { DAY } from '@tamis/shared/constants/durations';
import { SAVINGS_DAYS } from '@tamis/shared/constants/plans';
import { later } from '@tamis/shared/utils/time';
import { readSubscriber, type SubscriberRow } from '../../database/queries/subscribers';
import { commissionOn } from '../../rules/price';
import type { Context } from '../context';

export type Subscription = Held<typeof subscription>;

function savingsOn(rewards: SubscriberRow['rewards']): Subscription['savings'] {
  const savings = { missedCents: 0, savedCents: 0 };
  for (const { priceCents, commissionCents, times } of rewards) {
    savings.missedCents += times * commissionCents;
    savings.savedCents +=
      times * (commissionOn(priceCents, { subscriber: false }) - commissionCents);
  }
  return savings;
}

function termOf(
  { subscribedUntil, state, expiresAt, renews }: SubscriberRow,
  now: Date,
): Pick<Subscription, 'status' | 'expiresAt' | 'renews'> {
  if (!subscribedUntil) return { status: 'none', expiresAt: null, renews: false };
  if (now >= subscribedUntil)
    return { status: 'expired', expiresAt: subscribedUntil, renews: false };
  return {
    status: state === 'grace' ? 'grace' : 'active',
    expiresAt: expiresAt ?? subscribedUntil,
    renews: renews ?? false,
  };
}

export async function readSubscription(ctx: Context, userId: string): Promise<Subscription> {
  const now = ctx.clock.now();
  const subscriber = await readSubscriber(ctx.db, userId, later(now, -SAVINGS_DAYS * DAY));
  const { plan, platform, prices, rewards } = subscriber;
  return { ...termOf(subscriber, now), plan, platform, prices, savings: savingsOn(rewards) };
}
