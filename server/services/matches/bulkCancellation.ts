/** Cancels a player's matches after a block, a suspension or an account deletion. */
import type { Db } from '../../database/connection';
import type { MatchRecord } from '../../rules/match/record';
import { tryCommand } from '../../rules/match/stateMachine';
import type { Context } from '../context';
import { lockLiveMatches } from './locking';
import { saveSteps } from './saveSteps';

/** Applies `event` to each of the locked `matches` whose state allows it. */
function applyToMatches(
  ctx: Context,
  tx: Db,
  event: 'close' | 'stop',
  matches: MatchRecord[],
): Promise<void> {
  const now = ctx.clock.now();
  const steps = matches.flatMap((match) => tryCommand(match, { event }, null, now) ?? []);
  return saveSteps(ctx, tx, steps);
}

export async function closeOpenProposals(
  ctx: Context,
  tx: Db,
  userId: string,
  otherId?: string,
): Promise<void> {
  await applyToMatches(ctx, tx, 'close', await lockLiveMatches(ctx, tx, userId, otherId));
}

/** Cancels the accepted matches of a suspended player, with no fee for their partners. */
export async function callOffUpcomingMatches(ctx: Context, tx: Db, userId: string): Promise<void> {
  await applyToMatches(ctx, tx, 'stop', await lockLiveMatches(ctx, tx, userId));
}
