/** Routes about places. */
import type { Endpoints } from './endpoint';

export const placesApi = {} as const satisfies Endpoints;
