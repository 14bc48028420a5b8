/** Push tokens, and the groups that a player has switched off. */
import type { PushPlatform, PushToken } from '@tamis/shared/api/push';
import type { Reader } from '@tamis/shared/constants/locales';
import type { NotificationGroup } from '@tamis/shared/constants/notifications';
import sql from 'sql-template-tag';
import type { Db } from '../connection';

interface Muted {
  mutedGroups: NotificationGroup[];
}

export interface Device extends Reader, Muted {
  userId: string;
  token: string;
}

export function findDevices(db: Db, userIds: readonly string[]): Promise<Device[]> {
  return db.many(sql`
    select s.user_id, p.token, u.locale, u.time_zone, u.muted_groups
    from sessions s
    join push_tokens p on p.session_id = s.id
    join users u on u.id = s.user_id
    where s.user_id = any(${userIds})`);
}

export function findOwnToken(
  db: Db,
  userId: string,
  token: string,
): Promise<{ platform: PushPlatform } | undefined> {
  return db.maybe(sql`
    select p.platform from push_tokens p join sessions s on s.id = p.session_id
    where p.token = ${token} and s.user_id = ${userId}`);
}

/** Saves nothing for a sign-in that has just ended. */
export async function saveToken(db: Db, sessionId: string, device: PushToken): Promise<void> {
  await db.run(sql`
    insert into push_tokens (token, session_id, platform)
    select ${device.token}, id, ${device.platform} from sessions where id = ${sessionId} for key share
    on conflict (token) do update
    set session_id = excluded.session_id, platform = excluded.platform, rank = default`);
}

export async function keepLatestTokens(db: Db, userId: string, count: number): Promise<void> {
  await db.run(sql`
    delete from push_tokens where token in (
      select p.token from push_tokens p join sessions s on s.id = p.session_id
      where s.user_id = ${userId} order by p.rank desc offset ${count})`);
}

export async function dropToken(db: Db, token: string): Promise<void> {
  await db.run(sql`delete from push_tokens where token = ${token}`);
}

export function findMuted(db: Db, userId: string): Promise<Muted> {
  return db.one(sql`select muted_groups from users where id = ${userId}`);
}

export function changeMuted(
  db: Db,
  userId: string,
  { mute, unmute }: Record<'mute' | 'unmute', NotificationGroup[]>,
): Promise<Muted> {
  return db.one(sql`
    update users set muted_groups = array(
      select unnest(muted_groups || ${mute}::text[]) except select unnest(${unmute}::text[]))
    where id = ${userId} returning muted_groups`);
}
