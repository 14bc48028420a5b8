import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { fileWorld } from '../support/fileWorld';
import { challenge, matchIn, pair } from '../support/matches';
import { setUpPayouts, switchBooks } from '../support/money';
import { pushInbox } from '../support/pushes';
import { openSocket } from '../support/socket';

const world = fileWorld();
const refusal = (status, code) => ({ status, body: { code } });
const reportsOn = async (player) =>
  (await (await world.operator()).get(`/admin/players/${player.id}`)).reports;

describe('a block', () => {
  test('hides each from the other and stops messages and challenges, until its author lifts it', async () => {
    const home = { lat: 47.22, lng: -1.55, districtLabel: 'Nantes' };
    const { challenger: alice, slicer: bruno } = await pair(world, { home }, { home });
    const { matchId: chatId } = await bruno.post(`/players/${alice.id}/chat`);
    const found = async (player) => (await player.get('/discover?sport=tennis')).items;

    await Promise.all([1, 2, 3].map(() => alice.put(`/players/${bruno.id}/block`)));
    await bruno.delete(`/players/${alice.id}/block`);
    for (const [one, other] of [
      [alice, bruno],
      [bruno, alice],
    ]) {
      expect(await found(one)).toEqual([]);
      expect(await one.try.get(`/players/${other.id}`)).toMatchObject(
        refusal(404, 'player_not_found'),
      );
      await expect(challenge(world, one, other)).rejects.toThrow('player_not_found');
      const socket = await openSocket(world, one);
      expect(await socket.say(chatId, 'Hello')).toMatchObject({ type: 'error' });
      await socket.close();
    }
    expect((await alice.get('/me/blocks')).items).toMatchObject([{ id: bruno.id }]);

    await alice.delete(`/players/${bruno.id}/block`);
    expect(await found(bruno)).toMatchObject([{ id: alice.id }]);
    expect((await alice.get('/me/blocks')).items).toEqual([]);
  });

  test('closes proposals and frees their holds, leaves an accepted match, and is never announced', async () => {
    const players = await pair(world);
    const { challenger: alice, slicer: bruno } = players;
    const accepted = await matchIn(world, 'accepted', players);
    const proposed = await matchIn(world, 'proposed', players);
    const received = await challenge(world, bruno, alice);
    const pushes = await pushInbox(world, bruno);
    const socket = await openSocket(world, bruno);

    await alice.post(`/players/${bruno.id}/report`, { reason: 'harassment', block: true });
    await socket.next({ type: 'changed', topic: 'me' });
    expect(await pushes()).toEqual([]);
    for (const { id } of [proposed, received])
      expect(await bruno.get(`/matches/${id}`)).toMatchObject({
        state: 'cancelled',
        causedBy: null,
      });
    expect((await switchBooks(world, proposed.id)).payments).toMatchObject([
      { status: 'cancelled' },
    ]);

    expect(await alice.get(`/players/${bruno.id}/block`)).toMatchObject({
      blocked: true,
      nextMatch: { id: accepted.id },
    });
    expect(await bruno.get(`/players/${alice.id}/block`)).toMatchObject({ blocked: false });
    expect(JSON.stringify(await bruno.get('/me/export'))).not.toMatch(/blockedAt|harassment/);
    expect(await alice.post(`/matches/${accepted.id}/cancel`)).toMatchObject({
      state: 'cancelled',
    });
    await socket.close();
  });

  test('the list pages through 1,000 players, which is the most', async () => {
    const [player, last, extra] = [
      await world.player(),
      await world.player(),
      await world.player(),
    ];
    await world.db.pool.query(
      `with crowd as (
         insert into users (display_name, created_at, last_active_at)
         select 'Player ' || n, $2, $2 from generate_series(1, 999) n returning id)
       insert into blocks select $1, id, $2 from crowd`,
      [player.id, world.in({ days: -1 })],
    );
    await player.put(`/players/${last.id}/block`);
    expect(await player.try.put(`/players/${extra.id}/block`)).toMatchObject(
      refusal(409, 'too_many_blocks'),
    );

    const ids = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await player.get(`/me/blocks${cursor && `?cursor=${cursor}`}`);
      ids.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    }
    expect([ids[0], ids.length, new Set(ids).size]).toEqual([last.id, 1000, 1000]);
  });
});

