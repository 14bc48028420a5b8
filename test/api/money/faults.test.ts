import { DAY } from '@tamis/shared/constants/durations';
import { later } from '@tamis/shared/utils/time';
import sql from 'sql-template-tag';
import { afterEach, beforeAll, expect, test } from 'vitest';
import { startMoneyStandIns } from '../../../dev/standIns/money';
import { deliverWebhook } from '../../../dev/standIns/money/webhooks';
import { withLockedMatch } from '../../../server/services/matches/locking';
import { resolveDispute } from '../../../server/services/matches/rulings';
import { authorize } from '../../../server/services/money/authorize';
import { fileWorld } from '../../support/fileWorld';
import { challenge, matchIn, pair } from '../../support/matches';
import {
  BANK_DETAILS,
  CARDS,
  postForm,
  setUpPayouts,
  switchStatuses,
  walletLines,
} from '../../support/money';
import { pushInbox } from '../../support/pushes';
import { FAULTS } from '../../support/switchFaults';

const world = fileWorld();
const PAID_ONCE = { payments: ['succeeded'], payouts: ['success'], refunds: [] };

/** No webhook arrives in this file, unless a test delivers it. */
const unsent = [];
beforeAll(() => {
  world.standIns.money.switch.emit = async (event) => void unsent.push(event);
});

const strike = (fault) => void (world.standIns.money.switch.intercept = fault);
afterEach(() => strike(undefined));

async function deliver(events) {
  for (const event of events)
    expect(await deliverWebhook(`${world.url}/payments/webhook`, event)).toBe(true);
  await world.advance();
}

async function soonIn(state) {
  const players = await pair(world);
  await setUpPayouts(players.slicer);
  return {
    ...players,
    ...(await matchIn(world, state, players, { startAt: world.in({ hours: 3 }) })),
  };
}

async function confirm({ id, challenger, slicer }) {
  for (const player of [challenger, slicer])
    await player.post(`/matches/${id}/result`, { result: 'played' });
  await world.advance();
}

test('a webhook that comes a minute after the card page, twice, leaves one match and one push', async () => {
  const { challenger, slicer } = await pair(world);
  const pushes = await pushInbox(world, slicer);
  await matchIn(world, 'proposed', { challenger, slicer });
  await world.advance({ minutes: 1 });
  await deliver([...unsent, ...unsent]);
  expect((await slicer.get('/matches')).items).toHaveLength(1);
  expect(await pushes()).toHaveLength(1);
});

test('a challenge is sent even if neither the player nor the webhook comes back from the card page', async () => {
  const { challenger, slicer } = await pair(world);
  const { id } = await challenge(world, challenger, slicer);
  await postForm((await challenger.post(`/matches/${id}/authorize`)).url, { card: CARDS.holds });
  await world.advance({ minutes: 1 });
  expect((await slicer.get(`/matches/${id}`)).state).toBe('proposed');
});

test('a hold that the bank grants after the Slicer has withdrawn is released', async () => {
  const { challenger, slicer } = await pair(world);
  const { id } = await challenge(world, slicer, challenger);
  await postForm((await challenger.post(`/matches/${id}/authorize`)).url, {
    card: CARDS.bankCheck,
  });
  const check = await challenger.post(`/matches/${id}/authorize`);

  strike(FAULTS.down());
  await slicer.post(`/matches/${id}/cancel`);
  await postForm(check.url, { answer: 'approve' });
  expect((await switchStatuses(world, id)).payments).toEqual(['requires_capture']);

  strike(undefined);
  await world.advance({ minutes: 1 });
  expect((await switchStatuses(world, id)).payments).toEqual(['cancelled']);
  expect((await challenger.get(`/matches/${id}`)).state).toBe('cancelled');
});

