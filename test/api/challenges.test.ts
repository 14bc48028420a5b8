/** Sending and answering challenges. */
import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@tamis/shared/constants/durations';
import { later } from '@tamis/shared/utils/time';
import sql, { raw } from 'sql-template-tag';
import { describe, expect, onTestFinished, test } from 'vitest';
import { fileWorld } from '../support/fileWorld';
import { challenge, challengeBody, matchIn, pair, refusalOf } from '../support/matches';
import { pay, switchBooks } from '../support/money';
import { pushInbox } from '../support/pushes';

const world = fileWorld();
const equals = () => pair(world, {}, { levels: { tennis: '15/5' } });

async function trySending(from, to, body) {
  return refusalOf(from.try.post('/matches', await challengeBody(world, from, to, body)));
}

describe('sending', () => {
  test('a paying sender’s draft is theirs alone until the hold sends it', async () => {
    const { challenger, slicer } = await pair(world);
    const pushes = await pushInbox(world, slicer);
    const draft = await challenge(world, challenger, slicer, {
      venueNote: '  Court <b>3</b> ',
      courtBooker: 'partner',
    });
    const path = `/matches/${draft.id}`;

    expect(draft).toMatchObject({ state: 'draft', actions: ['authorize', 'cancel'] });
    expect(await refusalOf(slicer.try.get(path))).toBe('404 match_not_found');
    expect(await refusalOf(slicer.try.post(`${path}/accept`))).toBe('404 match_not_found');
    expect((await slicer.get('/matches')).items).toEqual([]);
    expect(await pushes()).toEqual([]);

    await world.advance({ minutes: 10 });
    await pay(challenger, draft.id);
    expect(await slicer.get(path)).toMatchObject({
      state: 'proposed',
      myRole: 'slicer',
      priceCents: 1000,
      commissionCents: 150,
      paymentIntentId: null,
      venueNote: 'Court <b>3</b>',
      courtBookerId: slicer.id,
      expiresAt: world.in({ hours: 48 }),
      partner: { id: challenger.id, displayName: 'Alice' },
      myLevel: { label: '15/3' },
      partnerLevel: { label: '15/5' },
    });
    expect((await challenger.get(path)).paymentIntentId).toEqual(expect.any(String));
    expect(await pushes()).toMatchObject([{ body: 'Alice sent a challenge.' }]);
  });

  test('a draft is dropped after 30 minutes, and leaves no trace in a list', async () => {
    const { challenger, slicer } = await pair(world);
    const { id } = await challenge(world, challenger, slicer);
    await world.advance({ minutes: 30 });
    expect(await challenger.get(`/matches/${id}`)).toMatchObject({ state: 'expired', actions: [] });
    expect(await refusalOf(slicer.try.get(`/matches/${id}`))).toBe('404 match_not_found');
    expect((await challenger.get('/matches?section=past')).items).toEqual([]);
  });

  test('a price of 0 € keeps the roles and needs no card', async () => {
    const subscriber = { subscribedUntil: later(world.clock.now(), DAY), prices: { tennis: 0 } };
    const { challenger, slicer } = await pair(world, {}, subscriber);
    expect(await challenge(world, challenger, slicer)).toMatchObject({
      state: 'proposed',
      myRole: 'challenger',
      actions: ['cancel', 'remind', 'chat'],
    });
  });

  test('twenty copies of one request make one match and one push', async () => {
    const { challenger, slicer } = await equals();
    const pushes = await pushInbox(world, slicer);
    const body = await challengeBody(world, challenger, slicer);
    const answers = await Promise.all(
      Array.from({ length: 20 }, () => challenger.post('/matches', body)),
    );

    expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
    expect(answers[0]).toMatchObject({ state: 'equal_level', priceCents: 0, myRole: 'equal' });
    expect(await pushes()).toHaveLength(1);
    expect(await trySending(challenger, await world.player(), { clientId: body.clientId })).toBe(
      '409 client_id_reused',
    );
  });

  test('is refused when the price or the role is not the one that the sender saw', async () => {
    const { challenger, slicer } = await pair(world);
    for (const seen of [{ expectedPriceCents: 600 }, { expectedRole: 'slicer' }])
      expect(await trySending(challenger, slicer, seen)).toBe('409 quote_changed');
  });

  test.each([
    [{ hours: 2, ms: -1 }, '400 start_too_soon'],
    [{ hours: 2 }, undefined],
    [{ days: 30 }, undefined],
    [{ days: 30, ms: 1 }, '400 start_too_far'],
  ])('a start in %o: %s', async (span, refusal) => {
    const { challenger, slicer } = await equals();
    expect(await trySending(challenger, slicer, { startAt: world.in(span) })).toBe(refusal);
  });

  test.each([
    ['a note of 200 characters', { venueNote: '🎾'.repeat(200) }, undefined],
    ['a note of 201 characters', { venueNote: 'a'.repeat(201) }, '400 text_too_long'],
    ['45 minutes', { durationMin: 45 }, '400 invalid_input'],
    ['the year 0', { startAt: '0000-01-01T00:00:00Z' }, '400 start_too_soon'],
    ['an unknown opponent', { opponentId: randomUUID() }, '404 player_not_found'],
  ])('with %s', async (_, body, refusal) => {
    const { challenger, slicer } = await equals();
    expect(await trySending(challenger, slicer, body)).toBe(refusal);
  });

  test.each([
    ['paused_at', '409 player_paused'],
    ['suspended_at', '404 player_not_found'],
    ['deleted_at', '404 player_not_found'],
  ])('to a player with %s set', async (column, refusal) => {
    const { challenger, slicer } = await equals();
    const body = await challengeBody(world, challenger, slicer);
    await world.db.run(sql`update users set ${raw(column)} = created_at where id = ${slicer.id}`);
    expect(await refusalOf(challenger.try.post('/matches', body))).toBe(refusal);
  });

  test('stops at 30 a day, which abandoned drafts do not use up', async () => {
    const { challenger, slicer } = await pair(world);
    const equal = await world.player();
    await challenger.post(`/matches/${(await challenge(world, challenger, slicer)).id}/cancel`);

    const refusals = await Promise.all(
      Array.from({ length: 32 }, () => trySending(challenger, equal)),
    );
    expect(refusals.filter(Boolean)).toEqual(Array(2).fill('429 too_many_challenges'));
    await world.advance({ days: 1 });
    expect(await trySending(challenger, equal)).toBeUndefined();
  });
});

