import { expect, test } from 'vitest';
import { findTokenOwners } from '../../server/services/callers';
import { fileWorld } from '../support/fileWorld';

const world = fileWorld();

test('a batch maps each token to its owner, despite unknown and repeated tokens', async () => {
  const alice = await world.player();
  const bruno = await world.player();
  const tokens = ['unknown', bruno.token, '', alice.token, bruno.token];

  const owners = await findTokenOwners(world.ctx, tokens);

  const expectedIds = [undefined, bruno.id, undefined, alice.id, bruno.id];
  expect(owners.map((owner) => owner?.id)).toEqual(expectedIds);
});

test('concurrent requests are each answered for their own player', async () => {
  const players = await Promise.all(Array.from({ length: 20 }, () => world.player()));

  const profiles = await Promise.all(players.map((player) => player.get('/me')));

  expect(profiles.map(({ id }) => id)).toEqual(players.map(({ id }) => id));
});
