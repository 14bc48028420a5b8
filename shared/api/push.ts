/** Routes about push. */
import type { Endpoints } from './endpoint';

export const pushApi = {} as const satisfies Endpoints;