describe('a report', () => {
  test('is filed once however often it is sent, and by someone who was blocked first', async () => {
    const players = await pair(world);
    const { challenger: alice, slicer: bruno } = players;
    const { id: matchId } = await matchIn(world, 'accepted', players);
    await bruno.put(`/players/${alice.id}/block`);
    const report = { reason: 'scam', note: ' <b>Cash</b> only, he says ', matchId };
    await Promise.all(
      Array.from({ length: 12 }, () => alice.post(`/players/${bruno.id}/report`, report)),
    );
    expect(await reportsOn(bruno)).toMatchObject([
      {
        reporter: { id: alice.id },
        matchId,
        note: '<b>Cash</b> only, he says',
        holdsPayout: false,
      },
    ]);
    expect((await alice.get('/me/blocks')).items).toEqual([]);
  });

  test('names no match when it comes from an introduction, or cites other people’s', async () => {
    const { challenger: alice, slicer: bruno } = await pair(world);
    const introduction = await bruno.post(`/players/${alice.id}/chat`);
    const foreign = await matchIn(world, 'proposed', await pair(world));
    await alice.post(`/players/${bruno.id}/report`, { reason: 'scam', ...introduction });
    await alice.post(`/players/${bruno.id}/report`, { reason: 'other', matchId: foreign.id });
    expect(await reportsOn(bruno)).toMatchObject([{ matchId: null }, { matchId: null }]);
  });

  test('ten a day are taken, and the limit stops neither a block nor a cancellation', async () => {
    const players = await pair(world);
    const { challenger: alice, slicer: bruno } = players;
    const match = await matchIn(world, 'accepted', players);
    const send = (note) => alice.try.post(`/players/${bruno.id}/report`, { reason: 'other', note });
    const answers = await Promise.all(Array.from({ length: 20 }, (_, n) => send(`No. ${n}`)));
    expect(answers.filter(({ body }) => body.code === 'too_many_reports')).toHaveLength(10);

    await alice.put(`/players/${bruno.id}/block`);
    await alice.post(`/matches/${match.id}/cancel-and-report`, { reason: 'unsafe' });
    expect(await reportsOn(bruno)).toHaveLength(11);
    await world.advance({ days: 1 });
    expect(await send('Again')).toMatchObject({ status: 204 });
  });

  test('a bad one is refused whole', async () => {
    const { challenger: alice, slicer: bruno } = await pair(world);
    const send = (id, body) =>
      alice.try.post(`/players/${id}/report`, { reason: 'other', block: true, ...body });
    expect(await send(alice.id)).toMatchObject(refusal(400, 'aimed_at_oneself'));
    expect(await send(randomUUID())).toMatchObject(refusal(404, 'player_not_found'));
    expect(await send(bruno.id, { reason: 'rude' })).toMatchObject(refusal(400, 'invalid_input'));
    expect(await send(bruno.id, { note: 'x'.repeat(1001) })).toMatchObject(
      refusal(400, 'text_too_long'),
    );
    expect(await alice.try.put(`/players/${alice.id}/block`)).toMatchObject(
      refusal(400, 'aimed_at_oneself'),
    );
    expect([await reportsOn(bruno), (await alice.get('/me/blocks')).items]).toEqual([[], []]);
  });
});

