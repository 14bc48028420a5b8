/** What stands between two players. */
import sql, { type Sql } from 'sql-template-tag';
import type { Db } from '../connection';

/** A condition: one of the two has blocked the other. Each side is an id or a column. */
export function eitherBlocks(a: Sql | string, b: Sql | string): Sql {
  return sql`exists (
    select from blocks
    where (blocker_id = ${a} and blocked_id = ${b}) or (blocker_id = ${b} and blocked_id = ${a}))`;
}

/**
 * Makes commands that involve these users take turns. To avoid deadlocks, a transaction locks
 * users first, then matches, then threads.
 */
export async function lockUsers(tx: Db, userIds: readonly string[]): Promise<void> {
  await tx.run(sql`select from users where id = any(${userIds}) order by id for no key update`);
}
