/** Places outside France: its neighbours in detail, and larger towns elsewhere. */
import { LOCALES } from '@tamis/shared/constants/locales';
import type { NewRegion } from '../../../database/queries/gazetteer';
import { placeKey } from '../../../rules/places/keys';
import { entryAt, otherNamesOf, type Entry } from './entry';
import type { Town } from './sources';

/** The populations from which a town is kept, and kept with its names in other languages. */
const NEIGHBOURS = [
  { countries: ['BE', 'CH', 'LU', 'MC', 'AD'], kept: 0, translated: 10_000, relevance: 0.3 },
  { countries: ['DE', 'ES', 'IT', 'GB', 'NL'], kept: 3000, translated: 60_000, relevance: 0.1 },
];
const ELSEWHERE = { kept: 50_000, translated: 500_000, relevance: 0.03 };

export function foreignEntries(largestFirst: readonly Town[]): Entry[] {
  const zones = new Set<string>();
  return largestFirst.flatMap((town) => {
    const { name, country, population, timeZone, section } = town;
    const { kept, translated, relevance } =
      NEIGHBOURS.find(({ countries }) => countries.includes(country)) ?? ELSEWHERE;
    // Every time zone keeps its largest town, so that a remote home gets the right clock.
    if (population < kept && zones.has(timeZone)) return [];
    zones.add(timeZone);
    return entryAt(town, {
      label: name,
      region: country,
      population,
      relevance,
      landmark: !section,
      translations: population >= translated ? otherNamesOf(town) : [],
    });
  });
}

export function countryRegions(entries: readonly Entry[]): NewRegion[] {
  return [...new Set(entries.map(({ region }) => region))].map((code) => {
    const languages = [...LOCALES, new Intl.Locale(`und-${code}`).maximize().language];
    const names = languages.flatMap((language) =>
      (['long', 'short'] as const).map((style) =>
        new Intl.DisplayNames([language, 'en'], { type: 'region', style }).of(code),
      ),
    );
    return { code, words: [...new Set(placeKey([code, ...names].join(' ')).split(' '))] };
  });
}
