/** What has been asked of the payment provider, and how it ended. */
import type { Held } from '@tamis/shared/api/endpoint';
import type { matchMoney } from '@tamis/shared/api/money';
import sql from 'sql-template-tag';
import type { Operation } from '../../rules/money/facts';
import type { Db } from '../connection';

export interface NewOperation extends Pick<Operation, 'id' | 'kind' | 'holdId'> {
  matchId: string;
}

/** An operation whose id exists becomes pending again, and keeps its count of tries. */
export async function insertOperations(
  tx: Db,
  operations: NewOperation[],
  now: Date,
): Promise<void> {
  if (operations.length === 0) return;
  await tx.run(sql`
    insert into money_operations (id, match_id, kind, hold_id, status, created_at)
    select *, 'pending', ${now} from json_to_recordset(${JSON.stringify(operations)})
      as operation (id uuid, "matchId" uuid, kind text, "holdId" uuid)
    on conflict (id) do update
      set status = 'pending', dismissed = false, created_at = excluded.created_at`);
}

export async function setOperationStatus(
  tx: Db,
  id: string,
  status: Operation['status'],
): Promise<void> {
  await tx.run(sql`update money_operations set status = ${status}, error = null where id = ${id}`);
}

/** Counted before the call, so that a try cut short by a crash counts too. False once resolved. */
export async function countTry(db: Db, matchId: string, id: string): Promise<boolean> {
  // Without `match_id`, the planner scans the whole partial index of pending operations.
  const counted = await db.run(sql`
    update money_operations set tries = tries + 1
    where match_id = ${matchId} and id = ${id} and status = 'pending'`);
  return counted > 0;
}

export async function noteError(tx: Db, matchId: string, error: string): Promise<void> {
  await tx.run(sql`
    update money_operations set error = ${error} where match_id = ${matchId} and status = 'pending'`);
}

export async function dismissFailures(
  tx: Db,
  matchIds: string[],
  kinds: ('payout' | 'refund')[],
): Promise<void> {
  await tx.run(sql`
    update money_operations set dismissed = true
    where match_id = any(${matchIds}) and kind = any(${kinds})
      and status not in ('pending', 'succeeded')`);
}

export function findTransfer(
  db: Db,
  id: string,
): Promise<{ matchId: string; kind: 'payout' | 'refund' } | undefined> {
  return db.maybe(sql`
    select match_id, kind from money_operations where id = ${id} and kind in ('payout', 'refund')`);
}

export function listOperations(
  db: Db,
  matchId: string,
): Promise<Held<typeof matchMoney>['operations']> {
  return db.many(sql`
    select id, kind, hold_id, status, tries, error, created_at from money_operations
    where match_id = ${matchId} order by seq`);
}
