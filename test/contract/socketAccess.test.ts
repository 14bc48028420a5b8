import { clientFrame } from '@tamis/shared/api/socket';
import { describe, expect, test } from 'vitest';
import { openSession } from '../../server/services/signIn/sessions';
import { openSocket } from '../support/socket';
import { useAuditedServer } from './support/auditedServer';
import { OPERATOR_NOTE, useContractWorld } from './support/fixture';
import { findPrivateData } from './support/privateData';

const world = useContractWorld();
const server = useAuditedServer(world);

const SIGNED_OUT_CLOSE_CODE = 4401;

/** By frame type, the reply that each player expects. */
const FRAME_RULES = {
  ping: {
    challenger: { type: 'pong' },
    slicer: { type: 'pong' },
    nonParticipant: { type: 'pong' },
  },
  message: {
    challenger: { type: 'message', clientId: 'challenger' },
    slicer: { type: 'message', clientId: 'slicer' },
    nonParticipant: { type: 'error', code: 'chat_not_found' },
  },
};

test.each([
  ['anonymous', 401],
  ['deleted', 401],
  ['operator', 401],
  ['revokedOperator', 401],
  ['suspended', 403],
  ['notOnboarded', 403],
])('the handshake rejects %s with %i', async (callerName, status) => {
  const { token = '' } = world.callers[callerName];
  await expect(openSocket(server, { token })).rejects.toMatchObject({ status });
});

describe('client frames', () => {
  test('every frame type of the contract has a rule', () => {
    const frameTypes = clientFrame.options.map(({ shape }) => shape.type.value);
    expect(Object.keys(FRAME_RULES).sort()).toEqual(frameTypes.sort());
  });

  describe.each(Object.keys(FRAME_RULES))('%s', (type) => {
    test.each(Object.entries(FRAME_RULES[type]))('from %s gets %j', async (callerName, reply) => {
      const socket = await openSocket(server, world.callers[callerName]);
      socket.send({ type, matchId: world.disputedMatch.id, body: 'Court 3', clientId: callerName });
      await expect(socket.next(reply)).resolves.toMatchObject(reply);
    });
  });

  test('a non-participant’s message writes nothing', async () => {
    const socket = await openSocket(server, world.callers.nonParticipant);
    await server.drainWriteLog();
    await socket.say(world.disputedMatch.id, 'Court 3');
    expect(await server.drainWriteLog()).toEqual([]);
  });

  test('the sender comes from the token, not from a senderId in the frame', async () => {
    const { challenger, slicer } = world.callers;
    const frame = { type: 'message', matchId: world.disputedMatch.id, body: 'I concede' };
    slicer.socket.send({ ...frame, senderId: challenger.id });
    expect((await slicer.socket.next({ body: frame.body })).senderId).toBe(slicer.id);
  });
});

describe('notifications about two paid matches', () => {
  test.each(['challenger', 'slicer'])('socket events to %s hold no private data', async (name) => {
    const { id, socket } = world.callers[name];
    expect(socket.events).toContainEqual(expect.objectContaining({ type: 'system' }));
    expect(await findPrivateData(world, socket.events, id)).toEqual([]);
  });

  test.each(['challenger', 'slicer'])('pushes to %s hold no private data', async (name) => {
    const { id, pushToken } = world.callers[name];
    const pushes = await world.nobody.get(`/dev/pushes?token=${pushToken}`);
    expect(pushes).not.toEqual([]);
    expect(await findPrivateData(world, pushes, id)).toEqual([]);
  });

  test('a non-participant’s socket receives no message of their threads', () => {
    const { events } = world.callers.nonParticipant.socket;
    expect(events.filter((event) => 'threadId' in event)).toEqual([]);
  });
});

describe.each([
  {
    cause: 'sign-out',
    handshakeStatus: 401,
    revokeAccess: ({ refreshToken }) => world.nobody.post('/auth/sign-out', { refreshToken }),
  },
  {
    cause: 'suspension',
    handshakeStatus: 403,
    revokeAccess: ({ player }) =>
      world.callers.operator.post(`/admin/players/${player.id}/suspend`, OPERATOR_NOTE),
  },
  { cause: 'deletion', handshakeStatus: 401, revokeAccess: ({ player }) => player.delete('/me') },
  {
    cause: 'deletion by an operator',
    handshakeStatus: 401,
    revokeAccess: ({ player }) =>
      world.callers.operator.post(`/admin/players/${player.id}/delete`, OPERATOR_NOTE),
  },
])('$cause', ({ handshakeStatus, revokeAccess }) => {
  async function createSession() {
    const player = await world.player();
    const { accessToken, refreshToken } = await openSession(world.db, player.id, world.clock.now());
    return { player, token: accessToken, refreshToken };
  }

  test('closes the session’s sockets on both instances', async () => {
    const session = await createSession();
    const sockets = [await openSocket(server, session), await openSocket(world, session)];
    await revokeAccess(session);
    for (const socket of sockets) expect(await socket.closed).toBe(SIGNED_OUT_CLOSE_CODE);
  });

  test('rejects the session’s next handshake', async () => {
    const session = await createSession();
    await revokeAccess(session);
    await expect(openSocket(server, session)).rejects.toMatchObject({ status: handshakeStatus });
  });
});
