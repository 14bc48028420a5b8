/** Another player's profile, the price of playing them, and when both are free. */
import type { Held } from '@tamis/shared/api/endpoint';
import type { Page } from '@tamis/shared/api/fields';
import type { Player, player, Quote } from '@tamis/shared/api/players';
import { levelAt } from '@tamis/shared/utils/sports';
import { later } from '@tamis/shared/utils/time';
import { sharedWindows } from '@tamis/shared/utils/week';
import { acceptedTimes } from '../database/queries/matches';
import { readPlayerRecords } from '../database/queries/playerRecords';
import { findPlayers, levelChangesSince, type PlayerRow } from '../database/queries/players';
import type { Pairing } from '../database/queries/pricingProfiles';
import { PAGE_SIZE } from '../rules/paging';
import { quoteBetween } from '../rules/price';
import { Refusal } from '../rules/refusal';
import { sharedTimes, type Time } from '../rules/sharedTimes';
import { largestChanges, LEVEL_CHANGE_SHOWN, roughActivity, turnsUpPercent } from '../rules/trust';
import type { Context } from './context';
import { getPhotoUrl } from './playerDisplay';
import { readPricingProfiles } from './pricingProfiles';

async function readPair(
  ctx: Context,
  userId: string,
  otherId: string,
): Promise<{ me: PlayerRow; other: PlayerRow }> {
  const rows = await findPlayers(ctx.db, userId, [userId, otherId], ctx.clock.now());
  const [me, other] = [userId, otherId].map((id) => rows.find((row) => row.id === id));
  if (!me || !other) throw new Refusal('player_not_found');
  return { me, other };
}

function quotesBetween(me: PlayerRow, other: PlayerRow): Player['quotes'] {
  if (other.paused || other.id === me.id) return [];
  return other.levels.flatMap((theirs) => {
    const mine = me.levels.find(({ sport }) => sport === theirs.sport);
    if (!mine) return [];
    return { sport: mine.sport, ...quoteBetween({ ...me, ...mine }, { ...other, ...theirs }) };
  });
}

export async function readPlayer(
  ctx: Context,
  userId: string,
  otherId: string,
): Promise<Held<typeof player>> {
  const now = ctx.clock.now();
  const [{ me, other }, records, changes] = await Promise.all([
    readPair(ctx, userId, otherId),
    readPlayerRecords(ctx.db, otherId),
    levelChangesSince(ctx.db, otherId, later(now, -LEVEL_CHANGE_SHOWN)),
  ]);
  const levels = other.levels.map(({ sport, ladderIndex }) => levelAt(sport, ladderIndex));
  const total = (figure: 'played' | 'lateCancels' | 'noShows'): number =>
    records.reduce((sum, record) => sum + record[figure], 0);

  return {
    id: other.id,
    displayName: other.displayName,
    photoUrl: getPhotoUrl(ctx, other.photoId),
    districtLabel: other.districtLabel,
    levels,
    slots: other.slots,
    sharedSlots: sharedWindows(me.slots, other.slots),
    matchesPlayed: total('played'),
    subscriber: other.subscriber,
    paused: other.paused,
    quotes: quotesBetween(me, other),
    trust: {
      levelChanges: largestChanges(levels, changes),
      levelAnswers: records.map((record) => ({
        sport: record.sport,
        weaker: record.levelWeaker,
        asStated: record.levelAsStated,
        stronger: record.levelStronger,
      })),
      lateCancels: total('lateCancels'),
      noShows: total('noShows'),
      turnsUpPercent: turnsUpPercent(total('played'), total('lateCancels') + total('noShows')),
      lastActive: roughActivity(other.lastActiveAt, now),
    },
  };
}

export async function readQuote(ctx: Context, pairing: Pairing): Promise<Quote> {
  const { me, other } = await readPricingProfiles(ctx.db, pairing, ctx.clock.now());
  return quoteBetween(me, other);
}

export async function readTimes(
  ctx: Context,
  userId: string,
  otherId: string,
): Promise<Page<Time>> {
  const [{ me, other }, taken] = await Promise.all([
    readPair(ctx, userId, otherId),
    acceptedTimes(ctx.db, [userId, otherId]),
  ]);
  const times = sharedTimes({ ...me, taken }, { ...other, taken: [] }, ctx.clock.now());
  return { items: times.slice(0, PAGE_SIZE), nextCursor: null };
}
