import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { whoWouldFind } from '../../server/database/queries/search';
import { PAST_SUBSCRIBERS, searchPlayers } from '../../server/services/search';
import { fileWorld } from '../support/fileWorld';

const world = fileWorld();

let towns = 0;

/** Makes players in a town of the test's own. `north` counts grid cells, of 1.11 km each. */
function town() {
  const lng = 3 * towns++;
  return (displayName, { north = 0, ...sketch } = {}) =>
    world.player({
      displayName,
      home: { lat: 45 + north / 100, lng, districtLabel: 'Town' },
      ...sketch,
    });
}

const tennis = (label) => ({ levels: { tennis: label } });
const subscribed = (days = 300) => ({ subscribedUntil: new Date(world.in({ days })) });
const slot = (weekday, startMinute, endMinute) => ({ weekday, startMinute, endMinute });
const list = async (me, filters = '') => (await me.get(`/discover?sport=tennis&${filters}`)).items;
const names = async (me, filters) => (await list(me, filters)).map((item) => item.displayName);
const block = (blocker, blocked) =>
  world.db.run(sql`insert into blocks values (${blocker.id}, ${blocked.id}, ${world.clock.now()})`);

async function scores(me) {
  const found = await searchPlayers(world.ctx, me.id, { sport: 'tennis' }, 50);
  return Object.fromEntries(found.map((one) => [one.candidate.displayName, one.score / 1e6]));
}

test('a card holds the level, distance, shared time, role and price', async () => {
  const player = town();
  const me = await player('Me');
  const other = await player('Zoé', { north: 3, ...tennis('15/3'), slots: [slot(2, 1140, 1320)] });

  expect(await me.get('/discover?sport=tennis')).toEqual({
    nextCursor: null,
    items: [
      {
        id: other.id,
        displayName: 'Zoé',
        photoUrl: null,
        districtLabel: 'Town',
        level: { sport: 'tennis', ladderIndex: 10, label: '15/3' },
        distanceKm: 3,
        pin: { lat: 45.03, lng: other.home.lng },
        sharedSlots: [slot(2, 1140, 1260)],
        myRole: 'challenger',
        steps: 2,
        priceCents: 1000,
        commissionCents: 150,
        subscriber: false,
      },
    ],
  });
});

test('only available players of the sport, within both radii, are listed', async () => {
  const player = town();
  const me = await player('Me');
  await player('No shared time', { slots: [] });
  await player('Past my radius', { north: 9, radiusKm: 50 });
  await player('Past their radius', { north: 2, radiusKm: 2 });
  await player('Padel only', { levels: { padel: '4' } });
  await block(me, await player('Blocked'));
  await block(await player('Blocker'), me);
  const [paused, suspended, deleted, unfinished] = await Promise.all(
    ['Paused', 'Suspended', 'Deleted', 'Unfinished'].map((name) => player(name)),
  );
  await world.db.run(sql`update users set paused_at = created_at where id = ${paused.id}`);
  await world.db.run(sql`update users set suspended_at = created_at where id = ${suspended.id}`);
  await world.db.run(sql`update users set deleted_at = created_at where id = ${deleted.id}`);
  await world.db.run(sql`update users set onboarded_at = null where id = ${unfinished.id}`);

  expect(await names(me)).toEqual(['No shared time']);
  expect(await names(paused)).toContain('Me');
});

test('level points favour one to three steps, either way', async () => {
  const player = town();
  const me = await player('Me', { slots: [] });
  const labels = ['15/5', '15/4', '30/2', '15/1', '15', '5/6', '4/6'];
  for (const label of labels) await player(label, tennis(label));

  const found = await scores(me);
  expect(labels.map((label) => found[label] - 30)).toEqual([20, 30, 30, 15, 10, 5, 0]);
});

test('shared time counts whole quarter-hours of the clock, up to four hours', async () => {
  const player = town();
  const me = await player('Me');
  await player('45 minutes', { slots: [slot(1, 1090, 1150)] });
  await player('Touching', { slots: [slot(1, 1080, 1090), slot(1, 1090, 1095)] });
  await player('Too short', { slots: [slot(1, 1081, 1109)] });
  await player('Always');

  expect(await scores(me)).toEqual({
    '45 minutes': 57.5,
    Touching: 52.5,
    'Too short': 50,
    Always: 90,
  });
});

test('subscribers come first at their own price, and obey the filters', async () => {
  const player = town();
  const me = await player('Me');
  await player('Perfect', tennis('15/3'));
  await player('Weaker', { north: 1, ...tennis('30/1') });
  await player('Subscriber', {
    north: 8,
    ...tennis('0'),
    ...subscribed(),
    prices: { tennis: 2500 },
    slots: [slot(0, 601, 602)],
  });

  expect(await list(me)).toMatchObject([
    { displayName: 'Subscriber', subscriber: true, priceCents: 2500, commissionCents: 0 },
    { displayName: 'Perfect' },
    { displayName: 'Weaker' },
  ]);
  expect(await names(me, 'maxKm=8')).toEqual(['Perfect', 'Weaker']);
  expect(await names(me, 'minLevel=10&maxLevel=10')).toEqual(['Perfect']);
  expect(await names(me, 'weekday=0')).toEqual(['Subscriber']);
  expect(await names(me, 'minLevel=&maxLevel=&maxKm=&weekday=')).toHaveLength(3);
  expect(
    await searchPlayers(world.ctx, me.id, { sport: 'tennis' }, 1, PAST_SUBSCRIBERS),
  ).toMatchObject([{ candidate: { displayName: 'Perfect' } }]);
});

