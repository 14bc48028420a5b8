import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { fileWorld } from '../support/fileWorld';
import { matchIn, pair } from '../support/matches';

const world = fileWorld();
const TUESDAY_LATE = { weekday: 2, startMinute: 19 * 60, endMinute: 23 * 60 };

/** The statuses of the profile, the quote and the times. */
const statuses = (viewer, { id }) =>
  Promise.all(
    ['', '/quote?sport=tennis', '/times'].map(
      async (path) => (await viewer.try.get(`/players/${id}${path}`)).status,
    ),
  );

describe('a profile', () => {
  test('gives the district, levels, week and prices, and nothing that locates or reaches the player', async () => {
    const me = await world.player({ levels: { tennis: '15/5', padel: '5' } });
    const other = await world.player({
      displayName: '<b>Al</b>',
      levels: { tennis: '15/3', padel: '4', squash: '4A' },
      slots: [TUESDAY_LATE],
    });
    const profile = await me.get(`/players/${other.id.toUpperCase()}`);

    expect(profile).toMatchObject({
      displayName: '<b>Al</b>',
      districtLabel: 'Paris 15e',
      levels: [{ label: '15/3' }, { label: '4' }, { label: '4A' }],
      slots: [TUESDAY_LATE],
      sharedSlots: [{ ...TUESDAY_LATE, endMinute: 21 * 60 }],
      matchesPlayed: 0,
      subscriber: false,
      quotes: [
        { sport: 'tennis', myRole: 'challenger', priceCents: 1000 },
        { sport: 'padel', myRole: 'slicer', priceCents: 600, commissionCents: 90 },
      ],
      trust: { levelChanges: [], levelAnswers: [], turnsUpPercent: null, lastActive: 'today' },
    });
    expect(JSON.stringify(profile)).not.toMatch(/48\.8|"lat"|@tamis/);
  });

  test('of one’s own can be previewed, but not priced', async () => {
    const me = await world.player();
    expect((await me.get(`/players/${me.id}`)).quotes).toEqual([]);
    expect((await me.try.get(`/players/${me.id}/quote?sport=tennis`)).body.code).toBe(
      'own_profile',
    );
  });

  test('is hidden both ways by a block, until it is lifted', async () => {
    const { challenger, slicer } = await pair(world);
    await challenger.put(`/players/${slicer.id}/block`);
    expect(await statuses(challenger, slicer)).toEqual([404, 404, 404]);
    expect(await statuses(slicer, challenger)).toEqual([404, 404, 404]);
    await challenger.delete(`/players/${slicer.id}/block`);
    expect(await statuses(slicer, challenger)).toEqual([200, 200, 200]);
  });

  test('of a paused player stays open to partners and pen friends, who cannot challenge them', async () => {
    const { challenger, slicer } = await pair(world);
    const [friend, stranger] = [await world.player(), await world.player()];
    await matchIn(world, 'proposed', { challenger, slicer });
    await friend.post(`/players/${slicer.id}/chat`);
    await slicer.patch('/me', { paused: true });
    await stranger.try.post(`/players/${slicer.id}/chat`);

    expect(await statuses(challenger, slicer)).toEqual([200, 409, 200]);
    expect(await friend.get(`/players/${slicer.id}`)).toMatchObject({ paused: true, quotes: [] });
    expect(await statuses(stranger, slicer)).toEqual([404, 409, 404]);
    expect(await statuses(slicer, stranger)).toEqual([200, 200, 200]);
  });

  test.each([
    ['suspended', sql`suspended_at = created_at`],
    ['deleted', sql`deleted_at = created_at`],
    ['not onboarded', sql`onboarded_at = null`],
  ])('of someone %s does not exist', async (_, change) => {
    const { challenger, slicer } = await pair(world);
    await world.db.run(sql`update users set ${change} where id = ${slicer.id}`);
    expect(await statuses(challenger, slicer)).toEqual([404, 404, 404]);
  });

  test('with an unknown or malformed id is refused', async () => {
    const me = await world.player();
    expect(await statuses(me, { id: randomUUID() })).toEqual([404, 404, 404]);
    expect(await statuses(me, { id: 'nobody' })).toEqual([400, 400, 400]);
  });
});

