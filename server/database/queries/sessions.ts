/** Sign-ins and their tokens. */
import sql from 'sql-template-tag';
import type { StoredRefreshToken } from '../../rules/refreshTokens';
import type { Db } from '../connection';

export interface Session {
  sessionId: string;
  userId: string;
}

export function insertSession(tx: Db, userId: string, now: Date): Promise<Session> {
  return tx.one(sql`
    insert into sessions (user_id, created_at) values (${userId}, ${now})
    returning id as session_id, user_id`);
}

export async function insertAccessToken(
  tx: Db,
  sessionId: string,
  hash: Buffer,
  expiresAt: Date,
): Promise<void> {
  await tx.run(sql`
    insert into access_tokens (hash, session_id, expires_at)
    values (${hash}, ${sessionId}, ${expiresAt})`);
}

export async function saveRefreshToken(
  tx: Db,
  sessionId: string,
  token: StoredRefreshToken & { familyHash: Buffer },
): Promise<void> {
  await tx.run(sql`
    insert into refresh_tokens (session_id, family_hash, hash, issued_at, expires_at)
    values (${sessionId}, ${token.familyHash}, ${token.hash}, ${token.issuedAt}, ${token.expiresAt})
    on conflict (session_id) do update
    set hash = excluded.hash, issued_at = excluded.issued_at, expires_at = excluded.expires_at`);
}

export function lockSession(
  tx: Db,
  familyHash: Buffer,
): Promise<(Session & StoredRefreshToken) | undefined> {
  return tx.maybe(sql`
    select t.session_id, s.user_id, t.hash, t.issued_at, t.expires_at
    from sessions s join refresh_tokens t on t.session_id = s.id
    where t.family_hash = ${familyHash} for update of s, t`);
}

export async function deleteSession(tx: Db, sessionId: string): Promise<void> {
  await tx.run(sql`delete from sessions where id = ${sessionId}`);
}

export async function deleteSessionsOf(tx: Db, userId: string): Promise<void> {
  await tx.run(sql`delete from sessions where user_id = ${userId}`);
}

export function listSessionsOf(db: Db, userId: string): Promise<{ signedInAt: Date }[]> {
  return db.many(sql`
    select created_at as signed_in_at from sessions where user_id = ${userId} order by created_at`);
}

export async function findActiveSessionIds(db: Db, ids: readonly string[]): Promise<Set<string>> {
  const rows = await db.many<{ id: string }>(sql`
    select s.id from sessions s join users u on u.id = s.user_id
    where s.id = any(${ids}) and u.suspended_at is null and u.deleted_at is null`);
  return new Set(rows.map(({ id }) => id));
}
