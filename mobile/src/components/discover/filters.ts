/** What narrows Discover within a sport. */
import type { SearchFilters } from '@tamis/shared/api/search';

export type Filters = Omit<SearchFilters, 'sport'>;
export type LevelRange = Pick<Filters, 'minLevel' | 'maxLevel'>;

export function isFiltered(filters: Filters): boolean {
  return Object.values<unknown>(filters).some((value) => value !== undefined);
}

/** A first tap picks one level, a second stretches it into a range, and a third starts over. */
export function tapLevel({ minLevel, maxLevel }: LevelRange, index: number): LevelRange {
  if (minLevel === undefined || minLevel !== maxLevel) return { minLevel: index, maxLevel: index };
  if (index === minLevel) return { minLevel: undefined, maxLevel: undefined };
  return { minLevel: Math.min(minLevel, index), maxLevel: Math.max(minLevel, index) };
}
