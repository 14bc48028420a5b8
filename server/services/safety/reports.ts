/** Filing a report, alone or with the cancellation of a match. */
import type { Held } from '@tamis/shared/api/endpoint';
import type { match as matchView, MatchState } from '@tamis/shared/api/matches';
import type { complaint } from '@tamis/shared/api/safety';
import { DAY } from '@tamis/shared/constants/durations';
import { later } from '@tamis/shared/utils/time';
import type { Db } from '../../database/connection';
import {
  countReportsSince,
  holdsFee,
  insertReport,
  isAlreadyFiled,
  isMatchBetween,
  type NewReport,
} from '../../database/queries/reports';
import { partnerOf } from '../../rules/match/record';
import { Refusal } from '../../rules/refusal';
import type { Caller } from '../callers';
import type { Context } from '../context';
import { cancelLocked } from '../matches/commands';
import { withLockedMatch } from '../matches/locking';
import { readMatch } from '../matches/views';
import { holdPayout } from '../money/operatorActions';
import { lockAgainst, placeBlock } from './blocks';

const MAX_REPORTS_A_DAY = 10;
const ALREADY_OFF: MatchState[] = ['cancelled', 'declined', 'expired'];

type Complaint = Held<typeof complaint>;

async function fileOnce(
  ctx: Context,
  tx: Db,
  report: Omit<NewReport, 'holdsPayout'>,
): Promise<void> {
  if (await isAlreadyFiled(tx, report)) return;
  const now = ctx.clock.now();
  if ((await countReportsSince(tx, report.reporterId, later(now, -DAY))) >= MAX_REPORTS_A_DAY) {
    const email = ctx.config.company.supportEmail;
    throw new Refusal('too_many_reports', { max: MAX_REPORTS_A_DAY, email });
  }
  await insertReport(tx, { ...report, holdsPayout: false }, now);
}

export function reportPlayer(
  ctx: Context,
  reporterId: string,
  reportedId: string,
  { matchId: chatId, block, ...said }: Complaint & { matchId?: string },
): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    await lockAgainst(tx, reporterId, reportedId);
    // A chat that has no match yet goes by an id of its own.
    const isMatch =
      chatId !== undefined && (await isMatchBetween(tx, chatId, [reporterId, reportedId]));
    await fileOnce(ctx, tx, { ...said, reporterId, reportedId, matchId: isMatch ? chatId : null });
    if (block) await placeBlock(ctx, tx, reporterId, reportedId);
  });
}

export async function cancelAndReport(
  ctx: Context,
  { id: userId, locale }: Caller,
  matchId: string,
  { expectedFeeCents, block, ...said }: Complaint & { expectedFeeCents: number },
): Promise<Held<typeof matchView>> {
  await withLockedMatch(ctx, matchId, userId, async (tx, match) => {
    const report = { ...said, matchId, reporterId: userId, reportedId: partnerOf(match, userId) };
    // After a repeat, or when the partner got there first, the report still counts.
    const cancelled = ALREADY_OFF.includes(match.state)
      ? undefined
      : await cancelLocked(ctx, tx, match, userId, expectedFeeCents);
    const holdsPayout = cancelled?.moneyGoal === 'pay';
    if (holdsPayout) await holdPayout(ctx, tx, matchId);

    // The daily limit never keeps anyone in an accepted match.
    if (match.state === 'accepted')
      await insertReport(tx, { ...report, holdsPayout }, ctx.clock.now());
    else await fileOnce(ctx, tx, report);
    if (block) await placeBlock(ctx, tx, userId, report.reportedId);
  });
  return readMatch(ctx, { userId, locale }, matchId);
}

export async function readHeldFee(
  ctx: Context,
  userId: string,
  matchId: string,
): Promise<{ held: boolean }> {
  return { held: await holdsFee(ctx.db, userId, matchId) };
}
