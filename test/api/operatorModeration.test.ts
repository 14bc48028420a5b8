import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';
import { writePhoto } from '../../server/database/queries/photos';
import { createClient } from '../support/client';
import { fileWorld } from '../support/fileWorld';
import { matchIn, pair } from '../support/matches';
import { setUpPayouts, switchBooks } from '../support/money';
import { pushInbox } from '../support/pushes';
import { openSocket } from '../support/socket';

const world = fileWorld();
const note = 'Alice is credible.';
const refusal = (status, code) => ({ status, body: { code } });
let operator;

beforeAll(async () => void (operator = await world.operator()));

async function mailOf({ email }) {
  await world.advance();
  return world.nobody.get(`/dev/mail?to=${email}`);
}

const fileOf = (player) => operator.get(`/admin/players/${player.id}`);
const close = ({ id }, body) => operator.try.post(`/admin/reports/${id}/close`, { note, ...body });

/** Sends an action five times at once, and gives the one answer that changed something. */
async function actOnce(path, body) {
  const answers = await Promise.all(
    [1, 2, 3, 4, 5].map(() => operator.post(path, { note, ...body })),
  );
  const acted = answers.filter(({ changed }) => changed);
  expect(acted).toHaveLength(1);
  return acted[0];
}

describe('reports', () => {
  async function heldFee() {
    const players = await pair(world);
    await setUpPayouts(players.slicer);
    const { id } = await matchIn(world, 'accepted', players, { startAt: world.in({ hours: 5 }) });
    await players.challenger.post(`/matches/${id}/cancel-and-report`, {
      reason: 'unsafe',
      expectedFeeCents: 1000,
    });
    await world.advance();
    return { ...players, id, report: (await fileOf(players.slicer)).reports[0] };
  }

  test('the queue puts the urgent first, then the oldest, across pages', async () => {
    const target = await world.player();
    const notes = Array.from({ length: 22 }, (_, n) => `No. ${n}`);
    for (const [n, text] of notes.entries()) {
      const reason = n === 21 ? 'unsafe' : 'false_level';
      await (await world.player()).post(`/players/${target.id}/report`, { reason, note: text });
    }
    const first = await operator.get('/admin/reports');
    await close(first.items.at(-1), { verdict: 'dismissed' });
    const second = await operator.get(`/admin/reports?cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items].map((report) => report.note)).toEqual([
      notes[21],
      ...notes.slice(0, 21),
    ]);
  });

  test('one shows the pair’s chat, and closing it tells the reporter alone', async () => {
    const { challenger: alice, slicer: bruno } = await pair(world, { locale: 'fr' });
    const { matchId } = await bruno.post(`/players/${alice.id}/chat`);
    const socket = await openSocket(world, bruno);
    await socket.say(matchId, 'Where do you live?');
    await socket.close();
    await alice.post(`/players/${bruno.id}/report`, { reason: 'harassment', block: true });

    const [{ id }] = (await fileOf(bruno)).reports;
    expect(await operator.get(`/admin/reports/${id}`)).toMatchObject({
      urgent: true,
      reporter: { reportsFiled: 1 },
      reported: { reportsReceived: 1, blockedBy: 1 },
      chat: [{ senderId: bruno.id, body: 'Where do you live?' }],
    });

    expect(await close({ id }, { verdict: 'upheld', outcome: 'pay' })).toMatchObject(
      refusal(400, 'no_payout_held'),
    );
    await actOnce(`/admin/reports/${id}/close`, { verdict: 'upheld' });
    expect(await close({ id }, { verdict: 'dismissed' })).toMatchObject(
      refusal(409, 'report_closed_otherwise'),
    );
    expect(await mailOf(alice)).toMatchObject([{ subject: 'Votre signalement a été examiné' }]);
    expect(await mailOf(bruno)).toEqual([]);
    expect(await fileOf(bruno)).toMatchObject({
      reportsUpheld: 1,
      actions: [{ action: 'close_report', note }],
    });
  });

  test.each([
    ['dismissed', 'pay', { payouts: [{ amountCents: 850 }], refunds: [] }, 'fee stands'],
    ['upheld', 'refund', { payouts: [], refunds: [{ amountCents: 1000 }] }, 'fee is refunded'],
  ])('a held fee, %s with %s, moves once', async (verdict, outcome, books, words) => {
    const { challenger, id, report } = await heldFee();
    expect(await close(report, { verdict })).toMatchObject(refusal(400, 'outcome_required'));
    await actOnce(`/admin/reports/${report.id}/close`, { verdict, outcome });
    expect(await mailOf(challenger)).toMatchObject([{ text: expect.stringContaining(words) }]);
    expect(await switchBooks(world, id)).toMatchObject(books);
  });

  test('neither a retry nor a ruling pays out a held fee that was refunded', async () => {
    const { id, report } = await heldFee();
    await operator.post(`/admin/matches/${id}/retry`, { note });
    await world.advance();
    await operator.post(`/admin/matches/${id}/refund`, { note });
    expect(await close(report, { verdict: 'dismissed', outcome: 'pay' })).toMatchObject(
      refusal(409, 'fee_already_refunded'),
    );
    expect(await close(report, { verdict: 'upheld', outcome: 'refund' })).toMatchObject({
      body: { changed: true },
    });
    await world.advance();
    expect(await switchBooks(world, id)).toMatchObject({
      payouts: [],
      refunds: [{ amountCents: 1000 }],
    });
  });

  test('one outlives its author’s account, and loses its words once closed', async () => {
    const { challenger: alice, slicer: bruno } = await pair(world);
    await alice.post(`/players/${bruno.id}/report`, { reason: 'unsafe', note: 'He followed me.' });
    await alice.delete('/me');
    const [report] = (await fileOf(bruno)).reports;
    expect(report).toMatchObject({ note: 'He followed me.', reporter: { displayName: null } });
    expect(await close(report, { verdict: 'upheld' })).toMatchObject({ body: { note: '' } });
  });
});

describe('sanctions', () => {
  test('a suspension cuts a player off and frees their partners, until it is lifted', async () => {
    const players = await pair(world);
    const { challenger: alice, slicer: bruno } = players;
    const matches = [
      await matchIn(world, 'proposed', players),
      await matchIn(world, 'accepted', players, { startAt: world.in({ hours: 5 }) }),
    ];
    const socket = await openSocket(world, bruno);
    const [toAlice, toBruno] = [await pushInbox(world, alice), await pushInbox(world, bruno)];

    await actOnce(`/admin/players/${bruno.id}/suspend`);
    await socket.closed;
    expect(await bruno.try.get('/matches')).toMatchObject(refusal(403, 'account_suspended'));
    expect(await alice.try.get(`/players/${bruno.id}`)).toMatchObject({ status: 404 });
    expect(await toBruno()).toContainEqual(
      expect.objectContaining({ title: 'Your account is suspended' }),
    );
    expect(await toAlice()).toMatchObject([{ data: { matchId: matches[1].id } }]);
    for (const { id } of matches)
      expect(await alice.get(`/matches/${id}`)).toMatchObject({
        state: 'cancelled',
        funding: 'released',
      });

    expect(await actOnce(`/admin/players/${bruno.id}/reinstate`)).toMatchObject({
      suspendedAt: null,
    });
    expect(await alice.get(`/players/${bruno.id}`)).toMatchObject({ id: bruno.id });
    const mail = await mailOf(bruno);
    expect(mail.map(({ subject }) => subject)).toEqual([
      'Your account is open again',
      'Your account is suspended',
    ]);
    expect(JSON.stringify(mail)).not.toContain('Alice');
    expect((await fileOf(bruno)).actions).toMatchObject([
      { action: 'reinstate' },
      { action: 'suspend' },
    ]);
  });

  test('a photo is removed and a level corrected', async () => {
    const player = await world.player();
    await writePhoto(world.db, player.id, Buffer.from('a portrait'));
    const { photoUrl } = await player.get('/me');
    const path = `/admin/players/${player.id}`;

    expect(await world.nobody.try.get(photoUrl)).toMatchObject({ status: 200 });
    await actOnce(`${path}/remove-photo`);
    expect(await world.nobody.try.get(photoUrl)).toMatchObject({ status: 404 });
    expect(await mailOf(player)).toMatchObject([{ subject: 'Your photo was removed' }]);
    await actOnce(`${path}/level`, { sport: 'tennis', ladderIndex: 6 });
    expect(await player.get('/me')).toMatchObject({ photoUrl: null, levels: [{ label: '30/1' }] });
    expect((await mailOf(player))[0].text).toContain('Your tennis level is now 30/1.');

    const correct = (body) => operator.try.post(`${path}/level`, { note, ...body });
    expect(await correct({ sport: 'tennis', ladderIndex: 99 })).toMatchObject({ status: 400 });
    expect(await correct({ sport: 'padel', ladderIndex: 1 })).toMatchObject({ status: 409 });
    expect(
      await operator.try.post(`/admin/players/${randomUUID()}/suspend`, { note }),
    ).toMatchObject({ status: 404 });
  });
});

test('an account is deleted for its owner, unless a match is under way', async () => {
  const players = await pair(world);
  const { challenger: alice } = players;
  const { id } = await matchIn(world, 'accepted', players);
  const path = `/admin/players/${alice.id}/delete`;
  expect(await operator.try.post(path, { note })).toMatchObject(refusal(409, 'deletion_blocked'));

  await alice.post(`/matches/${id}/cancel`);
  expect(await actOnce(path)).toMatchObject({
    displayName: null,
    email: null,
    deletedAt: world.in({}),
  });
  expect(await alice.try.get('/me')).toMatchObject({ status: 401 });
  expect((await fileOf(alice)).actions).toMatchObject([{ action: 'delete_account', note }]);
  expect(await operator.try.post(`/admin/players/${randomUUID()}/delete`, { note })).toMatchObject({
    status: 404,
  });
});

test('a player is found by their address, however it is typed', async () => {
  const player = await world.player({ email: 'lea+tamis@example.com' });
  await world.db.pool.query(`update users set phone = '+33612345678' where id = $1`, [player.id]);
  for (const contact of [
    'Lea%2BTamis@Example.COM%20',
    'lea+tamis@example.com',
    '+33 6 12 34 56 78',
    '06 12 34 56 78',
  ])
    expect((await operator.get(`/admin/players?contact=${contact}`)).items).toMatchObject([
      { id: player.id },
    ]);
  expect((await operator.get('/admin/players?contact=nobody')).items).toEqual([]);
});

test('the command gives a token, lists its holder and takes it back', async () => {
  const run = (...words) =>
    promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'server/commands/operator.ts', ...words],
      {
        env: { ...process.env, DATABASE_URL: world.databaseUrl },
      },
    ).catch((failure) => failure);

  const token = (await run('add', 'Zoé', 'Martin')).stdout.trim();
  const zoe = createClient(world.url, { token });
  expect(await zoe.try.get('/admin/disputes')).toMatchObject({ status: 200 });
  expect(await run('add', 'zoé martin')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('already an operator'),
  });

  await run('revoke', 'Zoé Martin');
  expect(await zoe.try.get('/admin/disputes')).toMatchObject({ status: 401 });
  expect((await run('list')).stdout).toMatch(/Zoé Martin\tadded \S+\trevoked/);
});
