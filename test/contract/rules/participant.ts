/** Rules for the routes of one match or thread. */
import { createFreeMatch, createPaidMatch } from '../support/fixture';
import { targetDisputedMatch } from './targets';

const SLICER_ONLY = { challenger: '409 not_yours_to_do' };
const THREAD_OUTCOMES = { nonParticipant: '404 chat_not_found' };

function targetNewMatch(state, body) {
  return async (world) => ({ params: { id: (await createFreeMatch(world, state)).id }, body });
}

function targetCancellableMatch(body) {
  return async (world, caller) => {
    const { id } = await createPaidMatch(world, 'accepted');
    const { cancelFeeCents } = await caller.get(`/matches/${id}`);
    return { params: { id }, body: { ...body, expectedFeeCents: cancelFeeCents } };
  };
}

async function buildAuthorizeRequest(world) {
  const { id } = await createPaidMatch(world, 'draft');
  return { params: { id }, body: {} };
}

async function buildRescheduleRequest(world) {
  const { id } = await createFreeMatch(world, 'accepted');
  return { params: { id }, body: { kind: 'reschedule', startAt: world.in({ hours: 3 }) } };
}

async function buildChangeAnswerRequest(world, caller) {
  const { challenger, slicer } = world.callers;
  const partner = caller === slicer ? challenger : slicer;
  const { id } = await createFreeMatch(world, 'accepted');
  await partner.post(`/matches/${id}/change`, { kind: 'call_off' });
  return { params: { id }, body: {} };
}

export const participantRules = {
  'GET /matches/:id': { buildRequest: targetDisputedMatch() },
  'POST /matches/:id/authorize': {
    buildRequest: buildAuthorizeRequest,
    // A draft is visible to its sender only.
    outcomes: { slicer: '404 match_not_found' },
  },
  'POST /matches/:id/authorize/check': {
    buildRequest: targetDisputedMatch(),
    outcomes: { slicer: '409 nothing_to_pay' },
  },
  'POST /matches/:id/accept': { buildRequest: targetNewMatch('proposed'), outcomes: SLICER_ONLY },
  'POST /matches/:id/decline': { buildRequest: targetNewMatch('proposed'), outcomes: SLICER_ONLY },
  'POST /matches/:id/remind': { buildRequest: targetNewMatch('proposed') },
  'POST /matches/:id/court': { buildRequest: targetNewMatch('accepted') },
  'POST /matches/:id/cancel': { buildRequest: targetCancellableMatch() },
  'POST /matches/:id/cancel-and-report': {
    buildRequest: targetCancellableMatch({ reason: 'scam' }),
  },
  'POST /matches/:id/change': { buildRequest: buildRescheduleRequest },
  'POST /matches/:id/change/accept': { buildRequest: buildChangeAnswerRequest },
  'POST /matches/:id/change/decline': { buildRequest: buildChangeAnswerRequest },
  'POST /matches/:id/result': {
    buildRequest: targetNewMatch('awaiting_result', { result: 'played' }),
  },
  'POST /matches/:id/no-show': {
    buildRequest: targetNewMatch('awaiting_result'),
    outcomes: SLICER_ONLY,
  },
  'POST /matches/:id/statement': {
    buildRequest: targetDisputedMatch({ statement: 'I was there.' }),
  },
  'POST /matches/:id/concede': { buildRequest: targetNewMatch('disputed') },
  'POST /matches/:id/level-answer': {
    buildRequest: targetNewMatch('completed', { answer: 'as_stated' }),
  },

  'GET /chats/:id': { buildRequest: targetDisputedMatch(), outcomes: THREAD_OUTCOMES },
  'POST /chats/:id/read': {
    buildRequest: targetDisputedMatch({ seq: 1 }),
    outcomes: THREAD_OUTCOMES,
  },
  'GET /matches/:id/messages': { buildRequest: targetDisputedMatch(), outcomes: THREAD_OUTCOMES },
};
