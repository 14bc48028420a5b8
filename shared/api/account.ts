/** Routes about account. */
import type { Endpoints } from './endpoint';

export const accountApi = {} as const satisfies Endpoints;
