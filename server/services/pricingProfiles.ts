/** Reads the inputs of a price for two players, and checks that one may challenge the other. */
import type { Db } from '../database/connection';
import {
  findPricingProfiles,
  type Pairing,
  type PricingProfileRow,
} from '../database/queries/pricingProfiles';
import type { PricingProfile } from '../rules/price';
import { Refusal } from '../rules/refusal';

function toPricingProfile({
  ladderIndex,
  subscriber,
  customPriceCents,
}: PricingProfileRow): PricingProfile {
  if (ladderIndex === null) throw new Refusal('sport_not_shared');
  return { ladderIndex, subscriber, customPriceCents };
}

export async function readPricingProfiles(
  db: Db,
  pairing: Pairing,
  now: Date,
): Promise<{ me: PricingProfile; other: PricingProfile }> {
  if (pairing.userId === pairing.otherId) throw new Refusal('own_profile');
  const rows = await findPricingProfiles(db, pairing, now);
  const me = rows.find(({ id }) => id === pairing.userId);
  const other = rows.find(({ id }) => id === pairing.otherId);
  if (!me || !other) throw new Refusal('player_not_found');
  if (other.paused) throw new Refusal('player_paused');
  return { me: toPricingProfile(me), other: toPricingProfile(other) };
}
