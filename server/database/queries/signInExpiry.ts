/** Codes, grants and tokens that are of no more use. */
import sql from 'sql-template-tag';
import type { Db } from '../connection';

const SHARE = 2000;

export async function findFirstExpiry(db: Db): Promise<Date | null> {
  const { first } = await db.one<{ first: Date | null }>(sql`
    select least((select min(kept_until) from sign_in_codes),
                 (select min(expires_at) from identity_grants),
                 (select min(expires_at) from access_tokens),
                 (select min(expires_at) from refresh_tokens)) as first`);
  return first;
}

export async function deleteExpired(db: Db, now: Date): Promise<void> {
  const share = sql`limit ${SHARE} for update skip locked`;
  await db.run(sql`
    delete from sign_in_codes where id = any(array(
      select id from sign_in_codes where kept_until <= ${now} order by kept_until ${share}))`);
  await db.run(sql`
    delete from identity_grants where nonce = any(array(
      select nonce from identity_grants where expires_at <= ${now} order by expires_at ${share}))`);
  await db.run(sql`
    delete from access_tokens where hash = any(array(
      select hash from access_tokens where expires_at <= ${now} order by expires_at ${share}))`);
  await db.run(sql`
    delete from sessions where id = any(array(
      select s.id from sessions s join refresh_tokens t on t.session_id = s.id
      where t.expires_at <= ${now} order by t.expires_at ${share}))`);
}
