/** Deleting an account deletes every payment method that the provider stores for it. */
import sql from 'sql-template-tag';
import { afterEach, expect, test } from 'vitest';
import { listRecords } from '../../../dev/standIns/money/records';
import { fileWorld } from '../../support/fileWorld';
import { challenge, pair } from '../../support/matches';
import { CARDS, postForm } from '../../support/money';
import { FAULTS } from '../../support/switchFaults';

const world = fileWorld();

const injectFault = (fault) => void (world.standIns.money.switch.intercept = fault);
afterEach(() => injectFault(undefined));

const listProviderMethods = (player) => listRecords(world.db, 'method', player.id);

async function openCardPage() {
  const { challenger, slicer } = await pair(world);
  const match = await challenge(world, challenger, slicer);
  const { url } = await challenger.post(`/matches/${match.id}/authorize`);
  return { challenger, matchId: match.id, url };
}

/** The card page stays usable for as long as the server cannot cancel its payment. */
const failCancellations = () => injectFault(FAULTS.down(/cancel$/));

async function retryCancellations() {
  injectFault(undefined);
  await world.advance({ minutes: 5 });
}

test('a card entered on an abandoned card page is deleted with the account', async () => {
  const { challenger, matchId, url } = await openCardPage();
  failCancellations();
  await challenger.post(`/matches/${matchId}/cancel`);
  await postForm(url, { card: CARDS.holds });
  await retryCancellations();
  expect(await listProviderMethods(challenger)).toHaveLength(1);

  await challenger.delete('/me');
  await world.advance();

  expect(await listProviderMethods(challenger)).toEqual([]);
});

test('a card entered after the account was deleted is deleted too', async () => {
  const { challenger, url } = await openCardPage();
  failCancellations();
  await challenger.delete('/me');
  await world.advance();

  await postForm(url, { card: CARDS.holds });
  await retryCancellations();

  const [payment] = await listRecords(world.db, 'payment', challenger.id);
  expect(payment.details.card).toBeDefined();
  expect(await listProviderMethods(challenger)).toEqual([]);
});

test('deleting a player whom the provider does not know leaves no failed job', async () => {
  const player = await world.player();

  await player.delete('/me');
  await world.advance();

  expect(await world.db.many(sql`select * from queued_jobs`)).toEqual([]);
});
