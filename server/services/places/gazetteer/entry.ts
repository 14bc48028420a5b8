/** A place on its way into the database, with every way to type it. */
import type { NewName, NewPlace } from '../../../database/queries/gazetteer';
import { placeKey, withoutArticle } from '../../../rules/places/keys';
import { groupBy } from './groupBy';
import type { Town } from './sources';

export interface Entry extends Omit<NewPlace, 'id'> {
  /** The share of its population that counts against a namesake's. */
  relevance: number;
  /** Other names, under which it still shows as `label`. */
  aliases: string[];
  /** Its names in other languages, which show as they are. */
  translations: string[];
  postcodes: string[];
}

export type Spot = Pick<Entry, 'lat' | 'lng' | 'timeZone'>;

/** GeoNames mixes airport codes, transliterations and other scripts in with the real names. */
const REAL_NAME = /^[A-ZÀ-Þ][a-zß-ÿœ' ][A-Za-zÀ-ÿœ' -]{1,22}$/;

export function otherNamesOf(town: Town): string[] {
  return town.otherNames.split(',').filter((name) => REAL_NAME.test(name));
}

export function entryAt(
  { lat, lng, timeZone }: Spot,
  facts: Pick<Entry, 'label' | 'region' | 'population'> & Partial<Entry>,
): Entry {
  return {
    lat,
    lng,
    timeZone,
    approximate: false,
    landmark: !facts.approximate,
    relevance: 1,
    aliases: [],
    translations: [],
    postcodes: [],
    ...facts,
    population: Math.max(1, facts.population),
  };
}

export function namesOf(entry: Entry, placeId: number): NewName[] {
  const names = new Map<string, NewName>();
  function add(key: string, kind: NewName['kind'], spellings?: string[]): void {
    const share = kind === 'alias' ? entry.relevance / 2 : entry.relevance;
    names.set(key, { placeId, key, kind, spellings, weight: Math.ceil(entry.population * share) });
  }

  // Of those that share a key, the last one stays.
  for (const [key, spellings] of groupBy(entry.translations, (name) => [placeKey(name)]))
    add(key, 'alias', spellings);
  for (const name of entry.aliases) add(placeKey(name), 'alias');
  for (const postcode of entry.postcodes) add(postcode, 'postcode');
  const key = placeKey(entry.label);
  add(withoutArticle(key), 'alias');
  add(key, 'name');
  return [...names.values()];
}
