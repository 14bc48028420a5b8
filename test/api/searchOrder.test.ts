import { randomUUID } from 'node:crypto';
import { DAY } from '@tamis/shared/constants/durations';
import { later } from '@tamis/shared/utils/time';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { whoWouldFind } from '../../server/database/queries/search';
import { snapToGrid } from '../../server/rules/grid';
import { countWiderRadii, searchPlayers, sweepLapsed } from '../../server/services/search';
import { fileWorld } from '../support/fileWorld';
import { rankByBruteForce, readPlayers } from '../support/searchModel';

const world = fileWorld();

const PLAYERS = 120;

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const oneOf = (...values) => fc.noBias(fc.constantFrom(...values));
const sometimes = (arbitrary) =>
  fc.oneof({ weight: 3, arbitrary: fc.constant(undefined) }, { weight: 1, arbitrary });
const exactly = (length, arbitrary) =>
  fc.array(arbitrary, { minLength: length, maxLength: length });

const someone = between(0, PLAYERS - 1);
const level = fc.oneof(between(0, 24), between(6, 11));
const radiusKm = fc.oneof(oneOf(2, 10, 50, 50), between(2, 50));
const price = oneOf(0, 0, 2500);
const offset = fc.tuple(between(-100, 100), between(-100, 100));
const subscribedDays = fc.oneof(fc.constant(undefined), between(1, 4));

/** A day's slots touch, at any minute, so that some quarter-hours are free only across two of them. */
const dayEdges = fc
  .oneof(
    fc.constant([]),
    oneOf([1080, 1320], [1140, 1200], [60, 360], [0, 1440]),
    fc.uniqueArray(between(1000, 1200), { maxLength: 4 }),
    fc.uniqueArray(between(200, 400), { maxLength: 3 }),
  )
  .map((edges) => edges.toSorted((a, b) => a - b));
const slots = exactly(7, sometimes(dayEdges)).map((days) =>
  days.flatMap((edges = [], weekday) =>
    edges.slice(1).map((end, i) => ({ weekday, start_minute: edges[i], end_minute: end })),
  ),
);

const region = fc.record({
  lat: fc.oneof(between(-89, 89), oneOf(48.86, 0, 90, -90, 89.7, -89.5)),
  lng: fc.oneof(between(-179, 179), oneOf(180, -180, 179.9, 0)),
  spreadKm: oneOf(1, 4, 12, 30, 60),
});
const player = fc.record({
  id: fc.noBias(fc.uuid()),
  offset,
  radiusKm,
  level,
  slots,
  subscribedDays,
  price: fc.option(price, { freq: 2 }),
});
const filters = fc.record({
  minLevel: sometimes(between(0, 12)),
  maxLevel: sometimes(between(6, 30)),
  maxKm: sometimes(between(0, 50)),
  weekday: sometimes(between(0, 6)),
  myRole: fc.option(oneOf('challenger', 'slicer', 'equal'), { freq: 2, nil: undefined }),
});

function homeIn({ lat, lng, spreadKm }, [north, east]) {
  const degrees = spreadKm / 111 / 100;
  const turned = lng + (east * degrees) / Math.max(Math.cos((lat * Math.PI) / 180), 0.001);
  return snapToGrid({
    lat: Math.max(-90, Math.min(90, lat + north * degrees)),
    lng: turned - 360 * Math.round(turned / 360),
  });
}

const dayAt = (days) => (days === undefined ? null : later(world.clock.now(), days * DAY));
const insertSlots = (rows) =>
  sql`insert into slots select * from json_populate_recordset(null::slots, ${JSON.stringify(rows)})`;

async function populate(place, players) {
  const rows = players.map((one) => ({
    ...one,
    ...homeIn(place, one.offset),
    until: dayAt(one.subscribedDays),
  }));
  const given = sql`json_to_recordset(${JSON.stringify(rows)})
    as given (id uuid, lat float8, lng float8, "radiusKm" int, until timestamptz, level int, price int)`;
  for (const statement of [
    ...[
      sql`blocks`,
      sql`sport_levels`,
      sql`custom_prices`,
      sql`slots`,
      sql`sessions`,
      sql`users`,
    ].map((table) => sql`delete from ${table}`),
    sql`insert into users (id, display_name, district_label, home_lat, home_lng, radius_km, subscribed_until,
                           created_at, last_active_at, onboarded_at)
        select id, 'Player', 'Town', lat, lng, "radiusKm", until, now(), now(), now() from ${given}`,
    insertSlots(
      players.flatMap(({ id, slots }) => slots.map((slot) => ({ user_id: id, ...slot }))),
    ),
    sql`insert into custom_prices select id, 'tennis', price from ${given} where price is not null`,
    sql`insert into sport_levels select id, 'tennis', level from ${given}`,
  ]) {
    await world.db.run(statement);
  }
}

