import sql from 'sql-template-tag';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { issueLastingToken } from '../../dev/demo/actor';
import { launchDevServer } from '../../dev/server/launch';
import { signal } from '../../server/database/queries/signals';
import { hashSecret } from '../../server/rules/secrets';
import { endSessions } from '../../server/services/signIn/sessions';
import { fileWorld } from '../support/fileWorld';
import { chatting, openSocket } from '../support/socket';

const world = fileWorld();
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index + 1));
const heard = (socket) => socket.events.filter(({ type }) => type === 'message');
const launchTwin = () =>
  launchDevServer({
    databaseUrl: world.databaseUrl,
    frozenAt: new Date('2027-03-01T08:00:00Z'),
    logLevel: 'error',
  });

async function acquainted(server) {
  const pair = await chatting(world, {}, server);
  await pair.a.say(pair.matchId, 'Hello');
  await pair.b.say(pair.matchId, 'Hi');
  return pair;
}

describe('one server', () => {
  it('opens only for a player in good standing', async () => {
    const suspended = await world.player();
    await world.db.run(sql`update users set suspended_at = now() where id = ${suspended.id}`);
    await expect(openSocket(world, { token: '' })).rejects.toMatchObject({ status: 401 });
    await expect(openSocket(world, await world.operator())).rejects.toMatchObject({ status: 401 });
    await expect(openSocket(world, suspended)).rejects.toMatchObject({ status: 403 });
  });

  it('gives both players the stored message, as typed but tidied', async () => {
    const { alice, bruno, a, b, matchId } = await chatting(world);
    a.send({ type: 'message', matchId: matchId.toUpperCase(), body: ' <b>Zoe\u0301</b>\r\n李娜 ' });

    const { type, ...message } = await a.next();
    expect(message).toMatchObject({ senderId: alice.id, seq: 1, body: '<b>Zoé</b>\n李娜' });
    expect(await b.next()).toEqual({ type, ...message });
    expect((await bruno.get(`/matches/${matchId}/messages`)).items).toEqual([message]);
  });

  it('carries the largest message', async () => {
    const { a, b, matchId } = await chatting(world);
    const body = '🎾'.repeat(1000);
    await a.say(matchId, body, '\u0001'.repeat(100));
    expect((await b.next()).body).toBe(body);
  });

  it('stores a repeat once, and acknowledges it each time', async () => {
    const { a, b, matchId } = await chatting(world);
    const acks = await Promise.all(times(5, () => a.say(matchId, 'Hello', 'same')));
    expect(acks).toEqual(times(5, () => acks[0]));

    b.send({ type: 'message', matchId, body: 'Mine too', clientId: 'same' });
    await b.next({ seq: 2 });
    expect(heard(b).map(({ body }) => body)).toEqual(['Hello', 'Mine too']);
  });

  it('refuses a bad frame by name, and stores those around it', async () => {
    const { a, b, matchId } = await chatting(world, { locale: 'fr' });
    const bodies = ['One', ' \n', 'x'.repeat(1001), 'a\0b', '\ud83c', 42, 'Two'];
    const answers = await Promise.all(bodies.map((body) => a.say(matchId, body)));
    expect(answers.map((answer) => answer.seq ?? answer.code)).toEqual([
      1,
      'text_empty',
      'text_too_long',
      'unstorable_text',
      'unstorable_text',
      'invalid_input',
      2,
    ]);

    for (const frame of ['{', 'null', '[]', '{"type":"system"}']) {
      a.send(frame);
      expect(await a.next()).toMatchObject({ type: 'error', clientId: null });
    }
    expect((await b.say(matchId, '')).message).toBe('Écrivez d’abord quelque chose.');
    a.send({ type: 'ping' });
    expect(await a.next()).toEqual({ type: 'pong' });
  });

  it('closes on a frame over 16 kB', async () => {
    const { a } = await chatting(world);
    a.send('x'.repeat(16 * 1024 + 1));
    expect(await a.closed).toBe(1009);
  });

  it('tells the sender when a write fails, and takes the same text afterwards', async () => {
    const { a, matchId } = await chatting(world);
    vi.spyOn(world.db, 'transaction').mockRejectedValueOnce(new Error('Connection terminated'));
    vi.spyOn(world.ctx.log, 'error').mockReturnValueOnce();
    expect(await a.say(matchId, 'Hello', 'one')).toMatchObject({ code: 'server_error' });
    expect(await a.say(matchId, 'Hello', 'one')).toMatchObject({ seq: 1 });
  });

  it('drops a socket that answers no ping', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const server = await launchTwin();
    try {
      const player = await world.player();
      const silent = await openSocket(server, player, { autoPong: false });
      const lively = await openSocket(server, player);
      for (const beat of [30_000, 0, 30_000]) {
        vi.advanceTimersByTime(beat);
        lively.send({ type: 'ping' });
        await lively.next({ type: 'pong' });
      }
      expect(await silent.closed).toBe(1006);
    } finally {
      await server.stop();
      vi.useRealTimers();
    }
  });
});

