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

export type Kind = keyof Details;

/** A status, and the one that follows it by itself. */
export interface Course {
  status: string;
  nextStatus?: string;
  dueAt?: Date;
}

/** A refund's owner is its payment; any other's is a customer. */
export type Entry<K extends Kind = Kind> = {
  [Each in K]: { kind: Each; id: string; ownerId: string; status: string; details: Details[Each] };
}[K];

const COLUMNS = sql`kind, id, owner_id, status, details`;

/** Gives nothing when the id is taken. */
export function add<K extends Kind>(
  db: Db,
  entry: Entry<K> & Course,
): Promise<Entry<K> | undefined> {
  return db.maybe(sql`
    insert into dev.switch_records (${COLUMNS}, next_status, due_at)
    values (${entry.kind}, ${entry.id}, ${entry.ownerId}, ${entry.status}, ${entry.details},
            ${entry.nextStatus}, ${entry.dueAt})
    on conflict do nothing returning ${COLUMNS}`);
}

/** Inside a transaction, the record stays locked. */
export async function get<K extends Kind>(db: Db, kind: K, id: string): Promise<Entry<K>> {
  const entry = await db.maybe<Entry<K>>(sql`
    select ${COLUMNS} from dev.switch_records where kind = ${kind} and id = ${id} for update`);
  if (!entry) throw new SwitchRefusal('HE_02');
  return entry;
}

export function list<K extends Kind>(db: Db, kind: K, ownerId?: string): Promise<Entry<K>[]> {
  return db.many(sql`
    select ${COLUMNS} from dev.switch_records
    where kind = ${kind} and ${ownerId ? sql`owner_id = ${ownerId}` : sql`true`} order by seq`);
}

/** Gives nothing unless the payment is in one of the statuses `from`. */
export function movePayment(
  db: Db,
  id: string,
  from: string[],
  to: Course & { details?: Partial<Details['payment']> },
): Promise<Entry<'payment'> | undefined> {
  return db.maybe(sql`
    update dev.switch_records
    set status = ${to.status}, next_status = ${to.nextStatus}, due_at = ${to.dueAt},
        details = details || ${to.details ?? {}}
    where kind = 'payment' and id = ${id} and status = any(${from}) returning ${COLUMNS}`);
}

export function moveDue(db: Db, now: Date): Promise<Entry<'payment' | 'payout'>[]> {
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
