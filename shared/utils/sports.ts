/** The names of sports and levels. */
import type { Locale, Localized } from '../constants/locales';
import { LADDERS, type Sport } from '../constants/sports';

const SPORT_NAMES: Record<Sport, Localized> = {
  tennis: { en: 'Tennis', fr: 'Tennis' },
  padel: { en: 'Padel', fr: 'Padel' },
  squash: { en: 'Squash', fr: 'Squash' },
  badminton: { en: 'Badminton', fr: 'Badminton' },
  table_tennis: { en: 'Table tennis', fr: 'Tennis de table' },
};

export interface Level {
  sport: Sport;
  ladderIndex: number;
  label: string;
}

export function sportName(sport: Sport, locale: Locale): string {
  return SPORT_NAMES[sport][locale];
}

export function levelAt(sport: Sport, ladderIndex: number): Level {
  const label = LADDERS[sport][ladderIndex];
  if (label === undefined) throw new RangeError(`${sport} has no level ${ladderIndex}`);
  return { sport, ladderIndex, label };
}

/** Rankings read the same in both languages, but for the one that is a word. */
export function levelName(label: string, locale: Locale): string {
  return label === 'Numbered' && locale === 'fr' ? 'Numéroté' : label;
}
