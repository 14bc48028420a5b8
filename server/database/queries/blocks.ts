/** Who has blocked whom. */
import sql, { type Sql } from 'sql-template-tag';
import { PAGE_SIZE } from '../../rules/paging';
import type { Db } from '../connection';

interface BlockedRow {
  id: string;
  displayName: string | null;
  photoId: string | null;
  blockedAt: Date;
}

export async function hasBlocked(db: Db, userId: string, otherId: string): Promise<boolean> {
  const block = sql`select from blocks where blocker_id = ${userId} and blocked_id = ${otherId}`;
  return (await db.run(block)) > 0;
}

export function findNextMatch(
  db: Db,
  [a, b]: [string, string],
  now: Date,
): Promise<{ id: string; startAt: Date } | undefined> {
  return db.maybe(sql`
    select id, start_at from matches
    where ((challenger_id = ${a} and slicer_id = ${b}) or (challenger_id = ${b} and slicer_id = ${a}))
      and start_at > ${now} and state = 'accepted'
    order by start_at limit 1`);
}

/** False when the block was there already. */
export async function insertBlock(
  db: Db,
  userId: string,
  otherId: string,
  now: Date,
): Promise<boolean> {
  const inserted = await db.run(sql`
    insert into blocks (blocker_id, blocked_id, created_at) values (${userId}, ${otherId}, ${now})
    on conflict do nothing`);
  return inserted > 0;
}

/** False when there was none. */
export async function deleteBlock(db: Db, userId: string, otherId: string): Promise<boolean> {
  const deleted = await db.run(sql`
    delete from blocks where blocker_id = ${userId} and blocked_id = ${otherId}`);
  return deleted > 0;
}

export async function countBlocks(db: Db, userId: string): Promise<number> {
  const { count } = await db.one<{ count: number }>(sql`
    select count(*) from blocks where blocker_id = ${userId}`);
  return count;
}

export function pageOfBlocks(
  db: Db,
  userId: string,
  after?: [blockedAt: Date, id: string],
): Promise<BlockedRow[]> {
  return db.many(sql`
    select u.id, u.display_name, u.photo_id, b.created_at as blocked_at
    from (select blocked_id, created_at from blocks
          where blocker_id = ${userId}
            and (created_at, blocked_id) < (${after?.[0] ?? 'infinity'}, ${after?.[1] ?? userId})
          order by created_at desc, blocked_id desc limit ${PAGE_SIZE + 1}) b
    join users u on u.id = b.blocked_id
    order by b.created_at desc, u.id desc`);
}

export function listBlocks(
  db: Db,
  userId: string,
): Promise<{ playerId: string; blockedAt: Date }[]> {
  return db.many(sql`
    select blocked_id as player_id, created_at as blocked_at from blocks
    where blocker_id = ${userId} order by created_at`);
}

export async function deleteBlocksAround(tx: Db, userId: string): Promise<void> {
  await tx.run(sql`delete from blocks where blocker_id = ${userId} or blocked_id = ${userId}`);
}

/** A condition: either user has blocked the other. `a` and `b` are ids or columns. */
export function hasBlockBetween(a: Sql | string, b: Sql | string): Sql {
  return sql`exists (
    select from blocks
    where (blocker_id = ${a} and blocked_id = ${b}) or (blocker_id = ${b} and blocked_id = ${a}))`;
}
