import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { afterEach, describe, expect, test } from 'vitest';
import { makeAppleChain } from '../../dev/standIns/stores/appleChain';
import { createAppStore } from '../../server/adapters/appStore';
import { createPlayStore } from '../../server/adapters/playStore';
import { fileWorld } from '../support/fileWorld';

const world = fileWorld();
const local = () => world.standIns.stores;
const appStore = (options) => createAppStore({ ...local().apple.options, ...options });
const playStore = (options) => createPlayStore({ ...local().google.options, ...options });

async function buy(platform, terms) {
  const sale = await local().sales.sell(platform, `test:month:${randomUUID()}`, terms);
  return { sale, receipt: platform === 'ios' ? await local().apple.receiptFor(sale) : sale.id };
}

afterEach(() => local().disturb());

describe.each([
  ['ios', appStore],
  ['android', playStore],
])('the %s store', (platform, open) => {
  test('reads a purchase from its receipt, and again by its id', async () => {
    const accountId = randomUUID();
    const { sale, receipt } = await buy(platform, { accountId, course: 'renews' });
    const purchase = await open().readReceipt(receipt);
    const expected = {
      plan: 'month',
      state: 'active',
      renews: true,
      accountId,
      expiresAt: sale.expiresAt,
    };
    expect(purchase).toMatchObject(expected);
    expect(await open().readPurchase(purchase.id)).toMatchObject(expected);
  });

  test('follows a failed renewal through grace and hold to its end', async () => {
    const { sale, receipt } = await buy(platform, { course: 'renewal_fails' });
    const store = open();
    await world.advance({ days: 32 });
    expect(await store.readReceipt(receipt)).toMatchObject({
      state: 'grace',
      expiresAt: sale.graceEndsAt,
    });
    await world.advance({ days: 20 });
    expect(await store.readReceipt(receipt)).toMatchObject({ state: 'on_hold' });
    await world.advance({ days: 45 });
    expect(await store.readReceipt(receipt)).toMatchObject({ state: 'ended', renews: false });
  });

  test('a receipt kept from before a refund gives an ended purchase', async () => {
    const { sale, receipt } = await buy(platform);
    await local().sales.setCourse(sale, 'refunded');
    expect(await open().readReceipt(receipt)).toMatchObject({ state: 'ended' });
  });

  test('knows neither another product nor a made-up receipt', async () => {
    const { receipt } = await buy(platform, { productId: 'app.tamis.stickers' });
    const store = open();
    for (const unknown of [
      receipt,
      '123',
      'a.b.c',
      '..',
      'x/../y',
      'é ?#',
      'e30.e30.e30',
      'e30.bnVsbA.',
    ])
      expect(await store.readReceipt(unknown)).toBeNull();
  });

  test.each([401, 429, 500, 'silence'])(
    '%s is an outage, not an unknown purchase',
    async (answer) => {
      const { receipt } = await buy(platform);
      local().disturb({ answer });
      await expect(
        open(answer === 'silence' ? { timeoutMs: 50 } : {}).readReceipt(receipt),
      ).rejects.toThrow(answer === 'silence' ? /timeout/ : String(answer));
    },
  );
});

describe('the App Store', () => {
  test('refuses what another chain signed, and what was signed for another app', async () => {
    const { sale, receipt } = await buy('ios');
    const { signedPayload } = await local().apple.notificationFor(sale, 'SUBSCRIBED');
    for (const options of [
      { rootCertificates: [makeAppleChain().root] },
      { bundleId: 'app.other' },
    ]) {
      expect(await appStore(options).readReceipt(receipt)).toBeNull();
      expect(await appStore(options).readNotification(signedPayload)).toBeNull();
    }
    const { id } = await appStore().readReceipt(receipt);
    expect(await appStore().readNotification(signedPayload)).toEqual({ purchaseId: id });
  });

  test('refuses a receipt whose content was swapped', async () => {
    const [header, , signature] = (await buy('ios')).receipt.split('.');
    const [, content] = (await buy('ios')).receipt.split('.');
    expect(await appStore().readReceipt([header, content, signature].join('.'))).toBeNull();
  });

  test('takes sandbox purchases only when told to', async () => {
    const { receipt } = await buy('ios', { sandbox: true });
    const { id } = await appStore({ acceptSandbox: true }).readReceipt(receipt);
    expect(await appStore({ acceptSandbox: true }).readPurchase(id)).toMatchObject({
      state: 'active',
    });
    expect(await appStore({ acceptSandbox: false }).readReceipt(receipt)).toBeNull();
  });

  test('a wrong API key is an error that names the status', async () => {
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const store = appStore({ privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }) });
    await expect(store.readReceipt((await buy('ios')).receipt)).rejects.toThrow('answered 401');
  });
});

describe('Google Play', () => {
  test('asks for an acknowledgement until it has one', async () => {
    const { receipt } = await buy('android');
    const store = playStore();
    await (await store.readReceipt(receipt)).acknowledge();
    expect((await store.readReceipt(receipt)).acknowledge).toBeUndefined();
  });

  test('an unpaid purchase has no end, replaces nothing and is not acknowledged', async () => {
    const { receipt } = await buy('android', { course: 'unpaid', replaces: 'earlier' });
    const purchase = await playStore().readReceipt(receipt);
    expect(purchase).toMatchObject({ state: 'pending', expiresAt: null, replaces: null });
    expect(purchase.acknowledge).toBeUndefined();
  });

  test('gets a new access token after a refused one', async () => {
    const { receipt } = await buy('android');
    const store = playStore();
    await store.readReceipt(receipt);
    local().google.revokeTokens();
    await expect(store.readReceipt(receipt)).rejects.toThrow('401');
    expect(await store.readReceipt(receipt)).toMatchObject({ state: 'active' });
  });
});
