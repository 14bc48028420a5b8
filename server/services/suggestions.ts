/** Automatic matchmaking: a few partners, each with a time and the reasons. */
import type { Held } from '@tamis/shared/api/endpoint';
import { role, type Page } from '@tamis/shared/api/fields';
import type { matchmakingExport, suggestion } from '@tamis/shared/api/players';
import type { Sport } from '@tamis/shared/constants/sports';
import { later } from '@tamis/shared/utils/time';
import type { Db } from '../database/connection';
import { listJoinAlerts } from '../database/queries/joinAlerts';
import { acceptedTimes } from '../database/queries/matches';
import { findPlayers } from '../database/queries/players';
import {
  listDismissals,
  playersToSkip,
  saveDismissal,
  zonesOfActive,
} from '../database/queries/suggestions';
import { Refusal } from '../rules/refusal';
import type { Diary } from '../rules/sharedTimes';
import {
  chooseSuggestions,
  INACTIVE_AFTER,
  SKIPPED_FOR,
  type Suggestion,
} from '../rules/suggestions';
import { formatSuggestionReasons } from '../texts/suggestions';
import type { Caller } from './callers';
import type { Context } from './context';
import { PAST_SUBSCRIBERS, searchPlayers, type Found } from './search';

/** How far down each search to look, past those who are skipped: enough to outlast the inactive. */
const DEPTH = { usual: 30, most: 300 };

/** The head of Discover, which is its subscribers, and the best of the others for each role. */
async function searchAround(
  ctx: Context,
  userId: string,
  sport: Sport,
  skipped: ReadonlySet<string>,
): Promise<Found[]> {
  const depth = Math.min(DEPTH.usual + skipped.size, DEPTH.most);
  const searches = await Promise.all([
    searchPlayers(ctx, userId, { sport }, depth),
    ...role.options.map((myRole) =>
      searchPlayers(ctx, userId, { sport, myRole }, depth, PAST_SUBSCRIBERS),
    ),
  ]);
  const byId = new Map(searches.flat().map((found) => [found.candidate.id, found]));
  return [...byId.values()].filter(({ candidate }) => !skipped.has(candidate.id));
}

export async function findSuggestions(
  ctx: Context,
  userId: string,
  sport: Sport,
): Promise<Suggestion[]> {
  const now = ctx.clock.now();
  const [[me], skipped] = await Promise.all([
    findPlayers(ctx.db, userId, [userId], now),
    playersToSkip(ctx.db, userId, {
      decline: later(now, -SKIPPED_FOR.decline),
      dismissal: later(now, -SKIPPED_FOR.dismissal),
    }),
  ]);
  if (!me) return [];

  const found = await searchAround(ctx, userId, sport, skipped);
  const ids = found.map(({ candidate }) => candidate.id);
  const [zones, accepted] = await Promise.all([
    zonesOfActive(ctx.db, ids, later(now, -INACTIVE_AFTER)),
    acceptedTimes(ctx.db, [userId, ...ids]),
  ]);
  const takenBy = (id: string): Diary['taken'] => accepted.filter((match) => match.userId === id);
  const prospects = found.flatMap(({ candidate, score, slots }) => {
    const timeZone = zones.get(candidate.id);
    if (!timeZone || candidate.sharedSlots.length === 0) return [];
    return { candidate, score, diary: { slots, timeZone, taken: takenBy(candidate.id) } };
  });
  return chooseSuggestions(prospects, { ...me, taken: takenBy(userId) }, now);
}

export async function listSuggestions(
  ctx: Context,
  caller: Caller,
  sport: Sport,
): Promise<Page<Held<typeof suggestion>>> {
  const suggestions = await findSuggestions(ctx, caller.id, sport);
  const items = suggestions.map(({ score, ...proposal }) => ({
    ...proposal,
    reasons: formatSuggestionReasons(proposal, caller),
  }));
  return { items, nextCursor: null };
}

export async function dismissSuggestion(
  ctx: Context,
  userId: string,
  playerId: string,
): Promise<void> {
  if (!(await saveDismissal(ctx.db, userId, playerId, ctx.clock.now())))
    throw new Refusal('player_not_found');
}

export async function exportMatchmaking(
  db: Db,
  userId: string,
): Promise<Held<typeof matchmakingExport>> {
  return {
    joinAlerts: await listJoinAlerts(db, userId),
    dismissedProposals: await listDismissals(db, userId),
  };
}
