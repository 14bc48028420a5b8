import { afterEach, describe, expect, test } from 'vitest';
import { recordPurchase } from '../../server/services/subscription/recordPurchase';
import { fileWorld } from '../support/fileWorld';
import { matchIn, pair } from '../support/matches';
import { pushInbox } from '../support/pushes';
import { steerSale, subscribe, testReceipt } from '../support/subscription';

const world = fileWorld();
const local = () => world.standIns.stores;
const sell = ({ platform, receipt }, terms) => local().sales.sell(platform, receipt, terms);
const tryVerify = (player, bought) => player.try.post('/subscription/verify', bought);
const refusal = (status, code) => ({ status, body: { code } });
const isSubscriber = async (player) => (await player.get('/me')).subscriber;
const advanceTo = (instant, ms = 0) =>
  world.advance({ ms: new Date(instant) - world.clock.now() + ms });

afterEach(async () => {
  local().disturb();
  // Or each later move of the clock would check them all, day by day.
  await world.db.pool.query('delete from purchases');
});

describe.each(['ios', 'android'])('on %s', (platform) => {
  test('a purchase lasts one period, however often its receipt is sent', async () => {
    const player = await world.player();
    expect(await player.get('/subscription')).toMatchObject({ status: 'none', plan: null });
    const bought = testReceipt(platform);
    const subscription = await subscribe(player, bought);
    expect(subscription).toMatchObject({ status: 'active', plan: 'month', platform });

    await advanceTo(subscription.expiresAt, -1);
    expect(await subscribe(player, bought)).toEqual(subscription);
    expect(await isSubscriber(player)).toBe(true);
    await world.advance({ ms: 1 });
    expect(await isSubscriber(player)).toBe(false);
    expect(await subscribe(player, bought)).toEqual({ ...subscription, status: 'expired' });
  });

  test('one receipt goes to one account, also when ten ask at once', async () => {
    const players = await Promise.all(Array.from({ length: 10 }, () => world.player()));
    const bought = testReceipt(platform, 'half');
    const answers = await Promise.all(players.map((player) => tryVerify(player, bought)));
    expect(answers.filter(({ body }) => body.code === 'receipt_taken')).toHaveLength(9);
    expect(await Promise.all(players.map(isSubscriber))).toEqual(
      answers.map(({ status }) => status === 200),
    );
  });

  test('a purchase made for one account cannot be claimed first by another', async () => {
    const [buyer, other] = [await world.player(), await world.player()];
    const bought = testReceipt(platform);
    await sell(bought, { accountId: buyer.id.toUpperCase() });
    expect(await tryVerify(other, bought)).toMatchObject(refusal(409, 'receipt_taken'));
    expect([await isSubscriber(buyer), await isSubscriber(other)]).toEqual([true, false]);
  });

  test('a renewal is followed with the app closed, and outlasts an outage of the store', async () => {
    const player = await world.player();
    const bought = testReceipt(platform);
    await sell(bought, { course: 'renews', expiresAt: world.in({ days: 1 }) });
    const first = await subscribe(player, bought);

    await advanceTo(first.expiresAt, -1);
    local().disturb({ answer: 503 });
    await world.advance({ hours: 5 });
    expect(await isSubscriber(player)).toBe(true);
    local().disturb();
    await world.advance({ days: 2 });
    const renewed = await player.get('/subscription');
    expect(renewed).toMatchObject({ status: 'active', renews: true });
    expect(renewed.expiresAt > world.in({ days: 25 })).toBe(true);
  });

  test('a failed renewal gives grace and one push, then a lapse, and a mended card brings it back', async () => {
    const player = await world.player({ levels: { squash: 'NC' }, slots: [] });
    const pushes = await pushInbox(world, player);
    const bought = testReceipt(platform);
    const sale = await sell(bought, { course: 'renewal_fails', expiresAt: world.in({ days: 1 }) });
    await subscribe(player, bought);

    await advanceTo(sale.graceEndsAt, -1);
    expect(await player.get('/subscription')).toMatchObject({
      status: 'grace',
      expiresAt: sale.graceEndsAt.toISOString(),
    });
    expect(await isSubscriber(player)).toBe(true);
    expect(await pushes()).toMatchObject([{ title: 'Your subscription did not renew' }]);
    await world.advance({ ms: 1 });
    expect(await player.get('/subscription')).toMatchObject({ status: 'expired' });

    await steerSale(world, bought, 'renews');
    await world.advance({ days: 1 });
    expect(await player.get('/subscription')).toMatchObject({ status: 'active' });
  });

  test('a refund ends it: at once by Apple’s notification, within a day at Google', async () => {
    const player = await world.player();
    const bought = testReceipt(platform, 'quarter');
    await subscribe(player, bought);
    await steerSale(world, bought, 'refunded');
    if (platform === 'android') await world.advance({ days: 1 });
    expect(await isSubscriber(player)).toBe(false);
    expect(await subscribe(player, bought)).toMatchObject({ status: 'expired' });
  });

  test('an unknown receipt and a store that is down are told apart', async () => {
    const player = await world.player();
    for (const receipt of ['nonsense', 'test:year:1', 'a.b.c'])
      expect(await tryVerify(player, { platform, receipt })).toMatchObject(
        refusal(400, 'receipt_invalid'),
      );
    local().disturb({ answer: 500 });
    expect(await tryVerify(player, testReceipt(platform))).toMatchObject(
      refusal(503, 'store_unreachable'),
    );
    expect(await isSubscriber(player)).toBe(false);
  });
});

