/** The messages of threads. */
import sql from 'sql-template-tag';
import type { EventDetails, MatchEvent } from '../../texts/matches';
import type { BatchRequest } from '../batches';
import type { Db } from '../connection';

interface Entry {
  id: string;
  threadId: string;
  seq: number;
  /** Who wrote the text, or caused the event. */
  authorId: string | null;
  clientId: string | null;
  body: string | null;
  sentAt: Date;
}

export type MessageRow = Entry & ({ event: null } | { event: MatchEvent; details: EventDetails });

/** A condition on `thread_members m`: the thread is already first in the member's inbox. */
const IS_FIRST_IN_INBOX = sql`(m.thread_id is not distinct from (
  select thread_id from thread_members where user_id = m.user_id and last_at is not null
  order by last_at desc, thread_id desc limit 1))`;

/**
 * The caller holds the thread locks and has numbered `rows` from each thread's `last_seq`. A member
 * row is updated only if its unread count or inbox position changes. Each `any` repeats its join
 * condition, to keep the planner on the index while the tables are small.
 */
export async function appendMessages(tx: Db, rows: readonly MessageRow[]): Promise<void> {
  if (rows.length === 0) return;
  await tx.run(sql`
    with inserted as (
      insert into messages (id, thread_id, seq, author_id, client_id, body, event, details, sent_at)
      select * from json_to_recordset(${JSON.stringify(rows)}) as m (
        id uuid, "threadId" uuid, seq int, "authorId" uuid, "clientId" text, body text, event text,
        details jsonb, "sentAt" timestamptz)
      returning thread_id, seq, author_id, event, sent_at),
    summary as (
      select thread_id, max(seq) as seq, max(sent_at) as sent_at,
             array_agg(case when event is null then author_id end) as author_ids
      from inserted group by thread_id),
    updated_threads as (
      update threads set last_seq = summary.seq from summary
      where id = summary.thread_id and id = any(array(select thread_id from summary)))
    update thread_members m
    set last_at = case when ${IS_FIRST_IN_INBOX} then m.last_at
                       else greatest(m.last_at, summary.sent_at) end,
        unread = unread + cardinality(array_positions(author_ids, partner_id))
    from summary
    where m.thread_id = summary.thread_id and m.thread_id = any(array(select thread_id from summary))
      and (partner_id = any(author_ids) or not ${IS_FIRST_IN_INBOX})`);
}

export interface SeqRange {
  after: number;
  /** Included. */
  upTo: number;
}

export function findMessages(db: Db, threadId: string, range: SeqRange): Promise<MessageRow[]> {
  return db.many(sql`
    select * from messages
    where thread_id = ${threadId} and seq > ${range.after} and seq <= ${range.upTo} order by seq`);
}

export interface WrittenText {
  matchId: string;
  threadId: string;
  seq: number;
  body: string;
  sentAt: Date;
}

/** Oldest first. */
export function findTextsBy(
  db: Db,
  userId: string,
  { after, limit }: BatchRequest<WrittenText>,
): Promise<WrittenText[]> {
  const minSentAt = after?.sentAt ?? '-infinity';
  const isRemaining = sql`
    author_id = ${userId} and event is null and sent_at >= ${minSentAt}
    and (sent_at, thread_id, seq) > (${minSentAt}, ${after?.threadId}, ${after?.seq})`;
  // The index orders by `sent_at` only. Without the upper bound, each batch sorts every remaining row.
  return db.many(sql`
    with batch as (select sent_at from messages where ${isRemaining} order by sent_at limit ${limit})
    select (select coalesce(match_id, id) from threads where id = thread_id) as match_id,
           thread_id, seq, body, sent_at
    from messages
    where ${isRemaining} and sent_at <= (select max(sent_at) from batch)
    order by sent_at, thread_id, seq limit ${limit}`);
}

export async function eraseMessages(tx: Db, userId: string): Promise<void> {
  await tx.run(sql`
    update messages set body = null, client_id = null where author_id = ${userId} and event is null`);
}
