/** The grid, about 1 km wide, to which a home is moved before it is saved. */
import type { Point } from '@tamis/shared/api/fields';

const CELLS_PER_DEGREE = { lat: 100, lng: 80 };

export function snapToGrid({ lat, lng }: Point): Point {
  return {
    lat: Math.round(lat * CELLS_PER_DEGREE.lat) / CELLS_PER_DEGREE.lat,
    lng: Math.round(lng * CELLS_PER_DEGREE.lng) / CELLS_PER_DEGREE.lng,
  };
}
