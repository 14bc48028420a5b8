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

/** A place this many times larger than its namesakes wins without a question. */
const CLEAR_LEAD = 10;
/** Below this population a spelling correction needs confirmation: most words resemble a village. */
const MIN_AUTOCORRECT_POPULATION = 20_000;
/** A town's radius grows about as this power of its population. */
const SPREAD = 0.3;

export function isFirm({ fit }: Namesake): boolean {
  return fit === 'whole' || fit === 'words';
}

export function rankNamesakes<Place extends Namesake>(
  readings: readonly Reading[],
  found: readonly Place[],
): { ranked: Place[]; ambiguous: boolean } {
  const sorted = found.toSorted(
    (a, b) => Number(isFirm(b)) - Number(isFirm(a)) || a.reading - b.reading || b.weight - a.weight,
  );
  const ranked = sorted
    .filter(({ reading }) => reading === sorted[0]?.reading)
    .filter(({ id }, rank, all) => all.findIndex((other) => other.id === id) === rank);
  const [best, ...others] = ranked;
  if (!best) return { ranked, ambiguous: false };

  // Saint-Étienne-du-Rouvray is no rival to Saint-Étienne, which is larger and was typed in full.
  const rival = others.find((other) =>
    best.fit === 'whole' ? other.fit === 'whole' : isFirm(other) === isFirm(best),
  );
  const close = rival !== undefined && best.weight < CLEAR_LEAD * rival.weight;
  const isWeakCorrection = best.fit === 'misspelt' && best.population < MIN_AUTOCORRECT_POPULATION;
  const doubtful = best.fit === 'letters' || readings[best.reading]?.doubtful === true;
  return { ranked, ambiguous: close || doubtful || isWeakCorrection };
}

/** The nearest centre is often the next village's, while one stands in the outskirts of a city. */
export function rankSurroundings<Place extends { distanceKm: number; population: number }>(
  nearby: readonly Place[],
): Place[] {
  const remoteness = (place: Place): number => place.distanceKm / place.population ** SPREAD;
  return nearby.toSorted((a, b) => remoteness(a) - remoteness(b));
}
