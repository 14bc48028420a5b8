/** The Wallet: balances, history, earnings by month and the yearly statement. */
import type { Held } from '@tamis/shared/api/endpoint';
import { instant, storable, type Page } from '@tamis/shared/api/fields';
import type { Earnings, transaction, Wallet } from '@tamis/shared/api/money';
import { DateTime } from 'luxon';
import { z } from 'zod';
import {
  findBookkeeping,
  findWallet,
  listStatementRows,
  pageOfTransactions,
  sumEarningsByMonth,
  type TransactionRow,
} from '../../database/queries/wallet';
import { readCursor, toPage } from '../../rules/paging';
import { writeStatement } from '../../texts/statement';
import type { Caller } from '../callers';
import type { Context } from '../context';
import { getDisplayName, toPartner } from '../playerDisplay';

const CHART_MONTHS = 6;
const transactionKey = z.tuple([instant, storable]);

function withPartners(
  ctx: Context,
  caller: Caller,
  rows: TransactionRow[],
): Held<typeof transaction>[] {
  return rows.map((row) => ({ ...row, partner: toPartner(ctx, row.partner, caller.locale) }));
}

export function readWallet(ctx: Context, userId: string): Promise<Wallet> {
  return findWallet(ctx.db, userId, ctx.clock.now());
}

export async function listTransactions(
  ctx: Context,
  caller: Caller,
  cursor?: string,
): Promise<Page<Held<typeof transaction>>> {
  const rows = await pageOfTransactions(ctx.db, caller.id, readCursor(cursor, transactionKey));
  return toPage(withPartners(ctx, caller, rows), ({ at, id }) => [at, id]);
}

export async function readEarnings(ctx: Context, userId: string): Promise<Earnings> {
  const { timeZone: zone, since } = await findBookkeeping(ctx.db, userId);
  const today = DateTime.fromJSDate(ctx.clock.now(), { zone });
  const first = today.startOf('month').minus({ months: CHART_MONTHS - 1 });
  const sums = await sumEarningsByMonth(ctx.db, userId, first.toJSDate(), zone);
  const yearCount = since ? today.year - DateTime.fromJSDate(since, { zone }).year + 1 : 0;

  return {
    months: Array.from({ length: CHART_MONTHS }, (_, months) => {
      const month = first.plus({ months }).toFormat('yyyy-MM');
      return sums.find((sum) => sum.month === month) ?? { month, amountCents: 0 };
    }),
    years: Array.from({ length: yearCount }, (_, ago) => today.year - ago),
  };
}

export async function readStatement(
  ctx: Context,
  caller: Caller,
  year: number,
): Promise<{ content: string; headers: Record<string, string> }> {
  const { timeZone } = await findBookkeeping(ctx.db, caller.id);
  const start = DateTime.fromObject({ year }, { zone: timeZone });
  const period = { from: start.toJSDate(), to: start.plus({ years: 1 }).toJSDate(), timeZone };
  const rows = await listStatementRows(ctx.db, caller.id, period);
  for (const row of rows) row.partnerName = getDisplayName(row.partnerName, caller.locale);
  return {
    content: writeStatement(rows, caller.locale),
    headers: { 'Content-Disposition': `attachment; filename="tamis-${year}.csv"` },
  };
}
