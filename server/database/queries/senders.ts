/**
 * Locks and reads the senders of a batch of texts. Parameters are passed as JSON or in a subquery,
 * which hides their values from the planner: it then caches one plan instead of planning each call.
 */
import sql from 'sql-template-tag';
import { MESSAGES_BEFORE_REPLY, type SenderState, type Text } from '../../rules/chat';
import type { Db } from '../connection';
import { goesBy, reachableBy } from './threads';

export interface LockFailure {
  textIndex: number;
  senderId: string;
  /** True if another transaction holds a lock, false if the sender or thread does not exist. */
  isContended: boolean;
}

/** Locks the sender and the thread of each text. It never waits, so lock order is irrelevant. */
export function tryLockSenders(tx: Db, texts: readonly Text[]): Promise<LockFailure[]> {
  const batch = texts.map((text, index) => ({
    text_index: index,
    sender_id: text.senderId,
    match_id: text.matchId,
  }));
  const sender = sql`select true from users where id = batch.sender_id`;
  const thread = sql`select true from threads t where ${goesBy(sql`batch.match_id`)}`;
  return tx.many(sql`
    select text_index, sender_id, ((${sender}) and (${thread})) is true as is_contended
    from json_to_recordset(${JSON.stringify(batch)})
           as batch (text_index int, sender_id uuid, match_id uuid)
    where (${sender} for no key update skip locked) is null
       or (${thread} for no key update skip locked) is null`);
}

export interface SenderRow extends SenderState {
  /** The index in `texts` of the text that this row describes. */
  textIndex: number;
  matchId: string;
  senderName: string;
  partnerHasDevice: boolean;
  /** The sender's stored text with the same `clientId` in this thread. */
  duplicate: { id: string; seq: number; body: string; sentAt: string } | null;
}

/**
 * Returns one row per text, or none if its sender is not a member of its thread. Call it after
 * `tryLockSenders`. `limit 1` forces an index lookup per text instead of a join of whole tables.
 */
export function findSenders(
  tx: Db,
  texts: readonly Text[],
  rateWindowStart: Date,
): Promise<SenderRow[]> {
  const batch = texts.map((text, index) => ({
    text_index: index,
    sender_id: text.senderId,
    match_id: text.matchId,
    client_id: text.clientId,
  }));
  return tx.many(sql`
    select batch.text_index, sender.*
    from json_to_recordset(${JSON.stringify(batch)})
           as batch (text_index int, sender_id uuid, match_id uuid, client_id text),
    lateral (
      select t.id as thread_id, coalesce(t.match_id, t.id) as match_id, t.last_seq,
             u.display_name as sender_name, m.partner_id,
             u.deleted_at is null and u.suspended_at is null and ${reachableBy(sql`u.id`)} as is_open,
             t.match_id is null and t.last_seq <= ${MESSAGES_BEFORE_REPLY}
               and not (p.id = any(array(select author_id from messages where thread_id = t.id)))
               as is_awaiting_reply,
             (select count(*) from messages
              where author_id = u.id and event is null
                and sent_at > (select ${rateWindowStart}::timestamptz)) as sent_last_minute,
             exists (select from sessions s join push_tokens on session_id = s.id
                     where s.user_id = p.id offset 0) as partner_has_device,
             (select json_build_object('id', id, 'seq', seq, 'body', body, 'sentAt', sent_at)
              from messages
              where thread_id = t.id and author_id = u.id and client_id = batch.client_id)
               as duplicate
      from threads t
      join thread_members m on m.thread_id = t.id and m.user_id = batch.sender_id
      join users u on u.id = m.user_id
      join users p on p.id = m.partner_id
      where ${goesBy(sql`batch.match_id`)} limit 1) sender`);
}
