/** Stores a match's funding, and sends a draft once it is funded. */
import type { Funding } from '@tamis/shared/api/matches';
import type { Db } from '../../database/connection';
import type { MatchRecord } from '../../rules/match/record';
import { clampToLastUpdate, tryCommand } from '../../rules/match/stateMachine';
import type { Context } from '../context';
import { lockMatch } from './locking';
import { saveMatches, saveSteps } from './saveSteps';

/** Saves the locked `match`, and sends it if it is a draft that needs no further hold. */
export async function saveAndSendIfReady(
  ctx: Context,
  tx: Db,
  match: MatchRecord,
): Promise<MatchRecord> {
  const sending = tryCommand(match, { event: 'send' }, match.proposerId, ctx.clock.now());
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
  return saveAndSendIfReady(ctx, tx, {
    ...match,
    funding,
    updatedAt: clampToLastUpdate(match, now),
  });
}
