/** Looks places up by name and by position. */
import type { Point } from '@tamis/shared/api/fields';
import sql, { type Sql } from 'sql-template-tag';
import type { Reading } from '../../rules/places/query';
import type { Namesake } from '../../rules/places/ranking';
import type { Db } from '../connection';

export interface PlaceRow extends Point {
  districtLabel: string;
  approximate: boolean;
  population: number;
  timeZone: string;
  regionCode: string;
  departmentName: string | null;
}

export interface Named {
  districtLabel: string;
  /** Its spellings in the language that it was asked for in, if that is not its label's. */
  spellings: string[] | null;
}

export type NamesakeRow = PlaceRow & Named & Namesake;
export type NearbyRow = PlaceRow & { distanceKm: number };

const PLACE = sql`
  p.id, p.lat, p.lng, p.label as district_label, p.approximate, p.population, p.time_zone,
  p.region as region_code,
  (select department_name from regions where code = p.region) as department_name`;

/** For each reading `r`, the weightiest places of each fit among those that `names` gives. */
function bestOf(readings: readonly Reading[], names: Sql): Sql {
  return sql`
    select r.number - 1 as reading, found.*
    from unnest(${readings}::jsonb[]) with ordinality as given (reading, number),
    lateral (
      select number, key, postcode, within,
             array(select code from regions where within <> '{}' and words @> within) as regions,
             array(select place_id from place_names n where n.key = postcode) as postcode_places
      from jsonb_to_record(reading) as (key text, within text[], postcode text)
      offset 0) r,
    lateral (
      select ${PLACE}, fit, weight, case when fit = 'whole' then spellings end as spellings
      from (
        select *, row_number() over (partition by fit order by weight desc, id) as rank
        from (${names}) n,
        lateral (select * from places where id = n.place_id offset 0) p
        -- Most cuts of a name end in words that describe no region, and read nothing.
        where (r.within = '{}' or r.regions <> '{}')
          and (r.within = '{}' or region = any(r.regions))
          and (r.postcode is null or id = any(r.postcode_places))) p
      where rank <= 20) found`;
}

export function findNamesakes(db: Db, readings: readonly Reading[]): Promise<NamesakeRow[]> {
  return db.many(
    bestOf(
      readings,
      sql`
      select place_id, weight, spellings,
             case when key = r.key then 'whole'
                  when kind = 'name' and starts_with(key, r.key || ' ') then 'words'
                  else 'letters' end as fit
      from place_names
      where key between r.key and r.key || case when length(r.key) < 3 then '' else '~' end`,
    ),
  );
}

/** One slip from five letters and two from seven, though never in the first letter. */
export function findMisspelt(db: Db, readings: readonly Reading[]): Promise<NamesakeRow[]> {
  return db.many(
    bestOf(
      readings,
      sql`
      select place_id, weight / 20.0 ^ slips as weight, spellings, 'misspelt' as fit
      from (
        select *, levenshtein_less_equal(key, r.key, 2) as slips
        from place_names
        where r.key ~ '^[a-z][a-z ]{4,49}$'
          and key between left(r.key, 1) and left(r.key, 1) || '~'
          and abs(octet_length(key) - octet_length(r.key)) <= 2
        offset 0) near
      where slips <= case when length(r.key) < 7 then 1 else 2 end`,
    ),
  );
}

/** The index measures in degrees, so it gives more than enough for true distances to sort. */
export function findNearest(db: Db, { lat, lng }: Point): Promise<NearbyRow[]> {
  return db.many(sql`
    select ${PLACE}, distance_km(lat, lng, ${lat}, ${lng}) as distance_km
    from (select * from places where landmark
          order by point(lng, lat) <-> point(${lng}, ${lat}) limit 40) p
    order by distance_km, id`);
}

/** The place that `key` names, if it lies within `withinKm` of the point. */
export function findNamedNear(
  db: Db,
  key: string,
  { lat, lng }: Point,
  withinKm: number,
): Promise<Named | undefined> {
  return db.maybe(sql`
    select label as district_label, spellings
    from place_names join places on id = place_id
    where key = ${key} and kind <> 'postcode' and distance_km(lat, lng, ${lat}, ${lng}) <= ${withinKm}
    order by kind, weight desc limit 1`);
}

export function findLargestAround(
  db: Db,
  { lat, lng }: Point,
  radiusKm: number,
): Promise<PlaceRow[]> {
  const height = radiusKm / 111;
  const width = height / Math.cos((lat * Math.PI) / 180);
  return db.many(sql`
    select ${PLACE} from places p
    where landmark
      and point(lng, lat) <@ box(point(${lng - width}, ${lat - height}),
                                 point(${lng + width}, ${lat + height}))
      and distance_km(lat, lng, ${lat}, ${lng}) <= ${radiusKm}
    order by population desc, id limit 40`);
}
