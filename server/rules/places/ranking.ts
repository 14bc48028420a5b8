/** Ranks the places that match a typed name, or that are near a position. */
import type { Reading } from './query';

/** How a name fits what was typed: whole, by its first words, by its first letters, or misspelt. */
export type Fit = 'whole' | 'words' | 'letters' | 'misspelt';

export interface Namesake {
  id: number;
  /** The index of the reading that found it. */
  reading: number;
  fit: Fit;
  weight: number;
  population: number;
}

/** A place whose weight is this many times the runner-up's needs no confirmation. */
const UNAMBIGUOUS_WEIGHT_RATIO = 10;
/** Below this population a spelling correction needs confirmation: most words resemble a village. */
const MIN_AUTOCORRECT_POPULATION = 20_000;
/** A town's radius grows about as this power of its population. */
const RADIUS_EXPONENT = 0.3;

export function isWholeWordMatch({ fit }: Namesake): boolean {
  return fit === 'whole' || fit === 'words';
}

export function rankNamesakes<Place extends Namesake>(
  readings: readonly Reading[],
  found: readonly Place[],
): { ranked: Place[]; ambiguous: boolean } {
  const sorted = found.toSorted(
    (a, b) =>
      Number(isWholeWordMatch(b)) - Number(isWholeWordMatch(a)) ||
      a.reading - b.reading ||
      b.weight - a.weight,
  );
  const ranked = sorted
    .filter(({ reading }) => reading === sorted[0]?.reading)
    .filter(({ id }, rank, all) => all.findIndex((other) => other.id === id) === rank);
  const [best, ...others] = ranked;
  if (!best) return { ranked, ambiguous: false };

  // Saint-Étienne-du-Rouvray does not compete with Saint-Étienne, which is larger and was typed in full.
  const runnerUp = others.find((other) =>
    best.fit === 'whole'
      ? other.fit === 'whole'
      : isWholeWordMatch(other) === isWholeWordMatch(best),
  );
  const close = runnerUp !== undefined && best.weight < UNAMBIGUOUS_WEIGHT_RATIO * runnerUp.weight;
  const isWeakCorrection = best.fit === 'misspelt' && best.population < MIN_AUTOCORRECT_POPULATION;
  const doubtful = best.fit === 'letters' || readings[best.reading]?.doubtful === true;
  return { ranked, ambiguous: close || doubtful || isWeakCorrection };
}

/** Scales distance by town size: on a city's outskirts, the nearest centre is often a village's. */
export function rankNearbyPlaces<Place extends { distanceKm: number; population: number }>(
  nearby: readonly Place[],
): Place[] {
  const remoteness = (place: Place): number =>
    place.distanceKm / place.population ** RADIUS_EXPONENT;
  return nearby.toSorted((a, b) => remoteness(a) - remoteness(b));
}