describe('cancel and report', () => {
  async function lateMatch() {
    const players = await pair(world);
    await setUpPayouts(players.slicer);
    const { id } = await matchIn(world, 'accepted', players, { startAt: world.in({ hours: 5 }) });
    return { ...players, id, path: `/matches/${id}/cancel-and-report` };
  }

  test('a late Challenger is charged the fee that they saw, and nothing is paid out', async () => {
    const { challenger, slicer, id, path } = await lateMatch();
    const body = { reason: 'unsafe', block: true };
    expect(await challenger.try.post(path, body)).toMatchObject({ status: 409 });
    expect(await reportsOn(slicer)).toEqual([]);

    const tries = [1, 2, 3].map(() => challenger.post(path, { ...body, expectedFeeCents: 1000 }));
    for (const match of await Promise.all(tries)) expect(match.state).toBe('cancelled');
    await world.advance({ days: 10 });
    expect(await switchBooks(world, id)).toMatchObject({
      payments: [{ amountCents: 1000, status: 'succeeded' }],
      payouts: [],
    });
    expect(await reportsOn(slicer)).toMatchObject([{ matchId: id, holdsPayout: true }]);

    expect(await challenger.get(`/matches/${id}/held-fee`)).toEqual({ held: true });
    expect(await slicer.get(`/matches/${id}/held-fee`)).toEqual({ held: false });
    const paths = [`/matches/${id}`, `/matches/${id}/messages`, '/wallet', '/wallet/transactions'];
    const seen = await Promise.all(paths.map((each) => slicer.get(each)));
    expect(JSON.stringify(seen)).not.toMatch(/report|block|unsafe/i);
  });

  test('a plain late cancellation holds the payout if the Slicer was already reported', async () => {
    const { challenger, slicer, id } = await lateMatch();
    await challenger.post(`/players/${slicer.id}/report`, { reason: 'harassment', block: true });

    await challenger.post(`/matches/${id}/cancel`, { expectedFeeCents: 1000 });
    await world.advance();

    expect((await switchBooks(world, id)).payouts).toEqual([]);
    expect(await challenger.get(`/matches/${id}/held-fee`)).toEqual({ held: true });
  });

  async function closeReports(player, verdict) {
    const operator = await world.operator();
    for (const { id, holdsPayout } of await reportsOn(player)) {
      const outcome = holdsPayout ? 'refund' : undefined;
      await operator.post(`/admin/reports/${id}/close`, { verdict, outcome, note: 'Reviewed.' });
    }
  }

  const getLateCancelCount = async (player) =>
    (await player.get(`/players/${player.id}`)).trust.lateCancels;

  test.each([
    ['upheld', 0],
    ['dismissed', 1],
  ])('a report that is %s leaves %i late cancellations', async (verdict, expectedCount) => {
    const { challenger, slicer, path } = await lateMatch();
    await slicer.post(path, { reason: 'unsafe' });

    await closeReports(challenger, verdict);

    expect(await getLateCancelCount(slicer)).toBe(expectedCount);
  });

  test('two upheld reports on one match remove one late cancellation', async () => {
    const { challenger, slicer, id, path } = await lateMatch();
    await challenger.post(`/players/${slicer.id}/report`, { reason: 'harassment', matchId: id });
    await challenger.post(path, { reason: 'unsafe', expectedFeeCents: 1000 });

    await closeReports(slicer, 'upheld');

    expect(await getLateCancelCount(challenger)).toBe(0);
  });

  test('a late Slicer pays nothing, and the hold is released', async () => {
    const { challenger, slicer, id, path } = await lateMatch();
    await slicer.post(path, { reason: 'harassment' });
    await world.advance();
    expect((await switchBooks(world, id)).payments).toMatchObject([{ status: 'cancelled' }]);
    expect(await reportsOn(challenger)).toMatchObject([{ holdsPayout: false }]);
  });

  test('the report counts when the partner has just cancelled, and a stranger has no say', async () => {
    const { challenger, slicer, id, path } = await lateMatch();
    const body = { reason: 'unsafe', expectedFeeCents: 1000 };
    expect(await (await world.player()).try.post(path, body)).toMatchObject(
      refusal(404, 'match_not_found'),
    );
    await slicer.post(`/matches/${id}/cancel`);
    expect(await challenger.post(path, body)).toMatchObject({ causedBy: slicer.id });
    expect(await reportsOn(slicer)).toMatchObject([{ matchId: id, holdsPayout: false }]);
  });
});
