/** Routes about safety. */
import type { Endpoints } from './endpoint';

export const safetyApi = {} as const satisfies Endpoints;
