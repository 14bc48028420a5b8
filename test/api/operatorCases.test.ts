import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { TEST_IBANS } from '../../dev/standIns/money/testCards';
import { fileWorld } from '../support/fileWorld';
import { challenge, matchIn, pair } from '../support/matches';
import { CARDS, pay, setUpPayouts, switchBooks } from '../support/money';
import { pushInbox } from '../support/pushes';
import { openSocket } from '../support/socket';

const world = fileWorld();
const note = 'The club confirms it.';
let nadia, omar;

beforeAll(async () => {
  [nadia, omar] = [await world.operator('Nadia'), await world.operator('Omar')];
});

async function paidMatch(state) {
  const players = await pair(world);
  await setUpPayouts(players.slicer);
  const { id } = await matchIn(world, state, players);
  await world.advance();
  return { ...players, id, path: `/admin/matches/${id}` };
}

const queued = async (queue) => (await nadia.get(`/admin/${queue}`)).items;
const logOf = (id) => queued(`actions?matchId=${id}`);

test('a case shows the timeline, the chat, the statements, the money and both records', async () => {
  const { challenger, slicer, id, path } = await paidMatch('disputed');
  const socket = await openSocket(world, slicer);
  await socket.say(id, 'Good game!');
  await socket.close();
  await challenger.post(`/matches/${id}/statement`, { statement: 'It rained.' });

  expect(await queued('disputes')).toContainEqual(
    expect.objectContaining({ id, priceCents: 1000 }),
  );
  const file = await nadia.get(path);
  expect(file).toMatchObject({
    state: 'disputed',
    funding: 'held',
    challenger: { id: challenger.id, levels: [{ label: '15/5' }], recentDisputes: 1 },
    slicer: { email: slicer.email, reportsReceived: 0 },
    statements: [{ userId: challenger.id, body: 'It rained.' }],
  });
  expect(file.timeline.map(({ toState }) => toState)).toEqual(
    expect.arrayContaining(['proposed', 'accepted', 'awaiting_result', 'disputed']),
  );
  expect(file.chat).toContainEqual(
    expect.objectContaining({ senderId: slicer.id, body: 'Good game!' }),
  );
  expect(file.money.holds).not.toEqual([]);
  expect(await challenger.try.get(path)).toMatchObject({ status: 401 });
});

test.each([
  ['pay', 'completed', 'refund', [{ amountCents: 850 }]],
  ['refund', 'refunded', 'pay', []],
])(
  'resolving with %s acts once, tells both, and cannot be contradicted',
  async (outcome, state, opposite, payouts) => {
    const { challenger, slicer, id, path } = await paidMatch('disputed');
    const inboxes = [await pushInbox(world, challenger), await pushInbox(world, slicer)];
    const told = () => Promise.all(inboxes.map((read) => read()));

    expect(await nadia.post(`${path}/resolve`, { outcome, note })).toMatchObject({
      state,
      changed: true,
    });
    const pushes = await told();
    for (const received of pushes) expect(received).not.toEqual([]);
    expect(JSON.stringify(pushes)).not.toContain(note);

    expect(await omar.post(`${path}/resolve`, { outcome, note })).toMatchObject({
      state,
      changed: false,
    });
    expect(await omar.try.post(`${path}/resolve`, { outcome: opposite, note })).toMatchObject({
      status: 409,
    });
    expect(await told()).toEqual(pushes);
    expect(await switchBooks(world, id)).toMatchObject({ payouts });
    expect(await logOf(id)).toMatchObject([
      { operator: 'Nadia', action: 'resolve', details: { outcome }, note },
    ]);
    expect((await queued('disputes')).map((dispute) => dispute.id)).not.toContain(id);
  },
);

