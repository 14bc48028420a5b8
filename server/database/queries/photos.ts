/** Profile photos, kept in the database so that every server process has them. */
import sql from 'sql-template-tag';
import type { Db } from '../connection';

export function findPhoto(db: Db, photoId: string): Promise<{ jpeg: Buffer } | undefined> {
  return db.maybe(sql`select jpeg from photos where id = ${photoId}`);
}

export async function writePhoto(tx: Db, userId: string, jpeg: Buffer): Promise<void> {
  await tx.run(sql`
    with photo as (
      insert into photos (user_id, jpeg) values (${userId}, ${jpeg})
      on conflict (user_id) do update set id = excluded.id, jpeg = excluded.jpeg
      returning id)
    update users set photo_id = (table photo) where id = ${userId}`);
}

/** False if there was none. */
export async function deletePhoto(tx: Db, userId: string): Promise<boolean> {
  const changed = await tx.run(sql`
    with photo as (delete from photos where user_id = ${userId})
    update users set photo_id = null where id = ${userId} and photo_id is not null`);
  return changed > 0;
}