describe('a quote', () => {
  test('follows a subscriber’s own price while the subscription lasts', async () => {
    const me = await world.player();
    const { id } = await world.player({
      levels: { tennis: '15/3' },
      subscribedUntil: world.in({ hours: 1 }),
      prices: { tennis: 2500 },
    });
    const quote = () => me.get(`/players/${id}/quote?sport=tennis`);
    expect(await quote()).toEqual({
      myRole: 'challenger',
      steps: 2,
      priceCents: 2500,
      commissionCents: 0,
    });
    expect(await me.get(`/players/${id}`)).toMatchObject({
      subscriber: true,
      quotes: [await quote()],
    });
    await world.advance({ hours: 1 });
    expect(await quote()).toMatchObject({ priceCents: 1000, commissionCents: 150 });
  });

  test('needs a level on both sides', async () => {
    const me = await world.player();
    const { id } = await world.player({ levels: { padel: '4' } });
    for (const sport of ['tennis', 'padel'])
      expect((await me.try.get(`/players/${id}/quote?sport=${sport}`)).body.code).toBe(
        'sport_not_shared',
      );
  });
});

test('slots saved on both sides of midnight give one shared time of 60 minutes', async () => {
  const { challenger, slicer } = await pair(world);
  const slots = [
    { weekday: 6, startMinute: 23 * 60 + 30, endMinute: 24 * 60 },
    { weekday: 0, startMinute: 0, endMinute: 30 },
  ];
  await challenger.put('/me/slots', { slots });
  await slicer.put('/me/slots', { slots });

  const { items } = await challenger.get(`/players/${slicer.id}/times`);
  expect(items[0]).toEqual({ startAt: '2027-03-06T22:30:00.000Z', durationMin: 60 });
});

test('shared times leave out an accepted match of either player, but not a mere challenge', async () => {
  const me = await world.player();
  const { challenger, slicer } = await pair(world);
  const times = async (viewer, { id }) => (await viewer.get(`/players/${id}/times`)).items;
  const [first, second, third] = await times(me, slicer);
  expect(first.durationMin).toBe(120);

  await matchIn(world, 'proposed', { challenger, slicer }, first);
  await matchIn(world, 'accepted', { challenger, slicer }, second);
  const lastHour = {
    startAt: new Date(Date.parse(second.startAt) + 7_200_000).toISOString(),
    durationMin: 60,
  };
  expect((await times(me, slicer)).slice(0, 3)).toEqual([first, lastHour, third]);
  expect((await times(slicer, me)).slice(0, 3)).toEqual([first, lastHour, third]);
});

describe('trust', () => {
  test('shows a changed level for 30 days, and roughly when the player was last active', async () => {
    const { challenger: me, slicer: other } = await pair(world);
    const trust = async () => (await me.get(`/players/${other.id}`)).trust;
    await world.advance({ days: 2 });
    expect((await trust()).lastActive).toBe('this_week');

    await other.put('/me/levels', { levels: [{ sport: 'tennis', ladderIndex: 14 }] });
    const change = { from: { sport: 'tennis', label: '15/3' }, changedAt: world.in({}) };
    expect(await trust()).toMatchObject({ lastActive: 'today', levelChanges: [change] });
    await world.advance({ days: 30, ms: -1 });
    expect(await trust()).toMatchObject({ lastActive: 'this_month', levelChanges: [change] });
    await world.advance({ ms: 1 });
    expect(await trust()).toMatchObject({ lastActive: 'earlier', levelChanges: [] });
  });

  test('counts matches played, partners’ answers and late cancellations', async () => {
    const players = await pair(world);
    const { challenger, slicer } = players;
    const played = await matchIn(world, 'completed', players);
    await challenger.post(`/matches/${played.id}/level-answer`, { answer: 'weaker' });
    const soon = await matchIn(world, 'accepted', players, { startAt: world.in({ hours: 5 }) });
    await slicer.post(`/matches/${soon.id}/cancel`, { expectedFeeCents: 0 });

    expect(await challenger.get(`/players/${slicer.id}`)).toMatchObject({
      matchesPlayed: 1,
      trust: {
        levelAnswers: [{ sport: 'tennis', weaker: 1, asStated: 0, stronger: 0 }],
        lateCancels: 1,
        noShows: 0,
        turnsUpPercent: 50,
      },
    });
    expect((await slicer.get(`/players/${challenger.id}`)).trust.turnsUpPercent).toBe(100);
  });
});