test('Apple’s notifications deliver a purchase, and a late or repeated one changes nothing', async () => {
  const player = await world.player();
  const bought = testReceipt('ios');
  const subscribed = await local().apple.notificationFor(
    await sell(bought, { accountId: player.id }),
    'SUBSCRIBED',
  );
  await world.nobody.post('/webhooks/app-store', subscribed);
  expect(await isSubscriber(player)).toBe(true);

  await steerSale(world, bought, 'refunded');
  await world.nobody.post('/webhooks/app-store', subscribed);
  expect(await isSubscriber(player)).toBe(false);
  expect(
    await world.nobody.try.post('/webhooks/app-store', { signedPayload: 'a.b.c' }),
  ).toMatchObject(refusal(400, 'store_notification_invalid'));
});

test('a player may send 30 receipts an hour', async () => {
  const player = await world.player();
  const guess = () => tryVerify(player, { platform: 'android', receipt: 'guess' });
  const answers = await Promise.all(Array.from({ length: 32 }, guess));
  expect(answers.filter(({ body }) => body.code === 'too_many_receipts')).toHaveLength(2);
  await world.advance({ hours: 1 });
  expect(await subscribe(player)).toMatchObject({ status: 'active' });
});

test('a slow answer from before a refund does not undo it', async () => {
  const player = await world.player();
  const bought = testReceipt('ios');
  await subscribe(player, bought);
  const purchase = await world.ctx.ports.stores.ios.readReceipt(bought.receipt);
  const readAt = world.clock.now();
  await world.advance({ ms: 500 });
  await steerSale(world, bought, 'refunded');
  await recordPurchase(world.ctx, { platform: 'ios', purchase, readAt });
  expect(await isSubscriber(player)).toBe(false);
});

test('a Google purchase is acknowledged, also when the first try fails', async () => {
  const bought = testReceipt('android');
  const { id } = await sell(bought);
  local().disturb({ answer: 503, path: /acknowledge/ });
  expect(await subscribe(await world.player(), bought)).toMatchObject({ status: 'active' });
  local().disturb();
  expect(await local().sales.find('android', id)).toMatchObject({ acknowledged: false });
  await world.advance({ minutes: 10 });
  expect(await local().sales.find('android', id)).toMatchObject({ acknowledged: true });
});

test('an unpaid Google purchase gives nothing until it is paid', async () => {
  const player = await world.player();
  const bought = testReceipt('android');
  await sell(bought, { course: 'unpaid' });
  expect(await tryVerify(player, bought)).toMatchObject(refusal(409, 'purchase_pending'));
  expect(await player.get('/subscription')).toMatchObject({ status: 'none' });
  await steerSale(world, bought, 'lapses');
  await world.advance({ hours: 1 });
  expect(await isSubscriber(player)).toBe(true);
});

