/** Discover's list, and what a wider radius would add to it. */
import type { searchApi } from '@tamis/shared/api/search';
import { countWiderRadii, discoverPlayers } from '../services/search';
import type { Handlers } from './handler';

export const searchRoutes: Handlers<typeof searchApi> = {
  'GET /discover': ({ ctx, caller, query }) => discoverPlayers(ctx, caller.id, query),
  'GET /discover/wider': ({ ctx, caller, query }) => countWiderRadii(ctx, caller.id, query.sport),
};
