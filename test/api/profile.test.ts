import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { correctLevel, exportLevelChanges } from '../../server/services/profile/levels';
import { fileWorld } from '../support/fileWorld';
import { PARIS_15, WEEKDAY_EVENINGS } from '../support/players';
import { signIn } from '../support/signIn';

const world = fileWorld();

const refusal = ({ status, body }) => [status, body.code];
const slot = (weekday, startMinute, endMinute) => ({ weekday, startMinute, endMinute });
const levels = (bySport) => ({
  levels: Object.entries(bySport).map(([sport, ladderIndex]) => ({ sport, ladderIndex })),
});

test('a player reads their own profile', async () => {
  const lea = await world.player({ displayName: 'Léa', levels: { padel: '4', tennis: '15/5' } });
  expect(await lea.get('/me')).toMatchObject({
    id: lea.id,
    displayName: 'Léa',
    photoUrl: null,
    home: { lat: 48.84, lng: 2.3, districtLabel: 'Paris 15e' },
    levels: [
      { sport: 'tennis', ladderIndex: 8, label: '15/5' },
      { sport: 'padel', ladderIndex: 3, label: '4' },
    ],
    slots: WEEKDAY_EVENINGS,
    onboarded: true,
    subscriber: false,
  });
});

describe('onboarding', () => {
  const answers = [
    (user) => user.patch('/me', { displayName: 'Zoé' }),
    (user) => user.patch('/me', { acceptTerms: true }),
    (user) => user.patch('/me', { home: PARIS_15 }),
    (user) => user.put('/me/levels', levels({ tennis: 8 })),
    (user) => user.put('/me/slots', { slots: [] }),
  ];

  test.each([0, 1, 2, 3, 4])('ends with the last answer, when that is number %i', async (last) => {
    const user = await signIn(world);
    for (const answer of answers.toSpliced(last, 1))
      expect((await answer(user)).onboarded).toBe(false);
    expect(refusal(await user.try.get('/discover?sport=tennis'))).toEqual([
      403,
      'onboarding_incomplete',
    ]);
    expect((await answers[last](user)).onboarded).toBe(true);
    expect((await user.try.get('/discover?sport=tennis')).status).toBe(200);
  });

  test('ends when all the answers come at once, four times over', async () => {
    const user = await signIn(world);
    await Promise.all([answers, answers, answers, answers].flat().map((answer) => answer(user)));
    expect(await user.get('/me')).toMatchObject({ onboarded: true, termsAccepted: true });
  });

  test('declined terms are refused', async () => {
    const user = await signIn(world);
    expect(refusal(await user.try.patch('/me', { acceptTerms: false }))).toEqual([
      400,
      'terms_required',
    ]);
  });
});

describe('a name', () => {
  test.each([
    ['Zoé'],
    ['O’Neil'],
    ['李娜'],
    ['<b>Al</b>'],
    ['Fanny Dickson'],
    ['🎾'.repeat(29) + 'A'],
    ['  Jean \n Paul ', 'Jean Paul'],
    ['Zoe\u0301', 'Zoé'],
    ['\u202eLé\u200ba', 'Léa'],
  ])('%j is kept as it reads', async (typed, saved = typed) => {
    const player = await world.player();
    expect((await player.patch('/me', { displayName: typed })).displayName).toBe(saved);
  });

  test.each([
    [' Z ', 'name_too_short'],
    ['\u3164\u3164\u200d\u200d', 'name_too_short'],
    ['a'.repeat(31), 'name_too_long'],
    ['06 12 34 56 78', 'name_without_letter'],
    ['Gros connard', 'name_abusive'],
    ['Lé\0a', 'unstorable_text'],
  ])('%j is refused as %s, and nothing else is saved', async (displayName, code) => {
    const player = await world.player();
    const answer = await player.try.patch('/me', { displayName, radiusKm: 30 });
    expect(answer).toMatchObject({ status: 400, body: { code, field: 'displayName' } });
    expect(await player.get('/me')).toMatchObject({ displayName: 'Camille', radiusKm: 10 });
  });
});

