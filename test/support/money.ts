/**
 * Pays and sets up payouts as a player's browser would, and reads the stand-in switch's records.
 */
import assert from 'node:assert/strict';
import { TEST_CARDS, TEST_IBANS } from '../../dev/standIns/money/testCards';

const numbers = (list) =>
  Object.fromEntries(Object.entries(list).map(([name, { number }]) => [name, number]));

export const CARDS = numbers(TEST_CARDS);
export const IBANS = numbers(TEST_IBANS);
export const BANK_DETAILS = {
  holder: 'Odile Verdier',
  iban: IBANS.pays,
  line1: '12 rue des Volontaires',
  postcode: '92130',
  city: 'Issy-les-Moulineaux',
  country: 'FR',
};

export const postForm = (url, fields) =>
  fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });

/** With no `card`, pays with the saved one, or else with one that holds. Approves a bank's check. */
export async function pay(player, matchId, card) {
  const path = `/matches/${matchId}/authorize`;
  let answer = await player.post(path, card && { card: 'new' });
  for (let calls = 0; answer.status !== 'authorized' && calls < 4; calls++) {
    if (answer.url) await postForm(answer.url, { card: card ?? CARDS.holds });
    answer = await player.post(path);
  }
  assert.deepEqual(answer, { status: 'authorized' });
}

export async function setUpPayouts(player, iban = IBANS.pays) {
  const { url } = await player.post('/wallet/payout-link');
  assert.equal((await postForm(url, { ...BANK_DETAILS, iban })).status, 200);
}

/** `{payments, payouts, refunds}` of one match, oldest first. */
export async function switchBooks(world, matchId) {
  const books = Object.entries(await world.nobody.get('/dev/payments'));
  return Object.fromEntries(
    books.map(([name, rows]) => [name, rows.filter((row) => row.matchId === matchId)]),
  );
}

/** The statuses in those books. */
export async function switchStatuses(world, matchId) {
  await world.advance();
  const books = Object.entries(await switchBooks(world, matchId));
  return Object.fromEntries(books.map(([name, rows]) => [name, rows.map((row) => row.status)]));
}

/** A Wallet's first page, each line such as `payout 850 pending awaiting_account`. */
export async function walletLines(player) {
  const { items } = await player.get('/wallet/transactions');
  return items.map(
    ({ type, amountCents, status, stage }) => `${type} ${amountCents} ${status} ${stage}`,
  );
}
