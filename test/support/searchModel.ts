/** Discover by brute force, from the rules and the normalised tables. It shares no SQL with the search. */
import sql from 'sql-template-tag';
import { quoteBetween } from '../../server/rules/price';

const radians = (degrees) => (degrees * Math.PI) / 180;

function kmBetween(a, b) {
  const haversine =
    Math.sin(radians(b.homeLat - a.homeLat) / 2) ** 2 +
    Math.cos(radians(a.homeLat)) *
      Math.cos(radians(b.homeLat)) *
      Math.sin(radians(b.homeLng - a.homeLng) / 2) ** 2;
  return 2 * 6371 * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

function whollyFreeQuarters(slots) {
  const freeMinutes = new Map();
  for (const [weekday, start, end] of slots) {
    for (let minute = start; minute < end; minute++) {
      const quarter = weekday * 96 + Math.floor(minute / 15);
      freeMinutes.set(quarter, (freeMinutes.get(quarter) ?? 0) + 1);
    }
  }
  return new Set([...freeMinutes.keys()].filter((quarter) => freeMinutes.get(quarter) === 15));
}

function scoreOf(me, other, km) {
  const sharedMinutes =
    15 * [...me.quarters].filter((quarter) => other.quarters.has(quarter)).length;
  const steps = Math.abs(me.ladderIndex - other.ladderIndex);
  const levelPoints = steps >= 1 && steps <= 3 ? 30 : ({ 0: 20, 4: 15, 5: 10, 6: 5 }[steps] ?? 0);
  const score = 40 * Math.min(1, sharedMinutes / 240) + 30 * (1 - km / me.radiusKm) + levelPoints;
  return Math.round(score * 1e6);
}

/** Everyone with a level in the sport. */
export async function readPlayers(db, sport, now) {
  const rows = await db.many(sql`
    select u.*, l.ladder_index, p.amount_cents as custom_price_cents,
           array(select array[weekday, start_minute, end_minute] from slots where user_id = u.id) as slots,
           array(select blocked_id from blocks where blocker_id = u.id) as blocked
    from users u
    join sport_levels l on l.user_id = u.id and l.sport = ${sport}
    left join custom_prices p on p.user_id = u.id and p.sport = l.sport`);
  return rows.map((row) => ({
    ...row,
    subscriber: row.subscribedUntil > now,
    quarters: whollyFreeQuarters(row.slots),
  }));
}

export function rankByBruteForce(me, players, filters = {}) {
  const { minLevel = 0, maxLevel = Infinity, maxKm = Infinity, weekday, myRole } = filters;
  return players
    .filter((other) => other.id !== me.id && other.onboardedAt)
    .filter((other) => !other.pausedAt && !other.suspendedAt && !other.deletedAt)
    .filter((other) => !me.blocked.includes(other.id) && !other.blocked.includes(me.id))
    .filter((other) => other.ladderIndex >= minLevel && other.ladderIndex <= maxLevel)
    .filter((other) => weekday === undefined || other.slots.some(([day]) => day === weekday))
    .map((other) => ({ other, km: kmBetween(me, other), quote: quoteBetween(me, other) }))
    .filter(({ other, km }) => km <= Math.min(me.radiusKm, other.radiusKm, maxKm))
    .filter(({ quote }) => !myRole || myRole === (quote.priceCents ? quote.myRole : 'equal'))
    .map((found) => ({ ...found, score: scoreOf(me, found.other, found.km) }))
    .sort(
      (a, b) =>
        b.other.subscriber - a.other.subscriber ||
        b.score - a.score ||
        (a.other.id < b.other.id ? -1 : 1),
    )
    .map(({ other, quote }) => ({
      id: other.id,
      subscriber: other.subscriber,
      priceCents: quote.priceCents,
    }));
}
