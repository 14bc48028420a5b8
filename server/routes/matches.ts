/** Challenges, matches, changes of plan and disputes. */
import type { matchesApi } from '@tamis/shared/api/matches';
import { sendChallenge } from '../services/matches/challenge';
import {
  acceptChallenge,
  actOnMatch,
  answerChange,
  askChange,
  cancelMatch,
} from '../services/matches/commands';
import { countWaitingMatches, listMatches, readMatch } from '../services/matches/views';
import type { Handlers } from './handler';

export const matchesRoutes: Handlers<typeof matchesApi> = {
  'POST /matches': ({ ctx, caller, body }) => sendChallenge(ctx, caller, body),
  'GET /matches': ({ ctx, caller, locale, query }) =>
    listMatches(ctx, { userId: caller.id, locale }, query),
  'GET /matches/waiting': ({ ctx, caller }) => countWaitingMatches(ctx, caller.id),
  'GET /matches/:id': ({ ctx, caller, locale, params }) =>
    readMatch(ctx, { userId: caller.id, locale }, params.id),
  'POST /matches/:id/accept': acceptChallenge,
  'POST /matches/:id/decline': (call) => actOnMatch(call, { event: 'decline' }),
  'POST /matches/:id/remind': (call) => actOnMatch(call, { event: 'remind' }),
  'POST /matches/:id/court': (call) => actOnMatch(call, { event: 'book_court' }),
  'POST /matches/:id/cancel': (call) => cancelMatch(call, call.body.expectedFeeCents),
  'POST /matches/:id/change': (call) => askChange(call, call.body),
  'POST /matches/:id/change/accept': (call) => answerChange(call, 'agree', call.body.number),
  'POST /matches/:id/change/decline': (call) => answerChange(call, 'disagree', call.body.number),
  'POST /matches/:id/result': (call) => actOnMatch(call, { event: 'result', ...call.body }),
  'POST /matches/:id/no-show': (call) => actOnMatch(call, { event: 'no_show' }),
  'POST /matches/:id/statement': (call) => actOnMatch(call, { event: 'statement', ...call.body }),
  'POST /matches/:id/concede': (call) => actOnMatch(call, { event: 'concede' }),
  'POST /matches/:id/level-answer': (call) =>
    actOnMatch(call, { event: 'rate_level', ...call.body }),
};
