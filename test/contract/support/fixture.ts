/** A world with one caller of each kind. Two of them share paid matches and a chat. */
import sql from 'sql-template-tag';
import { beforeAll } from 'vitest';
import { issueLastingToken } from '../../../dev/demo/actor';
import { revokeOperator } from '../../../server/services/operator/accounts';
import { fileWorld } from '../../support/fileWorld';
import { matchIn } from '../../support/matches';
import { setUpPayouts } from '../../support/money';
import { PARIS_15 } from '../../support/players';
import { signIn } from '../../support/signIn';
import { openSocket } from '../../support/socket';

export const OPERATOR_NOTE = { note: 'Checked with the club.' };

let lastPhoneNumber = 33_620_000_000;

export function generatePhoneNumber() {
  lastPhoneNumber += 1;
  return `+${lastPhoneNumber}`;
}

export function createSubscriber(world, overrides) {
  return world.player({
    levels: { tennis: '15/5', padel: '3', squash: 'NC' },
    subscribedUntil: new Date(world.in({ days: 3000 })),
    ...overrides,
  });
}

/** The player has an email address, a phone number, a precise home, a push token and a socket. */
async function createPlayerWithPrivateData(world, overrides) {
  const player = await createSubscriber(world, overrides);
  const phone = generatePhoneNumber();
  const pushToken = player.id.replaceAll('-', '');
  await world.db.run(sql`update users set phone = ${phone} where id = ${player.id}`);
  await player.patch('/me', { home: PARIS_15 });
  await player.post('/me/push-token', { token: pushToken, platform: 'ios' });
  return { ...player, phone, pushToken, socket: await openSocket(world, player) };
}

async function createCallers(world) {
  const newUser = await signIn(world);
  const callers = {
    anonymous: {},
    challenger: await createPlayerWithPrivateData(world, { displayName: 'Alice' }),
    slicer: await createPlayerWithPrivateData(world, {
      displayName: 'Bruno',
      levels: { tennis: '15/3', padel: '5', squash: 'NC' },
      prices: { padel: 0 },
    }),
    nonParticipant: await createPlayerWithPrivateData(world, { displayName: 'Carla' }),
    notOnboarded: { id: newUser.id, token: await issueLastingToken(world.ctx, newUser.id) },
    suspended: await world.player(),
    deleted: await world.player(),
    operator: await world.operator(),
    revokedOperator: await world.operator(),
  };
  await callers.operator.post(`/admin/players/${callers.suspended.id}/suspend`, OPERATOR_NOTE);
  await callers.deleted.delete('/me');
  await revokeOperator(world.db, callers.revokedOperator.name, world.clock.now());
  return callers;
}

/** Advances the clock first, so that matches neither overlap nor reach the daily limit. */
async function createMatch(world, state, sport) {
  await world.advance({ hours: 4 });
  return matchIn(world, state, world.callers, { sport, startAt: world.in({ hours: 2 }) });
}

export const createPaidMatch = (world, state) => createMatch(world, state, 'tennis');
export const createFreeMatch = (world, state) => createMatch(world, state, 'padel');

/** Returns the test file's world, extended with `callers` and `disputedMatch`. */
export function useContractWorld() {
  const world = fileWorld();
  beforeAll(async () => {
    world.callers = await createCallers(world);
    await setUpPayouts(world.callers.slicer);
    await createPaidMatch(world, 'completed');
    world.disputedMatch = await createPaidMatch(world, 'disputed');
    await world.callers.challenger.socket.say(world.disputedMatch.id, 'Where were you?');
  });
  return world;
}
