/** The server's own geocoder: from a typed name to a point, and from a point to a name. */
import type { Page, Point } from '@tamis/shared/api/fields';
import type { FoundPlace, Place } from '@tamis/shared/api/places';
import type { Locale } from '@tamis/shared/constants/locales';
import {
  findLargestAround,
  findMisspelt,
  findNamedNear,
  findNamesakes,
  findNearest,
  type Named,
  type NearbyRow,
  type PlaceRow,
} from '../../database/queries/places';
import { snapToGrid } from '../../rules/grid';
import { placeKey } from '../../rules/places/keys';
import { readPlaceQuery } from '../../rules/places/query';
import { isWholeWordMatch, rankNamesakes, rankNearbyPlaces } from '../../rules/places/ranking';
import { Refusal } from '../../rules/refusal';
import type { Context } from '../context';

export interface Home extends Point {
  districtLabel: string;
  timeZone: string;
}

/** A home may be named after any place within this distance. */
const NEAR_KM = 20;
/** Further than this from every known place, a position has no name. */
const WILDERNESS_KM = 300;
const NEARBY_ALTERNATIVES = 4;
/** Each look for a misspelling reads thousands of names. */
const MISSPELT_READINGS = 3;

const COUNTRY_NAMES = {
  en: new Intl.DisplayNames('en', { type: 'region' }),
  fr: new Intl.DisplayNames('fr', { type: 'region' }),
};

function toPlace(row: PlaceRow, locale: Locale): Place {
  const { lat, lng, districtLabel, approximate, regionCode, departmentName } = row;
  const region = departmentName
    ? `${departmentName} (${regionCode})`
    : (COUNTRY_NAMES[locale].of(regionCode) ?? regionCode);
  return { lat, lng, districtLabel, region, approximate };
}

function labelAsTyped({ districtLabel, spellings }: Named, typed: string): string {
  const asTyped = spellings?.find((name) => typed.toLowerCase().includes(name.toLowerCase()));
  return asTyped ?? spellings?.[0] ?? districtLabel;
}

export async function resolvePlace(
  ctx: Context,
  typed: string,
  locale: Locale,
): Promise<FoundPlace> {
  const readings = readPlaceQuery(typed);
  const found = await findNamesakes(ctx.db, readings);
  if (!found.some(isWholeWordMatch))
    found.push(...(await findMisspelt(ctx.db, readings.slice(0, MISSPELT_READINGS))));

  const { ranked, ambiguous } = rankNamesakes(readings, found);
  const [best, ...alternatives] = ranked.map((row) =>
    toPlace({ ...row, districtLabel: labelAsTyped(row, typed) }, locale),
  );
  if (!best) throw new Refusal('place_not_found', {}, 'q');
  return { ...best, ambiguous, alternatives };
}

/** The places that a position may be named after, likeliest first; failing any, the nearest. */
async function surroundingsOf(ctx: Context, point: Point): Promise<[NearbyRow, ...NearbyRow[]]> {
  const nearest = await findNearest(ctx.db, point);
  const near = rankNearbyPlaces(nearest.filter(({ distanceKm }) => distanceKm <= NEAR_KM));
  const [best = nearest[0], ...others] = near;
  if (!best) throw new Error('The places are not loaded.');
  return [best, ...others.slice(0, NEARBY_ALTERNATIVES)];
}

/** Each answer lies at the grid point of the position itself, ready to be saved as a home. */
export async function reversePlace(
  ctx: Context,
  point: Point,
  locale: Locale,
): Promise<FoundPlace> {
  const [best, ...others] = await surroundingsOf(ctx, point);
  if (best.distanceKm > WILDERNESS_KM) throw new Refusal('no_place_nearby');
  const here = (row: NearbyRow): Place =>
    toPlace({ ...row, ...snapToGrid(point), approximate: row.distanceKm > NEAR_KM }, locale);
  return { ...here(best), ambiguous: false, alternatives: others.map(here) };
}

export async function placesAround(
  ctx: Context,
  { radiusKm, ...point }: Point & { radiusKm: number },
  locale: Locale,
): Promise<Page<Place>> {
  const rows = await findLargestAround(ctx.db, point, radiusKm);
  return { items: rows.map((row) => toPlace(row, locale)), nextCursor: null };
}

/** A home as it is saved. Its label is always the geocoder's: free text could hold a street. */
export async function settleHome(
  ctx: Context,
  { districtLabel = '', ...exact }: Point & { districtLabel?: string },
): Promise<Home> {
  const point = snapToGrid(exact);
  const [[nearest], chosen] = await Promise.all([
    surroundingsOf(ctx, point),
    findNamedNear(ctx.db, placeKey(districtLabel), exact, NEAR_KM),
  ]);
  return {
    ...point,
    districtLabel: chosen ? labelAsTyped(chosen, districtLabel) : nearest.districtLabel,
    timeZone: nearest.timeZone,
  };
}