test('a completed match is refunded once', async () => {
  const { id, path } = await paidMatch('completed');
  const answers = await Promise.all(
    [nadia, omar].map((one) => one.post(`${path}/refund`, { note })),
  );
  expect(answers.map(({ changed }) => changed).sort()).toEqual([false, true]);
  await world.advance();
  expect((await switchBooks(world, id)).refunds).toMatchObject([{ amountCents: 1000 }]);
  expect(await nadia.get(path)).toMatchObject({
    state: 'refunded',
    actions: [{ action: 'refund' }],
  });
});

test('an action needs a note, a match that exists and a state that fits', async () => {
  const { id, path } = await paidMatch('accepted');
  for (const action of ['resolve', 'refund']) {
    const send = (at, body) => nadia.try.post(`${at}/${action}`, { outcome: 'pay', ...body });
    expect(await send(path, {})).toMatchObject({ status: 400, body: { field: 'note' } });
    expect(await send(path, { note: ' \n' })).toMatchObject({
      status: 400,
      body: { field: 'note' },
    });
    expect(await send(path, { note })).toMatchObject({ status: 409 });
    expect(await send(`/admin/matches/${randomUUID()}`, { note })).toMatchObject({ status: 404 });
  }
  expect(await nadia.post(`${path}/retry`, { note })).toMatchObject({ changed: false });
  expect(await logOf(id)).toEqual([]);
});

test('a refused capture needs attention, and its case shows why', async () => {
  const { challenger, slicer } = await pair(world);
  const { id } = await challenge(world, challenger, slicer, { startAt: world.in({ hours: 3 }) });
  await pay(challenger, id, CARDS.refusedCapture);
  await slicer.post(`/matches/${id}/accept`);
  await challenger.post(`/matches/${id}/cancel`, { expectedFeeCents: 1000 });
  await world.advance();
  expect(await queued('money')).toContainEqual(
    expect.objectContaining({ matchId: id, amountCents: 1000 }),
  );
  expect(await nadia.get(`/admin/matches/${id}`)).toMatchObject({ funding: 'capture_refused' });
});

test('a failed payout is sent again once, when two operators retry together', async () => {
  const players = await pair(world);
  await setUpPayouts(players.slicer, TEST_IBANS.returns.number);
  const { id } = await matchIn(world, 'completed', players);
  await world.advance({ days: 3 });
  expect(await queued('money')).toContainEqual(
    expect.objectContaining({ matchId: id, amountCents: 850 }),
  );

  await Promise.all([nadia, omar].map((one) => one.post(`/admin/matches/${id}/retry`, { note })));
  await world.advance();
  const { payouts } = await switchBooks(world, id);
  expect(payouts.map(({ status }) => status).sort()).toEqual(['reversed', 'success']);
  expect(await logOf(id)).toContainEqual(expect.objectContaining({ action: 'retry', note }));
});

test('the queue and the log page through every dispute once', async () => {
  const startAt = world.in({ hours: 3 });
  const games = await Promise.all(
    Array.from({ length: 22 }, async () => {
      const [a, b] = [await world.player(), await world.player()];
      const { id } = await challenge(world, a, b, { startAt });
      await b.post(`/matches/${id}/accept`);
      return { a, b, id };
    }),
  );
  await world.advance({ hours: 6 });
  for (const { a, b, id } of games) {
    await a.post(`/matches/${id}/result`, { result: 'played' });
    await b.post(`/matches/${id}/result`, { result: 'not_played' });
  }
  async function bothPages(path, key) {
    const first = await nadia.get(path);
    const { items } = await nadia.get(`${path}?cursor=${first.nextCursor}`);
    return [...first.items, ...items].map((item) => item[key]);
  }

  const ids = games.map(({ id }) => id).sort();
  expect((await bothPages('/admin/disputes', 'id')).slice(-22)).toEqual(ids);
  for (const id of ids)
    await nadia.post(`/admin/matches/${id}/resolve`, { outcome: 'refund', note });
  expect((await bothPages('/admin/actions', 'matchId')).slice(0, 22)).toEqual(ids.reverse());
});