describe('answering', () => {
  test('is for the receiver, once', async () => {
    const players = await equals();
    const accept = `/matches/${(await matchIn(world, 'equal_level', players)).id}/accept`;
    const stranger = await world.player();
    expect(await refusalOf(stranger.try.post(accept))).toBe('404 match_not_found');
    expect(await refusalOf(players.challenger.try.post(accept))).toBe('409 not_yours_to_do');
    expect((await players.slicer.post(accept)).state).toBe('accepted');
    expect(await refusalOf(players.slicer.try.post(accept))).toBe('409 wrong_match_state');
  });

  test('a Challenger authorizes, then accepts', async () => {
    const { challenger, slicer } = await pair(world);
    const { id } = await challenge(world, slicer, challenger);
    expect(await refusalOf(challenger.try.post(`/matches/${id}/accept`))).toBe('409 hold_required');
    await pay(challenger, id);
    expect(await challenger.post(`/matches/${id}/accept`)).toMatchObject({
      state: 'accepted',
      funding: 'held',
    });
  });

  test('price and levels freeze at send, and commission at accept', async () => {
    const subscribedUntil = later(world.clock.now(), 60 * MINUTE);
    const players = await pair(world, {}, { subscribedUntil, prices: { tennis: 2500 } });
    const early = await matchIn(world, 'accepted', players);
    const tardy = await matchIn(world, 'proposed', players);
    expect(tardy.commissionCents).toBe(0);

    await world.advance({ hours: 1 });
    await players.slicer.put('/me/levels', { levels: [{ sport: 'tennis', ladderIndex: 0 }] });
    expect(await players.slicer.post(`/matches/${tardy.id}/accept`)).toMatchObject({
      priceCents: 2500,
      commissionCents: 375,
      myRole: 'slicer',
      myLevel: { label: '15/3' },
    });
    expect((await players.slicer.get(`/matches/${early.id}`)).commissionCents).toBe(0);
  });

  test.each(['declined', 'cancelled', 'expired'])(
    'a challenge releases its hold when %s',
    async (state) => {
      expect((await matchIn(world, state, await pair(world))).funding).toBe('released');
    },
  );

  test('a challenge that starts in 3 h expires at its start', async () => {
    const players = await pair(world);
    const { id } = await matchIn(world, 'proposed', players, { startAt: world.in({ hours: 3 }) });
    await world.advance({ hours: 3 });
    expect(await refusalOf(players.slicer.try.post(`/matches/${id}/accept`))).toBe(
      '409 challenge_expired',
    );
    expect((await switchBooks(world, id)).payments).toMatchObject([{ status: 'cancelled' }]);
  });

  test('the hold of an expired challenge is released with one request', async () => {
    const startAt = world.in({ hours: 3 });
    const match = await matchIn(world, 'proposed', await pair(world), { startAt });
    const paymentSwitch = world.standIns.money.switch;
    let releaseCount = 0;
    paymentSwitch.intercept = (request, _response, next) => {
      if (request.path === `/payments/${match.paymentIntentId}/cancel`) releaseCount += 1;
      next();
    };
    onTestFinished(() => {
      paymentSwitch.intercept = undefined;
    });

    await world.advance({ days: 3 });
    expect(releaseCount).toBe(1);
  });
});

describe('clashes', () => {
  test('an accepted match takes its time from both players, and no more', async () => {
    const players = await equals();
    const third = await world.player();
    const { startAt } = await matchIn(world, 'accepted', players);
    const shifted = (minutes) => ({ startAt: later(startAt, minutes * MINUTE).toISOString() });

    expect(await trySending(players.slicer, third, shifted(59))).toBe('409 own_time_taken');
    expect(await trySending(third, players.challenger, shifted(-59))).toBe(
      '409 partner_time_taken',
    );
    expect(await trySending(players.slicer, third, shifted(60))).toBeUndefined();
    expect(await trySending(third, players.challenger, shifted(-60))).toBeUndefined();
  });
});
