/** Brings a pair's match to any state, through the API. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@tamis/shared/constants/durations';
import { pay } from './money';

const lastStarts = new Map();

/** Two steps apart, so 10 €. */
export async function pair(world, challenger = {}, slicer = {}) {
  return {
    challenger: await world.player({ displayName: 'Alice', ...challenger }),
    slicer: await world.player({ displayName: 'Bruno', levels: { tennis: '15/3' }, ...slicer }),
  };
}

/** Three days ahead, or later if one of the players already has a start there. */
function freshStart(world, players) {
  const after = players.map(({ id }) => (lastStarts.get(id) ?? 0) + 2 * HOUR);
  const start = Math.max(Date.parse(world.in({ days: 3 })), ...after);
  for (const { id } of players) lastStarts.set(id, start);
  return new Date(start).toISOString();
}

export async function challengeBody(world, from, to, body = {}) {
  const sport = body.sport ?? 'tennis';
  const quote = await from.get(`/players/${to.id}/quote?sport=${sport}`);
  return {
    clientId: randomUUID(),
    opponentId: to.id,
    sport,
    startAt: body.startAt ?? freshStart(world, [from, to]),
    durationMin: 60,
    expectedPriceCents: quote.priceCents,
    expectedRole: quote.myRole,
    ...body,
  };
}

export async function challenge(world, from, to, body) {
  return from.post('/matches', await challengeBody(world, from, to, body));
}

/** Moves the clock to this long after the match's start, or before it if negative. */
export function advanceToStart(world, match, { hours = 0, minutes = 0, ms = 0 } = {}) {
  const target = Date.parse(match.startAt) + hours * HOUR + minutes * MINUTE + ms;
  return world.advance({ ms: target - world.clock.now().getTime() });
}

/** `challenger` sends it, and the match comes back as they read it. The clock moves if it must. */
export async function matchIn(world, state, { challenger, slicer }, body) {
  const match = await challenge(world, challenger, slicer, body);
  const path = `/matches/${match.id}`;
  const send = () => match.state === 'draft' && pay(challenger, match.id);
  const accept = () => slicer.post(`${path}/accept`);
  const end = () => advanceToStart(world, match, { minutes: match.durationMin });
  const answer = (player, result) => () => player.post(`${path}/result`, { result });
  const answered = (first, second) => [
    send,
    accept,
    end,
    answer(challenger, first),
    answer(slicer, second),
  ];

  const steps = {
    draft: [],
    proposed: [send],
    equal_level: [],
    accepted: [send, accept],
    declined: [send, () => slicer.post(`${path}/decline`)],
    cancelled: [send, () => challenger.post(`${path}/cancel`, { expectedFeeCents: 0 })],
    expired: [send, () => world.advance({ hours: 48 })],
    awaiting_result: [send, accept, end],
    completed: answered('played', 'played'),
    disputed: answered('not_played', 'played'),
    refunded: answered('not_played', 'not_played'),
  };
  for (const step of steps[state]) await step();
  await world.advance();

  const reached = await challenger.get(path);
  assert.equal(reached.state, state);
  return reached;
}

/** "409 fee_changed" for a `try` call that was refused, and undefined for one that succeeded. */
export async function refusalOf(call) {
  const { status, body } = await call;
  return status < 400 ? undefined : `${status} ${body.code}`;
}
