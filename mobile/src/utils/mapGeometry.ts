/** Where things fall on a map of a few dozen kilometres, over which the Earth is flat enough. */
import type { Point } from '@tamis/shared/api/fields';
import type { Disc } from '../services/map';

const KM_PER_DEGREE = 111.2;
const CLOSEST_VIEW_KM = 1.5;

export type Cluster<Item> = [Item, ...Item[]];

const squeeze = ({ lat }: Point): number => Math.cos((lat * Math.PI) / 180);

/** In degrees of longitude, which all have the same width on the screen. */
function gap(a: Point, b: Point): number {
  return Math.hypot(a.lng - b.lng, (a.lat - b.lat) / squeeze(a));
}

/** The height and width, in degrees, of a view that holds the disc with a margin. */
export function spanOf(disc: Disc): Point {
  const lat = (2.2 * disc.radiusKm) / KM_PER_DEGREE;
  return { lat, lng: lat / squeeze(disc) };
}

/** A view with the points in its upper part, clear of the card that covers the map's foot. */
export function viewOver(centre: Point, points: readonly Point[]): Disc {
  const furthest = Math.max(...points.map((point) => gap(centre, point)));
  const radiusKm = Math.max(1.5 * furthest * squeeze(centre) * KM_PER_DEGREE, CLOSEST_VIEW_KM);
  return { lat: centre.lat - (0.45 * radiusKm) / KM_PER_DEGREE, lng: centre.lng, radiusKm };
}

/**
 * Gathers what would overlap. A cluster stands on its first item, so no two are closer than
 * `spacing` degrees, and one that is on show stays put when more items follow.
 */
export function cluster<Item>(
  items: readonly Item[],
  pointOf: (item: Item) => Point,
  spacing: number,
): Cluster<Item>[] {
  const clusters: Cluster<Item>[] = [];
  for (const item of items) {
    const near = clusters.find(([first]) => gap(pointOf(first), pointOf(item)) <= spacing);
    if (near) near.push(item);
    else clusters.push([item]);
  }
  return clusters;
}
