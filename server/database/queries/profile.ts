/** What users say of themselves: name, home, preferences and weekly slots. */
import type { HeldMe } from '@tamis/shared/api/profile';
import type { Locale } from '@tamis/shared/constants/locales';
import type { Slot } from '@tamis/shared/utils/week';
import sql from 'sql-template-tag';
import type { Db } from '../connection';
import type { LevelRow } from './levels';

export interface ProfileRow extends Omit<HeldMe, 'photoUrl' | 'levels'> {
  photoId: string | null;
  levels: LevelRow[];
}

export interface ProfileChanges {
  displayName?: string;
  home?: { lat: number; lng: number; districtLabel: string; timeZone: string };
  radiusKm?: number;
  locale?: Locale;
  acceptTerms?: boolean;
  paused?: boolean;
}

/** An expression on `users u`, of type `LevelRow[]`. */
export const USER_LEVELS = sql`array(
  select json_build_object('sport', sport, 'ladderIndex', ladder_index)
  from sport_levels where user_id = u.id order by sport)`;

/** An expression on `users u`, of type `Slot[]`. */
export const USER_SLOTS = sql`array(
  select json_build_object('weekday', weekday, 'startMinute', start_minute, 'endMinute', end_minute)
  from slots where user_id = u.id order by weekday, start_minute)`;

export function findProfile(db: Db, userId: string, now: Date): Promise<ProfileRow> {
  return db.one(sql`
    select id, email, phone, display_name, photo_id, time_zone, radius_km, locale, created_at,
           case when home_lat is not null then
             json_build_object('lat', home_lat, 'lng', home_lng, 'districtLabel', district_label)
           end as home,
           ${USER_LEVELS} as levels,
           ${USER_SLOTS} as slots,
           terms_accepted_at is not null as terms_accepted,
           onboarded_at is not null as onboarded,
           coalesce(subscribed_until > ${now}, false) as subscriber,
           paused_at is not null as paused,
           suspended_at is not null as suspended
    from users u where id = ${userId}`);
}

/** Makes a user's edits take turns. Gives nothing if the account was deleted meanwhile. */
export function lockProfile(tx: Db, userId: string): Promise<{ onboarded: boolean } | undefined> {
  return tx.maybe(sql`
    select onboarded_at is not null as onboarded
    from users where id = ${userId} and deleted_at is null for no key update`);
}

export async function updateProfile(
  tx: Db,
  userId: string,
  { displayName, home, radiusKm, locale, acceptTerms, paused }: ProfileChanges,
  now: Date,
): Promise<void> {
  await tx.run(sql`
    update users set
      display_name = coalesce(${displayName}, display_name),
      home_lat = coalesce(${home?.lat}, home_lat),
      home_lng = coalesce(${home?.lng}, home_lng),
      district_label = coalesce(${home?.districtLabel}, district_label),
      time_zone = coalesce(${home?.timeZone}, time_zone),
      radius_km = coalesce(${radiusKm}, radius_km),
      locale = coalesce(${locale}, locale),
      terms_accepted_at = coalesce(terms_accepted_at,
                                   case when ${acceptTerms} then ${now}::timestamptz end),
      paused_at = case ${paused}::boolean
                    when true then coalesce(paused_at, ${now}) when false then null else paused_at
                  end
    where id = ${userId}`);
}

export async function writeSlots(tx: Db, userId: string, slots: readonly Slot[]): Promise<void> {
  await tx.run(sql`delete from slots where user_id = ${userId}`);
  await tx.run(sql`
    insert into slots (user_id, weekday, start_minute, end_minute)
    select ${userId}, * from json_to_recordset(${JSON.stringify(slots)})
      as slot (weekday int, "startMinute" int, "endMinute" int)`);
  await tx.run(sql`update users set slots_given = true where id = ${userId} and not slots_given`);
}

export async function onboardIfComplete(tx: Db, userId: string, now: Date): Promise<void> {
  await tx.run(sql`
    update users u set onboarded_at = ${now}
    where id = ${userId} and slots_given and (display_name, terms_accepted_at, home_lat) is not null
      and exists (select from sport_levels where user_id = u.id)`);
}

export async function eraseProfile(tx: Db, userId: string): Promise<void> {
  await tx.run(sql`
    update users set display_name = null, photo_id = null, home_lat = null, home_lng = null,
                     district_label = null, time_zone = default, radius_km = default,
                     slots_given = false, onboarded_at = null, paused_at = null
    where id = ${userId}`);
  await tx.run(sql`
    with photo as (delete from photos where user_id = ${userId}),
         levels as (delete from sport_levels where user_id = ${userId}),
         dropped as (delete from dropped_levels where user_id = ${userId}),
         changes as (delete from level_changes where user_id = ${userId})
    delete from slots where user_id = ${userId}`);
}
