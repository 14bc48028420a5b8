/** Routes about matches. */
import type { matchesApi } from '@tamis/shared/api/matches';
import type { Handlers } from './handler';

export const matchesRoutes: Partial<Handlers<typeof matchesApi>> = {};
