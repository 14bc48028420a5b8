import { describe, expect, it } from 'vitest';
import sql from 'sql-template-tag';
import { sendTextWithRetry } from '../../dev/demo/actor';
import { eraseMessages } from '../../server/database/queries/messages';
import { openChat } from '../../server/services/chat/threads';
import { readTranscript } from '../../server/services/chat/transcripts';
import { fileWorld } from '../support/fileWorld';
import { challenge } from '../support/matches';
import { chatting } from '../support/socket';

const world = fileWorld();

const bodies = ({ items }) => items.map(({ body }) => body);
const seqs = ({ items }) => items.map(({ seq }) => seq);
const range = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);
const refusal = ({ status, body }) => [status, body.code];

describe('introductions', () => {
  it('gives a pair one thread, however many open it at once, listed once it holds a message', async () => {
    const [alice, bruno] = [await world.player(), await world.player()];
    const opened = await Promise.all(
      range(1, 20).map((n) =>
        n % 2 ? alice.post(`/players/${bruno.id}/chat`) : bruno.post(`/players/${alice.id}/chat`),
      ),
    );
    expect(new Set(opened.map(({ matchId }) => matchId)).size).toBe(1);
    expect((await bruno.get('/chats')).items).toEqual([]);
    expect(await bruno.get(`/chats/${opened[0].matchId}`)).toMatchObject({
      partner: { id: alice.id },
      match: null,
      open: true,
      lastMessage: null,
    });
  });

  it('takes three messages, then waits for the reply', async () => {
    const { a, b, matchId } = await chatting(world);
    const answers = await Promise.all(range(1, 5).map((n) => a.say(matchId, `Hello ${n}`)));
    expect(answers.map((answer) => answer.seq ?? answer.code)).toEqual([
      1,
      2,
      3,
      'awaiting_reply',
      'awaiting_reply',
    ]);
    await b.say(matchId, 'Hi');
    expect(await a.say(matchId, 'At last')).toMatchObject({ seq: 5 });
  });

  it('opens twenty a day', async () => {
    const alice = await world.player();
    const others = await Promise.all(range(0, 20).map(() => world.player()));
    const open = ({ id }) => alice.try.post(`/players/${id}/chat`);
    const answers = await Promise.all(others.map(open));
    const refused = answers.findIndex(({ status }) => status !== 200);

    expect(answers.filter(({ status }) => status === 200)).toHaveLength(20);
    expect(refusal(answers[refused])).toEqual([429, 'too_many_introductions']);
    expect((await open(others.at(refused - 1))).status).toBe(200);
    await world.advance({ days: 1 });
    expect((await open(others[refused])).status).toBe(200);
  });

  it('refuses oneself, and players who are paused, suspended or blocking', async () => {
    const [alice, paused, suspended, blocking] = await Promise.all(
      range(1, 4).map(() => world.player()),
    );
    await paused.patch('/me', { paused: true });
    await blocking.put(`/players/${alice.id}/block`);
    await world.db.run(sql`update users set suspended_at = now() where id = ${suspended.id}`);
    const answers = await Promise.all(
      [alice, paused, suspended, blocking].map(({ id }) => alice.try.post(`/players/${id}/chat`)),
    );
    expect(answers.map(({ body }) => body.code)).toEqual([
      'own_profile',
      'player_on_break',
      'player_not_found',
      'player_not_found',
    ]);
  });

  it('is adopted by the next challenge, and keeps answering to its own id', async () => {
    const { alice, bruno, a, matchId: introId } = await chatting(world);
    for (const n of range(1, 3)) await a.say(introId, `Hello ${n}`, `hello-${n}`);
    const match = await challenge(world, alice, bruno);

    expect(await bruno.post(`/players/${alice.id}/chat`)).toEqual({ matchId: match.id });
    expect(await a.say(introId, 'A fourth')).toMatchObject({
      matchId: match.id,
      threadId: introId,
      seq: 5,
    });
    expect(await a.say(match.id, 'Hello 1', 'hello-1')).toMatchObject({ seq: 1 });
    const history = await bruno.get(`/matches/${match.id}/messages`);
    expect(history.items.map(({ kind }) => kind).join()).toBe('text,text,text,system,text');
    expect(await bruno.get(`/matches/${introId}/messages`)).toEqual(history);

    await bruno.post(`/matches/${match.id}/decline`);
    const { matchId: next } = await alice.post(`/players/${bruno.id}/chat`);
    expect([introId, match.id]).not.toContain(next);
  });

  it('is not adopted by a draft', async () => {
    const { alice, bruno, a, matchId } = await chatting(world, { levels: { tennis: '15/3' } });
    const draft = await challenge(world, alice, bruno);
    expect(draft.state).toBe('draft');
    expect(await alice.post(`/players/${bruno.id}/chat`)).toEqual({ matchId });
    expect(await a.say(draft.id, 'Hello')).toMatchObject({ code: 'chat_not_found' });
  });
});

describe('system messages', () => {
  it('words an event for each reader, live and in the history', async () => {
    const { alice, bruno, a, b } = await chatting(world, { locale: 'fr' });
    const { id } = await challenge(world, alice, bruno);
    await bruno.post(`/matches/${id}/accept`);

    const forAlice = await a.next({ type: 'system', seq: 2 });
    const forBruno = await b.next({ type: 'system', seq: 2 });
    expect(forAlice).toMatchObject({ matchId: id, kind: 'system', senderId: null });
    expect(forAlice.body).toMatch(/^Bruno accepted/);
    expect(forBruno.body).toMatch(/^Vous avez accepté/);
    expect(bodies(await bruno.get(`/matches/${id}/messages`))[1]).toBe(forBruno.body);
    expect(await alice.get('/chats/unread')).toEqual({ count: 0 });

    const transcript = await readTranscript(world.db, id, { locale: 'en', timeZone: 'UTC' });
    expect(transcript.map(({ body }) => body.split(' ')[0])).toEqual(['Alice', 'Bruno']);
  });
});

