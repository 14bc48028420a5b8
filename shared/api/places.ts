/** The geocoder. */
import { z } from 'zod';
import { MAX_PLACE_LENGTH } from '../utils/profile';
import type { Endpoints, Wire } from './endpoint';
import { inputPoint, page, point, requiredText } from './fields';

const place = point.extend({
  districtLabel: z.string(),
  /** Tells namesakes apart: a department, or a country. */
  region: z.string(),
  /** The point and the name may lie some kilometres apart. */
  approximate: z.boolean(),
});
export type Place = Wire<typeof place>;

const foundPlace = place.extend({
  /** One of the alternatives may be the place meant, so the player should pick. */
  ambiguous: z.boolean(),
  alternatives: z.array(place),
});
export type FoundPlace = Wire<typeof foundPlace>;

/** A number in a query string, where a blank must not pass for zero. */
function inQuery(bounds: z.ZodNumber): z.ZodType<number, number | string> {
  return z.union([z.number(), z.string().trim().min(1).transform(Number)]).pipe(bounds);
}

const position = z.object({
  lat: inQuery(inputPoint.shape.lat),
  lng: inQuery(inputPoint.shape.lng),
});

export const placesApi = {
  'GET /geo/resolve': {
    summary: 'Finds a town, district or postcode as people type it',
    access: 'member',
    query: z.object({ q: requiredText(MAX_PLACE_LENGTH) }),
    response: foundPlace,
  },
  'GET /geo/reverse': {
    summary: 'Names a position, and moves it to the grid on which homes are saved',
    access: 'member',
    query: position,
    response: foundPlace,
  },
  'GET /geo/around': {
    summary: 'The 40 largest places around a position',
    access: 'member',
    query: position.extend({ radiusKm: inQuery(z.number().min(1).max(100)) }),
    response: page(place),
  },
} as const satisfies Endpoints;