test('lost replies, and then every webhook in reverse, move the money once', async () => {
  const match = await soonIn('awaiting_result');
  strike(FAULTS.lostReply());
  await confirm(match);
  expect(await walletLines(match.challenger)).toEqual(['charge 1000 pending charging']);

  strike(FAULTS.lostReply(/payouts/));
  await world.advance({ minutes: 5 });
  expect(await match.slicer.get('/wallet')).toMatchObject({ pendingCents: 850, paidCents: 0 });

  strike(undefined);
  await world.advance({ minutes: 10 });
  await deliver(unsent.splice(0).reverse());
  expect(await switchStatuses(world, match.id)).toEqual(PAID_ONCE);
  expect(await match.slicer.get('/wallet')).toMatchObject({ pendingCents: 0, paidCents: 850 });
});

test('a refund asked for while the capture’s outcome is unknown follows it, and nothing is paid out', async () => {
  const match = await soonIn('awaiting_result');
  const operator = await world.operator();
  strike(FAULTS.lostReply());
  await confirm(match);
  await operator.post(`/admin/matches/${match.id}/refund`, { note: 'Asked by both' });
  await world.advance({ hours: 2 });
  expect((await operator.get('/admin/money')).items).toMatchObject([
    { matchId: match.id, reason: 'stalled' },
  ]);

  strike(undefined);
  await world.advance({ hours: 1 });
  expect(await switchStatuses(world, match.id)).toEqual({
    payments: ['succeeded'],
    payouts: [],
    refunds: ['succeeded'],
  });
  expect((await operator.get('/admin/money')).items).toEqual([]);
});

test('the sweep finishes an operation whose job died with its process', async () => {
  const { id } = await soonIn('disputed');
  await withLockedMatch(world.ctx, id, null, async (tx, match) => {
    await resolveDispute(world.ctx, tx, match, 'pay');
    await tx.run(
      sql`select queue_payments.complete_jobs(array(select id from queue_payments.jobs))`,
    );
  });
  expect((await switchStatuses(world, id)).payments).toEqual(['requires_capture']);
  await world.advance({ minutes: 1 });
  expect(await switchStatuses(world, id)).toEqual(PAID_ONCE);
});

test('a hold that lapsed while the server was down is replaced and captured', async () => {
  const { id, slicer } = await soonIn('accepted');
  await world.clock.moveTo(later(world.clock.now(), 9 * DAY));
  expect((await switchStatuses(world, id)).payments).toEqual(['expired', 'succeeded']);
  expect((await slicer.get('/wallet')).paidCents).toBe(850);
});

test('with the switch down, authorizing is pending and the bank form keeps what was typed', async () => {
  const { challenger, slicer } = await pair(world);
  const { id } = await challenge(world, challenger, slicer);
  const { url } = await slicer.post('/wallet/payout-link');
  strike(FAULTS.down());
  expect(await challenger.post(`/matches/${id}/authorize`)).toEqual({ status: 'pending' });
  expect(await (await postForm(url, BANK_DETAILS)).text()).toMatch(
    /is not answering[^]*Odile Verdier/,
  );

  strike(undefined);
  expect((await challenger.post(`/matches/${id}/authorize`)).status).toBe('requires_action');
  expect((await postForm(url, BANK_DETAILS)).status).toBe(200);
});

test('a webhook without the signature is refused', async () => {
  expect((await world.nobody.try.post('/payments/webhook', { content: {} })).status).toBe(403);
});

test.each([sql`update ledger set amount_cents = 1`, sql`delete from ledger`, sql`truncate ledger`])(
  'the database refuses "$text"',
  async (statement) => {
    await expect(world.db.run(statement)).rejects.toThrow('append-only');
  },
);

test('a card page outlives the switch process that gave its link', async () => {
  const { challenger, slicer } = await pair(world);
  const { id } = await challenge(world, challenger, slicer);
  const earlier = await startMoneyStandIns(world.ctx);
  const { url } = await authorize({ ...world.ctx, ports: earlier.ports }, challenger.id, id);
  await earlier.stop();

  await postForm(url, { card: CARDS.holds });
  expect(await challenger.post(`/matches/${id}/authorize`)).toEqual({ status: 'authorized' });
});
