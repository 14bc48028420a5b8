/** Operators, and the log of their actions. */
import type { Held } from '@tamis/shared/api/endpoint';
import type { loggedAction } from '@tamis/shared/api/operatorResponses';
import sql, { empty } from 'sql-template-tag';
import type { Db } from '../connection';

export type LoggedAction = Held<typeof loggedAction>;
export type NewAction = Pick<LoggedAction, 'action' | 'note'> &
  Partial<Pick<LoggedAction, 'matchId' | 'playerId' | 'details'>>;

export interface OperatorRow {
  name: string;
  createdAt: Date;
  revokedAt: Date | null;
}

/** False when an active operator has that name. */
export async function insertOperator(
  db: Db,
  name: string,
  tokenHash: Buffer,
  now: Date,
): Promise<boolean> {
  const inserted = await db.run(sql`
    insert into operators (name, token_hash, created_at) values (${name}, ${tokenHash}, ${now})
    on conflict do nothing`);
  return inserted > 0;
}

/** False when no active operator has that name. */
export async function markRevoked(db: Db, name: string, now: Date): Promise<boolean> {
  const revoked = await db.run(sql`
    update operators set revoked_at = ${now}
    where lower(name) = lower(${name}) and revoked_at is null`);
  return revoked > 0;
}

export function listOperators(db: Db): Promise<OperatorRow[]> {
  return db.many(sql`select name, created_at, revoked_at from operators order by created_at`);
}

export async function insertAction(
  tx: Db,
  operatorId: string,
  entry: NewAction,
  now: Date,
): Promise<void> {
  await tx.run(sql`
    insert into operator_actions (operator_id, action, match_id, player_id, details, note, at)
    values (${operatorId}, ${entry.action}, ${entry.matchId}, ${entry.playerId},
            ${entry.details ?? {}}, ${entry.note}, ${now})`);
}

export function findActions(
  db: Db,
  { matchId, playerId, before }: { matchId?: string; playerId?: string; before?: number },
  limit: number,
): Promise<LoggedAction[]> {
  return db.many(sql`
    select a.id, o.name as operator, action, match_id, player_id, details, note, at
    from operator_actions a join operators o on o.id = a.operator_id
    where a.id < ${before ?? Number.MAX_SAFE_INTEGER}
      ${matchId ? sql`and match_id = ${matchId}` : empty}
      ${playerId ? sql`and player_id = ${playerId}` : empty}
    order by a.id desc limit ${limit}`);
}
