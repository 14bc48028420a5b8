/** Every command that a player or an operator can send about a match. */
import { randomUUID } from 'node:crypto';
import { HOUR } from '@tamis/shared/constants/durations';
import { sendTexts } from '../../../server/services/chat/send';
import { ACCOUNT_COMMANDS, pickTwoPlayers } from './accounts';
import { authorizePayment, pickCardForm } from './payments';
import { sendOperatorRequest, sendRequest, startClientWork } from './requests';

/** On the hour, so that matches often overlap. */
function pickStart({ clock, profile, random }) {
  const maxHours = random.pickItem(profile.maxLeadHours);
  const hour = Math.floor(clock.now() / HOUR) + random.drawInteger(3, maxHours);
  return new Date(hour * HOUR).toISOString();
}

/** Reads the quote now, and sends the challenge in a later step, when it may be stale. */
export function sendChallenge(simulation) {
  const { followUps, random } = simulation;
  const [sender, opponent] = pickTwoPlayers(simulation);
  const createMatch = (quote) =>
    sendRequest(simulation, sender, 'POST /matches', {
      body: {
        clientId: randomUUID(),
        opponentId: opponent.id,
        sport: 'tennis',
        startAt: pickStart(simulation),
        durationMin: random.pickItem([60, 90, 120]),
        expectedPriceCents: quote.priceCents,
        expectedRole: quote.myRole,
      },
    });
  return sendRequest(simulation, sender, 'GET /players/:id/quote', {
    params: { id: opponent.id },
    query: { sport: 'tennis' },
    onSuccess: (quote) => followUps.push(() => createMatch(quote)),
  });
}

function definePlayerCommand(action, buildBody) {
  return (simulation, match, player) =>
    sendRequest(simulation, player, `POST /matches/:id/${action}`, {
      params: { id: match.id },
      body: buildBody?.(simulation, match, player),
    });
}

function defineOperatorCommand(action, body) {
  const route = `POST /admin/matches/:id/${action}`;
  return (simulation, match) => sendOperatorRequest(simulation, route, match.id, body);
}

function buildCancellation({ clock }, match, player) {
  const isLate = match.state === 'accepted' && match.startAt - clock.now() <= 24 * HOUR;
  return { expectedFeeCents: isLate && player.id === match.challengerId ? match.priceCents : 0 };
}

export const MATCH_COMMANDS = {
  authorize(simulation, match, player) {
    const { random } = simulation;
    const card = random.pickItem([undefined, undefined, 'saved', 'new']);
    const abandonsPage = random.drawBoolean(0.1);
    const form = abandonsPage ? undefined : pickCardForm(random);
    return authorizePayment(simulation, player, match, { card, form });
  },
  accept: definePlayerCommand('accept'),
  decline: definePlayerCommand('decline'),
  remind: definePlayerCommand('remind'),
  bookCourt: definePlayerCommand('court'),
  cancel: definePlayerCommand('cancel', buildCancellation),
  cancelAndReport: definePlayerCommand('cancel-and-report', (simulation, match, player) => ({
    ...buildCancellation(simulation, match, player),
    reason: 'unsafe',
  })),
  askMove: definePlayerCommand('change', (simulation) => ({
    kind: 'reschedule',
    startAt: pickStart(simulation),
  })),
  askCallOff: definePlayerCommand('change', () => ({ kind: 'call_off' })),
  acceptChange: definePlayerCommand('change/accept'),
  declineChange: definePlayerCommand('change/decline'),
  reportPlayed: definePlayerCommand('result', () => ({ result: 'played' })),
  reportNotPlayed: definePlayerCommand('result', () => ({ result: 'not_played' })),
  reportNoShow: definePlayerCommand('no-show'),
  giveStatement: definePlayerCommand('statement', () => ({ statement: 'I was on court 3.' })),
  concede: definePlayerCommand('concede'),
  rateLevel: definePlayerCommand('level-answer', () => ({ answer: 'as_stated' })),

  sendMessage(simulation, match, player) {
    const text = { senderId: player.id, matchId: match.id, body: 'Hello', clientId: randomUUID() };
    return startClientWork(
      simulation,
      `message ${text.clientId} to ${match.id} from ${player.id}`,
      (ctx) => sendTexts(ctx, [text]),
      ([result]) => result === 'stored' && simulation.acknowledgedMessages.push(text),
    );
  },
  /** Reading a list applies the reader's overdue deadlines. */
  listMatches: (simulation, _match, player) =>
    sendRequest(simulation, player, 'GET /matches/waiting'),
  blockPartner(simulation, match, player) {
    const partnerId = player.id === match.slicerId ? match.challengerId : match.slicerId;
    return ACCOUNT_COMMANDS.blockPlayer(simulation, player, { id: partnerId });
  },
  suspendPlayer: (simulation, _match, player) => ACCOUNT_COMMANDS.suspendPlayer(simulation, player),

  resolveWithPayout: defineOperatorCommand('resolve', { outcome: 'pay' }),
  resolveWithRefund: defineOperatorCommand('resolve', { outcome: 'refund' }),
  refund: defineOperatorCommand('refund'),
  retryPayment: defineOperatorCommand('retry'),
  closeReport: (simulation, match) =>
    sendOperatorRequest(simulation, 'POST /admin/reports/:id/close', match.openReportId, {
      verdict: 'upheld',
      outcome: simulation.random.pickItem(['pay', 'refund']),
    }),
};
