/** The geocoder. */
import type { placesApi } from '@tamis/shared/api/places';
import { placesAround, resolvePlace, reversePlace } from '../services/places/geocoder';
import type { Handlers } from './handler';

export const placesRoutes: Handlers<typeof placesApi> = {
  'GET /geo/resolve': ({ ctx, query, locale }) => resolvePlace(ctx, query.q, locale),
  'GET /geo/reverse': ({ ctx, query, locale }) => reversePlace(ctx, query, locale),
  'GET /geo/around': ({ ctx, query, locale }) => placesAround(ctx, query, locale),
};
