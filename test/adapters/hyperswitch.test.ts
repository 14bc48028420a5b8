import { createHmac, randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@tamis/shared/constants/durations';
import { later } from '@tamis/shared/utils/time';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { serveSwitch } from '../../dev/standIns/money/serve';
import { SWITCH_KEYS } from '../../dev/standIns/money/switch';
import { createHyperswitch } from '../../server/adapters/hyperswitch';
import { connect } from '../../server/database/connection';
import { createDatabase } from '../support/database';
import { CARDS, IBANS, postForm } from '../support/money';
import { FAULTS } from '../support/switchFaults';

const holder = {
  name: 'Odile Verdier',
  line1: '1 rue Haute',
  postcode: '69003',
  city: 'Lyon',
  country: 'FR',
};
const visit = { locale: 'fr', returnUrl: 'http://127.0.0.1/back', lastsMs: 30 * MINUTE };
const events = [];
let now = new Date('2027-03-01T08:00:00Z');
let database, db, running, provider;

beforeAll(async () => {
  database = await createDatabase();
  db = connect(database.url, () => undefined);
  running = await serveSwitch({ db, clock: { now: () => now }, webhookUrl: '' });
  running.emit = async (event) => void events.push(event);
  provider = createHyperswitch({ url: running.url, ...SWITCH_KEYS });
});
afterEach(() => (running.intercept = undefined));
afterAll(async () => {
  await running.stop();
  await db.pool.end();
  await database.drop();
});

const order = (rest) => ({
  id: randomUUID(),
  matchId: 'match',
  payerId: randomUUID(),
  amountCents: 1000,
  cardId: null,
  visit,
  ...rest,
});

async function heldOn(card = CARDS.holds) {
  const first = order();
  await postForm((await provider.placeHold(first)).url, { card });
  return { ...first, ...(await provider.readHold(first.id)) };
}

async function payoutTo(iban) {
  const payeeId = randomUUID();
  return order({
    payeeId,
    holder,
    accountId: await provider.saveBankAccount(payeeId, iban, holder),
  });
}

test('a first hold goes through the card page, saves the card, and is counted on for four days', async () => {
  expect(await heldOn()).toMatchObject({
    status: 'held',
    card: { brand: 'Visa', last4: '4242' },
    expiresAt: later(now, 4 * DAY),
  });
  expect(await heldOn(CARDS.refused)).toMatchObject({ status: 'refused' });
});

test('the processor’s own expiry wins, and a hold may come without a card', async () => {
  const expiresAt = later(now, 2 * DAY);
  running.intercept = (_, response) =>
    response.json({
      status: 'requires_capture',
      created: now,
      capture_before: expiresAt,
      payment_method_id: null,
    });
  expect(await provider.readHold('any')).toEqual({ status: 'held', card: null, expiresAt });
});

test('a saved card meets the bank’s check only while the payer is present', async () => {
  const { id, payerId, url } = await heldOn(CARDS.bankCheck);
  await postForm(url, { answer: 'approve' });
  const cardId = (await provider.readHold(id)).card.id;

  expect((await provider.placeHold(order({ payerId, cardId }))).url).toContain('/bank/');
  expect(await provider.placeHold(order({ payerId, cardId, visit: undefined }))).toMatchObject({
    status: 'held',
  });
});

test('a forgotten card refuses a renewal, and sends a payer to the card page', async () => {
  const { payerId, card } = await heldOn();
  await provider.deletePaymentMethod(card.id);
  await provider.deletePaymentMethod(card.id);
  expect(await provider.placeHold(order({ payerId, cardId: card.id, visit: undefined }))).toEqual({
    status: 'rejected',
  });
  expect((await provider.placeHold(order({ payerId, cardId: card.id }))).url).toContain('/card/');
});

test.each([
  ['is repeated', undefined],
  ['loses its reply', FAULTS.lostReply(/^POST \/(payments|refunds|payouts)/)],
])('an order that %s is carried out once, and gives its outcome', async (_, fault) => {
  const { id, payerId, card } = await heldOn();
  const renewal = order({ payerId, cardId: card.id, visit: undefined });
  const refund = order({ holdId: id });
  const payout = await payoutTo(IBANS.pays);
  const twice = async (call) =>
    [await call(), await call()].map((state) => state.status ?? state).join();
  running.intercept = fault;
  events.length = 0;

  expect(await twice(() => provider.placeHold(renewal))).toBe('held,held');
  expect(await twice(() => provider.release(renewal.id))).toBe('ended,ended');
  expect(await twice(() => provider.capture(id))).toBe('captured,captured');
  expect(await twice(() => provider.refund(refund))).toBe('succeeded,succeeded');
  expect(await twice(() => provider.payOut(payout))).toBe('succeeded,succeeded');
  expect(events.map((event) => event.event_type)).toEqual([
    'payment_authorized',
    'payment_cancelled',
    'payment_succeeded',
    'refund_succeeded',
    'payout_success',
  ]);
});

test('a capture can be refused, or come after the hold has lapsed', async () => {
  expect(await provider.capture((await heldOn(CARDS.refusedCapture)).id)).toEqual({
    status: 'refused',
  });
  const { id } = await heldOn();
  now = later(now, 7 * DAY);
  expect(await provider.capture(id)).toEqual({ status: 'ended' });
});

test.each([
  ['slow', 'pending', 'succeeded'],
  ['refuses', 'failed', 'failed'],
  ['returns', 'succeeded', 'reversed'],
])('a payout to the bank that is %s is %s, and a day later %s', async (bank, first, last) => {
  const payout = await payoutTo(IBANS[bank]);
  expect(await provider.readPayout(payout.id)).toBeNull();
  expect(await provider.payOut(payout)).toBe(first);
  now = later(now, DAY);
  expect(await provider.readPayout(payout.id)).toBe(last);
});

const failing = (status, code) => (request, response, next) =>
  request.method === 'POST' ? response.status(status).json({ error: { code } }) : next();

test.each([
  ['is down', FAULTS.down(), /502/],
  ['is busy', failing(422, 'HE_00'), /422/],
  ['turns our key down', failing(401, 'IR_01'), /401/],
  ['knows the id but cannot show it yet', failing(400, 'HE_01'), /HE_01/],
  ['is hidden by a proxy’s 404', (_, response) => response.sendStatus(404), /404/],
])('a switch that %s leaves the outcome unknown, never failed', async (_, fault, message) => {
  const payout = await payoutTo(IBANS.pays);
  running.intercept = fault;
  await expect(provider.payOut(payout)).rejects.toThrow(message);
});

test('a switch that hangs is given up on', async () => {
  running.intercept = () => undefined;
  const hasty = createHyperswitch({ url: running.url, ...SWITCH_KEYS, timeoutMs: 20 });
  await expect(hasty.capture('any')).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('the stand-in refuses an unknown field and a repeated id, as the real switch does', async () => {
  const post = async (body) => {
    const headers = { 'api-key': SWITCH_KEYS.apiKey, 'content-type': 'application/json' };
    const answer = await fetch(`${running.url}/customers`, {
      method: 'POST',
      headers,
      body: JSON.stringify(body),
    });
    return (await answer.json()).error?.code;
  };
  expect(await post({ customer_id: 'c', colour: 'green' })).toBe('IR_06');
  expect([await post({ customer_id: 'c' }), await post({ customer_id: 'c' })]).toEqual([
    undefined,
    'IR_12',
  ]);
});

test('a webhook counts only under the switch’s signature', () => {
  const body = Buffer.from(
    JSON.stringify({ content: { object: { refund_id: 'r', payment_id: 'p' } } }),
  );
  const signedBy = (key) => () => createHmac('sha512', key).update(body).digest('hex');
  expect(provider.readWebhook(body, signedBy(SWITCH_KEYS.webhookSecret))).toEqual([
    { subject: 'transfer', id: 'r' },
  ]);
  expect(provider.readWebhook(body, signedBy('another key'))).toBeNull();
  expect(provider.readWebhook(body, () => undefined)).toBeNull();
});
