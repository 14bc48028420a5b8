import sql from 'sql-template-tag';
import { afterEach, describe, expect, test } from 'vitest';
import { listRecords } from '../../../dev/standIns/money/records';
import { SWITCH_KEYS } from '../../../dev/standIns/money/switch';
import { deletePaymentMethod } from '../../../server/services/money/methodDeletion';
import { fileWorld } from '../../support/fileWorld';
import { challenge, matchIn, pair } from '../../support/matches';
import { BANK_DETAILS, IBANS, postForm, setUpPayouts, switchStatuses } from '../../support/money';
import { FAULTS } from '../../support/switchFaults';

const world = fileWorld();

const injectFault = (fault) => void (world.standIns.money.switch.intercept = fault);
afterEach(() => injectFault(undefined));

const listProviderMethods = (player) => listRecords(world.db, 'method', player.id);

/** A draft whose hold on the saved card is unresolved, because `fault` hit the request. */
async function createDraftWithPendingHold(fault) {
  const players = await pair(world);
  await matchIn(world, 'declined', players);
  const { id } = await challenge(world, players.challenger, players.slicer);
  injectFault(fault);
  expect(await players.challenger.post(`/matches/${id}/authorize`)).toEqual({ status: 'pending' });
  return { ...players, id };
}

test('a delayed payout request pays nothing more after its rejected copy was retried', async () => {
  const players = await pair(world);
  const { id } = await matchIn(world, 'completed', players, { startAt: world.in({ hours: 3 }) });
  const rejectedBodies = [];
  injectFault(async (request, response, next) => {
    if (request.path !== '/payouts/create') return next();
    rejectedBodies.push(Buffer.concat(await request.toArray()));
    response.status(400).json({ error: { code: 'IR_39' } });
  });
  await setUpPayouts(players.slicer);
  await world.advance();

  injectFault(undefined);
  await (await world.operator()).post(`/admin/matches/${id}/retry`, { note: 'Retry' });
  await world.advance();
  expect(rejectedBodies).toHaveLength(1);
  await fetch(`${world.standIns.money.switch.url}/payouts/create`, {
    method: 'POST',
    headers: { 'api-key': SWITCH_KEYS.apiKey, 'content-type': 'application/json' },
    body: rejectedBodies[0],
  });

  expect((await switchStatuses(world, id)).payouts).toEqual(['success']);
  expect((await players.slicer.get('/wallet')).paidCents).toBe(850);
});

test('a change of state does not postpone the retry of an unresolved operation', async () => {
  const { challenger, id } = await createDraftWithPendingHold(FAULTS.down());
  const readDueAt = () => world.db.one(sql`select due_at from payments where match_id = ${id}`);
  await world.advance({ minutes: 10 });
  const dueBefore = await readDueAt();

  await challenger.post(`/matches/${id}/cancel`);

  expect(await readDueAt()).toEqual(dueBefore);
});

test('a hold that is retried after the cancellation never reaches the card', async () => {
  const { challenger, id } = await createDraftWithPendingHold(FAULTS.down());
  await challenger.post(`/matches/${id}/cancel`);

  injectFault(undefined);
  await world.advance({ hours: 1 });

  const payment = (await listRecords(world.db, 'payment', challenger.id)).at(-1);
  expect(payment).toMatchObject({ status: 'cancelled', details: { metadata: { match_id: id } } });
  expect(payment.details.card).toBeUndefined();
});

describe('payment methods', () => {
  test('a card removed while its hold is unresolved is not saved again', async () => {
    const { challenger, id } = await createDraftWithPendingHold(FAULTS.lostReply(/ \/payments/));
    await challenger.delete('/me/card');

    injectFault(undefined);
    await world.advance({ minutes: 1 });

    expect((await challenger.get(`/matches/${id}`)).funding).toBe('held');
    expect((await challenger.get('/me/card')).card).toBeNull();
  });

  test('a delayed deletion job skips a bank account that was saved again', async () => {
    const player = await world.player();
    await setUpPayouts(player, IBANS.pays);
    const [method] = await listProviderMethods(player);

    await deletePaymentMethod(world.ctx, { id: method.id });

    expect(await listProviderMethods(player)).toEqual([method]);
  });

  test('a bank account submitted during account deletion is deleted at the provider', async () => {
    const player = await world.player();
    const { url } = await player.post('/wallet/payout-link');
    injectFault(async (request, _response, next) => {
      if (request.path === '/payment_methods') await player.delete('/me');
      next();
    });

    await postForm(url, BANK_DETAILS);
    await world.advance();

    expect(await listProviderMethods(player)).toEqual([]);
  });
});