test('the role filter follows the money: a price of 0 € is free', async () => {
  const player = town();
  const me = await player('Me');
  await player('Equal');
  await player('Stronger', tennis('15/1'));
  await player('Weaker', { ...tennis('30/1'), ...subscribed(), prices: { tennis: 0 } });
  const giver = await player('Giver', {
    ...tennis('15/3'),
    ...subscribed(),
    prices: { tennis: 0 },
  });

  expect(await names(me, 'myRole=challenger')).toEqual(['Stronger']);
  expect(await names(me, 'myRole=slicer')).toEqual(['Weaker']);
  expect(await names(me, 'myRole=equal')).toEqual(['Giver', 'Equal']);
  expect(await names(giver, 'myRole=slicer')).toEqual([]);
  expect((await names(giver, 'myRole=equal')).sort()).toEqual(['Equal', 'Me', 'Weaker']);
});

test('a subscription lapses at its very instant, before the sweep as after it', async () => {
  const player = town();
  const me = await player('Me');
  await player('Near', tennis('15/3'));
  const lapsing = await player('Lapsing', {
    north: 4,
    ...tennis('15/3'),
    ...subscribed(1),
    prices: { tennis: 0 },
  });
  const searchAt = async (ms) => {
    const ctx = { ...world.ctx, clock: { now: () => new Date(+lapsing.subscribedUntil + ms) } };
    return (await searchPlayers(ctx, me.id, { sport: 'tennis' }, 5)).map((one) => one.candidate);
  };
  const lapsed = [{ displayName: 'Near' }, { id: lapsing.id, subscriber: false, priceCents: 1000 }];

  expect((await searchAt(-1))[0]).toMatchObject({
    id: lapsing.id,
    subscriber: true,
    priceCents: 0,
  });
  expect(await searchAt(0)).toMatchObject(lapsed);

  await world.advance({ days: 1 });
  expect(await list(me)).toMatchObject(lapsed);
  expect(
    await world.db.many(sql`select subscribed from search_rows where user_id = ${lapsing.id}`),
  ).toEqual([{ subscribed: false }]);
});

test('pages run through tied scores in order of id, each player once', async () => {
  const player = town();
  const me = await player('Me');
  const twins = async (count, sketch) =>
    (await Promise.all(Array.from({ length: count }, () => player('Twin', sketch))))
      .map(({ id }) => id)
      .sort();
  const expected = [...(await twins(20, subscribed())), ...(await twins(40))];

  const first = await me.get('/discover?sport=tennis');
  const second = await me.get(`/discover?sport=tennis&cursor=${first.nextCursor}`);
  const third = await me.get(`/discover?sport=tennis&cursor=${second.nextCursor}`);
  expect([first, second, third].flatMap(({ items }) => items.map(({ id }) => id))).toEqual(
    expected,
  );
  expect(third.nextCursor).toBeNull();
});

test('a wider radius counts only those who would really be found', async () => {
  const player = town();
  const me = await player('Me', { radiusKm: 5 });
  await player('Found already', { north: 1, radiusKm: 50 });
  await player('At 13 km', { north: 12, radiusKm: 15 });
  await player('Would not come', { north: 12, radiusKm: 13 });
  await block(await player('Blocker', { north: 12, radiusKm: 50 }), me);
  const [far] = await Promise.all(
    Array.from({ length: 99 }, () => player('Far', { north: -40, radiusKm: 50 })),
  );

  expect((await me.get('/discover/wider?sport=tennis')).items).toEqual([
    { radiusKm: 10, morePlayers: 0, capped: false },
    { radiusKm: 20, morePlayers: 1, capped: false },
    { radiusKm: 30, morePlayers: 1, capped: false },
    { radiusKm: 50, morePlayers: 99, capped: true },
  ]);
  expect((await far.get('/discover/wider?sport=tennis')).items).toEqual([]);
});

test('a newcomer is found in each shared sport, within both radii', async () => {
  const player = town();
  const levels = { tennis: '30', padel: '4' };
  const both = await player('Both', { north: 2, levels, ...subscribed() });
  await player('Short radius', { north: 2, levels, radiusKm: 2 });
  await player('Too far', { north: 10, levels, radiusKm: 50 });
  const newcomer = await player('Newcomer', { levels });
  await block(await player('Blocker'), newcomer);

  expect(await world.db.many(sql`${whoWouldFind(newcomer.id)} order by sport`)).toEqual(
    ['tennis', 'padel'].map((sport) => ({
      userId: both.id,
      sport,
      distanceKm: expect.closeTo(2.224, 3),
    })),
  );
});

test('a search that cannot be answered is refused with its cause', async () => {
  const me = await town()('Me');
  const cursorOf = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');
  const refusals = {
    '?sport=padel': [409, 'search_needs_level'],
    '/wider?sport=padel': [409, 'search_needs_level'],
    '?sport=golf': [400, 'invalid_input'],
    '?sport=tennis&weekday=7': [400, 'invalid_input'],
    '?sport=tennis&maxKm=1e99': [400, 'invalid_input'],
    '?sport=tennis&minLevel=1&minLevel=2': [400, 'invalid_input'],
    '?sport=tennis&cursor=nonsense': [400, 'invalid_cursor'],
    [`?sport=tennis&cursor=${cursorOf([true, 2 ** 40, me.id])}`]: [400, 'invalid_cursor'],
    [`?sport=tennis&cursor=${cursorOf([true, 5, 'me'])}`]: [400, 'invalid_cursor'],
  };

  for (const [query, expected] of Object.entries(refusals)) {
    const { status, body } = await me.try.get(`/discover${query}`);
    expect([status, body.code], query).toEqual(expected);
  }
});
