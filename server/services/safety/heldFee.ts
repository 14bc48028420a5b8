/** Withholds a late cancellation fee from a Slicer whom the Challenger has reported. */
import type { Db } from '../../database/connection';
import { findOpenReport, insertReport } from '../../database/queries/reports';
import type { MatchRecord } from '../../rules/match/record';
import type { Context } from '../context';
import { holdPayout } from '../money/operatorActions';

/** Gives a report followed by a cancellation the same result as `cancelAndReport`. */
export async function holdFeeIfReported(ctx: Context, tx: Db, match: MatchRecord): Promise<void> {
  const userIds = { reporterId: match.challengerId, reportedId: match.slicerId };
  const openReport = await findOpenReport(tx, userIds);
  if (!openReport) return;

  await holdPayout(ctx, tx, match.id);
  // The open report may concern another match, so the fee gets a report of its own to close.
  const feeReport = { ...openReport, ...userIds, matchId: match.id, holdsPayout: true };
  await insertReport(tx, feeReport, ctx.clock.now());
}
