/** Routes about operator. */
import type { Endpoints } from './endpoint';

export const operatorApi = {} as const satisfies Endpoints;
