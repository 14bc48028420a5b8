/** A player's matches by section, and how many of them wait for the player. */
import type { MatchSection } from '@tamis/shared/api/matches';
import sql, { type Sql } from 'sql-template-tag';
import type { MatchRecord } from '../../rules/match/record';
import type { BatchRequest } from '../batches';
import type { Db } from '../connection';
import { IS_LIVE, liveMatchesOf, SELECT_RECORDS } from './matches';

/** A match's place in a list. In Past, a higher rank comes first. */
export interface Place {
  rank: number;
  at: Date;
  id: string;
}

export interface ListRequest {
  userId: string;
  section: MatchSection | undefined;
  after: Place | undefined;
  limit: number;
}

const ANY_ID = '00000000-0000-0000-0000-000000000000';
const TOP_RANK = 2;

const isIncoming = (userId: string): Sql =>
  sql`(state in ('proposed', 'equal_level') and proposer_id <> ${userId})`;

const isUpcoming = (userId: string): Sql =>
  sql`(state = 'accepted' or state in ('proposed', 'equal_level') and proposer_id = ${userId})`;

const IS_PAST = sql`state not in ('draft', 'proposed', 'equal_level', 'accepted')`;

const owesResult = (userId: string): Sql => sql`(
  state = 'awaiting_result'
  and case when challenger_id = ${userId} then challenger_result else slicer_result end is null)`;

const owesCard = (userId: string): Sql => sql`(
  challenger_id = ${userId}
  and (money_goal, funding) in (('hold', 'renewal_refused'), ('hold', 'lapsed'), ('pay', 'capture_refused')))`;

function soonestFirst({ userId, after, limit }: ListRequest, condition: Sql): Sql {
  return sql`
    select 0 as rank, start_at as at, id from ${liveMatchesOf(userId)}
    where ${condition} and (start_at, id) > (${after?.at ?? '-infinity'}, ${after?.id ?? ANY_ID})
    order by at, id limit ${limit}`;
}

/** Reads each side's index for one page at most, however long the history is. */
function latestFirst({ userId, after, limit }: ListRequest, condition: Sql): Sql {
  const side = (column: Sql): Sql => sql`(
    select 0 as rank, listed_at as at, id from matches
    where ${column} = ${userId} and sent_at is not null and ${condition}
      and (listed_at, id) < (${after?.rank === 0 ? after.at : 'infinity'}, ${after?.id ?? ANY_ID})
    order by listed_at desc, id desc limit ${limit})`;
  return sql`
    ${side(sql`challenger_id`)} union all ${side(sql`slicer_id`)}
    order by rank desc, at desc, id desc limit ${limit}`;
}

/** Results to give, then what else is unsettled, then the history. */
function past(request: ListRequest): Sql {
  const { userId, after } = request;
  return sql`
    select * from (
      select 1 + ${owesResult(userId)}::integer as rank, listed_at as at, id
      from ${liveMatchesOf(userId)} where ${IS_PAST}) unsettled
    where (rank, at, id)
      < (${after?.rank ?? TOP_RANK}, ${after?.at ?? 'infinity'}, ${after?.id ?? ANY_ID})
    union all ${latestFirst(request, sql`not ${IS_LIVE}`)}`;
}

function placesOf(request: ListRequest): Sql {
  switch (request.section) {
    case 'incoming':
      return soonestFirst(request, isIncoming(request.userId));
    case 'upcoming':
      return soonestFirst(request, isUpcoming(request.userId));
    case 'past':
      return past(request);
    default:
      return latestFirst(request, sql`true`);
  }
}

export function listRecords(db: Db, request: ListRequest): Promise<(MatchRecord & Place)[]> {
  return db.many(sql`
    select record.*, place.rank, place.at
    from (select *, row_number() over () as position from (${placesOf(request)}) page) place
    join (${SELECT_RECORDS}) record using (id)
    order by position`);
}

/** Every match that is visible to the user, including their drafts, oldest first. */
export function listAllRecords(
  db: Db,
  userId: string,
  { after, limit }: BatchRequest<MatchRecord>,
): Promise<MatchRecord[]> {
  return db.many(sql`
    ${SELECT_RECORDS}
    where m.id = any(array(
      select id from matches
      where (challenger_id = ${userId} or slicer_id = ${userId})
        and (sent_at is not null or proposer_id = ${userId})
        and (created_at, id) > (${after?.createdAt ?? '-infinity'}, ${after?.id ?? ANY_ID})
      order by created_at, id limit ${limit}))
    order by m.created_at, m.id`);
}

export function countWaiting(db: Db, userId: string): Promise<Record<MatchSection, number>> {
  return db.one(sql`
    select count(*) filter (where ${isIncoming(userId)}) as incoming,
           count(*) filter (where ${isUpcoming(userId)}
             and (change_by <> ${userId} and not cut_off or ${owesCard(userId)})) as upcoming,
           count(*) filter (where ${IS_PAST}
             and (${owesResult(userId)} or ${owesCard(userId)})) as past
    from (${SELECT_RECORDS} where m.id = any(array(select id from ${liveMatchesOf(userId)}))) record`);
}

export async function firstDueAtFor(db: Db, userId: string): Promise<Date | null> {
  const first = await db.one<{ at: Date | null }>(sql`
    with own as materialized (select due_at from ${liveMatchesOf(userId)})
    select min(due_at) as at from own`);
  return first.at;
}
