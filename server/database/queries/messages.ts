/** The messages of threads. */
import sql from 'sql-template-tag';
import type { EventDetails, MatchEvent } from '../../texts/matches';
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

/**
 * The threads are locked, and the rows numbered on from their last. Each `any` repeats its join,
 * to keep the planner on the index while the tables are small.
 */
export async function appendMessages(tx: Db, rows: readonly MessageRow[]): Promise<void> {
  if (rows.length === 0) return;
  await tx.run(sql`
    with added as (
      insert into messages (id, thread_id, seq, author_id, client_id, body, event, details, sent_at)
      select * from json_to_recordset(${JSON.stringify(rows)}) as m (
        id uuid, "threadId" uuid, seq int, "authorId" uuid, "clientId" text, body text, event text,
        details jsonb, "sentAt" timestamptz)
      returning thread_id, seq, author_id, event, sent_at),
    news as (
      select thread_id, max(seq) as seq, max(sent_at) as at,
             array_agg(case when event is null then author_id end) as writers
      from added group by thread_id),
    numbered as (
      update threads set last_seq = news.seq from news
      where id = news.thread_id and id = any(array(select thread_id from news)))
    update thread_members m
    set last_at = case
          when m.thread_id = (
            select thread_id from thread_members where user_id = m.user_id and last_at is not null
            order by last_at desc, thread_id desc limit 1)
          then m.last_at else greatest(m.last_at, news.at) end,
        sent = sent + cardinality(array_positions(writers, user_id)),
        unread = unread + cardinality(array_positions(writers, partner_id))
    from news
    where m.thread_id = news.thread_id and m.thread_id = any(array(select thread_id from news))`);
}

export type TextKey = Pick<Entry, 'threadId' | 'authorId' | 'clientId'>;

export async function findTexts(db: Db, keys: readonly TextKey[]): Promise<MessageRow[]> {
  if (keys.length === 0) return [];
  return db.many(sql`
    select found.*
    from json_to_recordset(${JSON.stringify(keys)}) as k ("threadId" uuid, "authorId" uuid, "clientId" text),
    lateral (
      select * from messages
      where thread_id = "threadId" and author_id = "authorId" and client_id = "clientId" limit 1) found`);
}

export interface Stretch {
  after: number;
  /** Included. */
  upTo: number;
}

export function findMessages(db: Db, threadId: string, stretch: Stretch): Promise<MessageRow[]> {
  return db.many(sql`
    select * from messages
    where thread_id = ${threadId} and seq > ${stretch.after} and seq <= ${stretch.upTo} order by seq`);
}

export interface WrittenText {
  matchId: string;
  body: string;
  sentAt: Date;
}

export function findTextsBy(db: Db, userId: string): Promise<WrittenText[]> {
  return db.many(sql`
    select coalesce(t.match_id, t.id) as match_id, m.body, m.sent_at
    from messages m join threads t on t.id = m.thread_id
    where m.author_id = ${userId} and m.event is null order by m.sent_at, t.id, m.seq`);
}

export async function blankTextsBy(tx: Db, userId: string): Promise<void> {
  await tx.run(sql`
    update messages set body = null, client_id = null where author_id = ${userId} and event is null`);
}