describe('history', () => {
  it('pages both ways with nothing missed', async () => {
    const { alice, a, b, matchId } = await chatting(world);
    await a.say(matchId, 'Hello');
    await b.say(matchId, 'Hi');
    await Promise.all(range(3, 230).map((n) => (n % 2 ? a : b).say(matchId, `Text ${n}`)));
    const read = (query) => alice.get(`/matches/${matchId}/messages?${query}`);

    const latest = await read('');
    expect(seqs(latest)).toEqual(range(181, 230));
    expect(seqs(await read(`cursor=${latest.nextCursor}`))).toEqual(range(131, 180));
    expect(await read('before=51')).toMatchObject({ items: { length: 50 }, nextCursor: null });
    const first = await read('after=0');
    expect(seqs(first)).toEqual(range(1, 200));
    expect(seqs(await read(`cursor=${first.nextCursor}`))).toEqual(range(201, 230));
    expect(seqs(await read('after=3&before=7'))).toEqual([4, 5, 6]);
    for (const query of ['after=230', 'after=2147483647', 'before=0'])
      expect(await read(query)).toEqual({ items: [], nextCursor: null });
  });

  it('does not exist for a stranger', async () => {
    const { matchId } = await chatting(world);
    const { alice: stranger, a } = await chatting(world);
    for (const answer of [
      await stranger.try.get(`/matches/${matchId}/messages`),
      await stranger.try.get(`/chats/${matchId}`),
      await stranger.try.post(`/chats/${matchId}/read`, { seq: 1 }),
    ])
      expect(refusal(answer)).toEqual([404, 'chat_not_found']);
    expect(await a.say(matchId, 'Psst')).toMatchObject({ code: 'chat_not_found' });
  });
});

describe('the inbox', () => {
  it('counts what the partner wrote until it is read', async () => {
    const { alice, bruno, a, b, matchId } = await chatting(world);
    const unread = async (player) => (await player.get(`/chats/${matchId}`)).unread;
    const readUpTo = (seq) => bruno.post(`/chats/${matchId}/read`, { seq });
    for (const socket of [a, a, b, a]) await socket.say(matchId, 'Text');

    expect([await unread(alice), await unread(bruno)]).toEqual([1, 3]);
    expect(await bruno.get('/chats/unread')).toEqual({ count: 1 });
    await Promise.all([2, 1, 3, 2, 3].map(readUpTo));
    expect(await unread(bruno)).toBe(1);
    await b.next({ type: 'changed', topic: 'chats' });

    await readUpTo(999);
    expect(await bruno.get('/chats/unread')).toEqual({ count: 0 });
    await a.say(matchId, 'One more');
    expect(await unread(bruno)).toBe(1);
    await readUpTo(5);
    expect(await unread(bruno)).toBe(0);
  });

  it('lists the latest thread first, page after page', async () => {
    const star = await world.player();
    for (const n of range(1, 23)) {
      const { id: senderId } = await world.player();
      const { matchId } = await openChat(world.ctx, senderId, star.id);
      await sendTextWithRetry(world.ctx, { senderId, matchId, body: `${n}` });
      await world.clock.moveTo(new Date(world.in({ ms: 1 })));
    }
    const first = await star.get('/chats');
    const second = await star.get(`/chats?cursor=${first.nextCursor}`);
    const listed = [...first.items, ...second.items].map((chat) => Number(chat.lastMessage.body));
    expect(listed).toEqual(range(1, 23).reverse());
    expect(second.nextCursor).toBeNull();

    const [top, bottom] = [first.items[0].matchId, second.items.at(-1).matchId];
    for (const matchId of [top, bottom, bottom, top]) {
      await sendTextWithRetry(world.ctx, { senderId: star.id, matchId, body: 'Thanks' });
      await world.clock.moveTo(new Date(world.in({ ms: 1 })));
      expect((await star.get('/chats')).items[0].matchId).toBe(matchId);
    }
  });
});

describe('a partner who is gone', () => {
  it('is hidden and unreachable, both ways, while a block lasts', async () => {
    const { alice, bruno, a, b, matchId } = await chatting(world);
    await a.say(matchId, 'Hello', 'first');
    await bruno.put(`/players/${alice.id}/block`);

    for (const socket of [a, b])
      expect(await socket.say(matchId, 'Hey')).toMatchObject({ code: 'chat_closed' });
    expect(await a.say(matchId, 'Hello', 'first')).toMatchObject({ type: 'message', seq: 1 });
    expect((await alice.get('/chats')).items).toEqual([]);
    expect(await bruno.get('/chats/unread')).toEqual({ count: 0 });
    expect((await alice.get(`/chats/${matchId}`)).open).toBe(false);

    await bruno.delete(`/players/${alice.id}/block`);
    expect(await b.say(matchId, 'Sorry')).toMatchObject({ seq: 2 });
  });

  it('leaves no text behind once erased, and their partner’s words stay', async () => {
    const { alice, bruno, a, b, matchId } = await chatting(world);
    await a.say(matchId, 'My number is 06 12');
    await b.say(matchId, 'Thanks');
    expect((await alice.get('/me/export')).messages).toMatchObject([
      { matchId, body: 'My number is 06 12' },
    ]);

    await eraseMessages(world.db, alice.id);
    expect((await bruno.get(`/matches/${matchId}/messages`)).items).toMatchObject([
      { body: 'Message deleted', erased: true },
      { body: 'Thanks', erased: false },
    ]);
  });
});
