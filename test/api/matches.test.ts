/** A match from acceptance to its end: reminders, cancelling, changes of plan, results, disputes. */
import { describe, expect, test } from 'vitest';
import { readPlayerRecords } from '../../server/database/queries/playerRecords';
import { fileWorld } from '../support/fileWorld';
import { advanceToStart, matchIn, pair, refusalOf } from '../support/matches';
import { pushInbox } from '../support/pushes';

const world = fileWorld();

/** Alice pays Bruno 10 €. Each gets the calls that concern this match. */
async function staged(state, slicerSketch) {
  const players = await pair(world, {}, slicerSketch);
  const match = await matchIn(world, state, players);
  const path = `/matches/${match.id}`;
  const side = async (player) => {
    const pushes = await pushInbox(world, player);
    return {
      ...player,
      act: (action, body) => player.post(`${path}/${action}`, body),
      refused: (action, body) => refusalOf(player.try.post(`${path}/${action}`, body)),
      read: () => world.advance().then(() => player.get(path)),
      pushes: async () => (await pushes()).map(({ body }) => body).reverse(),
      thread: async () => (await player.get(`${path}/messages`)).items.map(({ body }) => body),
      record: async () => (await readPlayerRecords(world.db, player.id))[0],
    };
  };
  return { match, alice: await side(players.challenger), bruno: await side(players.slicer) };
}

test('one reminder in 12 h is shared by both players', async () => {
  const { alice, bruno } = await staged('accepted', { locale: 'fr' });
  await alice.act('remind');
  expect(await alice.refused('remind')).toBe('429 reminder_too_soon');
  expect(await bruno.pushes()).toEqual(['Alice a envoyé un rappel.']);
  expect(await alice.pushes()).toEqual([]);
  expect(await alice.thread()).toEqual([
    'You sent a challenge.',
    'Bruno accepted the challenge.',
    'You sent a reminder.',
  ]);
  expect((await bruno.read()).nextReminderAt).toBe(world.in({ hours: 12 }));

  await world.advance({ hours: 12, ms: -1 });
  expect(await bruno.refused('remind')).toBe('429 reminder_too_soon');
  await world.advance({ ms: 1 });
  expect(await bruno.refused('remind')).toBeUndefined();
});

describe('cancelling', () => {
  test('the Challenger’s late fee must be the one they saw, and goes to the Slicer', async () => {
    const { match, alice, bruno } = await staged('accepted');
    await advanceToStart(world, match, { hours: -24 });
    expect(await alice.refused('cancel', { expectedFeeCents: 0 })).toBe('409 fee_changed');
    await alice.act('cancel', { expectedFeeCents: 1000 });

    expect(await bruno.read()).toMatchObject({
      state: 'cancelled',
      cause: 'cancelled_with_fee',
      causedBy: alice.id,
      funding: 'captured',
    });
    expect((await bruno.get('/wallet')).pendingCents).toBe(850);
    expect(await alice.record()).toMatchObject({ lateCancels: 1, played: 0 });
  });

  test('the Slicer’s late cancel costs the Challenger nothing, and goes on record', async () => {
    const { match, alice, bruno } = await staged('accepted');
    await advanceToStart(world, match, { hours: -3 });
    await bruno.act('cancel');
    expect((await alice.read()).funding).toBe('released');
    expect(await alice.pushes()).toEqual(['Bruno cancelled the match.']);
    expect([await alice.record(), await bruno.record()]).toMatchObject([
      undefined,
      { lateCancels: 1 },
    ]);
  });
});

describe('changes of plan', () => {
  test('calling off is free once the other agrees, however late', async () => {
    const { match, alice, bruno } = await staged('accepted');
    await advanceToStart(world, match, { minutes: -30 });
    await alice.act('change', { kind: 'call_off' });
    expect(await alice.refused('change/accept')).toBe('409 not_yours_to_do');
    expect(await bruno.refused('change', { kind: 'call_off' })).toBe('409 change_pending');
    expect(await bruno.get('/matches/waiting')).toMatchObject({ count: 1, upcoming: 1 });

    await bruno.act('change/accept');
    expect(await alice.read()).toMatchObject({
      cause: 'called_off',
      funding: 'released',
      change: null,
    });
    expect(await alice.record()).toBeUndefined();
  });

  test('a moved match keeps its hold until the new time', async () => {
    const { match, alice, bruno } = await staged('accepted');
    const startAt = world.in({ days: 8 });
    expect(await bruno.act('change', { kind: 'reschedule', startAt })).toMatchObject({
      startAt: match.startAt,
      change: { kind: 'reschedule', startAt, askedBy: bruno.id },
    });
    await alice.act('change/accept');

    await world.advance({ days: 8 });
    expect(await alice.read()).toMatchObject({ state: 'accepted', startAt, funding: 'held' });
    await world.advance({ hours: 73 });
    expect(await alice.read()).toMatchObject({ state: 'completed', funding: 'captured' });
  });

  test('a new time must be in range and free, when asked and when agreed', async () => {
    const { match, alice, bruno } = await staged('accepted');
    const moveTo = (startAt) => alice.refused('change', { kind: 'reschedule', startAt });
    expect(await moveTo(world.in({ hours: 1 }))).toBe('400 start_too_soon');
    expect(await moveTo(world.in({ days: 31 }))).toBe('400 start_too_far');
    expect(await moveTo(match.startAt)).toBe('400 start_unchanged');

    const startAt = world.in({ days: 5 });
    expect(await moveTo(startAt)).toBeUndefined();
    await matchIn(
      world,
      'accepted',
      { challenger: await world.player(), slicer: bruno },
      { startAt },
    );
    expect(await bruno.refused('change/accept')).toBe('409 own_time_taken');
    await bruno.act('change/decline');
    expect(await moveTo(startAt)).toBe('409 partner_time_taken');
  });

  test('a request swapped for another is not agreed to unread', async () => {
    const { alice, bruno } = await staged('accepted');
    const { change } = await alice.act('change', {
      kind: 'reschedule',
      startAt: world.in({ days: 4 }),
    });
    await alice.act('change/decline');
    await alice.act('change', { kind: 'call_off' });
    expect(await bruno.refused('change/accept', { number: change.number })).toBe('409 change_gone');
  });

  test('a request lapses at its new time, and each player has five', async () => {
    const { match, alice, bruno } = await staged('accepted');
    for (let asked = 0; asked < 5; asked++) {
      await alice.act('change', { kind: 'reschedule', startAt: world.in({ hours: 2 }) });
      await world.advance({ hours: 2 });
    }
    expect(await bruno.refused('change/accept')).toBe('409 change_gone');
    expect(await alice.refused('change', { kind: 'call_off' })).toBe('429 too_many_changes');
    expect((await bruno.act('change', { kind: 'call_off' })).startAt).toBe(match.startAt);
  });
});

