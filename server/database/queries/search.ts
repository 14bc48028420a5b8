/** Reads the search rows. The ranking is the SQL function `best_players`, in the migrations. */
import type { SearchFilters } from '@tamis/shared/api/search';
import { LADDERS, type Sport } from '@tamis/shared/constants/sports';
import sql, { type Sql } from 'sql-template-tag';
import type { Db } from '../connection';

/** A place in Discover's order. */
export type SearchKey = [subscriber: boolean, score: number, id: string];

export interface SearchRow {
  id: string;
  displayName: string;
  photoId: string | null;
  districtLabel: string;
  lat: number;
  lng: number;
  ladderIndex: number;
  subscriber: boolean;
  customPriceCents: number | null;
  slots: [weekday: number, startMinute: number, endMinute: number][];
  score: number;
  distanceKm: number;
}

/** The searcher's own row, then the players found, in order. Empty if the searcher has no row. */
export function rankPlayers(
  db: Db,
  searcherId: string,
  { sport, minLevel = 0, maxLevel = Infinity, maxKm, weekday, myRole }: SearchFilters,
  { now, limit, after }: { now: Date; limit: number; after?: SearchKey },
): Promise<SearchRow[]> {
  const topLevel = Math.min(maxLevel, LADDERS[sport].length - 1);
  return db.many(sql`
    select r.user_id as id, r.display_name, r.photo_id, r.district_label, r.lat, r.lng,
           r.ladder_index, hit.subscriber, r.custom_price_cents, r.slots, hit.score,
           distance_km(me.lat, me.lng, r.lat, r.lng)::int as distance_km
    from search_rows me
    cross join (
      select ${now}::timestamptz as now, ${limit}::int as wanted,
             (${after?.[0]}, ${after?.[1]}, ${after?.[2]})::search_hit as after,
             ${minLevel}::int as min_level, ${topLevel}::int as max_level, ${maxKm}::int as max_km,
             ${weekday}::int as weekday, ${myRole}::text as my_role) asked
    cross join best_players(me, now, true, wanted, after,
                            min_level, max_level, max_km, weekday, my_role) subscribers
    cross join best_players(me, now, false, wanted - cardinality(subscribers), after,
                            min_level, max_level, max_km, weekday, my_role) others
    cross join unnest((me.subscribed_until > now, 0, me.user_id)::search_hit
                      || subscribers || others) with ordinality hit
    join search_rows r on r.user_id = hit.user_id and r.sport = me.sport
    where me.user_id = ${searcherId} and me.sport = ${sport}
    order by hit.ordinality`);
}

/** The listed players within `km` of the row `me`, in its sport, whose own radius covers it. */
function coveringMe(myId: string, km: Sql): Sql {
  return sql`
    select r.user_id, r.radius_km, distance_km(me.lat, me.lng, r.lat, r.lng) as km
    from boxes_around(me.lat, me.lng, ${km}) box
    join search_rows r on r.band = box.band and r.lng >= west and r.lng < east
    where r.listed and r.sport = me.sport and r.subscribed = any('{true,false}')
      and distance_km(me.lat, me.lng, r.lat, r.lng) <= least(r.radius_km, ${km})
      and r.user_id not in (select * from hidden_from(${myId}))`;
}

/** Rows of `(user_id, sport, distance_km)`: the listed players whose Discover shows this one. */
export function whoWouldFind(playerId: string): Sql {
  return sql`
    select other.user_id, me.sport, other.km as distance_km
    from search_rows me, lateral (${coveringMe(playerId, sql`me.radius_km`)}) other
    where me.user_id = ${playerId} and me.listed`;
}

/** Counts, up to `limit`, the players that each radius above the searcher's own would add. */
export async function countFurtherPlayers(
  db: Db,
  searcherId: string,
  sport: Sport,
  { radiiKm, limit }: { radiiKm: number[]; limit: number },
): Promise<{ radiusKm: number; players: number }[] | undefined> {
  const row = await db.maybe<{ counts: { radiusKm: number; players: number }[] }>(sql`
    select array(
      select json_build_object('radiusKm', wider.km, 'players', (
        select count(*) from (
          select from (${coveringMe(searcherId, sql`wider.km`)}) other
          where other.km > me.radius_km and other.radius_km > me.radius_km
          limit ${limit}) found))
      from unnest(${radiiKm}::int[]) wider (km)
      where wider.km > me.radius_km
      order by wider.km) as counts
    from search_rows me
    where me.user_id = ${searcherId} and me.sport = ${sport}`);
  return row?.counts;
}

export async function findNextLapse(db: Db): Promise<Date | null> {
  const { due } = await db.one<{ due: Date | null }>(sql`
    select min(subscribed_until) as due from search_rows where subscribed`);
  return due;
}

/** Files lapsed subscribers with everyone else. A row that is being rewritten waits its turn. */
export async function refileLapsed(db: Db, now: Date, limit: number): Promise<void> {
  await db.run(sql`
    update search_rows set subscribed_until = '-infinity'
    where (user_id, sport) in (
      select user_id, sport from search_rows where subscribed and subscribed_until <= ${now}
      order by subscribed_until limit ${limit} for update skip locked)`);
}
