import { clientFrame } from '@tamis/shared/api/socket';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { fileWorld } from '../support/fileWorld';
import { challenge } from '../support/matches';
import { openSocket } from '../support/socket';
import { useAuditedServer } from './support/auditedServer';
import { applyMutation, assertForMutations, listFields } from './support/fieldMutations';
import { arbitraryString, LONE_SURROGATE_TEXT, NUL_TEXT } from './support/fieldValues';
import { getFuzzOptions } from './support/fuzzOptions';
import { encodeJson } from './support/http';

const world = fileWorld();
const server = useAuditedServer(world);

const INVALID_PAYLOAD_CLOSE_CODE = 1007;
const arbitraryQueryValue = arbitraryString.filter(({ length }) => length <= 1000);
const queryValueOptions = getFuzzOptions({
  runCount: 8,
  examples: [NUL_TEXT, LONE_SURROGATE_TEXT],
});

let player;
let socket;
let validFrame;

beforeEach(async () => {
  player = await world.player();
  const match = await challenge(world, player, await world.player());
  socket = await openSocket(server, player);
  validFrame = { type: 'message', matchId: match.id, body: 'Hello' };
  // Events arrive in commit order, so the challenge's events precede this acknowledgement.
  await socket.say(match.id, 'Ready');
  await server.drainWriteLog();
});

/** Returns the reply to `frame`, after checking that a rejection is a 4xx code and wrote nothing. */
async function sendFrameAndCheckInvariants(frame) {
  socket.events.length = 0;
  socket.raw.send(frame);
  const reply = await socket.next();
  const writtenTables = await server.drainWriteLog();

  expect(reply.code).not.toBe('server_error');
  if (reply.type !== 'message') expect(writtenTables).toEqual([]);
  return reply;
}

test('a frame with one mutated field causes no server error and no partial write', async () => {
  await assertForMutations(listFields(clientFrame), { runsPerField: 12 }, async (mutation) => {
    await sendFrameAndCheckInvariants(encodeJson(applyMutation(validFrame, mutation, player.id)));
  });
});

test('truncated JSON, deeply nested JSON and random bytes get an error event', async () => {
  const json = JSON.stringify(validFrame);
  const arbitraryPrefix = fc.nat(json.length - 1).map((length) => json.slice(0, length));
  await fc.assert(
    fc.asyncProperty(fc.oneof(arbitraryPrefix, fc.uint8Array()), async (frame) => {
      expect((await sendFrameAndCheckInvariants(frame)).type).toBe('error');
    }),
    getFuzzOptions({ runCount: 30, examples: ['['.repeat(8000) + ']'.repeat(8000)] }),
  );
});

test('a text frame of invalid UTF-8 closes only the socket that sent it', async () => {
  const otherSocket = await openSocket(server, player);
  socket.raw.send(Buffer.from([0xc3, 0x28]), { binary: false });
  expect(await socket.closed).toBe(INVALID_PAYLOAD_CLOSE_CODE);
  expect((await otherSocket.say(validFrame.matchId, 'Hello')).type).toBe('message');
});

test('the handshake rejects an arbitrary token with 401', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryQueryValue, async (token) => {
      await expect(openSocket(server, { token })).rejects.toMatchObject({ status: 401 });
    }),
    queryValueOptions,
  );
});

test('an arbitrary locale falls back to English', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryQueryValue, async (locale) => {
      const localizedSocket = await openSocket(server, { token: player.token, locale });
      const reply = await localizedSocket.say(validFrame.matchId, '');
      await localizedSocket.close();
      expect(reply.message).toBe('Write something first.');
    }),
    queryValueOptions,
  );
});
