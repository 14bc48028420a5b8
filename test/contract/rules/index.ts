/** The expected access of every route, stated independently of the contract's `access` field. */
import { operatorRules } from './operator';
import { participantRules } from './participant';
import { publicRules } from './public';
import { accountRules, memberRules, playerRules } from './signedIn';

const UNAUTHENTICATED = '401 unauthenticated';

const publicOutcomes = {
  challenger: 'ok',
  slicer: 'ok',
  nonParticipant: 'ok',
  notOnboarded: 'ok',
  suspended: 'ok',
  deleted: 'ok',
  anonymous: 'ok',
  operator: 'ok',
  revokedOperator: 'ok',
};
const accountOutcomes = {
  ...publicOutcomes,
  deleted: UNAUTHENTICATED,
  anonymous: UNAUTHENTICATED,
  operator: UNAUTHENTICATED,
  revokedOperator: UNAUTHENTICATED,
};
const memberOutcomes = { ...accountOutcomes, suspended: '403 account_suspended' };
const playerOutcomes = { ...memberOutcomes, notOnboarded: '403 onboarding_incomplete' };
const participantOutcomes = { ...playerOutcomes, nonParticipant: '404 match_not_found' };
const operatorOutcomes = {
  ...Object.fromEntries(Object.keys(publicOutcomes).map((name) => [name, UNAUTHENTICATED])),
  operator: 'ok',
};

/**
 * An entry of `rulesByRoute` has a valid request, `{params, query, body}`: either a constant
 * `request`, or `buildRequest(world, caller)`. Its `outcomes` override `defaultOutcomes`.
 */
function expandRules(access, defaultOutcomes, rulesByRoute) {
  return Object.entries(rulesByRoute).map(([route, rule]) => {
    const { request = {}, buildRequest = () => request } = rule;
    const outcomes = { ...defaultOutcomes, ...rule.outcomes };
    const callerNames = Object.keys(outcomes);
    return {
      route,
      access,
      buildRequest,
      outcomes,
      allowedCallers: callerNames.filter((name) => outcomes[name] === 'ok'),
      deniedCallers: callerNames.filter((name) => outcomes[name] !== 'ok'),
    };
  });
}

export const ROUTE_RULES = [
  ...expandRules('public', publicOutcomes, publicRules),
  ...expandRules('participant', participantOutcomes, participantRules),
  ...expandRules('operator', operatorOutcomes, operatorRules),
  ...expandRules('player', playerOutcomes, playerRules),
  ...expandRules('member', memberOutcomes, memberRules),
  // Last, because DELETE /me deletes the callers that it allows.
  ...expandRules('account', accountOutcomes, accountRules),
];