describe('a home', () => {
  const move = async (home) => (await world.player()).patch('/me', { home });

  test('is stored on the grid, never as given', async () => {
    const { id, home } = await move({ lat: 45.76123, lng: 4.85411 });
    expect(home).toEqual({ lat: 45.76, lng: 4.85, districtLabel: 'Lyon 3e' });
    const stored = await world.db.one(sql`select home_lat, home_lng from users where id = ${id}`);
    expect(stored).toEqual({ homeLat: 45.76, homeLng: 4.85 });
  });

  test.each([
    ['Paris', 'Paris'],
    ['paris XIV', 'Paris 14e'],
    ['issy les moulineaux', 'Issy-les-Moulineaux'],
    ['Paris 七号楼', 'Paris'],
    ['12 rue Lecourbe, Paris', 'Paris 15e'],
    ['Marseille', 'Paris 15e'],
    ['', 'Paris 15e'],
  ])('in Paris 15e, labelled %j, shows as %s', async (districtLabel, shown) => {
    expect((await move({ ...PARIS_15, districtLabel })).home.districtLabel).toBe(shown);
  });

  test.each([
    ['Fort-de-France', 'America/Martinique'],
    ['Saint-Denis 974', 'Indian/Reunion'],
    ['Londres', 'Europe/London'],
    ['Rochefourchat', 'Europe/Paris'],
  ])('typed as %s keeps its label and lives in %s', async (q, timeZone) => {
    const home = await (await world.player()).get(`/geo/resolve?q=${q}`);
    expect(await move(home)).toMatchObject({
      timeZone,
      home: { districtLabel: home.districtLabel },
    });
  });

  test.each([
    [0, 0],
    [-45, -120],
    [90, 180],
    [-90, -180],
  ])('far from everything, at %i, %i, is saved', async (lat, lng) => {
    const { home, timeZone } = await move({ lat, lng });
    expect(home).toEqual({ lat, lng, districtLabel: expect.stringMatching(/\p{L}/u) });
    expect(() => new Intl.DateTimeFormat('en', { timeZone })).not.toThrow();
  });

  test.each([
    [1, 400],
    [2, 200],
    [50, 200],
    [51, 400],
    [7.5, 400],
  ])('with a radius of %f km answers %i', async (radiusKm, status) => {
    expect((await (await world.player()).try.patch('/me', { radiusKm })).status).toBe(status);
  });
});

describe('a week', () => {
  const crowded = (count) =>
    Array.from({ length: count }, (_, n) => slot(n % 7, n * 10, n * 10 + 5));

  test('takes any minute, slots that touch, and both sides of midnight', async () => {
    const slots = [slot(0, 0, 30), slot(2, 1090, 1150), slot(2, 1150, 1151), slot(6, 1410, 1440)];
    const player = await world.player();
    expect((await player.put('/me/slots', { slots: slots.toReversed() })).slots).toEqual(slots);
    expect((await player.put('/me/slots', { slots: crowded(70) })).slots).toHaveLength(70);
  });

  test.each([
    ['slot_ends_first', [slot(1, 600, 600)]],
    ['slot_ends_first', [slot(6, 1410, 30)]],
    ['slot_outside_day', [slot(6, 1410, 1441)]],
    ['slot_outside_day', [slot(6, -1, 60)]],
    ['slots_overlap', [slot(1, 600, 720), slot(2, 600, 720), slot(1, 719, 800)]],
    ['slots_overlap', [slot(1, 600, 720), slot(1, 600, 720)]],
    ['invalid_input', [slot(7, 600, 720)]],
    ['invalid_input', [null]],
    ['too_many_slots', crowded(71)],
  ])('is refused as %s, and the old one stays (case %#)', async (code, slots) => {
    const player = await world.player();
    expect(refusal(await player.try.put('/me/slots', { slots }))).toEqual([400, code]);
    expect((await player.get('/me')).slots).toEqual(WEEKDAY_EVENINGS);
  });

  test('written 20 times at once ends as one of the 20', async () => {
    const player = await world.player();
    const weeks = Array.from({ length: 20 }, (_, n) => [slot(1, 600, 660 + n), slot(2, n, 60)]);
    await Promise.all(weeks.map((slots) => player.put('/me/slots', { slots })));
    expect(weeks).toContainEqual((await player.get('/me')).slots);
  });
});

