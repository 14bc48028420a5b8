import { MAX_FIRST_LOAD_BYTES, measureFirstLoadBytes } from '../../dev/browserApp';
import { pair } from '../support/matches';
import { button, expect, test } from './support/fixtures';

test('the first load of Welcome is within its JavaScript budget', async ({ phone }) => {
  const page = await phone(undefined, { path: 'about:blank' });

  const bytes = await measureFirstLoadBytes(button(page, 'Send me a code'));

  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThanOrEqual(MAX_FIRST_LOAD_BYTES);
});

test('the first load of Discover is within its JavaScript budget', async ({ world, phone }) => {
  const page = await phone((await pair(world)).challenger, { path: 'about:blank' });

  const bytes = await measureFirstLoadBytes(button(page, /Bruno/));

  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThanOrEqual(MAX_FIRST_LOAD_BYTES);
});

test('at launch, cached Discover shows before any server response', async ({ world, phone }) => {
  const page = await phone((await pair(world)).challenger);
  await expect.poll(() => page.evaluate(() => localStorage['tamis.cache'])).toContain('Bruno');
  const pendingPaths = [];
  await page.route(`${world.url}/**`, (route) =>
    pendingPaths.push(new URL(route.request().url()).pathname),
  );
  await page.routeWebSocket(/\/ws\?/, () => undefined);
  // Without a request timeout, no request ends in a failure either.
  await page.addInitScript(() =>
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} }),
  );

  await page.reload();

  await expect(button(page, /Bruno/)).toBeVisible();
  await expect.poll(() => pendingPaths).toContain('/discover');
});
