/** The switch's records. They are in PostgreSQL, so they outlive a restart and serve any process. */
import sql from 'sql-template-tag';
import type { Db } from '../../../server/database/connection';
import { SwitchRefusal } from './errors';
import type { TestCard, TestIban } from './testCards';

interface Money {
  amount: number;
  metadata?: Record<string, string>;
}

interface Details {
  customer: object;
  method: { card?: TestCard; bank?: TestIban };
  payment: Money & { created: string; returnUrl?: string; card?: TestCard; methodId?: string };
  refund: Money;
  payout: Money;
}

export type RecordKind = keyof Details;

/** A status, and the `nextStatus` that replaces it at `dueAt`. */
export interface StatusSchedule {
  status: string;
  nextStatus?: string;
  dueAt?: Date;
}

/** A refund's owner is its payment; any other's is a customer. */
export type SwitchRecord<K extends RecordKind = RecordKind> = {
  [Each in K]: { kind: Each; id: string; ownerId: string; status: string; details: Details[Each] };
}[K];

const COLUMNS = sql`kind, id, owner_id, status, details`;

/** Returns undefined if the id already exists. */
export function insertRecord<K extends RecordKind>(
  db: Db,
  record: SwitchRecord<K> & StatusSchedule,
): Promise<SwitchRecord<K> | undefined> {
  return db.maybe(sql`
    insert into dev.switch_records (${COLUMNS}, next_status, due_at)
    values (${record.kind}, ${record.id}, ${record.ownerId}, ${record.status}, ${record.details},
            ${record.nextStatus}, ${record.dueAt})
    on conflict do nothing returning ${COLUMNS}`);
}

/** Inside a transaction, the record stays locked. */
export async function getRecord<K extends RecordKind>(
  db: Db,
  kind: K,
  id: string,
): Promise<SwitchRecord<K>> {
  const record = await db.maybe<SwitchRecord<K>>(sql`
    select ${COLUMNS} from dev.switch_records where kind = ${kind} and id = ${id} for update`);
  if (!record) throw new SwitchRefusal('HE_02');
  return record;
}

export function listRecords<K extends RecordKind>(
  db: Db,
  kind: K,
  ownerId?: string,
): Promise<SwitchRecord<K>[]> {
  return db.many(sql`
    select ${COLUMNS} from dev.switch_records
    where kind = ${kind} and ${ownerId ? sql`owner_id = ${ownerId}` : sql`true`} order by seq`);
}

/** Returns undefined unless the payment's status is in `from`. */
export function transitionPayment(
  db: Db,
  id: string,
  from: string[],
  to: StatusSchedule & { details?: Partial<Details['payment']> },
): Promise<SwitchRecord<'payment'> | undefined> {
  return db.maybe(sql`
    update dev.switch_records
    set status = ${to.status}, next_status = ${to.nextStatus}, due_at = ${to.dueAt},
        details = details || ${to.details ?? {}}
    where kind = 'payment' and id = ${id} and status = any(${from}) returning ${COLUMNS}`);
}

export function applyDueTransitions(
  db: Db,
  now: Date,
): Promise<SwitchRecord<'payment' | 'payout'>[]> {
  return db.many(sql`
    update dev.switch_records set status = next_status, next_status = null, due_at = null
    where due_at <= ${now} returning ${COLUMNS}`);
}

export async function removeMethod(db: Db, id: string): Promise<void> {
  const removed = await db.run(
    sql`delete from dev.switch_records where kind = 'method' and id = ${id}`,
  );
  if (removed === 0) throw new SwitchRefusal('HE_02');
}
