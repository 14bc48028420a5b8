import { describe, expect, test } from 'vitest';
import { fileWorld } from '../support/fileWorld';
import { advanceToStart, challenge, matchIn, pair } from '../support/matches';
import { CARDS, pay, setUpPayouts, switchStatuses, walletLines } from '../support/money';
import { pushInbox } from '../support/pushes';

const world = fileWorld();

describe('an accepted match whose hold has lapsed', () => {
  /** Stops the clock one millisecond before the deadline, 2 hours before the start. */
  async function createLapsedMatch() {
    const { challenger, slicer } = await pair(world);
    const match = await challenge(world, challenger, slicer, { startAt: world.in({ days: 5 }) });
    await pay(challenger, match.id, CARDS.refusedRenewal);
    await slicer.post(`/matches/${match.id}/accept`);
    await advanceToStart(world, match, { hours: -2, ms: -1 });
    const readMatch = () => slicer.get(`/matches/${match.id}`);
    expect(await readMatch()).toMatchObject({ state: 'accepted', funding: 'lapsed' });
    return { challenger, slicer, id: match.id, readMatch };
  }

  test('is cancelled without a fee exactly 2 hours before its start', async () => {
    const { challenger, id, readMatch } = await createLapsedMatch();
    await world.advance({ ms: 1 });

    expect(await readMatch()).toMatchObject({ state: 'cancelled', cause: 'hold_lapsed' });
    expect(await switchStatuses(world, id)).toEqual({
      payments: ['cancelled', 'failed'],
      payouts: [],
      refunds: [],
    });
    expect(await walletLines(challenger)).toEqual(['charge 1000 failed released']);
  });

  test('sends one push to each player when it is cancelled', async () => {
    const { challenger, slicer, id } = await createLapsedMatch();
    const inboxes = [await pushInbox(world, challenger), await pushInbox(world, slicer)];
    await world.advance({ minutes: 1 });

    for (const readPushes of inboxes)
      expect(await readPushes()).toMatchObject([
        { body: expect.stringContaining('hold lapsed'), data: { matchId: id } },
      ]);
  });

  test('stays accepted if the Challenger replaces the hold before the deadline', async () => {
    const { challenger, id, readMatch } = await createLapsedMatch();
    await pay(challenger, id, CARDS.holds);
    await world.advance({ hours: 1 });

    expect(await readMatch()).toMatchObject({ state: 'accepted', funding: 'held' });
  });
});

describe('a suspension', () => {
  async function suspendPlayer({ id }) {
    const operator = await world.operator();
    await operator.post(`/admin/players/${id}/suspend`, { note: 'Upheld report' });
  }

  const createMatch = (state, players) =>
    matchIn(world, state, players, { startAt: world.in({ hours: 3 }) });

  test.each([
    ['challenger', 'slicer'],
    ['slicer', 'challenger'],
  ])('of the %s cancels a match within 24 hours without a fee', async (suspended, partner) => {
    const players = await pair(world);
    const { id } = await createMatch('accepted', players);
    await suspendPlayer(players[suspended]);

    expect((await switchStatuses(world, id)).payments).toEqual(['cancelled']);
    expect(await players[partner].get(`/matches/${id}`)).toMatchObject({
      state: 'cancelled',
      cause: 'stopped',
    });
  });

  test('closes a draft addressed to the suspended player', async () => {
    const players = await pair(world);
    const { id } = await createMatch('draft', players);
    await suspendPlayer(players.slicer);

    const { body } = await players.challenger.try.post(`/matches/${id}/authorize`);
    expect(body.code).toBe('payment_closed');
  });

  test('leaves a started match to complete, and its Slicer is paid', async () => {
    const players = await pair(world);
    await setUpPayouts(players.slicer);
    const match = await createMatch('accepted', players);
    await advanceToStart(world, match);
    await suspendPlayer(players.challenger);
    await world.advance({ hours: 73 });

    expect((await players.slicer.get(`/matches/${match.id}`)).state).toBe('completed');
    expect((await players.slicer.get('/wallet')).paidCents).toBe(850);
  });

  test('leaves a dispute open, with its hold', async () => {
    const players = await pair(world);
    const { id } = await createMatch('disputed', players);
    await suspendPlayer(players.challenger);

    expect((await switchStatuses(world, id)).payments).toEqual(['requires_capture']);
    expect((await players.slicer.get(`/matches/${id}`)).state).toBe('disputed');
  });
});
