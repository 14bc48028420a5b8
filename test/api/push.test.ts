import { generateKeyPairSync, randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createApns } from '../../server/adapters/apns';
import { createFcm } from '../../server/adapters/fcm';
import { createGoogleAuth } from '../../server/adapters/googleAuth';
import { endSessions } from '../../server/services/signIn/sessions';
import { fileWorld } from '../support/fileWorld';
import { skipRetryDelays } from '../support/jobs';
import { pushInbox } from '../support/pushes';
import { chatting } from '../support/socket';

const world = fileWorld();

async function withPhone(platform) {
  const { a, matchId, ...pair } = await chatting(world);
  const token = `any/string é ${randomUUID()}`;
  const pushes = await pushInbox(world, pair.bruno, { platform, token });
  const bodies = async () => (await pushes()).map(({ body }) => body);
  async function say(body, fault) {
    if (fault) world.standIns.push.devices.failNext(token, fault);
    await a.say(matchId, body, body.slice(0, 20));
    return bodies();
  }
  return { ...pair, matchId, token, pushes, bodies, say };
}

describe.each(['ios', 'android'])('a push to %s', (platform) => {
  it('brings a message once, and leads to its chat', async () => {
    const { matchId, token, pushes, say } = await withPhone(platform);
    await say('Tuesday "19:00"?');
    await say('Tuesday "19:00"?');
    expect(await pushes()).toEqual([
      { token, title: 'Alice', body: 'Tuesday "19:00"?', data: { screen: 'chat', matchId } },
    ]);
    expect((await say('🎾'.repeat(1000)))[0]).toBe(`${'🎾'.repeat(200)}…`);
  });

  it.each(['outage', 'expired_credentials'])('is tried again after %s', async (fault) => {
    const { bodies, say } = await withPhone(platform);
    expect(await say('Hello', fault)).toEqual([]);
    await skipRetryDelays(world.db);
    expect(await bodies()).toEqual(['Hello']);
  });

  it('drops a dead token, but keeps one that was only refused', async () => {
    const [dead, refused] = [await withPhone(platform), await withPhone(platform)];
    await dead.say('One', 'uninstalled');
    await refused.say('One', 'bad_token');
    await skipRetryDelays(world.db);
    expect([await dead.say('Two'), await refused.say('Two')]).toEqual([[], ['Two']]);
  });
});

describe('a token', () => {
  it('belongs to the last account that gave it, for waiting pushes too', async () => {
    const { token, bodies, say } = await withPhone('ios');
    await say('Private', 'outage');
    await pushInbox(world, await world.player(), { token });
    await say('Also private');
    await skipRetryDelays(world.db);
    expect(await bodies()).toEqual([]);
  });

  it('ends with its sign-in', async () => {
    const { bruno, say } = await withPhone('ios');
    await endSessions(world.db, bruno.id);
    expect(await say('Hello')).toEqual([]);
  });

  it('gives way to the player’s twenty latest', async () => {
    const { bruno, say } = await withPhone('ios');
    for (let count = 0; count < 19; count++) await pushInbox(world, bruno);
    await say('One');
    await pushInbox(world, bruno);
    expect(await say('Two')).toEqual(['One']);
  });

  it('gets nothing that has waited an hour', async () => {
    const { bodies, say } = await withPhone('ios');
    await say('On my way', 'outage');
    await world.advance({ hours: 1 });
    await skipRetryDelays(world.db);
    expect(await bodies()).toEqual([]);
    expect(await world.db.many(sql`select from queue_pushes.jobs`)).toEqual([]);
  });
});

describe('the switches', () => {
  it('silence one group and leave the others', async () => {
    const { bruno, say } = await withPhone('android');
    const set = (switches) => bruno.try.patch('/me/notifications', switches);
    await Promise.all([set({ messages: false }), set({ money: false })]);
    expect(await say('Muted')).toEqual([]);

    await set({ messages: true });
    expect(await bruno.get('/me/notifications')).toEqual({
      challenges: true,
      messages: true,
      reminders: true,
      money: false,
      suggestions: true,
    });
    expect(await say('Heard')).toEqual(['Heard']);
    expect((await set({ gossip: false })).status).toBe(400);
  });
});

describe('the adapters', () => {
  const push = { token: 't', title: 'A', body: 'B', group: 'money', target: { screen: 'wallet' } };

  it('APNs reconnects after Apple hangs up, and fails on a key that is not ours', async () => {
    const { options, hangUp } = world.standIns.push.apns;
    const apns = createApns(options);
    await apns.send(push);
    hangUp();
    expect(await apns.send(push).catch(() => apns.send(push))).toEqual({ status: 'sent' });

    const stranger = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey;
    const privateKey = stranger.export({ type: 'pkcs8', format: 'pem' });
    await expect(createApns({ ...options, privateKey }).send(push)).rejects.toThrow(
      'InvalidProviderToken',
    );
  });

  it('FCM gets a new access token once its own is revoked', async () => {
    const { options, google } = world.standIns.push.fcm;
    const fcm = createFcm(options);
    await fcm.send(push);
    google.revokeAll();
    await expect(fcm.send(push)).rejects.toThrow('401');
    expect(await fcm.send(push)).toEqual({ status: 'sent' });
  });

  it('FCM keeps quiet for as long as it is asked to', async () => {
    const fcm = createFcm(world.standIns.push.fcm.options);
    world.standIns.push.devices.failNext(push.token, 'throttled');
    await expect(fcm.send(push)).rejects.toThrow('429');
    await expect(fcm.send(push)).rejects.toThrow('pause');
  });

  it('FCM does not take a wrong project for a dead token', async () => {
    const fcm = createFcm({ ...world.standIns.push.fcm.options, projectId: 'typo' });
    expect(await fcm.send(push)).toMatchObject({ status: 'refused' });
  });

  it('Google is asked for one token at a time, and its refusal is named', async () => {
    const { account } = world.standIns.push.fcm.google;
    const auth = createGoogleAuth(account, 'scope');
    const tokens = await Promise.all([auth.accessToken(), auth.accessToken()]);
    expect(new Set([...tokens, await auth.accessToken()]).size).toBe(1);

    const stranger = createGoogleAuth({ ...account, clientEmail: 'other@tamis.test' }, 'scope');
    await expect(stranger.accessToken()).rejects.toThrow('invalid_grant');
  });
});
