/** What one player may read of another. No query here gives a position. */
import type { Sport } from '@tamis/shared/constants/sports';
import type { Slot } from '@tamis/shared/utils/week';
import sql, { type Sql } from 'sql-template-tag';
import type { LevelChange } from '../../rules/trust';
import type { Db } from '../connection';
import { hasBlockBetween } from './blocks';
import { USER_SLOTS } from './profile';

export interface PlayerRow {
  id: string;
  displayName: string;
  photoId: string | null;
  districtLabel: string;
  timeZone: string;
  subscriber: boolean;
  paused: boolean;
  lastActiveAt: Date;
  levels: { sport: Sport; ladderIndex: number; customPriceCents: number | null }[];
  slots: Slot[];
}

/** A condition on the user `u`. Every challenge that was sent has a thread. */
function hasMet(viewerId: string): Sql {
  return sql`exists (select from thread_members where user_id = ${viewerId} and partner_id = u.id)`;
}

/** Those of these players whom the viewer may see. */
export function findPlayers(
  db: Db,
  viewerId: string,
  playerIds: readonly string[],
  now: Date,
): Promise<PlayerRow[]> {
  return db.many(sql`
    select u.id, u.display_name, u.photo_id, u.district_label, u.time_zone, u.last_active_at,
           coalesce(u.subscribed_until > ${now}, false) as subscriber,
           u.paused_at is not null as paused,
           to_json(array(
             select json_build_object('sport', sport, 'ladderIndex', ladder_index,
                                      'customPriceCents', amount_cents)
             from sport_levels left join custom_prices using (user_id, sport)
             where user_id = u.id order by sport)) as levels,
           to_json(${USER_SLOTS}) as slots
    from users u
    where u.id = any(${playerIds}) and ${isVisibleTo(viewerId)}
      and (u.paused_at is null or u.id = ${viewerId} or ${hasMet(viewerId)})`);
}

export function levelChangesSince(db: Db, playerId: string, since: Date): Promise<LevelChange[]> {
  return db.many(sql`
    select sport, from_index, changed_at from level_changes
    where user_id = ${playerId} and changed_at > ${since}`);
}

/** A condition on `users u`: the account is active, and no block separates it from `viewerId`. */
export function isVisibleTo(viewerId: string): Sql {
  return sql`(
    u.onboarded_at is not null and u.deleted_at is null and u.suspended_at is null
    and not ${hasBlockBetween(viewerId, sql`u.id`)})`;
}
