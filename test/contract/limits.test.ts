import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { gzipSync } from 'node:zlib';
import { beforeEach, describe, expect, test } from 'vitest';
import { openSession } from '../../server/services/signIn/sessions';
import { NEEDED } from '../../server/settings';
import { fileWorld } from '../support/fileWorld';
import { createImage } from '../support/images';
import { challenge, challengeBody, pair } from '../support/matches';
import { codeSentTo, otherThan } from '../support/signIn';
import { openSocket } from '../support/socket';
import { generatePhoneNumber } from './support/fixture';
import {
  encodeRequest,
  openRequest,
  readResponse,
  sendRawRequest,
  sendRequest,
} from './support/http';
import { useServerProcesses } from './support/serverProcesses';

const KB = 1024;
const MB = 1024 * KB;
const RSS_LIMIT_MB = 400;

const world = fileWorld();
const { getServer, advanceClock, getPeakRssMb } = useServerProcesses(world);

/** Calls `send(server, index)` concurrently, alternating servers. Returns the count by outcome. */
async function countOutcomes(requestCount, send) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => send(getServer(index), index)),
  );
  const counts = {};
  for (const { outcome } of responses) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

describe('sign-in codes', () => {
  let lastHostNumber = 0;
  let phone;
  let ip;

  function generateIp() {
    lastHostNumber += 1;
    return `192.0.2.${lastHostNumber}`;
  }

  function requestCode(server, overrides) {
    const client = { phone, ip, ...overrides };
    const request = { body: { phone: client.phone }, headers: { 'x-forwarded-for': client.ip } };
    return sendRequest(server, 'POST /auth/sms/start', request);
  }

  async function obtainCode() {
    await requestCode(getServer(0));
    return codeSentTo(world, phone);
  }

  function verifyCode(server, code) {
    return sendRequest(server, 'POST /auth/sms/verify', { body: { phone, code } });
  }

  beforeEach(() => {
    phone = generatePhoneNumber();
    ip = generateIp();
  });

  test('a code is valid once', async () => {
    const code = await obtainCode();
    const counts = await countOutcomes(6, (server) => verifyCode(server, code));
    expect(counts).toEqual({ ok: 1, '400 code_expired': 5 });
  });

  test('a code allows 5 attempts', async () => {
    const wrongCode = otherThan(await obtainCode());
    expect(await countOutcomes(8, (server) => verifyCode(server, wrongCode))).toEqual({
      '400 wrong_code': 4,
      '400 code_tries_used': 1,
      '400 code_expired': 3,
    });
  });

  test.each([
    [{ minutes: 10, ms: -1 }, 'ok'],
    [{ minutes: 10 }, '400 code_expired'],
  ])('a code aged %j gets %s', async (age, expected) => {
    const code = await obtainCode();
    await advanceClock(age);
    expect((await verifyCode(getServer(1), code)).outcome).toBe(expected);
  });

  test('an address gets 5 codes in 15 minutes from one IP address', async () => {
    const counts = await countOutcomes(7, (server) => requestCode(server));
    expect(counts).toEqual({ ok: 5, '429 too_many_codes': 2 });
  });

  test('an address gets 20 codes a day from one IP address', async () => {
    for (let batchIndex = 0; batchIndex < 4; batchIndex++) {
      expect(await countOutcomes(5, (server) => requestCode(server))).toEqual({ ok: 5 });
      await advanceClock({ minutes: 15 });
    }
    const counts = await countOutcomes(2, (server) => requestCode(server));
    expect(counts).toEqual({ '429 too_many_codes': 2 });
  });

  test('an address gets 100 codes a day from all IP addresses', async () => {
    const counts = await countOutcomes(102, (server) => requestCode(server, { ip: generateIp() }));
    expect(counts).toEqual({ ok: 100, '429 too_many_codes': 2 });
  });

  test('an IP address gets 200 codes an hour', async () => {
    const counts = await countOutcomes(202, (server) =>
      requestCode(server, { phone: generatePhoneNumber() }),
    );
    expect(counts).toEqual({ ok: 200, '429 too_many_codes': 2 });
  });

  test('no proxy is trusted by default', () => {
    expect(NEEDED.server.shape.TRUSTED_PROXIES.parse(undefined)).toEqual([]);
  });

  test('a server that trusts no proxy ignores X-Forwarded-For', async () => {
    const counts = await countOutcomes(6, () => requestCode(world, { ip: generateIp() }));
    expect(counts).toEqual({ ok: 5, '429 too_many_codes': 1 });
  });
});

