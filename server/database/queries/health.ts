/** Whether the database answers. */
import sql from 'sql-template-tag';
import type { Db } from '../connection';

export async function ping(db: Db): Promise<void> {
  await db.run(sql`select`);
}
