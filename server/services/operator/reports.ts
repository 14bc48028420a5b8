/** The report queue: reading a report, and closing it. */
import type { Held } from '@tamis/shared/api/endpoint';
import { id, type Page } from '@tamis/shared/api/fields';
import type { closing } from '@tamis/shared/api/operator';
import type { reportCase } from '@tamis/shared/api/operatorResponses';
import type { Locale } from '@tamis/shared/constants/locales';
import { z } from 'zod';
import type { Db } from '../../database/connection';
import {
  findReport,
  latestChatIds,
  markClosed,
  pageOfOpenReports,
  type Report,
} from '../../database/queries/operatorReports';
import { excuseLateCancellation } from '../../database/queries/playerRecords';
import { signal } from '../../database/queries/signals';
import { lockUsers } from '../../database/queries/users';
import { readCursor, toPage } from '../../rules/paging';
import { Refusal } from '../../rules/refusal';
import { readTranscript } from '../chat/transcripts';
import type { Context } from '../context';
import { lockMatch } from '../matches/locking';
import { refundMatch } from '../matches/rulings';
import { releasePayout } from '../money/operatorActions';
import { logAction, type Order } from './actionLog';
import { notifyDecision } from './notifications';
import { readPlayerSummary } from './players';

async function readReport(db: Db, reportId: string): Promise<Report> {
  const report = await findReport(db, reportId);
  if (!report) throw new Refusal('report_not_found');
  return report;
}

export async function listReports(ctx: Context, cursor: string | undefined): Promise<Page<Report>> {
  const rows = await pageOfOpenReports(ctx.db, readCursor(cursor, z.tuple([id]))?.[0]);
  return toPage(rows, (last) => [last.id]);
}

export async function openReport(
  ctx: Context,
  reportId: string,
  locale: Locale,
): Promise<Held<typeof reportCase>> {
  const report = await readReport(ctx.db, reportId);
  const chatIds = new Set(await latestChatIds(ctx.db, report.reported.id, report.reporter.id));
  if (report.matchId) chatIds.add(report.matchId);
  const chats = await Promise.all(
    [...chatIds].map((chatId) => readTranscript(ctx.db, chatId, { locale, timeZone: 'UTC' })),
  );
  return {
    ...report,
    reporter: await readPlayerSummary(ctx, report.reporter.id),
    reported: await readPlayerSummary(ctx, report.reported.id),
    chat: chats.flat().sort((a, b) => a.sentAt.getTime() - b.sentAt.getTime()),
  };
}

async function settleHeldFee(
  ctx: Context,
  tx: Db,
  matchId: string,
  outcome: 'pay' | 'refund',
): Promise<void> {
  const match = await lockMatch(ctx, tx, matchId);
  if (outcome === 'refund') await refundMatch(ctx, tx, match);
  else if (match.moneyGoal !== 'pay') throw new Refusal('fee_already_refunded');
  await releasePayout(ctx, tx, matchId);
  await signal(tx, [{ type: 'changed', topic: 'matches', userIds: [match.challengerId] }]);
}

export function closeReport(
  ctx: Context,
  order: Order & Held<typeof closing>,
): Promise<Report & { changed: boolean }> {
  const { id: reportId, verdict, outcome = null } = order;
  return ctx.db.transaction(async (tx) => {
    const { reporter, reported, matchId, holdsPayout } = await readReport(tx, reportId);
    if (holdsPayout && !outcome) throw new Refusal('outcome_required', {}, 'outcome');
    if (!holdsPayout && outcome) throw new Refusal('no_payout_held', {}, 'outcome');

    await lockUsers(tx, [reporter.id, reported.id]);
    const changed = await markClosed(tx, { id: reportId, verdict, outcome }, ctx.clock.now());
    const closed = await readReport(tx, reportId);
    if (closed.verdict !== verdict || closed.outcome !== outcome)
      throw new Refusal('report_closed_otherwise');

    if (changed) {
      if (verdict === 'upheld') await excuseLateCancellation(tx, reportId);
      if (matchId && outcome) await settleHeldFee(ctx, tx, matchId, outcome);
      const details = { reportId, verdict, ...(outcome && { outcome }) };
      await logAction(ctx, tx, order, {
        action: 'close_report',
        matchId,
        playerId: reported.id,
        details,
      });
      await notifyDecision(ctx, tx, reporter.id, { kind: `report_${verdict}`, fee: order.outcome });
    }
    return { ...closed, changed };
  });
}
