/** A player's money, across their matches. */
import type { Held } from '@tamis/shared/api/endpoint';
import type { Earnings, transaction, Wallet } from '@tamis/shared/api/money';
import sql, { type Sql } from 'sql-template-tag';
import { PAGE_SIZE } from '../../rules/paging';
import type { StatementRow } from '../../texts/statement';
import type { Db } from '../connection';

export interface TransactionRow extends Omit<Held<typeof transaction>, 'partner'> {
  partner: { id: string; displayName: string | null; photoId: string | null };
}

function unsettledMatchId(userId: string): Sql {
  return sql`(
    select match_id from payments
    where payer_id = ${userId} and charge_stage = 'card_refused' limit 1)`;
}

export async function hasUnsettledCharge(db: Db, userId: string): Promise<boolean> {
  const { owes } = await db.one<{ owes: boolean }>(sql`
    select ${unsettledMatchId(userId)} is not null as owes`);
  return owes;
}

function unpaid(userId: string): Sql {
  return sql`
    select coalesce(sum(price_cents - commission_cents), 0) as pending_cents,
           bool_or(payout_stage = 'bank_refused') is true as payout_refused
    from payments where payee_id = ${userId} and payout_stage not in ('paid', 'withdrawn')`;
}

/** What a player has earned and not yet been paid. */
export async function heldPayoutCents(db: Db, userId: string): Promise<number> {
  return (await db.one<{ pendingCents: number }>(unpaid(userId))).pendingCents;
}

export function findWallet(db: Db, userId: string, now: Date): Promise<Wallet> {
  return db.one(sql`
    select unpaid.*, account.last4 as account_last4,
           case when account.user_id is not null then 'enabled'
                when link.expires_at > ${now} then 'pending' else 'none' end as payout_status,
           (select coalesce(sum(amount_cents), 0) from ledger
            where user_id = ${userId} and to_account = 'paid_out') as paid_cents,
           ${unsettledMatchId(userId)} as unsettled_match_id
    from (${unpaid(userId)}) unpaid
    left join payout_accounts account on account.user_id = ${userId}
    left join payout_links link on link.user_id = ${userId}`);
}

/** The clauses after `from`: each transaction `line`, its match `m` and the partner `u`, newest first. */
function joinMatchAndPartner(transactions: Sql): Sql {
  return sql`
    (${transactions}) line
    join matches m on m.id = line.match_id
    join users u
      on u.id = case when m.slicer_id = line.user_id then m.challenger_id else m.slicer_id end
    order by line.at desc, line.id collate "C" desc`;
}

export function pageOfTransactions(
  db: Db,
  userId: string,
  before: [at: Date, id: string] | undefined,
  limit = PAGE_SIZE + 1,
): Promise<TransactionRow[]> {
  const [at, id] = before ?? ['infinity', ''];
  const page = sql`
    select * from transactions
    where user_id = ${userId} and at <= ${at} and (at < ${at} or id collate "C" < ${id})
    order by at desc, id collate "C" desc limit ${limit}`;
  return db.many(sql`
    select line.*, m.sport, m.start_at,
           json_build_object('id', u.id, 'displayName', u.display_name, 'photoId', u.photo_id) as partner
    from ${joinMatchAndPartner(page)}`);
}

/** `from` is inclusive and `to` is exclusive. `partnerName` is null for a deleted partner. */
export function listStatementRows(
  db: Db,
  userId: string,
  { from, to, timeZone }: { from: Date; to: Date; timeZone: string },
): Promise<StatementRow[]> {
  const transactions = sql`
    select * from transactions where user_id = ${userId} and at >= ${from} and at < ${to}`;
  // PostgreSQL converts time zones far faster than Intl does.
  return db.many(sql`
    select line.match_id, line.type, line.status, line.amount_cents, m.sport,
           u.display_name as partner_name,
           to_char(line.at at time zone ${timeZone}, 'YYYY-MM-DD') as date,
           to_char(m.start_at at time zone ${timeZone}, 'YYYY-MM-DD') as match_date
    from ${joinMatchAndPartner(transactions)}`);
}

/** The zone in which a player's months and years begin, and when their first line is dated. */
export function findBookkeeping(
  db: Db,
  userId: string,
): Promise<{ timeZone: string; since: Date | null }> {
  return db.one(sql`
    select time_zone,
           least((select min(charge_at) from payments where payer_id = ${userId}),
                 (select min(payout_at) from payments where payee_id = ${userId})) as since
    from users where id = ${userId}`);
}

/** Months without earnings are absent. */
export function sumEarningsByMonth(
  db: Db,
  userId: string,
  from: Date,
  timeZone: string,
): Promise<Earnings['months']> {
  return db.many(sql`
    select to_char(payout_at at time zone ${timeZone}, 'YYYY-MM') as month,
           sum(price_cents - commission_cents) as amount_cents
    from payments
    where payee_id = ${userId} and payout_at >= ${from} and payout_stage <> 'withdrawn'
    group by 1`);
}
