import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import WebSocket from 'ws';
import { receiveFrame } from '../../server/realtime/frames';
import { createWriter } from '../../server/realtime/writer';
import { sendTexts } from '../../server/services/chat/send';
import { fileWorld } from '../support/fileWorld';
import { chatting, openSocket } from '../support/socket';

const world = fileWorld();

/** Runs `work` while another transaction holds the row locks taken by `lockQuery`. */
function withRowLock(lockQuery, work) {
  return world.db.transaction(async (tx) => {
    await tx.run(lockQuery);
    await work();
  });
}

/** Resolves once the server has read every frame that `socket` sent before. */
function waitForPong(socket) {
  socket.send({ type: 'ping' });
  return socket.next({ type: 'pong' });
}

describe('the socket limit', () => {
  async function openSockets(player, count) {
    const sockets = [];
    while (sockets.length < count) sockets.push(await openSocket(world, player));
    return sockets;
  }

  it('closes the oldest socket when a player opens a 21st', async () => {
    const [oldest] = await openSockets(await world.player(), 21);

    expect(await oldest.closed).toBe(4429);
  });

  it('keeps delivering to the 20 newest sockets', async () => {
    const { a, bruno, matchId } = await chatting(world);
    const newestSockets = await openSockets(bruno, 20);

    await a.say(matchId, 'Hello');

    for (const socket of newestSockets)
      expect(await socket.next()).toMatchObject({ body: 'Hello' });
  });
});

describe('a client that stops reading', () => {
  /** 40 MB in all, far more than the kernel's socket buffers, which fill first. */
  const MAX_BURST_COUNT = 500;
  const BURST_SIZE = 20;
  const LARGEST_BODY = '🎾'.repeat(1000);

  it('is disconnected once its send buffer is full', async () => {
    const { alice, a, matchId } = await chatting(world);
    const { raw: slowReader } = await openSocket(world, alice);
    slowReader.pause();

    // Duplicates are acknowledged on all of the sender's sockets, and are not rate limited.
    const sendDuplicate = () => a.say(matchId, LARGEST_BODY, 'same-client-id');
    for (
      let burst = 0;
      burst < MAX_BURST_COUNT && slowReader.readyState === WebSocket.OPEN;
      burst++
    ) {
      await Promise.all(Array.from({ length: BURST_SIZE }, sendDuplicate));
      a.events.length = 0;
      // A paused client detects the server's TCP reset only when it writes.
      slowReader.pong();
    }

    expect(slowReader.readyState).not.toBe(WebSocket.OPEN);
  });
});

describe('the write queue', () => {
  /** A client on a fake socket, so that a test can fill the queue without thousands of players. */
  function createFakeClient(writer, userId = randomUUID()) {
    const events = [];
    const socket = {
      OPEN: WebSocket.OPEN,
      readyState: WebSocket.OPEN,
      send: (json) => events.push(JSON.parse(json)),
      pause: () => undefined,
    };
    const peer = { socket, userId, locale: 'en', pendingTextCount: 0 };
    function sendText(matchId = randomUUID(), clientId = randomUUID()) {
      const frame = { type: 'message', matchId, body: 'Hello', clientId };
      receiveFrame(peer, Buffer.from(JSON.stringify(frame)), writer);
    }
    return { events, sendText };
  }

  /** Returns a paused writer with 20,000 queued texts. */
  async function createFullWriter() {
    const writer = createWriter(world.ctx);
    await writer.pause();
    for (let count = 0; count < 20_000; count++) createFakeClient(writer).sendText();
    return writer;
  }

  it('refuses a text with chat_busy when 20,000 are queued', async () => {
    const client = createFakeClient(await createFullWriter());

    client.sendText(randomUUID(), 'overflow');

    expect(client.events).toMatchObject([
      { type: 'error', code: 'chat_busy', clientId: 'overflow' },
    ]);
  });

  it('stores a text that is retried after chat_busy', async () => {
    const { alice, b, matchId } = await chatting(world);
    const writer = await createFullWriter();
    const client = createFakeClient(writer, alice.id);
    client.sendText(matchId, 'retried');

    writer.resume();
    client.sendText(matchId, 'retried');

    expect(await b.next()).toMatchObject({ clientId: 'retried', seq: 1 });
  });

  it('holds at most 240 texts from one sender', async () => {
    const writer = createWriter(world.ctx);
    await writer.pause();
    const client = createFakeClient(writer);

    for (let count = 1; count <= 241; count++) client.sendText(randomUUID(), `text-${count}`);

    expect(client.events).toMatchObject([{ code: 'too_many_messages', clientId: 'text-241' }]);
  });
});

describe('a row locked by another transaction', () => {
  const lockSender = ({ alice }) => sql`select from users where id = ${alice.id} for no key update`;
  const lockThread = ({ matchId }) =>
    sql`select from threads where id = ${matchId} for no key update`;
  const locks = [
    ['sender', lockSender],
    ['thread', lockThread],
  ];

  it.each(locks)('does not delay other chats (%s row)', async (_, lockRow) => {
    const [lockedChat, otherChat] = [await chatting(world), await chatting(world)];

    await withRowLock(lockRow(lockedChat), async () => {
      lockedChat.a.send({ type: 'message', matchId: lockedChat.matchId, body: 'Deferred' });
      await waitForPong(lockedChat.a);
      expect(await otherChat.a.say(otherChat.matchId, 'Hello')).toMatchObject({ seq: 1 });
    });
  });

  it.each(locks)('defers a text instead of storing it (%s row)', async (_, lockRow) => {
    const chat = await chatting(world);
    const text = { senderId: chat.alice.id, matchId: chat.matchId, body: 'Hello' };

    await withRowLock(lockRow(chat), async () => {
      expect(await sendTexts(world.ctx, [text])).toEqual(['deferred']);
    });
  });

  it('preserves the order of a sender’s texts across threads', async () => {
    const chat = await chatting(world);
    const carla = await world.player();
    const { matchId: otherMatchId } = await chat.alice.post(`/players/${carla.id}/chat`);

    await withRowLock(lockThread(chat), async () => {
      chat.a.send({ type: 'message', matchId: chat.matchId, body: 'First' });
      chat.a.send({ type: 'message', matchId: otherMatchId, body: 'Second' });
      chat.a.send({ type: 'message', matchId: chat.matchId, body: 'Third' });
      await waitForPong(chat.a);
      // The refusal arrives after a batch that contained all three texts.
      await chat.b.say(randomUUID(), 'Unknown thread');
    });

    for (const body of ['First', 'Second', 'Third'])
      expect(await chat.a.next({ type: 'message' })).toMatchObject({ body });
  });
});

describe('the introduction limit', () => {
  it('is lifted by a reply earlier in the same batch', async () => {
    const { alice, bruno, matchId } = await chatting(world);
    const senders = [alice, alice, alice, alice, bruno, alice];
    const texts = senders.map(({ id }) => ({ senderId: id, matchId, body: 'Hello' }));

    const results = await sendTexts(world.ctx, texts);

    expect(results.map((result) => result.code ?? result)).toEqual([
      'stored',
      'stored',
      'stored',
      'awaiting_reply',
      'stored',
      'stored',
    ]);
  });
});
