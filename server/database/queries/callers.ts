/** Who a bearer token belongs to. */
import sql from 'sql-template-tag';
import type { Db } from '../connection';

export interface CallerRow {
  id: string;
  sessionId: string;
  tokenExpiresAt: Date;
  timeZone: string;
  lastActiveAt: Date;
  onboarded: boolean;
  suspended: boolean;
}

export interface Operator {
  id: string;
  name: string;
}

/** One result per element of `tokenHashes`: undefined for an unknown or expired token. */
export async function findCallers(
  db: Db,
  tokenHashes: readonly Buffer[],
  now: Date,
): Promise<(CallerRow | undefined)[]> {
  // The subquery in `unnest` hides the array's length, so one cached plan serves every batch size.
  const rows = await db.many<CallerRow & { tokenIndex: number }>(sql`
    select requested.ordinality - 1 as token_index, caller.*
    from unnest((select ${tokenHashes}::bytea[])) with ordinality requested (hash), lateral (
      select u.id, t.session_id, t.expires_at as token_expires_at, u.time_zone, u.last_active_at,
             u.onboarded_at is not null as onboarded, u.suspended_at is not null as suspended
      from access_tokens t
      join sessions s on s.id = t.session_id
      join users u on u.id = s.user_id
      where t.hash = requested.hash and t.expires_at > ${now} and u.deleted_at is null
      limit 1) caller`);
  const callersByIndex = new Map(rows.map(({ tokenIndex, ...caller }) => [tokenIndex, caller]));
  return tokenHashes.map((_hash, index) => callersByIndex.get(index));
}

export async function markActive(db: Db, userId: string, now: Date): Promise<void> {
  await db.run(sql`update users set last_active_at = ${now} where id = ${userId}`);
}

export function findOperator(db: Db, tokenHash: Buffer): Promise<Operator | undefined> {
  return db.maybe(sql`
    select id, name from operators where token_hash = ${tokenHash} and revoked_at is null`);
}
