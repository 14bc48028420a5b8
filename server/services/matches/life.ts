/** Takes hold of matches as they stand now: locked, with their passed deadlines applied. */
import type { Funding } from '@tamis/shared/api/matches';
import type { Db } from '../../database/connection';
import { lockLiveRecords, lockPlayersOf, lockRecord } from '../../database/queries/matches';
import { matchAt, notBeforeLastStep, overdueSteps } from '../../rules/match/life';
import { preview } from '../../rules/match/options';
import { audienceOf, type MatchRecord } from '../../rules/match/record';
import { Refusal } from '../../rules/refusal';
import type { Context } from '../context';
import { saveMatches, saveSteps } from './save';

/** For a stranger, a match does not exist. With no user, it is Tamis that asks. */
export function knownTo(userId: string | null, match: MatchRecord | undefined): MatchRecord {
  if (match && (userId === null || audienceOf(match).includes(userId))) return match;
  throw new Refusal('match_not_found');
}

export async function lockMatch(ctx: Context, tx: Db, matchId: string): Promise<MatchRecord> {
  const match = knownTo(null, await lockRecord(tx, matchId));
  const overdue = overdueSteps(match, ctx.clock.now());
  await saveSteps(ctx, tx, overdue);
  return overdue.at(-1)?.match ?? match;
}

/** A player's unsettled matches, or only those with one other player. */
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
    matches.flatMap((match) => overdueSteps(match, now)),
  );
  return matches.map((match) => matchAt(match, now));
}

/**
 * Runs `work` with the match and both its players locked. Passed deadlines are committed on their
 * own first, so that they stay applied when `work` is refused.
 */
export async function withMatch<Result>(
  ctx: Context,
  matchId: string,
  userId: string | null,
  work: (tx: Db, match: MatchRecord) => Promise<Result>,
): Promise<Result> {
  const done = await ctx.db.transaction(async (tx) => {
    await lockPlayersOf(tx, matchId);
    const match = knownTo(userId, await lockRecord(tx, matchId));
    const overdue = overdueSteps(match, ctx.clock.now());
    await saveSteps(ctx, tx, overdue);
    return overdue.length === 0 && { result: await work(tx, match) };
  });
  return done ? done.result : withMatch(ctx, matchId, userId, work);
}

/** Saves a locked match, and sends it if it is a draft that waits for nothing. */
export async function saveAndSend(ctx: Context, tx: Db, match: MatchRecord): Promise<MatchRecord> {
  const sending = preview(match, { event: 'send' }, match.proposerId, ctx.clock.now());
  await (sending ? saveSteps(ctx, tx, [sending]) : saveMatches(tx, [match]));
  return sending?.match ?? match;
}

export async function recordFunding(
  ctx: Context,
  tx: Db,
  matchId: string,
  funding: Funding,
): Promise<MatchRecord> {
  const now = ctx.clock.now();
  const match = await lockMatch(ctx, tx, matchId);
  return saveAndSend(ctx, tx, { ...match, funding, updatedAt: notBeforeLastStep(match, now) });
}

/** Tamis ends those of the locked matches that the event applies to. */
function endAll(
  ctx: Context,
  tx: Db,
  event: 'close' | 'stop',
  matches: MatchRecord[],
): Promise<void> {
  const now = ctx.clock.now();
  const steps = matches.flatMap((match) => preview(match, { event }, null, now) ?? []);
  return saveSteps(ctx, tx, steps);
}

export async function closeOpenProposals(
  ctx: Context,
  tx: Db,
  userId: string,
  otherId?: string,
): Promise<void> {
  await endAll(ctx, tx, 'close', await lockLiveMatches(ctx, tx, userId, otherId));
}

/** So that nobody turns up for a suspended player, or pays a fee to get out. */
export async function callOffUpcomingMatches(ctx: Context, tx: Db, userId: string): Promise<void> {
  await endAll(ctx, tx, 'stop', await lockLiveMatches(ctx, tx, userId));
}