test('a Google purchase retires the one that it replaces, for good', async () => {
  const [first, second] = [await world.player(), await world.player()];
  const [old, next] = [testReceipt('android', 'half'), testReceipt('android')];
  await subscribe(first, old);
  await sell(next, { replaces: (await sell(old)).id });
  await subscribe(second, next);
  expect([await isSubscriber(first), await isSubscriber(second)]).toEqual([false, true]);
  expect(await subscribe(first, old)).toMatchObject({ status: 'expired' });
});

test('of two purchases the longer counts, and the other after its refund', async () => {
  const player = await world.player();
  const longer = testReceipt('ios', 'half');
  await subscribe(player, longer);
  expect(await subscribe(player, testReceipt('android'))).toMatchObject({ plan: 'half' });
  await steerSale(world, longer, 'refunded');
  expect(await player.get('/subscription')).toMatchObject({ status: 'active', plan: 'month' });
});

test('a deleted account frees its purchase for its buyer’s next one', async () => {
  const player = await world.player();
  const bought = testReceipt('ios');
  await sell(bought, { accountId: player.id });
  await subscribe(player, bought);
  await player.delete('/me');
  await steerSale(world, bought, 'renews');
  expect(await subscribe(await world.player(), bought)).toMatchObject({ status: 'active' });
});

test('savings count the commission kept or waived on the last 90 days of paid matches', async () => {
  const players = await pair(world);
  const savings = async (player) => (await player.get('/subscription')).savings;
  await matchIn(world, 'completed', players);
  await matchIn(world, 'completed', players);
  await matchIn(world, 'refunded', players);
  await subscribe(players.slicer, testReceipt('android'));
  await players.slicer.put('/me/prices/tennis', { amountCents: 2500 });
  await matchIn(world, 'completed', players);
  await world.advance();

  expect(await savings(players.slicer)).toEqual({ missedCents: 300, savedCents: 375 });
  expect(await savings(players.challenger)).toEqual({ missedCents: 0, savedCents: 0 });
  await world.advance({ days: 91 });
  expect(await savings(players.slicer)).toEqual({ missedCents: 0, savedCents: 0 });
});

describe('own prices', () => {
  test('one applies while subscribed, lies dormant after a lapse, and can be cleared', async () => {
    const [challenger, slicer] = [
      await world.player(),
      await world.player({ levels: { tennis: '15/3' } }),
    ];
    const quote = () => challenger.get(`/players/${slicer.id}/quote?sport=tennis`);
    const bought = testReceipt();
    await sell(bought, { expiresAt: world.in({ days: 1 }) });
    const { expiresAt } = await subscribe(slicer, bought);
    const { prices } = await slicer.put('/me/prices/tennis', { amountCents: 2500 });
    expect(prices).toEqual([{ sport: 'tennis', amountCents: 2500 }]);
    expect(await quote()).toMatchObject({ priceCents: 2500, commissionCents: 0 });

    await advanceTo(expiresAt);
    expect(await quote()).toMatchObject({ priceCents: 1000, commissionCents: 150 });
    expect(await slicer.try.put('/me/prices/tennis', { amountCents: 100 })).toMatchObject(
      refusal(403, 'subscription_required'),
    );

    await subscribe(slicer);
    expect(await quote()).toMatchObject({ priceCents: 2500 });
    for (const amountCents of [5000, 0]) {
      await slicer.put('/me/prices/tennis', { amountCents });
      expect(await quote()).toMatchObject({ priceCents: amountCents, myRole: 'challenger' });
    }
    expect(await slicer.delete('/me/prices/tennis')).toMatchObject({ prices: [] });
    expect(await quote()).toMatchObject({ priceCents: 1000, commissionCents: 0 });
  });

  test.each([
    ['tennis', 1250, refusal(400, 'price_not_whole')],
    ['tennis', 5100, refusal(400, 'price_out_of_range')],
    ['tennis', -100, refusal(400, 'price_out_of_range')],
    ['tennis', 1e30, refusal(400, 'price_out_of_range')],
    ['tennis', '25', refusal(400, 'invalid_input')],
    ['golf', 2500, refusal(400, 'invalid_input')],
    ['padel', 2500, refusal(409, 'price_without_level')],
  ])('%s at %s cents is refused', async (sport, amountCents, expected) => {
    const player = await world.player();
    await subscribe(player);
    expect(await player.try.put(`/me/prices/${sport}`, { amountCents })).toMatchObject(expected);
    expect(await player.get('/subscription')).toMatchObject({ prices: [] });
  });
});
