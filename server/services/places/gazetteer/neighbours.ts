/** Lends a point to a village that has none of its own. */
import { groupBy } from './groupBy';
import type { Commune, Town } from './sources';

/** From the narrowest to the widest. */
function areasOf({ codesPostaux = [], arrondissement }: Commune): string[] {
  return arrondissement ? [...codesPostaux, arrondissement] : codesPostaux;
}

function mostCentral(towns: readonly Town[]): Town | undefined {
  const spread = (town: Town): number =>
    towns.reduce((sum, other) => sum + Math.hypot(town.lat - other.lat, town.lng - other.lng), 0);
  return towns
    .map((town) => ({ town, spread: spread(town) }))
    .sort((a, b) => a.spread - b.spread || b.town.population - a.town.population)[0]?.town;
}

/** A village borrows the point of the town in the middle of its postcode, or of its district. */
export function spotLender(centres: Map<Commune, Town>): (village: Commune) => Town | undefined {
  const located = groupBy(centres, ([commune]) => areasOf(commune));
  const middles = new Map(
    [...located].map(([area, members]) => [area, mostCentral(members.map(([, town]) => town))]),
  );
  return (village) =>
    areasOf(village)
      .map((area) => middles.get(area))
      .find(Boolean);
}
