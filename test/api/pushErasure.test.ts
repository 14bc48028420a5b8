import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { notify } from '../../server/services/push';
import { findWordsInDatabase } from '../support/databaseSearch';
import { fileWorld } from '../support/fileWorld';
import { skipRetryDelays } from '../support/jobs';
import { challenge } from '../support/matches';
import { pushInbox } from '../support/pushes';
import { chatting, openSocket } from '../support/socket';

const world = fileWorld();

/** Runs `causePush` during an outage of the push service, so the push stays queued for a retry. */
async function queuePush(recipient, causePush) {
  const token = randomUUID();
  const listPushes = await pushInbox(world, recipient, { token });
  world.standIns.push.devices.failNext(token, 'outage');
  await causePush();
  expect(await listPushes()).toEqual([]);
  return listPushes;
}

describe('deleting an account', () => {
  it('erases its message text from queued pushes', async () => {
    const { alice, bruno, a, matchId } = await chatting(world);
    await queuePush(bruno, () => a.say(matchId, 'My door code is 4821'));

    await alice.delete('/me');

    expect(await findWordsInDatabase(world, ['My door code is 4821'])).toEqual({});
  });

  it('erases its name from queued match pushes', async () => {
    const sender = await world.player({ displayName: 'Philomene' });
    const recipient = await world.player();
    await queuePush(recipient, () => challenge(world, sender, recipient));

    await sender.delete('/me');

    expect(await findWordsInDatabase(world, ['Philomene'])).toEqual({});
  });

  it('erases the pushes queued for its own devices', async () => {
    const { bruno, a, matchId } = await chatting(world);
    await queuePush(bruno, () => a.say(matchId, 'Bring new balls'));

    await bruno.delete('/me');

    expect(await findWordsInDatabase(world, ['Bring new balls'])).toEqual({
      'Bring new balls': ['messages'],
    });
  });

  it('keeps the queued pushes of other senders', async () => {
    const { alice, bruno } = await chatting(world);
    const carla = await world.player({ displayName: 'Carla' });
    const { matchId } = await carla.post(`/players/${bruno.id}/chat`);
    const socket = await openSocket(world, carla);
    const listPushes = await queuePush(bruno, () => socket.say(matchId, 'Hello'));

    await alice.delete('/me');
    await skipRetryDelays(world.db);

    expect(await listPushes()).toMatchObject([{ title: 'Carla', body: 'Hello' }]);
  });

  it('cancels a push that a concurrent transaction commits after the deletion', async () => {
    const [sender, recipient] = [await world.player(), await world.player()];
    const listPushes = await pushInbox(world, recipient);
    const notice = {
      userId: recipient.id,
      mentionedUserId: sender.id,
      group: 'suggestions',
      target: { screen: 'player', playerId: sender.id },
      text: () => ({ title: sender.displayName, body: 'Has just joined' }),
    };

    await world.db.transaction(async (tx) => {
      await notify(world.ctx, tx, [notice]);
      await sender.delete('/me');
    });

    expect(await listPushes()).toEqual([]);
  });
});
