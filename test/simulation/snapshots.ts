/** Reads all that the server and the switch store about a match, without the server's queries. */
import sql from 'sql-template-tag';

const selectSwitchRecords = (kind) => sql`(
  select coalesce(json_agg(json_build_object(
    'id', id, 'ownerId', owner_id, 'status', status, 'amountCents', details -> 'amount')
    order by seq), '[]')
  from dev.switch_records
  where kind = ${kind} and details #>> '{metadata,match_id}' = m.id::text)`;

const SELECT_SNAPSHOTS = sql`
  select m.id, m.created_at, m.challenger_id, m.slicer_id, m.proposer_id, m.challenger_level,
         m.slicer_level, m.start_at, m.duration_min, m.price_cents, m.commission_cents, m.state,
         m.money_goal, m.funding, m.change_by, m.challenger_result, m.slicer_result,
         m.due_at, p.due_at as money_due_at, p.attention,
         thread.last_seq, slicer.subscribed_until as slicer_subscribed_until,
         (select amount_cents from custom_prices
          where user_id = m.slicer_id and sport = m.sport) as custom_price_cents,
         exists (select from payout_accounts where user_id = m.slicer_id) as has_payout_account,
         (select id from reports
          where match_id = m.id and holds_payout and closed_at is null) as open_report_id,
         (select coalesce(json_agg(json_build_object(
            'name', event, 'from', from_state, 'to', to_state, 'actorId', actor_id,
            'at', extract(epoch from at) * 1000) order by id), '[]')
          from match_events where match_id = m.id) as events,
         (select coalesce(json_agg(json_build_object(
            'from', from_account, 'to', to_account, 'amountCents', amount_cents) order by id), '[]')
          from ledger where match_id = m.id) as ledger,
         (select coalesce(json_agg(json_build_object(
            'seq', seq, 'clientId', client_id, 'event', event) order by seq), '[]')
          from messages where thread_id = thread.id) as messages,
         array(select status from holds where match_id = m.id) as hold_statuses,
         array(select status from money_operations where match_id = m.id) as operation_statuses,
         ${selectSwitchRecords('payment')} as switch_payments,
         ${selectSwitchRecords('payout')} as switch_payouts,
         ${selectSwitchRecords('refund')} as switch_refunds
  from matches m
  join users slicer on slicer.id = m.slicer_id
  left join payments p on p.match_id = m.id
  left join threads thread on thread.match_id = m.id`;

export function readSnapshots(db, matchIds) {
  return db.many(sql`${SELECT_SNAPSHOTS} where m.id = any(${matchIds}) order by m.id`);
}

export function readAllSnapshots(db) {
  return db.many(sql`${SELECT_SNAPSHOTS} order by m.id`);
}

/** Returns the matches changed since the last call, the deleted users, and if a job is queued. */
export function consumeChanges(db) {
  return db.one(sql`
    with consumed as (delete from simulation.changes returning match_id)
    select array(select distinct match_id from consumed where match_id is not null) as match_ids,
           array(select id from users where deleted_at is not null order by id) as deleted_ids,
           exists (select from queue_payments.jobs) as has_queued_jobs`);
}
