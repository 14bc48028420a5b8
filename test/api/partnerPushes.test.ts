import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { sendWeeklyPushes } from '../../server/services/weeklyPush';
import { fileWorld } from '../support/fileWorld';
import { WEEKDAY_EVENINGS } from '../support/players';
import { pushInbox } from '../support/pushes';
import { signIn } from '../support/signIn';
import { newTown } from '../support/towns';

const world = fileWorld();
const scheduled = async ({ id }) =>
  (await world.db.many(sql`select from weekly_pushes where user_id = ${id}`)).length === 1;

describe('the weekly proposal', () => {
  test('comes after the first week, at a civil hour, once a week, with someone else each time', async () => {
    const player = newTown(world);
    const me = await player({ levels: { tennis: '15/5', padel: '4' } });
    await player({ displayName: 'Bruno', levels: { tennis: '15/3' }, km: 4 });
    await player({ displayName: 'Inès', levels: { padel: '3' } });
    const pushes = await pushInbox(world, me);

    await world.advance({ days: 7, minutes: 59 });
    expect(world.in({})).toBe('2027-03-08T08:59:00.000Z');
    expect(await pushes()).toEqual([]);

    await world.advance({ hours: 10 });
    expect(await pushes()).toMatchObject([
      {
        title: 'Padel: your match of the week',
        body: expect.stringMatching(
          /^You and Inès \(3\) are both free on \w+ \d+ Mar, 18:00\. You earn 5\.10\s€\.$/,
        ),
        data: { screen: 'suggestions', sport: 'padel' },
      },
    ]);
    await world.advance({ days: 6, hours: 13 });
    expect(await pushes()).toHaveLength(1);
    await world.advance({ hours: 11 });
    expect(await pushes()).toMatchObject([{ body: expect.stringContaining('Bruno (15/3)') }, {}]);
    await me.delete('/me');
    expect(await scheduled(me)).toBe(false);
  });

  test('is sent once when several processes find it due', async () => {
    const player = newTown(world);
    const [me] = [await player(), await player()];
    const pushes = await pushInbox(world, me);
    const noon = new Date(world.in({ days: 8 })).setUTCHours(11);
    await world.clock.moveTo(new Date(noon));
    await Promise.all(Array.from({ length: 6 }, () => sendWeeklyPushes(world.ctx)));
    await expect.poll(pushes).toHaveLength(1);
  });

  test('spares the paused, the muted and the lonely, and forgets those without a token or long gone', async () => {
    const player = newTown(world);
    const [paused, muted, signedOut, tokenless] = await Promise.all(
      [1, 2, 3, 4].map(() => player()),
    );
    const lonely = await newTown(world)();
    const inboxes = await Promise.all(
      [paused, muted, signedOut, lonely].map((each) => pushInbox(world, each)),
    );
    await paused.patch('/me', { paused: true });
    await world.db.run(sql`update users set muted_groups = '{suggestions}' where id = ${muted.id}`);
    await world.db.run(sql`delete from sessions where user_id = ${signedOut.id}`);
    expect(await scheduled(tokenless)).toBe(false);

    await world.advance({ days: 9 });
    expect(await Promise.all(inboxes.map((pushes) => pushes()))).toEqual([[], [], [], []]);
    expect([await scheduled(signedOut), await scheduled(lonely)]).toEqual([false, true]);
    await world.advance({ days: 90 });
    expect(await scheduled(lonely)).toBe(false);
  });
});

describe('a join alert', () => {
  const badminton = (more) => ({ displayName: 'Noé', levels: { badminton: 'D8' }, ...more });

  async function waiting(player, sketch) {
    const me = await player(badminton(sketch));
    const pushes = await pushInbox(world, me);
    await world.advance();
    await me.put('/me/join-alerts/badminton');
    return { me, bodies: async () => (await pushes()).map(({ body }) => body), pushes };
  }

  test('tells of the next player who finishes signing up nearby, once', async () => {
    const player = newTown(world);
    const { me, pushes } = await waiting(player);
    expect(await me.put('/me/join-alerts/badminton')).toEqual({ sports: ['badminton'] });

    const newcomer = await signIn(world);
    await newcomer.patch('/me', { displayName: 'Zoé', acceptTerms: true });
    await newcomer.put('/me/levels', { levels: [{ sport: 'badminton', ladderIndex: 3 }] });
    await newcomer.patch('/me', { home: me.home, radiusKm: 10 });
    expect(await pushes()).toEqual([]);
    await newcomer.put('/me/slots', { slots: WEEKDAY_EVENINGS });
    await player(badminton());

    expect(await pushes()).toMatchObject([
      {
        title: 'Badminton: a new player near you',
        body: 'Zoé (P10) now plays in your area. Say hello!',
        data: { screen: 'player', playerId: newcomer.id },
      },
    ]);
    expect(await me.get('/me/join-alerts')).toEqual({ sports: [] });
  });

  test('waits until both radii cover the distance, in the right sport', async () => {
    const player = newTown(world);
    const known = await player(badminton({ displayName: 'Known' }));
    const { bodies } = await waiting(player, { locale: 'fr' });
    await known.patch('/me', { radiusKm: 20 });
    await known.put('/me/levels', {
      levels: ['badminton', 'squash'].map((sport) => ({ sport, ladderIndex: 1 })),
    });
    await player({ levels: { tennis: '30' } });
    await player(badminton({ km: 15, radiusKm: 30 }));
    const homebody = await player(badminton({ km: 6, radiusKm: 3 }));
    expect(await bodies()).toEqual([]);

    await homebody.patch('/me', { radiusKm: 8 });
    expect(await bodies()).toEqual([expect.stringContaining('Noé (D8) joue désormais')]);
  });

  test('tells of a neighbour who takes up the sport, unless they are blocked', async () => {
    const player = newTown(world);
    const [blocked, neighbour] = [await player(), await player({ displayName: 'Lou' })];
    const { me, bodies } = await waiting(player);
    await me.put(`/players/${blocked.id}/block`);
    for (const each of [blocked, neighbour])
      await each.put('/me/levels', { levels: [{ sport: 'badminton', ladderIndex: 0 }] });
    expect(await bodies()).toEqual([expect.stringContaining('Lou (NC)')]);
  });

  test('can be withdrawn', async () => {
    const player = newTown(world);
    const { me, bodies } = await waiting(player);
    expect(await me.delete('/me/join-alerts/badminton')).toEqual({ sports: [] });
    await player(badminton());
    expect(await bodies()).toEqual([]);
  });
});
