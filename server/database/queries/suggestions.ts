/** Who is worth proposing, and who has been turned down. */
import sql, { type Sql } from 'sql-template-tag';
import type { Db } from '../connection';
import { IS_IN_PROGRESS } from './matches';

function spokenFor(mine: Sql, theirs: Sql, userId: string, declinedSince: Date): Sql {
  return sql`
    select ${theirs} from matches
    where ${mine} = ${userId}
      and ${IS_IN_PROGRESS}
    union
    select ${theirs} from matches
    where ${mine} = ${userId} and state = 'declined' and listed_at > ${declinedSince}`;
}

/** Those whom the user dismissed, has an open match with, or shares a recent decline with. */
export async function playersToSkip(
  db: Db,
  userId: string,
  since: { decline: Date; dismissal: Date },
): Promise<Set<string>> {
  const rows = await db.many<{ playerId: string }>(sql`
    select player_id from dismissals where user_id = ${userId} and dismissed_at > ${since.dismissal}
    union ${spokenFor(sql`challenger_id`, sql`slicer_id`, userId, since.decline)}
    union ${spokenFor(sql`slicer_id`, sql`challenger_id`, userId, since.decline)}`);
  return new Set(rows.map(({ playerId }) => playerId));
}

/** The home zones, by id, of those of these players who have been active since then. */
export async function zonesOfActive(
  db: Db,
  playerIds: readonly string[],
  since: Date,
): Promise<Map<string, string>> {
  const rows = await db.many<{ id: string; timeZone: string }>(sql`
    select id, time_zone from users where id = any(${playerIds}) and last_active_at > ${since}`);
  return new Map(rows.map(({ id, timeZone }) => [id, timeZone]));
}

/** False when there is no such player. */
export async function saveDismissal(
  db: Db,
  userId: string,
  playerId: string,
  now: Date,
): Promise<boolean> {
  const saved = await db.run(sql`
    insert into dismissals (user_id, player_id, dismissed_at)
    select ${userId}, id, ${now} from users where id = ${playerId}
    on conflict (user_id, player_id) do update set dismissed_at = excluded.dismissed_at`);
  return saved > 0;
}

export function listDismissals(
  db: Db,
  userId: string,
): Promise<{ playerId: string; dismissedAt: Date }[]> {
  return db.many(sql`
    select player_id, dismissed_at from dismissals where user_id = ${userId} order by dismissed_at`);
}

export async function eraseMatchmaking(tx: Db, userId: string): Promise<void> {
  await tx.run(sql`
    with alerts as (delete from join_alerts where user_id = ${userId}),
         pushes as (delete from weekly_pushes where user_id = ${userId})
    delete from dismissals where user_id = ${userId}`);
}
