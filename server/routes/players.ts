/** Routes about other players and matchmaking. */
import type { playersApi } from '@tamis/shared/api/players';
import { readJoinAlerts, startJoinAlert, stopJoinAlert } from '../services/joinAlerts';
import { readPlayer, readQuote, readTimes } from '../services/players';
import { dismissSuggestion, listSuggestions } from '../services/suggestions';
import type { Handlers } from './handler';

export const playersRoutes: Handlers<typeof playersApi> = {
  'GET /players/:id': ({ ctx, caller, params }) => readPlayer(ctx, caller.id, params.id),
  'GET /players/:id/quote': ({ ctx, caller, params, query }) =>
    readQuote(ctx, { userId: caller.id, otherId: params.id, sport: query.sport }),
  'GET /players/:id/times': ({ ctx, caller, params }) => readTimes(ctx, caller.id, params.id),
  'GET /suggestions': ({ ctx, caller, query }) => listSuggestions(ctx, caller, query.sport),
  'POST /suggestions/:id/dismiss': ({ ctx, caller, params }) =>
    dismissSuggestion(ctx, caller.id, params.id),
  'GET /me/join-alerts': ({ ctx, caller }) => readJoinAlerts(ctx, caller.id),
  'PUT /me/join-alerts/:sport': ({ ctx, caller, params }) =>
    startJoinAlert(ctx, caller.id, params.sport),
  'DELETE /me/join-alerts/:sport': ({ ctx, caller, params }) =>
    stopJoinAlert(ctx, caller.id, params.sport),
};