describe('tokens', () => {
  let tokens;

  const readProfile = (server, { accessToken }) =>
    sendRequest(server, 'GET /me', {}, { token: accessToken });
  const refreshTokens = (server, { refreshToken }) =>
    sendRequest(server, 'POST /auth/refresh', { body: { refreshToken } });

  beforeEach(async () => {
    tokens = await openSession(world.db, (await world.player()).id, world.clock.now());
  });

  test.each([
    [{ minutes: 15, ms: -1 }, 'ok'],
    [{ minutes: 15 }, '401 unauthenticated'],
  ])('an access token aged %j gets %s', async (age, expected) => {
    await advanceClock(age);
    const counts = await countOutcomes(2, (server) => readProfile(server, tokens));
    expect(counts).toEqual({ [expected]: 2 });
  });

  test.each([
    [{ days: 60, ms: -1 }, 'ok'],
    [{ days: 60 }, '401 unauthenticated'],
  ])('a refresh token aged %j gets %s', async (age, expected) => {
    await advanceClock(age);
    expect((await refreshTokens(getServer(0), tokens)).outcome).toBe(expected);
  });

  test('a retry within the grace period returns the same rotated token', async () => {
    const first = await refreshTokens(getServer(0), tokens);
    const retry = await refreshTokens(getServer(1), tokens);
    expect(retry).toMatchObject({ outcome: 'ok', body: { refreshToken: first.body.refreshToken } });
    expect(retry.body.refreshToken).not.toBe(tokens.refreshToken);
  });

  test('reuse after the grace period ends the session', async () => {
    const { body: rotatedTokens } = await refreshTokens(getServer(0), tokens);
    await advanceClock({ minutes: 1 });
    expect((await readProfile(getServer(0), rotatedTokens)).outcome).toBe('ok');
    await refreshTokens(getServer(1), tokens);
    expect((await readProfile(getServer(0), rotatedTokens)).outcome).toBe('401 unauthenticated');
  });
});

describe('sizes', () => {
  let player;

  beforeEach(async () => {
    player = await world.player();
  });

  function sendToBothServers(route, request) {
    return countOutcomes(2, (server) => sendRequest(server, route, request, player));
  }

  test.each([
    [64 * KB, 'ok'],
    [64 * KB + 1, '413 request_too_large'],
  ])('a JSON body of %i bytes gets %s', async (byteCount, expected) => {
    const body = { padding: 'x'.repeat(byteCount - '{"padding":""}'.length) };
    expect(await sendToBothServers('PATCH /me', { body })).toEqual({ [expected]: 2 });
  });

  test('the JSON limit applies to the decompressed body', async () => {
    const headers = { 'content-encoding': 'gzip' };
    const request = {
      ...encodeRequest('PATCH /me', { headers }, player),
      body: gzipSync(Buffer.alloc(32 * MB, ' ')),
    };
    const counts = await countOutcomes(2, (server) => sendRawRequest(server, request));
    expect(counts).toEqual({ '413 request_too_large': 2 });
  });

  describe.each([
    ['PATCH /me', { padding: 'x'.repeat(MB) }, '413 request_too_large'],
    ['POST /auth/oauth/token', { code: 'x'.repeat(MB) }, '413 request_too_large'],
    ['POST /payments/webhook', { padding: 'x'.repeat(MB) }, '413 request_too_large'],
    ['POST /me/photo', Buffer.alloc(16 * MB), '413 photo_too_large'],
  ])('an oversized body for %s', (route, body, expected) => {
    function openUpload(headers) {
      const request = encodeRequest(route, { body, headers }, player);
      return { upload: openRequest(getServer(0), request), bytes: request.body };
    }

    test('is rejected by its Content-Length, before it is sent', async () => {
      const { upload } = openUpload({ 'content-length': 1024 * MB });
      upload.flushHeaders();
      const { outcome } = await readResponse(upload);
      upload.destroy();
      expect(outcome).toBe(expected);
    });

    test.each([{ 'transfer-encoding': 'chunked' }, { connection: 'close' }])(
      'is rejected with %j',
      async (headers) => {
        const { upload, bytes } = openUpload(headers);
        const [{ outcome }] = await Promise.all([
          readResponse(upload),
          once(upload.end(bytes), 'close'),
        ]);
        expect(outcome).toBe(expected);
      },
    );
  });

  test('a socket frame of 16 kB is answered', async () => {
    const socket = await openSocket(getServer(0), player);
    socket.send('{"type":"ping"}'.padEnd(16 * KB));
    expect(await socket.next()).toEqual({ type: 'pong' });
  });

  test('a socket frame over 16 kB closes the socket with code 1009', async () => {
    const socket = await openSocket(getServer(1), player);
    socket.send('{"type":"ping"}'.padEnd(16 * KB + 1));
    expect(await socket.closed).toBe(1009);
  });

  test.each([
    [15 * MB, 'ok'],
    [15 * MB + 1, '413 photo_too_large'],
  ])('a photo of %i bytes gets %s', async (byteCount, expected) => {
    const body = Buffer.concat([await createImage()], byteCount);
    expect(await sendToBothServers('POST /me/photo', { body })).toEqual({ [expected]: 2 });
  });

  test.each([
    [8000, 'ok'],
    [8001, '413 photo_too_many_pixels'],
  ])('a photo of %i × 8000 pixels gets %s', async (width, expected) => {
    const body = await createImage({ width, height: 8000 });
    expect(await sendToBothServers('POST /me/photo', { body })).toEqual({ [expected]: 2 });
  });

  test.each([
    [70, 'ok'],
    [71, '400 too_many_slots'],
  ])('%i slots get %s', async (slotCount, expected) => {
    const slots = Array.from({ length: slotCount }, (_, index) => ({
      weekday: 1,
      startMinute: index * 20,
      endMinute: index * 20 + 10,
    }));
    const counts = await sendToBothServers('PUT /me/slots', { body: { slots } });
    expect(counts).toEqual({ [expected]: 2 });
  });

  test.each([
    [200, 'ok'],
    [201, '400 text_too_long'],
  ])('a venue note of %i characters gets %s', async (characterCount, expected) => {
    const venueNote = '🎾'.repeat(characterCount);
    const body = await challengeBody(world, player, await world.player(), { venueNote });
    expect(await sendToBothServers('POST /matches', { body })).toEqual({ [expected]: 2 });
  });
});

