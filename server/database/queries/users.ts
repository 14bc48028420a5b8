/** Creates, locks, reads and deletes rows of `users`. */
import type { Locale } from '@tamis/shared/constants/locales';
import sql from 'sql-template-tag';
import type { Db } from '../connection';

/** A verified email address or phone number, if any. */
export type Contact = { email?: string; phone?: never } | { phone: string; email?: never };

/** Returns the id of the user with this contact, and locks their row. */
export async function findOrCreateUser(
  tx: Db,
  { email, phone }: Contact,
  locale: Locale,
  now: Date,
): Promise<string> {
  const { id } = await tx.one<{ id: string }>(sql`
    insert into users (email, phone, locale, created_at, last_active_at)
    values (${email}, ${phone}, ${locale}, ${now}, ${now})
    on conflict (${phone ? sql`phone` : sql`email`}) do update set last_active_at = ${now}
    returning id`);
  return id;
}

/** Frees the email address and the number for a new account. */
export async function markDeleted(tx: Db, userId: string, now: Date): Promise<void> {
  await tx.run(sql`
    update users set email = null, phone = null, deleted_at = ${now}
    where id = ${userId} and deleted_at is null`);
}

export async function isUserDeleted(db: Db, userId: string): Promise<boolean> {
  const rowCount = await db.run(
    sql`select from users where id = ${userId} and deleted_at is not null`,
  );
  return rowCount > 0;
}

/**
 * Serializes the commands that involve `userIds`. To avoid deadlocks, a transaction locks users
 * first, then matches, then threads.
 */
export async function lockUsers(tx: Db, userIds: readonly string[]): Promise<void> {
  await tx.run(sql`select from users where id = any(${userIds}) order by id for no key update`);
}

export async function isPlayer(db: Db, userId: string): Promise<boolean> {
  const player = sql`
    select from users where id = ${userId} and onboarded_at is not null and deleted_at is null`;
  return (await db.run(player)) > 0;
}

export async function readDisplayNames(
  db: Db,
  userIds: string[],
): Promise<Map<string, string | null>> {
  const rows = await db.many<{ id: string; displayName: string | null }>(sql`
    select id, display_name from users where id = any(${userIds})`);
  return new Map(rows.map(({ id, displayName }) => [id, displayName]));
}

export async function readLocale(db: Db, userId: string): Promise<Locale> {
  return (await db.one<{ locale: Locale }>(sql`select locale from users where id = ${userId}`))
    .locale;
}
