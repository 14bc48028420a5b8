/** Rules for the routes whose access is `account`, `member` or `player`. */
import { LADDERS } from '@tamis/shared/constants/sports';
import { createImage } from '../../support/images';
import { challengeBody } from '../../support/matches';
import { PARIS_15, WEEKDAY_EVENINGS } from '../../support/players';
import { testReceipt } from '../../support/subscription';
import { targetDisputedMatch, targetNewPlayer } from './targets';

const POSITION = { lat: PARIS_15.lat, lng: PARIS_15.lng };
const TENNIS = { sport: 'tennis' };
const SQUASH = { sport: 'squash' };

function targetOtherPlayer(query) {
  return ({ callers: { challenger, slicer } }, caller) => ({
    params: { id: caller === slicer ? challenger.id : slicer.id },
    query,
  });
}

/** Sends the caller's current levels, so that roles and prices stay the same for other rules. */
function buildLevelsRequest(_world, caller) {
  const levels = Object.entries(caller.levels ?? { tennis: 'NC' }).map(([sport, label]) => ({
    sport,
    ladderIndex: LADDERS[sport].indexOf(label),
  }));
  return { body: { levels } };
}

async function buildChallengeRequest(world, caller) {
  const opponent = await world.player({ levels: { tennis: '30' } });
  return { body: await challengeBody(world, caller, opponent) };
}

export const accountRules = {
  'GET /me': {},
  'GET /me/export': {},
  'GET /me/deletion': {},
  'DELETE /me': {
    outcomes: { challenger: '409 deletion_blocked', slicer: '409 deletion_blocked' },
  },
};

export const memberRules = {
  // `acceptTerms` is omitted, so that `notOnboarded` does not complete onboarding.
  'PATCH /me': { request: { body: { displayName: 'Zoé', home: PARIS_15, radiusKm: 12 } } },
  'PUT /me/levels': { buildRequest: buildLevelsRequest },
  'PUT /me/slots': { request: { body: { slots: WEEKDAY_EVENINGS } } },
  'POST /me/photo': { buildRequest: async () => ({ body: await createImage() }) },
  'DELETE /me/photo': {},
  'GET /geo/resolve': { request: { query: { q: 'Lyon' } } },
  'GET /geo/reverse': { request: { query: POSITION } },
  'GET /geo/around': { request: { query: { ...POSITION, radiusKm: 10 } } },
  'POST /me/push-token': { request: { body: { token: 'ab'.repeat(32), platform: 'ios' } } },
  'GET /me/notifications': {},
  'PATCH /me/notifications': { request: { body: { suggestions: false } } },
  'POST /subscription/verify': { buildRequest: () => ({ body: testReceipt('ios', 'half') }) },
};

export const playerRules = {
  'GET /discover': { request: { query: TENNIS } },
  'GET /discover/wider': { request: { query: TENNIS } },
  'GET /suggestions': { request: { query: TENNIS } },
  'POST /suggestions/:id/dismiss': { buildRequest: targetNewPlayer() },
  'GET /me/join-alerts': {},
  'PUT /me/join-alerts/:sport': { request: { params: SQUASH } },
  'DELETE /me/join-alerts/:sport': { request: { params: SQUASH } },

  'GET /players/:id': { buildRequest: targetOtherPlayer() },
  'GET /players/:id/quote': { buildRequest: targetOtherPlayer(TENNIS) },
  'GET /players/:id/times': { buildRequest: targetOtherPlayer() },
  'POST /players/:id/chat': { buildRequest: targetOtherPlayer() },
  'GET /players/:id/block': { buildRequest: targetOtherPlayer() },
  'PUT /players/:id/block': { buildRequest: targetNewPlayer() },
  'DELETE /players/:id/block': { buildRequest: targetOtherPlayer() },
  'POST /players/:id/report': { buildRequest: targetNewPlayer({ reason: 'scam' }) },
  'GET /me/blocks': {},
  // Reads the caller's own reports only, so it answers `held: false` for anyone else's match.
  'GET /matches/:id/held-fee': { buildRequest: targetDisputedMatch() },

  'POST /matches': { buildRequest: buildChallengeRequest },
  'GET /matches': {},
  'GET /matches/waiting': {},
  'GET /chats': {},
  'GET /chats/unread': {},

  'GET /me/card': {},
  'DELETE /me/card': {},
  'GET /wallet': {},
  'GET /wallet/transactions': {},
  'GET /wallet/earnings': {},
  'GET /wallet/statements/:year': { request: { params: { year: 2027 } } },
  'POST /wallet/payout-link': { request: { body: {} } },
  'GET /subscription': {},
  'PUT /me/prices/:sport': { request: { params: SQUASH, body: { amountCents: 2500 } } },
  'DELETE /me/prices/:sport': { request: { params: SQUASH } },
};
