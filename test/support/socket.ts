/** A socket client that holds every event to the contract. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { serverEvent } from '@tamis/shared/api/socket';
import WebSocket from 'ws';

const EVENT_TIMEOUT_MS = 20_000;

/** Rejects with the HTTP `status` when the server turns the token down. */
export async function openSocket({ url }, { token, locale = 'en' }, options) {
  const query = new URLSearchParams({ token, locale });
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws?${query}`, options);
  const events = [];
  const taken = new Set();
  const closed = new Promise((resolve) => socket.on('close', resolve));

  socket.on('message', (data) => {
    const event = JSON.parse(data);
    assert.deepEqual(event, JSON.parse(JSON.stringify(serverEvent.parse(event))));
    events.push(event);
  });
  await once(socket, 'open').catch((error) => {
    throw Object.assign(error, { status: Number(/response: (\d+)/.exec(error.message)?.[1]) });
  });

  const send = (frame) => socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame));

  /** The first event with these fields that no earlier call has taken. */
  async function next(fields = {}) {
    const signal = AbortSignal.timeout(EVENT_TIMEOUT_MS);
    const fits = (event) =>
      !taken.has(event) && Object.entries(fields).every(([key, value]) => event[key] === value);
    while (!events.some(fits)) {
      await once(socket, 'message', { signal }).catch(() =>
        assert.fail(`No ${JSON.stringify(fields)} after ${JSON.stringify(events.slice(-5))}`),
      );
    }
    const event = events.find(fits);
    taken.add(event);
    return event;
  }

  return {
    raw: socket.setMaxListeners(0),
    events,
    closed,
    send,
    next,
    /** Gives the acknowledgement, or the `error` event. */
    say(matchId, body, clientId = randomUUID()) {
      send({ type: 'message', matchId, body, clientId });
      return next({ clientId });
    },
    close() {
      socket.close();
      return closed;
    },
  };
}

/** Alice and Bruno in an introduction, with sockets `a` and `b`. Bruno's may be on another server. */
export async function chatting(world, brunoSketch, brunoServer = world) {
  const alice = await world.player({ displayName: 'Alice' });
  const bruno = await world.player({ displayName: 'Bruno', ...brunoSketch });
  const { matchId } = await alice.post(`/players/${bruno.id}/chat`);
  const [a, b] = await Promise.all([openSocket(world, alice), openSocket(brunoServer, bruno)]);
  return { alice, bruno, a, b, matchId };
}
