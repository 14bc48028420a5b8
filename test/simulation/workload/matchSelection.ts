/** Picks a match, a command and a sender: usually a plausible combination, sometimes any. */
import { HOUR } from '@tamis/shared/constants/durations';
import { MATCH_COMMANDS } from './matchCommands';

const ARBITRARY_COMMAND_PROBABILITY = 0.05;

/** The probability that nobody acts again in this state. It is highest before a rare deadline. */
function getIdleProbability({ challengerResult, funding, priceCents, slicerResult, state }) {
  if (state === 'accepted') return ['renewal_refused', 'lapsed'].includes(funding) ? 0.6 : 0.25;
  if (state === 'awaiting_result')
    return [challengerResult, slicerResult].includes('not_played') ? 0.15 : 0.03;
  return state === 'disputed' && priceCents === 0 ? 0.3 : 0.02;
}

function getAuthorizeWeight({ holdStatuses }) {
  return holdStatuses.includes('requested') || holdStatuses.includes('waiting') ? 2 : 20;
}

function getAcceptedWeights(match, now) {
  if (match.changeBy) return { acceptChange: 3, declineChange: 3 };
  const cancelWeight = match.startAt - now <= 24 * HOUR ? 0.5 : 0.2;
  return {
    authorize: match.priceCents > 0 && match.funding !== 'held' ? 1 : 0,
    cancel: cancelWeight,
    cancelAndReport: cancelWeight,
    askMove: 0.6,
    askCallOff: 0.5,
    bookCourt: 0.2,
    remind: 0.2,
    listMatches: 0.2,
    reportNoShow: match.startAt <= now ? 1 : 0,
    suspendPlayer: 0.05,
  };
}

/** The commands that end or change a match before it is played. */
function getDisruptionWeights(match, now) {
  switch (match.state) {
    case 'draft':
      return { cancel: 1, blockPartner: 0.6 };
    case 'proposed':
    case 'equal_level':
      return { decline: 0.4, cancel: 0.4, blockPartner: 0.2, remind: 0.3 };
    case 'accepted':
      return getAcceptedWeights(match, now);
    default:
      return {};
  }
}

function getProgressWeights(match) {
  const needsHold = match.priceCents > 0 && match.funding !== 'held';
  switch (match.state) {
    case 'draft':
      return { authorize: getAuthorizeWeight(match) };
    case 'proposed':
    case 'equal_level':
      return needsHold ? { authorize: getAuthorizeWeight(match), accept: 0.5 } : { accept: 20 };
    case 'awaiting_result':
      return {
        reportPlayed: 7,
        reportNotPlayed: 3,
        reportNoShow: 1.5,
        remind: 0.3,
        sendMessage: 0.5,
      };
    case 'disputed':
      return { giveStatement: 2, concede: 3, resolveWithPayout: 2, resolveWithRefund: 0.5 };
    case 'completed':
      return { rateLevel: 0.04, refund: 0.02 };
    default:
      return { refund: match.moneyGoal === 'pay' ? 0.05 : 0 };
  }
}

function getCommandWeights({ clock, idleStates, profile }, match) {
  if (idleStates.get(match.id) === match.state) return {};
  const isPaying = match.moneyGoal === 'pay' && match.operationStatuses.includes('pending');
  return {
    ...getProgressWeights(match),
    ...(!profile.playsEveryMatch && getDisruptionWeights(match, clock.now())),
    ...(isPaying && { refund: 0.5 }),
    ...(match.attention && { retryPayment: 0.3 }),
    ...(['payout_refused', 'refund_failed'].includes(match.attention) && { retryPayment: 2 }),
    ...(match.funding === 'capture_refused' && { authorize: 0.5 }),
    ...(match.openReportId && { closeReport: 1 }),
  };
}

function pickSenderId(random, match, commandName) {
  const playerIds = [match.challengerId, match.slicerId];
  const findPartner = (playerId) => playerIds.find((id) => id !== playerId);
  const senderIds = {
    authorize: match.challengerId,
    cancelAndReport: match.challengerId,
    reportNoShow: match.slicerId,
    accept: findPartner(match.proposerId),
    decline: findPartner(match.proposerId),
    acceptChange: findPartner(match.changeBy),
  };
  return senderIds[commandName] ?? random.pickItem(playerIds);
}

function sendArbitraryCommand(simulation) {
  const { matches, players, random } = simulation;
  const match = random.pickItem([...matches.values()].slice(-20));
  const anyPlayerId = random.pickItem([...players.keys()]);
  const senderId = random.pickItem([match.challengerId, match.slicerId, anyPlayerId]);
  return random.pickItem(Object.values(MATCH_COMMANDS))(simulation, match, players.get(senderId));
}

export function sumCommandWeights(simulation, match) {
  return Object.values(getCommandWeights(simulation, match)).reduce((sum, each) => sum + each, 0);
}

export function sendMatchCommand(simulation) {
  const { idleStates, matches, players, random } = simulation;
  const getWeight = (each) => sumCommandWeights(simulation, each);
  const match = random.pickWeighted([...matches.values()], getWeight);
  if (!match || random.drawBoolean(ARBITRARY_COMMAND_PROBABILITY))
    return sendArbitraryCommand(simulation);

  const becomesIdle = random.drawBoolean(getIdleProbability(match));
  const name = becomesIdle ? 'sendMessage' : random.pickKey(getCommandWeights(simulation, match));
  if (becomesIdle) idleStates.set(match.id, match.state);
  return MATCH_COMMANDS[name](simulation, match, players.get(pickSenderId(random, match, name)));
}
