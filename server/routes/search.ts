/** Routes about search. */
import type { searchApi } from '@tamis/shared/api/search';
import type { Handlers } from './handler';

export const searchRoutes: Partial<Handlers<typeof searchApi>> = {};
