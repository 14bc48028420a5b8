/** Reports, as the operator reads and closes them. */
import type { Held } from '@tamis/shared/api/endpoint';
import type { report } from '@tamis/shared/api/operatorResponses';
import sql, { empty } from 'sql-template-tag';
import { PAGE_SIZE } from '../../rules/paging';
import type { Db } from '../connection';
import { named } from './operatorCases';

export type Report = Held<typeof report>;

const LATEST_CHATS = 3;

const REPORTS = sql`
  select id, ${named(sql`reporter_id`)} as reporter, ${named(sql`reported_id`)} as reported,
         match_id, reason, priority = 0 as urgent, note, holds_payout, created_at, closed_at,
         verdict, outcome
  from reports`;

export function findReport(db: Db, reportId: string): Promise<Report | undefined> {
  return db.maybe(sql`${REPORTS} where id = ${reportId}`);
}

export function pageOfOpenReports(db: Db, afterId?: string): Promise<Report[]> {
  const after = sql`and (priority, seq) > (select priority, seq from reports where id = ${afterId})`;
  return db.many(sql`
    ${REPORTS} where closed_at is null ${afterId ? after : empty}
    order by priority, seq limit ${PAGE_SIZE + 1}`);
}

export function reportsOnMatch(db: Db, matchId: string): Promise<Report[]> {
  return db.many(sql`${REPORTS} where match_id = ${matchId} order by seq desc limit ${PAGE_SIZE}`);
}

export function reportsOnPlayer(db: Db, userId: string): Promise<Report[]> {
  return db.many(
    sql`${REPORTS} where reported_id = ${userId} order by seq desc limit ${PAGE_SIZE}`,
  );
}

/** False when it was closed already. The note goes if either player has since been deleted. */
export async function markClosed(
  tx: Db,
  { id, verdict, outcome }: Pick<Report, 'id' | 'verdict' | 'outcome'>,
  now: Date,
): Promise<boolean> {
  const closed = await tx.run(sql`
    update reports
    set closed_at = ${now}, verdict = ${verdict}, outcome = ${outcome},
        note = case when exists (
          select from users where id in (reporter_id, reported_id) and deleted_at is not null)
          then '' else note end
    where id = ${id} and closed_at is null`);
  return closed > 0;
}

/** The latest chats in which a player wrote to another, by the ids that the message routes take. */
export async function latestChatIds(db: Db, authorId: string, readerId: string): Promise<string[]> {
  const chats = await db.many<{ id: string }>(sql`
    select coalesce(t.match_id, t.id) as id
    from thread_members m join threads t on t.id = m.thread_id
    where m.user_id = ${authorId} and m.partner_id = ${readerId}
      and exists (select from messages
                  where thread_id = m.thread_id and author_id = m.user_id and event is null)
    order by m.last_at desc limit ${LATEST_CHATS}`);
  return chats.map(({ id }) => id);
}