/** Each gives the statements that edit player `id`, with values from the newly drawn player `to`. */
const EDITS = {
  move: (id, to) => [
    sql`update users set home_lat = ${to.lat}, home_lng = ${to.lng} where id = ${id}`,
  ],
  radius: (id, to) => [sql`update users set radius_km = ${to.radiusKm} where id = ${id}`],
  level: (id, to) => [
    sql`update sport_levels set ladder_index = ${to.level} where user_id = ${id}`,
  ],
  dropSport: (id) => [sql`delete from sport_levels where user_id = ${id}`],
  slots: (id, to) => [
    sql`delete from slots where user_id = ${id}`,
    insertSlots(to.slots.map((slot) => ({ user_id: id, ...slot }))),
  ],
  price: (id, to) => [
    sql`insert into custom_prices values (${id}, 'tennis', ${to.price ?? 100})
        on conflict (user_id, sport) do update set amount_cents = excluded.amount_cents`,
  ],
  dropPrice: (id) => [sql`delete from custom_prices where user_id = ${id}`],
  subscription: (id, to) => [
    sql`update users set subscribed_until = ${dayAt(to.subscribedDays)} where id = ${id}`,
  ],
  pause: (id) => [
    sql`update users set paused_at = case when paused_at is null then now() end where id = ${id}`,
  ],
  suspend: (id) => [sql`update users set suspended_at = now() where id = ${id}`],
  block: (id, to) => [
    sql`insert into blocks select ${id}, id, now() from users
        where id <> ${id} and radius_km = ${to.radiusKm} on conflict do nothing`,
  ],
};

const round = fc.record({
  edits: exactly(8, fc.record({ kind: oneOf(...Object.keys(EDITS)), who: someone, to: player })),
  swept: fc.boolean(),
  searches: exactly(6, fc.record({ who: someone, filters, pageSize: oneOf(2, 5, 20) })),
});

async function everyPage(ctx, me, filters, pageSize) {
  const all = [];
  for (let after; all.length <= PLAYERS;) {
    const page = await searchPlayers(ctx, me.id, { sport: 'tennis', ...filters }, pageSize, after);
    all.push(
      ...page.map(({ candidate: { id, subscriber, priceCents } }) => ({
        id,
        subscriber,
        priceCents,
      })),
    );
    if (page.length < pageSize) break;
    const { candidate, score } = page.at(-1);
    after = [candidate.subscriber, score, candidate.id];
  }
  return all;
}

async function expectSurroundings(ctx, me, everyone) {
  const found = rankByBruteForce(me, everyone).map(({ id }) => id);
  const finders = await ctx.db.many(sql`${whoWouldFind(me.id)} order by user_id`);
  expect(finders.map(({ userId }) => userId)).toEqual(
    me.pausedAt || me.suspendedAt ? [] : found.sort(),
  );

  for (const { radiusKm, morePlayers } of (await countWiderRadii(ctx, me.id, 'tennis')).items) {
    const more = rankByBruteForce({ ...me, radiusKm }, everyone).length - found.length;
    expect(morePlayers).toBe(Math.min(more, 99));
  }
}

test('every page is in the brute-force order, anywhere on Earth, through edits and lapses', async () => {
  let compared = 0;
  await fc.assert(
    fc.asyncProperty(
      region,
      exactly(PLAYERS, player),
      exactly(3, round),
      async (place, players, rounds) => {
        await populate(place, players);
        for (const [day, { edits, swept, searches }] of rounds.entries()) {
          const ctx = { ...world.ctx, clock: { now: () => dayAt(day) } };
          for (const { kind, who, to } of edits) {
            const statements = EDITS[kind](players[who].id, { ...to, ...homeIn(place, to.offset) });
            for (const statement of statements) await ctx.db.run(statement);
          }
          if (swept) await sweepLapsed(ctx);

          const everyone = await readPlayers(ctx.db, 'tennis', ctx.clock.now());
          for (const { who, filters, pageSize } of searches) {
            const me = everyone.find(({ id }) => id === players[who].id);
            if (!me) continue;
            const expected = rankByBruteForce(me, everyone, filters);
            expect(await everyPage(ctx, me, filters, pageSize)).toEqual(expected);
            await expectSurroundings(ctx, me, everyone);
            compared += expected.length;
          }
        }
      },
    ),
    { seed: 20270301, numRuns: 30, endOnFailure: true },
  );
  expect(compared).toBeGreaterThan(5000);
}, 240_000);

test('edits of one player at the same moment all reach the search rows', async () => {
  const { id } = await world.player({ slots: [] });
  await Promise.all(
    Array.from({ length: 20 }, (_, n) => {
      const edits = [
        insertSlots([
          { user_id: id, weekday: n % 7, start_minute: n * 60, end_minute: n * 60 + 30 },
        ]),
        ...EDITS.radius(id, { radiusKm: 2 + n }),
        ...EDITS.level(id, { level: n }),
        ...EDITS.price(id, { price: n * 100 }),
      ];
      return world.db.transaction((tx) => tx.run(edits[n % edits.length]));
    }),
  );

  const [row] = await world.db.many(sql`select * from search_rows where user_id = ${id}`);
  expect(row.slots).toHaveLength(5);
  expect(row).toMatchObject(
    await world.db.one(sql`select * from search_sources where user_id = ${id}`),
  );
});

test('an update that Discover does not show leaves the search rows unwritten', async () => {
  const { id } = await world.player();
  const version = () => world.db.one(sql`select xmin from search_rows where user_id = ${id}`);
  const before = await version();
  await world.db.run(sql`
    update users set last_active_at = ${dayAt(1)}, email = ${randomUUID()}, radius_km = radius_km where id = ${id}`);
  expect(await version()).toEqual(before);
});
