/** Routes about places. */
import type { placesApi } from '@tamis/shared/api/places';
import type { Handlers } from './handler';

export const placesRoutes: Partial<Handlers<typeof placesApi>> = {};