describe('levels', () => {
  const history = async ({ id }) =>
    (await exportLevelChanges(world.db, id)).map(
      ({ sport, from, to }) => `${sport} ${from} → ${to}`,
    );

  test('are indexes into the public ladders', async () => {
    const { items } = await world.nobody.get('/ladders');
    const tops = Object.fromEntries(items.map(({ sport, labels }) => [sport, labels.length - 1]));
    const me = await (await world.player()).put('/me/levels', levels(tops));
    expect(me.levels.map(({ label }) => label)).toEqual(['Numbered', '8', '1I', 'N1', 'Numbered']);
  });

  test.each([
    ['no_sport', levels({})],
    ['level_off_ladder', levels({ padel: 8 })],
    ['level_off_ladder', levels({ padel: -1 })],
    ['invalid_input', levels({ golf: 1 })],
    ['sport_repeated', { levels: [1, 2].map((ladderIndex) => ({ sport: 'padel', ladderIndex })) }],
  ])('are refused as %s (case %#)', async (code, body) => {
    expect(refusal(await (await world.player()).try.put('/me/levels', body))).toEqual([400, code]);
  });

  test('leave a record of each change, even through a dropped sport', async () => {
    const player = await world.player({ levels: { tennis: '15/5' } });
    for (const next of [{ tennis: 8, padel: 3 }, { tennis: 10 }, { padel: 3 }, { tennis: 1 }])
      await player.put('/me/levels', levels(next));
    expect(await history(player)).toEqual(['tennis 15/5 → 15/3', 'tennis 15/3 → 40']);
  });

  test('tried out during onboarding leave none', async () => {
    const user = await signIn(world);
    for (const next of [{ padel: 7 }, { tennis: 3 }, { tennis: 4 }])
      await user.put('/me/levels', levels(next));
    await user.patch('/me', { displayName: 'Zoé', acceptTerms: true, home: PARIS_15 });
    await user.put('/me/slots', { slots: [] });
    await user.put('/me/levels', levels({ tennis: 4, padel: 1 }));
    expect(await history(user)).toEqual([]);
  });

  test('changed 20 times at once leave an unbroken record', async () => {
    const player = await world.player({ levels: { tennis: 'Numbered' } });
    await Promise.all(
      Array.from({ length: 20 }, (_, tennis) => player.put('/me/levels', levels({ tennis }))),
    );
    const changes = await exportLevelChanges(world.db, player.id);
    const [{ label }] = (await player.get('/me')).levels;
    expect([...changes.map(({ from }) => from), label]).toEqual([
      'Numbered',
      ...changes.map(({ to }) => to),
    ]);
  });

  test('corrected by an operator are on record, once', async () => {
    const player = await world.player();
    const correct = (sport) =>
      world.db.transaction((tx) => correctLevel(world.ctx, tx, player.id, sport, 13));
    expect([await correct('tennis'), await correct('tennis')]).toEqual([true, false]);
    await expect(correct('squash')).rejects.toThrow('sport_not_in_profile');
    expect(await history(player)).toEqual(['tennis 15/5 → 15']);
  });
});

test('a pause hides a player from Discover, through other edits, until it ends', async () => {
  const home = { lat: 48.39, lng: -4.49, districtLabel: 'Brest' };
  const [lea, tom] = [await world.player({ home }), await world.player({ home })];
  const found = async () => (await tom.get('/discover?sport=tennis')).items.map(({ id }) => id);
  await lea.patch('/me', { paused: true });
  expect((await lea.patch('/me', { radiusKm: 20 })).paused).toBe(true);
  expect(await found()).toEqual([]);
  await lea.patch('/me', { paused: false });
  expect(await found()).toEqual([lea.id]);
});
