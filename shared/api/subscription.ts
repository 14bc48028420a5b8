/** Routes about subscription. */
import type { Endpoints } from './endpoint';

export const subscriptionApi = {} as const satisfies Endpoints;
