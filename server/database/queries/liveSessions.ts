/** Which sign-ins may still hold a socket. */
import sql from 'sql-template-tag';
import type { Db } from '../connection';

export async function findLiveSessions(db: Db, ids: readonly string[]): Promise<Set<string>> {
  const rows = await db.many<{ id: string }>(sql`
    select s.id from sessions s join users u on u.id = s.user_id
    where s.id = any(${ids}) and u.suspended_at is null and u.deleted_at is null`);
  return new Set(rows.map(({ id }) => id));
}
