/** Whether one player may challenge another in a sport, and on what footing. */
import type { Db } from '../database/connection';
import { findStandings, type Pairing, type StandingRow } from '../database/queries/standings';
import type { Standing } from '../rules/price';
import { Refusal } from '../rules/refusal';

function toStanding({ ladderIndex, subscriber, customPriceCents }: StandingRow): Standing {
  if (ladderIndex === null) throw new Refusal('sport_not_shared');
  return { ladderIndex, subscriber, customPriceCents };
}

export async function readStandings(
  db: Db,
  pairing: Pairing,
  now: Date,
): Promise<{ me: Standing; other: Standing }> {
  if (pairing.userId === pairing.otherId) throw new Refusal('own_profile');
  const rows = await findStandings(db, pairing, now);
  const me = rows.find(({ id }) => id === pairing.userId);
  const other = rows.find(({ id }) => id === pairing.otherId);
  if (!me || !other) throw new Refusal('player_not_found');
  if (other.paused) throw new Refusal('player_paused');
  return { me: toStanding(me), other: toStanding(other) };
}
