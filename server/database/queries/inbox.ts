/** Threads as one of their two players sees them. */
import type { Sport } from '@tamis/shared/constants/sports';
import sql, { empty } from 'sql-template-tag';
import type { Db } from '../connection';
import { hasBlockBetween } from './blocks';
import type { MessageRow } from './messages';
import { goesBy, reachableBy } from './threads';

export interface Side {
  threadId: string;
  matchId: string;
  lastSeq: number;
  userId: string;
  partnerId: string;
  partnerName: string | null;
}

interface Summary extends Side {
  partnerPhotoId: string | null;
  sport: Sport | null;
  startAt: Date | null;
  open: boolean;
  unread: number;
  lastAt: Date | null;
}

/** With the columns of its last message, if it has one. */
export type InboxRow = Summary & (MessageRow | { id: null });

const SIDE = sql`
  t.id as thread_id, coalesce(t.match_id, t.id) as match_id, t.last_seq, m.user_id, m.partner_id,
  p.display_name as partner_name`;
const SIDES = sql`
  thread_members m join threads t on t.id = m.thread_id join users p on p.id = m.partner_id`;
const INBOX_ROWS = sql`
  select ${SIDE}, p.photo_id as partner_photo_id, x.sport, x.start_at, m.unread, m.last_at,
         ${reachableBy(sql`m.user_id`)} as open,
         l.id, l.seq, l.author_id, l.client_id, l.body, l.event, l.details, l.sent_at
  from ${SIDES}
  left join matches x on x.id = t.match_id
  left join messages l on l.thread_id = t.id and l.seq = t.last_seq`;
const NOT_HIDDEN = sql`not ${hasBlockBetween(sql`m.user_id`, sql`m.partner_id`)}`;

export function findSides(db: Db, id: string): Promise<Side[]> {
  return db.many(sql`select ${SIDE} from ${SIDES} where ${goesBy(id)}`);
}

export function findInboxRow(db: Db, userId: string, id: string): Promise<InboxRow | undefined> {
  return db.maybe(sql`${INBOX_ROWS} where ${goesBy(id)} and m.user_id = ${userId}`);
}

export function findInbox(
  db: Db,
  userId: string,
  below: [lastAt: Date, threadId: string] | undefined,
  limit: number,
): Promise<InboxRow[]> {
  return db.many(sql`
    ${INBOX_ROWS}
    where m.user_id = ${userId} and m.last_at is not null and ${NOT_HIDDEN}
      ${below ? sql`and (m.last_at, m.thread_id) < (${below[0]}, ${below[1]})` : empty}
    order by m.last_at desc, m.thread_id desc limit ${limit}`);
}

export function countUnreadThreads(
  db: Db,
  userId: string,
  atMost: number,
): Promise<{ count: number }> {
  return db.one(sql`
    select count(*) from (
      select from thread_members m
      where m.user_id = ${userId} and m.has_unread and ${NOT_HIDDEN} limit ${atMost}) unread`);
}

/** Subtracts what was just read, so a text that arrives meanwhile still counts. */
export async function moveReadMark(db: Db, side: Side, seq: number): Promise<boolean> {
  const moved = await db.run(sql`
    update thread_members m
    set read_seq = ${seq},
        unread = unread - (
          select count(*) filter (where event is null and author_id = m.partner_id) from messages
          where thread_id = m.thread_id and seq > m.read_seq and seq <= ${seq})
    where thread_id = ${side.threadId} and user_id = ${side.userId} and read_seq < ${seq}`);
  return moved > 0;
}
