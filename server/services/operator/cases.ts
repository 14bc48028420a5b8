/** Disputes and refunds: reading a case, and ruling on it. */
import type { Held } from '@tamis/shared/api/endpoint';
import type { Page } from '@tamis/shared/api/fields';
import type { matchCase } from '@tamis/shared/api/operatorResponses';
import type { Locale } from '@tamis/shared/constants/locales';
import type { Db } from '../../database/connection';
import { readTimeline, type TimelineEntry } from '../../database/queries/matchEvents';
import { findCase, pageOfDisputes, type CaseSummary } from '../../database/queries/operatorCases';
import { reportsOnMatch } from '../../database/queries/operatorReports';
import { findActions, type NewAction } from '../../database/queries/operators';
import { playersOf, sidesOf, type MatchRecord } from '../../rules/match/record';
import { PAGE_SIZE, readCursor, timeAndIdKey, toPage } from '../../rules/paging';
import { Refusal } from '../../rules/refusal';
import { readTranscript } from '../chat/transcripts';
import type { Context } from '../context';
import { lockMatch, withLockedMatch } from '../matches/locking';
import { refundMatch, resolveDispute } from '../matches/rulings';
import { readMatchMoney, retryPayment } from '../money/operatorActions';
import { logAction, type Order } from './actionLog';
import { readPlayerSummary } from './players';

type Ruling = CaseSummary & { changed: boolean };

async function readSummary(ctx: Context, matchId: string): Promise<CaseSummary> {
  const summary = await findCase(ctx.db, matchId);
  if (!summary) throw new Refusal('match_not_found');
  return summary;
}

interface MatchHistory {
  match: MatchRecord;
  timeline: TimelineEntry[];
  statements: { userId: string; body: string }[];
}

function readMatchHistory(ctx: Context, matchId: string): Promise<MatchHistory> {
  return ctx.db.transaction(async (tx) => {
    const match = await lockMatch(ctx, tx, matchId);
    const statements = playersOf(match).flatMap((userId) => {
      const body = match[`${sidesOf(match, userId).mine}Statement`];
      return body === null ? [] : [{ userId, body }];
    });
    return { match, timeline: await readTimeline(tx, matchId), statements };
  });
}

export async function listDisputes(
  ctx: Context,
  cursor: string | undefined,
): Promise<Page<CaseSummary>> {
  const rows = await pageOfDisputes(ctx.db, readCursor(cursor, timeAndIdKey));
  return toPage(rows, (last) => [last.stateSince, last.id]);
}

export async function openCase(
  ctx: Context,
  matchId: string,
  locale: Locale,
): Promise<Held<typeof matchCase>> {
  const { match, timeline, statements } = await readMatchHistory(ctx, matchId);
  return {
    ...(await readSummary(ctx, matchId)),
    challenger: await readPlayerSummary(ctx, match.challengerId),
    slicer: await readPlayerSummary(ctx, match.slicerId),
    timeline,
    statements,
    chat: await readTranscript(ctx.db, matchId, { locale, timeZone: 'UTC' }),
    money: await readMatchMoney(ctx.db, matchId),
    reports: await reportsOnMatch(ctx.db, matchId),
    actions: await findActions(ctx.db, { matchId }, PAGE_SIZE),
  };
}

async function rule(
  ctx: Context,
  order: Order,
  entry: Pick<NewAction, 'action' | 'details'>,
  apply: (tx: Db, match: MatchRecord) => Promise<{ changed: boolean }>,
): Promise<Ruling> {
  const changed = await withLockedMatch(ctx, order.id, null, async (tx, match) => {
    const applied = await apply(tx, match);
    if (applied.changed) await logAction(ctx, tx, order, { ...entry, matchId: match.id });
    return applied.changed;
  });
  return { ...(await readSummary(ctx, order.id)), changed };
}

export function resolveCase(
  ctx: Context,
  { outcome, ...order }: Order & { outcome: 'pay' | 'refund' },
): Promise<Ruling> {
  return rule(ctx, order, { action: 'resolve', details: { outcome } }, (tx, match) =>
    resolveDispute(ctx, tx, match, outcome),
  );
}

export function refundCase(ctx: Context, order: Order): Promise<Ruling> {
  return rule(ctx, order, { action: 'refund' }, (tx, match) => refundMatch(ctx, tx, match));
}

export function retryCase(ctx: Context, order: Order): Promise<Ruling> {
  return rule(ctx, order, { action: 'retry' }, async (tx, match) => ({
    changed: await retryPayment(ctx, tx, match.id),
  }));
}