describe('two servers on one database', () => {
  let twin;
  beforeAll(async () => void (twin = await launchTwin()));
  afterAll(() => twin.stop());

  it('show both players one order, with each sender’s own order kept', async () => {
    const { alice, a, b, matchId } = await acquainted(twin);
    await Promise.all(times(100, (n) => [a.say(matchId, `a${n}`), b.say(matchId, `b${n}`)]).flat());
    await Promise.all([a, b].map((socket) => expect.poll(() => heard(socket).length).toBe(202)));

    expect(heard(a).map(({ seq }) => seq)).toEqual(times(202, (n) => n));
    expect(heard(b)).toEqual(heard(a));
    const fromAlice = heard(b).filter(({ senderId }) => senderId === alice.id);
    expect(fromAlice.map(({ body }) => body)).toEqual(['Hello', ...times(100, (n) => `a${n}`)]);
  });

  it('store once what a reconnecting phone sends to both', async () => {
    const { alice, a, matchId } = await acquainted(twin);
    const again = await openSocket(twin, alice);
    await Promise.all(
      [a, again].flatMap((socket) => times(20, (n) => socket.say(matchId, `${n}`, `id-${n}`))),
    );
    const { items } = await alice.get(`/matches/${matchId}/messages?after=2`);
    expect(items.map(({ body }) => body)).toEqual(times(20, String));
  });

  it('allow 120 messages a minute between them', async () => {
    const { alice, a, matchId } = await acquainted(twin);
    const carla = await world.player();
    const { matchId: other } = await carla.post(`/players/${alice.id}/chat`);
    await (await openSocket(twin, carla)).say(other, 'Hello');
    const again = await openSocket(twin, alice);

    const answers = await Promise.all(
      times(80, () => [a.say(matchId, 'Here'), again.say(other, 'There')]).flat(),
    );
    expect(answers.filter(({ type }) => type === 'message')).toHaveLength(119);
    expect(answers.filter(({ code }) => code === 'too_many_messages')).toHaveLength(41);
    await world.advance({ minutes: 1 });
    expect(await a.say(matchId, 'Again')).toMatchObject({ type: 'message' });
  });

  it('pass on what has changed, and close the sockets of a sign-in that ends', async () => {
    const player = await world.player();
    const phone = await openSocket(twin, player);
    const tablet = await openSocket(twin, { token: await issueLastingToken(world.ctx, player.id) });
    const { sessionId } = await world.db.one(
      sql`select session_id from access_tokens where hash = ${hashSecret(player.token)}`,
    );

    await signal(world.db, [
      { type: 'disconnect', userId: player.id, sessionId },
      { type: 'changed', topic: 'wallet', userIds: [player.id] },
    ]);
    expect(await phone.closed).toBe(4401);
    expect(phone.events).toEqual([]);
    expect(await tablet.next()).toEqual({ type: 'changed', topic: 'wallet' });

    await endSessions(world.db, player.id);
    expect(await tablet.closed).toBe(4401);
  });

  it('recover when their listening connections are cut, and leave no ended sign-in open', async () => {
    const { a, b, matchId } = await acquainted(twin);
    const leaver = await world.player();
    const leaving = await openSocket(twin, leaver);
    await leaving.say(matchId, 'A round trip, so that the handshake is over');

    await world.db.run(sql`delete from sessions where user_id = ${leaver.id}`);
    const cut = await world.db.run(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'listen tamis%'`);
    expect(cut).toBe(2);

    await Promise.all([a, b].map((socket) => socket.next({ type: 'resync' })));
    expect(await leaving.closed).toBe(4401);
    await a.say(matchId, 'Still there?');
    expect(await b.next({ seq: 3 })).toMatchObject({ body: 'Still there?' });
  });
});
