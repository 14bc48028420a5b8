/** Locks matches, and applies their overdue deadlines before any other change. */
import type { Db } from '../../database/connection';
import { lockLiveRecords, lockPlayersOf, lockRecord } from '../../database/queries/matches';
import { audienceOf, type MatchRecord } from '../../rules/match/record';
import { getMatchAt, listOverdueSteps } from '../../rules/match/stateMachine';
import { Refusal } from '../../rules/refusal';
import type { Context } from '../context';
import { saveSteps } from './saveSteps';

/** Throws `match_not_found` unless `userId` may see `match`. A null `userId` sees every match. */
export function requireVisibleMatch(
  userId: string | null,
  match: MatchRecord | undefined,
): MatchRecord {
  if (match && (userId === null || audienceOf(match).includes(userId))) return match;
  throw new Refusal('match_not_found');
}

export async function lockMatch(ctx: Context, tx: Db, matchId: string): Promise<MatchRecord> {
  const match = requireVisibleMatch(null, await lockRecord(tx, matchId));
  const overdue = listOverdueSteps(match, ctx.clock.now());
  await saveSteps(ctx, tx, overdue);
  return overdue.at(-1)?.match ?? match;
}

/** Locks the unsettled matches of `userId`, or only those with `otherId`. */
export async function lockLiveMatches(
  ctx: Context,
  tx: Db,
  userId: string,
  otherId?: string,
): Promise<MatchRecord[]> {
  const matches = await lockLiveRecords(tx, userId, otherId);
  const now = ctx.clock.now();
  await saveSteps(
    ctx,
    tx,
    matches.flatMap((match) => listOverdueSteps(match, now)),
  );
  return matches.map((match) => getMatchAt(match, now));
}

/**
 * Runs `work` with the match and both players locked. Overdue deadlines commit in an earlier
 * transaction, so they stay applied if `work` throws.
 */
export async function withLockedMatch<Result>(
  ctx: Context,
  matchId: string,
  userId: string | null,
  work: (tx: Db, match: MatchRecord) => Promise<Result>,
): Promise<Result> {
  const outcome = await ctx.db.transaction(async (tx) => {
    await lockPlayersOf(tx, matchId);
    const match = requireVisibleMatch(userId, await lockRecord(tx, matchId));
    const overdue = listOverdueSteps(match, ctx.clock.now());
    await saveSteps(ctx, tx, overdue);
    return overdue.length === 0 && { result: await work(tx, match) };
  });
  return outcome ? outcome.result : withLockedMatch(ctx, matchId, userId, work);
}
