/** Who pays whom, and how much. */
import type { Quote } from '@tamis/shared/api/players';

const REWARD_CENTS_BY_STEPS = [0, 600, 1000, 1300, 1600];
const TOP_REWARD_CENTS = 2000;
const COMMISSION_PERCENT = 15;

/** A player's inputs to a price, in one sport. */
export interface PricingProfile {
  ladderIndex: number;
  subscriber: boolean;
  customPriceCents: number | null;
}

export function commissionOn(priceCents: number, slicer: { subscriber: boolean }): number {
  return slicer.subscriber ? 0 : Math.round((priceCents * COMMISSION_PERCENT) / 100);
}

export function quoteBetween(me: PricingProfile, other: PricingProfile): Quote {
  const steps = Math.abs(me.ladderIndex - other.ladderIndex);
  if (steps === 0) return { myRole: 'equal', steps, priceCents: 0, commissionCents: 0 };

  const slicer = me.ladderIndex > other.ladderIndex ? me : other;
  const ownPrice = slicer.subscriber ? slicer.customPriceCents : null;
  const priceCents = ownPrice ?? REWARD_CENTS_BY_STEPS[steps] ?? TOP_REWARD_CENTS;
  return {
    myRole: slicer === me ? 'slicer' : 'challenger',
    steps,
    priceCents,
    commissionCents: commissionOn(priceCents, slicer),
  };
}
