/** Bounded load: pairs challenge, pay, chat and cancel, and every acknowledged write is recorded. */
import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR } from '@tamis/shared/constants/durations';
import { later } from '@tamis/shared/utils/time';
import { challenge } from '../support/matches';
import { BANK_DETAILS, CARDS, postForm } from '../support/money';
import { createPlayer, ignoreNetworkError, mayHaveMissedEvents } from './player';

const CONCURRENT_PAIRS = 4;
const MESSAGES_PER_MATCH = 6;
const MAX_MESSAGE_DELAY_MS = 40;

/** The servers use the real clock, so only a late cancellation triggers a capture and a payout. */
const LATE_CANCELLATION = {
  decision: 'accept',
  cancellation: { expectedFeeCents: 1000 },
  expected: { state: 'cancelled', payment: 'paid', systemMessageCount: 3 },
};
const FREE_CANCELLATION = {
  decision: 'accept',
  cancellation: { expectedFeeCents: 0 },
  expected: { state: 'cancelled', payment: 'released', systemMessageCount: 3 },
};
const DECLINE = {
  decision: 'decline',
  expected: { state: 'declined', payment: 'released', systemMessageCount: 2 },
};
const ACCEPTANCE = {
  decision: 'accept',
  expected: { state: 'accepted', payment: 'held', systemMessageCount: 2 },
};
const SCENARIOS = [
  { ...LATE_CANCELLATION, startInHours: 3 },
  { ...DECLINE, startInHours: 6 },
  { ...LATE_CANCELLATION, startInHours: 9 },
  { ...FREE_CANCELLATION, startInHours: 50 },
  { ...ACCEPTANCE, startInHours: 60 },
];

/** A socket that stays open must receive either the message or a `resync` event. */
async function exchangeMessage(cluster, history, match, sender, recipient) {
  const socket = await recipient.getSocket();
  const eventOffset = socket.events.length;
  const { message, server } = await sender.sendMessage(match.id, `No. ${match.messages.length}`);
  match.messages.push(message);

  const isDelivered = () => socket.events.some(({ id }) => id === message.id);
  await cluster.waitUntil(
    'a message is delivered',
    () => isDelivered() || mayHaveMissedEvents(socket, eventOffset),
  );
  if (isDelivered() && socket.server !== server)
    history.crossServerDeliveries.push({ receivingServer: socket.server });
}

async function runScenario(cluster, history, scenario, challenger, slicer) {
  const startAt = later(cluster.clock.now(), scenario.startInHours * HOUR).toISOString();
  const { id } = await challenge(cluster, challenger, slicer, { startAt });
  const match = { id, expected: scenario.expected, challenger, slicer, messages: [] };
  history.matches.push(match);

  await cluster.waitUntil('a card is authorized', async () => {
    const { status, url } = await challenger.post(`/matches/${id}/authorize`);
    if (url) await postForm(url, { card: CARDS.holds });
    return status === 'authorized';
  });
  for (let index = 0; index < MESSAGES_PER_MATCH; index++) {
    const [sender, recipient] = index % 2 ? [slicer, challenger] : [challenger, slicer];
    await exchangeMessage(cluster, history, match, sender, recipient);
    await sleep(randomInt(MAX_MESSAGE_DELAY_MS));
  }
  await slicer.post(`/matches/${id}/${scenario.decision}`);
  if (scenario.cancellation) await challenger.post(`/matches/${id}/cancel`, scenario.cancellation);
  await Promise.all([challenger.closeSocket(), slicer.closeSocket()]);
  history.completedScenarioCount++;
}

async function runNewPair(cluster, history, signal) {
  const challenger = await createPlayer(cluster, cluster.servers[0], '15/5');
  const slicer = await createPlayer(cluster, cluster.servers[1], '15/3');
  await slicer.post('/me/push-token', { token: randomUUID(), platform: 'ios' });
  await cluster.waitUntil('payouts are set up', async () => {
    const { url } = await slicer.post('/wallet/payout-link');
    const response = await postForm(url, BANK_DETAILS).catch(ignoreNetworkError);
    return response?.ok;
  });
  for (const scenario of SCENARIOS)
    if (!signal.aborted) await runScenario(cluster, history, scenario, challenger, slicer);
}

/** After `signal` aborts, each pair completes its current scenario, and `finished` resolves. */
export function startLoad(cluster, signal) {
  const history = { matches: [], completedScenarioCount: 0, crossServerDeliveries: [] };
  const loops = Array.from({ length: CONCURRENT_PAIRS }, async () => {
    while (!signal.aborted) await runNewPair(cluster, history, signal);
  });
  return { history, finished: Promise.all(loops) };
}