describe('results', () => {
  test('each push on the way comes once, and the last call only to who has not answered', async () => {
    const { match, alice, bruno } = await staged('accepted');
    expect(await alice.refused('result', { result: 'played' })).toBe('409 wrong_match_state');
    await advanceToStart(world, match, { hours: 1 });
    await alice.act('result', { result: 'played' });
    await alice.act('result', { result: 'played' });
    await world.advance({ hours: 71 });

    const toBoth = ['Your match starts soon.', 'Did you play? Confirm within 72 hours.'];
    const said = 'Alice said that the match was played.';
    expect(await alice.pushes()).toEqual(toBoth);
    expect(await bruno.pushes()).toEqual([...toBoth, said, 'Last day to say whether you played.']);
    expect((await bruno.thread()).at(-1)).toBe(said);
  });

  test('an answer can change until the other comes', async () => {
    const { alice, bruno } = await staged('awaiting_result');
    await alice.act('result', { result: 'not_played' });
    await alice.act('result', { result: 'played' });
    expect((await bruno.act('result', { result: 'played' })).state).toBe('completed');
    expect(await alice.refused('result', { result: 'not_played' })).toBe('409 wrong_match_state');
  });

  test('"level as stated?" is answered once, and goes on the partner’s record alone', async () => {
    const { alice, bruno } = await staged('completed');
    expect((await alice.act('level-answer', { answer: 'weaker' })).myLevelAnswer).toBe('weaker');
    expect(await alice.refused('level-answer', { answer: 'weaker' })).toBe('409 level_answered');
    expect(JSON.stringify(await bruno.read())).not.toContain('weaker');
    expect(await bruno.record()).toMatchObject({ played: 1, levelWeaker: 1 });
    expect(await alice.record()).toMatchObject({ played: 1, levelWeaker: 0 });
  });
});

describe('disputes', () => {
  test('a no-show is the Slicer’s to report, is no result, and upheld pays like a late cancel', async () => {
    const { match, alice, bruno } = await staged('accepted');
    await advanceToStart(world, match, { minutes: 14 });
    expect(await bruno.refused('no-show')).toBe('409 no_show_too_soon');
    await world.advance({ minutes: 1 });
    expect(await alice.refused('no-show')).toBe('409 not_yours_to_do');
    expect(await bruno.act('no-show')).toMatchObject({
      state: 'disputed',
      cause: 'no_show',
      slicerResult: null,
    });

    const operator = await world.operator();
    await operator.post(`/admin/matches/${match.id}/resolve`, {
      outcome: 'pay',
      note: 'The club confirms it.',
    });
    expect(await alice.read()).toMatchObject({
      state: 'completed',
      cause: 'no_show',
      funding: 'captured',
    });
    expect((await bruno.get('/wallet')).pendingCents).toBe(850);
    expect(await alice.record()).toMatchObject({ noShows: 1, played: 0 });
    expect(await alice.refused('level-answer', { answer: 'weaker' })).toBe('409 wrong_match_state');
  });

  test('each side reads the other’s statement, until a block', async () => {
    const { alice, bruno } = await staged('disputed');
    expect(await alice.refused('statement', { statement: ' ' })).toBe('400 text_empty');
    await alice.act('statement', { statement: 'It rained.' });
    await alice.act('statement', { statement: 'It rained all evening.' });
    expect((await bruno.read()).dispute).toEqual({
      myStatement: null,
      partnerStatement: 'It rained all evening.',
      concession: 'not_played',
    });
    expect(await bruno.pushes()).toEqual(['Alice added a statement.']);

    await bruno.put(`/players/${alice.id}/block`);
    expect((await bruno.read()).dispute.partnerStatement).toBeNull();
  });

  test.each([
    ['alice', 'completed', 'captured'],
    ['bruno', 'refunded', 'released'],
  ])('when %s concedes, the match is %s', async (name, state, funding) => {
    const { [name]: player } = await staged('disputed');
    await player.act('concede');
    expect(await player.read()).toMatchObject({ state, funding, dispute: null });
  });
});

test('after a block, an accepted match can be cancelled and nothing else', async () => {
  const { alice, bruno } = await staged('accepted');
  await bruno.act('change', { kind: 'call_off' });
  await alice.put(`/players/${bruno.id}/block`);
  for (const action of ['remind', 'court', 'change/decline'])
    expect(await bruno.refused(action)).toBe('409 partner_out_of_reach');
  expect((await alice.get('/matches?section=upcoming')).items).toMatchObject([
    { actions: ['cancel'] },
  ]);
  expect((await alice.get('/matches/waiting')).count).toBe(0);
  expect((await alice.act('cancel')).state).toBe('cancelled');
});