describe('challenges', () => {
  /** Returns a function that sends `server` a new challenge from `sender` to `opponent`. */
  async function createChallengeSender(sender, opponent) {
    const template = await challengeBody(world, sender, opponent);
    return (server) => {
      const body = { ...template, clientId: randomUUID() };
      return sendRequest(server, 'POST /matches', { body }, sender);
    };
  }

  test('a player sends 30 a day', async () => {
    const { challenger, slicer } = await pair(world);
    const counts = await countOutcomes(32, await createChallengeSender(slicer, challenger));
    expect(counts).toEqual({ ok: 30, '429 too_many_challenges': 2 });
  });

  test('a player creates 150 in 24 hours, abandoned drafts included', async () => {
    const { challenger, slicer } = await pair(world);
    const createDraft = await createChallengeSender(challenger, slicer);
    async function abandonDraft(server) {
      const { body: draft } = await createDraft(server);
      const request = { params: { id: draft.id } };
      return sendRequest(server, 'POST /matches/:id/cancel', request, challenger);
    }
    // Open drafts count towards the limit of 30, so the first 145 go in batches of 29.
    for (let batchIndex = 0; batchIndex < 5; batchIndex++) await countOutcomes(29, abandonDraft);

    expect(await countOutcomes(7, createDraft)).toEqual({ ok: 5, '429 too_many_drafts': 2 });
    await advanceClock({ days: 1 });
    expect(await countOutcomes(2, createDraft)).toEqual({ ok: 2 });
  });
});

describe('messages', () => {
  async function countMessageOutcomes(messageCount, sender, matchId) {
    const sockets = [
      await openSocket(getServer(0), sender),
      await openSocket(getServer(1), sender),
    ];
    return countOutcomes(messageCount, async (_server, index) => {
      const reply = await sockets[index % 2].say(matchId, `Message ${index}`);
      return { outcome: reply.code ?? 'ok' };
    });
  }

  test('a player sends 120 a minute', async () => {
    const { challenger, slicer } = await pair(world);
    const match = await challenge(world, slicer, challenger);
    const counts = await countMessageOutcomes(124, slicer, match.id);
    expect(counts).toEqual({ ok: 120, too_many_messages: 4 });
  });

  test('an introduction takes 3 before the other player replies', async () => {
    const { challenger, slicer } = await pair(world);
    const { matchId } = await slicer.post(`/players/${challenger.id}/chat`);
    expect(await countMessageOutcomes(6, slicer, matchId)).toEqual({ ok: 3, awaiting_reply: 3 });
  });

  test('a player opens 20 introductions a day', async () => {
    const player = await world.player();
    const recipients = await Promise.all(Array.from({ length: 22 }, () => world.player()));
    const counts = await countOutcomes(22, (server, index) => {
      const request = { params: { id: recipients[index].id } };
      return sendRequest(server, 'POST /players/:id/chat', request, player);
    });
    expect(counts).toEqual({ ok: 20, '429 too_many_introductions': 2 });
  });
});

test(`neither process has exceeded ${RSS_LIMIT_MB} MB of resident memory`, async () => {
  expect(await getPeakRssMb()).toBeLessThan(RSS_LIMIT_MB);
});
