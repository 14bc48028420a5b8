import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { fileWorld } from '../support/fileWorld';
import { challenge, matchIn } from '../support/matches';
import { newTown } from '../support/towns';

const world = fileWorld();
const TUESDAYS = [{ weekday: 2, startMinute: 18 * 60, endMinute: 19 * 60 }];
const tennis = (displayName, level, more) => ({ displayName, levels: { tennis: level }, ...more });
const proposals = async (player) => (await player.get('/suggestions?sport=tennis')).items;
const names = async (player) => (await proposals(player)).map(({ player }) => player.displayName);

test('proposals mix playing up and earning, each with a time, a price and its reasons', async () => {
  const player = newTown(world);
  const me = await player();
  await player(tennis('Even', '15/5'));
  await player(tennis('Weaker', '30'));
  await player(tennis('Stronger', '15/3', { km: 3, slots: TUESDAYS }));
  await player(tennis('Never free', '15/4', { slots: [{ ...TUESDAYS[0], weekday: 0 }] }));
  await player(tennis('Far', '15/4', { km: 14 }));

  expect(await proposals(me)).toMatchObject([
    {
      player: { displayName: 'Stronger', myRole: 'challenger', priceCents: 1000 },
      startAt: '2027-03-02T17:00:00.000Z',
      durationMin: 60,
      reasons: ['2 steps above you', '3 km', 'Tuesday evenings'],
    },
    {
      player: { displayName: 'Weaker', myRole: 'slicer', priceCents: 600 },
      reasons: ['1 step below you', 'Under 1 km', 'Wednesday evenings'],
    },
    { player: { priceCents: 0 }, reasons: ['Your level', 'Under 1 km', 'Thursday evenings'] },
  ]);
  const inFrench = await me.get('/suggestions?sport=tennis', undefined, {
    'accept-language': 'fr',
  });
  expect(inFrench.items[0].reasons).toEqual(['2 échelons au-dessus', '3 km', 'Le mardi soir']);
});

test('a time that either has taken gives way to the next', async () => {
  const player = newTown(world);
  const me = await player();
  const slicer = await player(tennis('Stronger', '15/3', { slots: TUESDAYS }));
  const [{ startAt }] = await proposals(me);
  await matchIn(world, 'accepted', { challenger: await world.player(), slicer }, { startAt });

  for (const viewer of [me, slicer])
    expect(await proposals(viewer)).toMatchObject([{ startAt: '2027-03-09T17:00:00.000Z' }]);
});

test('a proposal can be sent as it is; the pair then rests while it is open, and 30 days after a decline', async () => {
  const player = newTown(world);
  const [me, other] = [await player(tennis('Me', '15/5')), await player(tennis('Other', '30'))];
  const both = async () => {
    await other.get('/me');
    return [...(await names(me)), ...(await names(other))];
  };
  const [{ startAt, durationMin }] = await proposals(me);
  const match = await challenge(world, me, other, { startAt, durationMin });
  expect(await both()).toEqual([]);

  await other.post(`/matches/${match.id}/decline`);
  await world.advance({ days: 29 });
  expect(await both()).toEqual([]);
  await world.advance({ days: 1 });
  expect(await both()).toEqual(['Other', 'Me']);
});

test('a draft changes nobody’s proposals', async () => {
  const player = newTown(world);
  const [me, other] = [await player(tennis('Me', '15/5')), await player(tennis('Other', '15/3'))];
  expect((await challenge(world, me, other)).state).toBe('draft');
  expect([await names(me), await names(other)]).toEqual([['Other'], ['Me']]);
});

test('a dismissal lasts 60 days, one way, and leaves the player in the list', async () => {
  const player = newTown(world);
  const [me, other] = [await player(tennis('Me', '15/5')), await player(tennis('Other', '15/3'))];
  await me.post(`/suggestions/${other.id}/dismiss`);
  await me.post(`/suggestions/${other.id}/dismiss`);
  expect([await names(me), await names(other)]).toEqual([[], ['Me']]);
  expect((await me.get('/discover?sport=tennis')).items).toHaveLength(1);

  await world.advance({ days: 59 });
  await other.get('/me');
  expect(await names(me)).toEqual([]);
  await world.advance({ days: 1 });
  expect(await names(me)).toEqual(['Other']);
});

test('the one active player is found behind a page of inactive ones and of subscribers', async () => {
  const player = newTown(world);
  const me = await player();
  const subscribedUntil = world.in({ days: 90 });
  for (let count = 0; count < 22; count++)
    await Promise.all([
      player(tennis('Gone', '15/3')),
      player(tennis('Gone', '15/3', { subscribedUntil })),
    ]);
  await world.advance({ days: 30 });
  await player(tennis('Active', '15/3', { km: 8 }));
  expect(await names(me)).toEqual(['Active']);
});

test('a sport that one does not play, and an unknown player, are refused', async () => {
  const me = await world.player();
  expect((await me.try.get('/suggestions?sport=padel')).body.code).toBe('search_needs_level');
  expect((await me.try.get('/suggestions?sport=golf')).status).toBe(400);
  expect((await me.try.post(`/suggestions/${randomUUID()}/dismiss`)).status).toBe(404);
});
