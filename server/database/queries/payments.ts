/** The facts and the status of each paid match's payment. */
import type { Held } from '@tamis/shared/api/endpoint';
import type { AttentionReason, moneyAttention } from '@tamis/shared/api/money';
import sql from 'sql-template-tag';
import type { MoneyFacts, Stages } from '../../rules/money/facts';
import { PAGE_SIZE } from '../../rules/paging';
import type { Db } from '../connection';

/** Free matches have none. One statement, so the facts are those of one moment. */
export function readMoneyFacts(db: Db, matchIds: readonly string[]): Promise<MoneyFacts[]> {
  return db.many(sql`
    select m.id as match_id, m.challenger_id as payer_id, m.slicer_id as payee_id,
           m.money_goal as goal, m.funding, m.price_cents, m.commission_cents,
           p.charge_stage, p.payout_stage, p.refund_stage,
           p.payout_held is true as payout_held, p.declined is true as declined,
           extract(epoch from p.due_at) * 1000 as due_at,
           case when account.user_id is not null then 'ready'
                when payee.deleted_at is null then 'no_account' else 'deleted' end as payee,
           array(
             select json_build_object(
               'id', id, 'source', source, 'status', status, 'cardId', card_id,
               'actionUrl', action_url, 'createdAt', extract(epoch from created_at) * 1000,
               'term', case when held_at is not null then json_build_object(
                 'from', extract(epoch from held_at) * 1000,
                 'to', extract(epoch from expires_at) * 1000) end)
             from holds where match_id = m.id order by seq) as holds,
           array(
             select json_build_object(
               'id', id, 'kind', kind, 'holdId', hold_id, 'status', status, 'dismissed', dismissed,
               'tries', tries, 'error', error, 'createdAt', extract(epoch from created_at) * 1000)
             from money_operations where match_id = m.id order by seq) as operations,
           array(
             select json_build_object(
               'from', from_account, 'to', to_account, 'amountCents', amount_cents)
             from ledger where match_id = m.id order by id) as ledger
    from matches m
    join users payee on payee.id = m.slicer_id
    left join payout_accounts account on account.user_id = m.slicer_id
    left join payments p on p.match_id = m.id
    where m.id = any(${matchIds}) and m.money_goal <> 'none'`);
}

export interface PaymentStatus extends Stages {
  matchId: string;
  attention: AttentionReason | null;
  dueAt: Date | null;
}

/** A Wallet line is dated when it first appears; a charge, again when it is taken. */
export async function savePaymentStatuses(
  tx: Db,
  statuses: PaymentStatus[],
  now: Date,
): Promise<void> {
  // The planner assumes 100 rows from json_to_recordset; the redundant `any` gives it the real count.
  const matchIds = statuses.map(({ matchId }) => matchId);
  await tx.run(sql`
    insert into payments as old (
      match_id, payer_id, payee_id, price_cents, commission_cents, due_at, charge_stage, charge_at,
      payout_stage, payout_at, refund_stage, refund_at, attention, attention_since)
    select m.id, m.challenger_id, m.slicer_id, m.price_cents, m.commission_cents, "dueAt",
           "chargeStage", case when "chargeStage" is not null then clock.at end,
           "payoutStage", case when "payoutStage" is not null then clock.at end,
           "refundStage", case when "refundStage" is not null then clock.at end,
           attention, clock.at
    from json_to_recordset(${JSON.stringify(statuses)}) as status (
      "matchId" uuid, "dueAt" timestamptz, "chargeStage" text, "payoutStage" text,
      "refundStage" text, attention text)
    join matches m on m.id = "matchId" and m.id = any(${matchIds})
    cross join (values (${now}::timestamptz)) clock (at)
    on conflict (match_id) do update set
      commission_cents = excluded.commission_cents,
      due_at = excluded.due_at,
      charge_stage = excluded.charge_stage,
      charge_at = case when excluded.charge_stage = 'charged' and old.charge_stage <> 'charged'
                       then excluded.charge_at else coalesce(old.charge_at, excluded.charge_at) end,
      payout_stage = excluded.payout_stage,
      payout_at = coalesce(old.payout_at, excluded.payout_at),
      refund_stage = excluded.refund_stage,
      refund_at = coalesce(old.refund_at, excluded.refund_at),
      attention = excluded.attention,
      attention_since = case when excluded.attention is distinct from old.attention
                             then excluded.attention_since else old.attention_since end`);
}

export async function setDeclined(tx: Db, matchId: string, declined: boolean): Promise<void> {
  await tx.run(sql`update payments set declined = ${declined} where match_id = ${matchId}`);
}

export async function setPayoutHeld(tx: Db, matchId: string, held: boolean): Promise<void> {
  await tx.run(sql`update payments set payout_held = ${held} where match_id = ${matchId}`);
}

export async function firstMoneyDue(db: Db): Promise<Date | null> {
  return (await db.one<{ due: Date | null }>(sql`select min(due_at) as due from payments`)).due;
}

/** Takes matches whose money is due, and keeps other processes off them until `until`. */
export async function claimDueMoney(
  db: Db,
  now: Date,
  until: Date,
  limit: number,
): Promise<string[]> {
  const rows = await db.many<{ matchId: string }>(sql`
    update payments set due_at = ${until}
    where match_id = any(array(
      select match_id from payments where due_at <= ${now}
      order by due_at, match_id limit ${limit} for no key update skip locked))
    returning match_id`);
  return rows.map(({ matchId }) => matchId).sort();
}

/** Locks the matches for which this player has yet to be paid. */
export async function lockUnpaidMatches(tx: Db, payeeId: string): Promise<string[]> {
  const rows = await tx.many<{ id: string }>(sql`
    select id from matches
    where id = any(array(
      select match_id from payments
      where payee_id = ${payeeId} and payout_stage not in ('paid', 'withdrawn')))
    order by id for no key update`);
  return rows.map(({ id }) => id);
}

export function listAttention(
  db: Db,
  after: [since: Date, matchId: string] | undefined,
): Promise<Held<typeof moneyAttention>[]> {
  return db.many(sql`
    select match_id, attention as reason, attention_since as since,
           price_cents - case when attention in ('payout_held', 'payout_refused', 'payee_deleted')
                              then commission_cents else 0 end as amount_cents
    from payments
    where attention is not null
      and (attention_since, match_id) > (${after?.[0] ?? '-infinity'}, ${after?.[1]})
    order by attention_since, match_id limit ${PAGE_SIZE + 1}`);
}
