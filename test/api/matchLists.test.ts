/** The lists of matches, and deadlines that pass while nothing runs. */
import { DAY, HOUR } from '@tamis/shared/constants/durations';
import { later } from '@tamis/shared/utils/time';
import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { readTimeline } from '../../server/database/queries/matchEvents';
import { acceptChallenge } from '../../server/services/matches/commands';
import { applyDeadlines } from '../../server/services/matches/deadlines';
import { listMatches, readMatch } from '../../server/services/matches/views';
import { fileWorld } from '../support/fileWorld';
import { challenge, matchIn, pair, refusalOf } from '../support/matches';
import { pushInbox } from '../support/pushes';

const world = fileWorld();
const equals = () => pair(world, {}, { levels: { tennis: '15/5' } });
const idsOf = (matches) => matches.map(({ id }) => id);

async function listed(player, section) {
  const ids = [];
  for (let cursor; cursor !== null;) {
    const query = new URLSearchParams({ ...(section && { section }), ...(cursor && { cursor }) });
    const page = await player.get(`/matches?${query}`);
    ids.push(...idsOf(page.items));
    cursor = page.nextCursor;
  }
  return ids;
}

async function acceptedMatches(count, { challenger, slicer }) {
  const matches = [];
  for (let hours = 3; matches.length < count; hours++) {
    const { id } = await challenge(world, challenger, slicer, { startAt: world.in({ hours }) });
    matches.push(await slicer.post(`/matches/${id}/accept`));
  }
  return matches;
}

describe('sections', () => {
  test('a challenge is Incoming for its receiver, and Upcoming for its sender', async () => {
    const players = await equals();
    const accepted = await matchIn(world, 'accepted', players);
    const sent = await matchIn(world, 'equal_level', players);
    const declined = await matchIn(world, 'declined', players);
    const sections = (player) =>
      Promise.all(['incoming', 'upcoming', 'past'].map((each) => listed(player, each)));

    expect(await sections(players.challenger)).toEqual([[], [accepted.id, sent.id], [declined.id]]);
    expect(await sections(players.slicer)).toEqual([[sent.id], [accepted.id], [declined.id]]);
    expect(await players.slicer.get('/matches/waiting')).toEqual({
      count: 1,
      incoming: 1,
      upcoming: 0,
      past: 0,
    });
  });

  test('page by page, Past gives results due, then the unsettled, then the history', async () => {
    const { challenger: alice, slicer: bruno } = await equals();
    const answer = (player, ids) =>
      Promise.all(ids.map((id) => player.post(`/matches/${id}/result`, { result: 'played' })));
    const due = idsOf(await acceptedMatches(23, { challenger: alice, slicer: bruno }));
    expect(await listed(alice, 'upcoming')).toEqual(due);

    await world.advance({ hours: 26 });
    const answered = idsOf(await acceptedMatches(23, { challenger: bruno, slicer: alice }));
    await world.advance({ hours: 26 });
    const [unsettled, ...history] = answered;
    await answer(alice, answered);
    await answer(bruno, history);

    expect(await listed(alice, 'past')).toEqual([
      ...due.toReversed(),
      unsettled,
      ...history.toReversed(),
    ]);
    expect(await listed(alice)).toEqual([...due, ...answered].toReversed());
    expect((await alice.get('/matches/waiting')).past).toBe(23);
    expect(await refusalOf(alice.try.get('/matches?cursor=W10'))).toBe('400 invalid_cursor');
  });
});

describe('after downtime', () => {
  /** A process that wakes up later, while the world's own background work sees nothing due. */
  const wakingIn = (span) => ({ ...world.ctx, clock: { now: () => new Date(world.in(span)) } });

  test('reads show what the passed deadlines have done', async () => {
    const players = await equals();
    const { id } = await matchIn(world, 'equal_level', players);
    const [ctx, viewer] = [wakingIn({ hours: 48 }), { userId: players.slicer.id, locale: 'en' }];

    expect(await readMatch(ctx, viewer, id)).toMatchObject({
      state: 'expired',
      actions: ['play_again', 'chat'],
    });
    expect((await listMatches(ctx, viewer, { section: 'incoming' })).items).toEqual([]);
    expect(idsOf((await listMatches(ctx, viewer, { section: 'past' })).items)).toEqual([id]);
  });

  test('a deadline stays applied when the command that found it is refused', async () => {
    const players = await equals();
    const { id, expiresAt } = await matchIn(world, 'equal_level', players);
    const call = { ctx: wakingIn({ hours: 60 }), caller: players.slicer, params: { id } };
    await expect(acceptChallenge(call)).rejects.toThrow('challenge_expired');
    expect((await readTimeline(world.db, id)).at(-1)).toMatchObject({
      event: 'expired',
      at: new Date(expiresAt),
    });
  });

  test('two processes date each deadline at its own time, and push only the last', async () => {
    const players = await equals();
    const { id, startAt } = await matchIn(world, 'accepted', players);
    const pushes = await pushInbox(world, players.slicer);
    await Promise.all([1, 2].map(() => applyDeadlines(wakingIn({ days: 30 }))));

    expect((await readTimeline(world.db, id)).slice(2)).toMatchObject([
      { event: 'starting_soon', at: later(startAt, -2 * HOUR) },
      { event: 'ended', at: later(startAt, HOUR) },
      { event: 'last_call', at: later(startAt, HOUR + 2 * DAY) },
      { event: 'uncontested', at: later(startAt, HOUR + 3 * DAY) },
    ]);
    expect(await pushes()).toMatchObject([{ body: 'The match is confirmed as played.' }]);
  });

  test('a batch costs the same number of statements whatever its size', async () => {
    async function statementsFor(count) {
      await acceptedMatches(count, await equals());
      let statements = 0;
      const counting = (tx) => new Proxy(tx, { get: (_, method) => (statements++, tx[method]) });
      const db = { transaction: (work) => world.db.transaction((tx) => work(counting(tx))) };
      await applyDeadlines({ ...wakingIn({ days: 30 }), db });
      expect(await world.db.many(sql`select from matches where due_at is not null`)).toEqual([]);
      return statements;
    }
    expect(await statementsFor(8)).toBe(await statementsFor(1));
  });
});
