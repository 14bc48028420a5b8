/** Opening threads, and locking them to be written to. */
import type { Reader } from '@tamis/shared/constants/locales';
import sql, { type Sql } from 'sql-template-tag';
import type { Db } from '../connection';
import { hasBlockBetween } from './blocks';
import { IS_IN_PROGRESS } from './matches';

/** A condition on `threads t`: it goes by this id, or did before a match adopted it. */
export function goesBy(id: Sql | string): Sql {
  return sql`(t.id = ${id} or t.match_id = ${id})`;
}

/** A condition on `users p`: this user may write to them. */
export function reachableBy(userId: Sql | string): Sql {
  return sql`(p.deleted_at is null and p.suspended_at is null
              and not ${hasBlockBetween(userId, sql`p.id`)})`;
}

function introduces(a: Sql, b: Sql): Sql {
  return sql`(least(opener_id, partner_id) = least(${a}, ${b})
              and greatest(opener_id, partner_id) = greatest(${a}, ${b}) and not adopted)`;
}

interface Acquaintance {
  paused: boolean;
  /** Their next live match, or else their introduction. */
  matchId: string | null;
  introductionsOpened: number;
}

/** Finds nothing for a player whom the user cannot write to. */
export function findAcquaintance(
  db: Db,
  userId: string,
  playerId: string,
  openedSince: Date,
): Promise<Acquaintance | undefined> {
  return db.maybe(sql`
    select p.paused_at is not null as paused,
           coalesce(
             (select id from matches
              where ((challenger_id = ${userId} and slicer_id = p.id)
                     or (challenger_id = p.id and slicer_id = ${userId}))
                and ${IS_IN_PROGRESS}
              order by state in ('awaiting_result', 'disputed'), start_at limit 1),
             (select thread_id from introductions
              where ${introduces(sql`${userId}::uuid`, sql`p.id`)})) as match_id,
           (select count(*) from introductions
            where opener_id = ${userId} and opened_at > ${openedSince}) as introductions_opened
    from users p
    where p.id = ${playerId} and p.onboarded_at is not null and ${reachableBy(userId)}`);
}

export async function insertIntroduction(
  tx: Db,
  openerId: string,
  partnerId: string,
  now: Date,
): Promise<string> {
  const { id } = await tx.one<{ id: string }>(sql`
    with thread as (insert into threads (id) values (gen_random_uuid()) returning id),
    members as (
      insert into thread_members (thread_id, user_id, partner_id)
      select id, side.* from thread,
        (values (${openerId}::uuid, ${partnerId}::uuid), (${partnerId}, ${openerId})) side)
    insert into introductions (thread_id, opener_id, partner_id, opened_at)
    select id, ${openerId}, ${partnerId}, ${now} from thread returning thread_id as id`);
  return id;
}

export interface MatchPair {
  id: string;
  challengerId: string;
  slicerId: string;
}

export async function insertMatchThreads(tx: Db, matches: readonly MatchPair[]): Promise<void> {
  const pairs = matches.map(({ id, challengerId: a, slicerId: b }) => ({ id, a, b }));
  await tx.run(sql`
    with wanted as (
      select * from json_to_recordset(${JSON.stringify(pairs)}) as m (id uuid, a uuid, b uuid)
      where not exists (select from threads where match_id = m.id)),
    taken as (
      update introductions set adopted = true from wanted
      where ${introduces(sql`a`, sql`b`)} returning thread_id, wanted.id as match_id),
    renamed as (
      update threads set match_id = taken.match_id from taken where threads.id = taken.thread_id),
    opened as (
      insert into threads (id, match_id)
      select id, id from wanted where id not in (select match_id from taken) returning id)
    insert into thread_members (thread_id, user_id, partner_id)
    select id, side.* from opened join wanted using (id), lateral (values (a, b), (b, a)) side`);
}

export interface MatchThread {
  threadId: string;
  matchId: string;
  lastSeq: number;
  members: (Reader & { userId: string; partnerName: string | null })[];
}

export function lockMatchThreads(tx: Db, matchIds: readonly string[]): Promise<MatchThread[]> {
  return tx.many(sql`
    select t.id as thread_id, t.match_id, t.last_seq,
           (select json_agg(json_build_object('userId', u.id, 'locale', u.locale,
                                              'timeZone', u.time_zone, 'partnerName', p.display_name))
            from thread_members m
            join users u on u.id = m.user_id
            join users p on p.id = m.partner_id
            where m.thread_id = t.id) as members
    from threads t where t.match_id = any(${matchIds})
    order by t.id for no key update`);
}
