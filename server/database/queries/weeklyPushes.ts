/** Whose turn it is for the week's best proposal. */
import type { Sport } from '@tamis/shared/constants/sports';
import sql from 'sql-template-tag';
import type { Db } from '../connection';

export interface DuePush {
  userId: string;
  lastPlayerId: string | null;
  timeZone: string;
  onboardedAt: Date;
  lastActiveAt: Date;
  sports: Sport[];
  hasToken: boolean;
  /** Not paused, suspended or muted. */
  willing: boolean;
}

export async function firstWeeklyPushDue(db: Db): Promise<Date | null> {
  const { dueAt } = await db.one<{ dueAt: Date | null }>(
    sql`select min(due_at) as due_at from weekly_pushes`,
  );
  return dueAt;
}

/** Someone who is still onboarding counts as having finished just now. */
export function lockDuePushes(tx: Db, now: Date, limit: number): Promise<DuePush[]> {
  return tx.many(sql`
    select w.user_id, w.last_player_id, u.time_zone, u.last_active_at,
           coalesce(u.onboarded_at, ${now}) as onboarded_at,
           array(select sport::text from sport_levels where user_id = u.id) as sports,
           exists (select from sessions s join push_tokens t on t.session_id = s.id
                   where s.user_id = u.id) as has_token,
           u.paused_at is null and u.suspended_at is null
             and 'suggestions' <> all(u.muted_groups) as willing
    from (select * from weekly_pushes where due_at <= ${now}
          order by due_at limit ${limit} for update skip locked) w
    join users u on u.id = w.user_id`);
}

/** A turn with no date takes its player off the schedule. */
export async function movePushes(
  tx: Db,
  turns: readonly { userId: string; dueAt: Date | null }[],
): Promise<void> {
  await tx.run(sql`
    with turns as (
      select * from unnest(${turns.map((turn) => turn.userId)}::uuid[],
                           ${turns.map((turn) => turn.dueAt)}::timestamptz[]) as t (user_id, due_at)),
    dropped as (
      delete from weekly_pushes w using turns t where w.user_id = t.user_id and t.due_at is null)
    update weekly_pushes w set due_at = t.due_at
    from turns t where w.user_id = t.user_id and t.due_at is not null`);
}

export async function notePushedPlayer(
  tx: Db,
  userId: string,
  playerId: string | null,
): Promise<void> {
  await tx.run(
    sql`update weekly_pushes set last_player_id = ${playerId} where user_id = ${userId}`,
  );
}
