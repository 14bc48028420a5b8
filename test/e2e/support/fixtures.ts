/** What a journey gets: a `world` of its own, and `phone()` to open the app in. */
import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { connectApp } from '../../../dev/browserApp';
import { serveExport } from '../../../dev/serveExport';
import { startWorld } from '../../support/world';

export { expect };

export const test = base.extend({
  appUrl: [
    async ({ browserName: _ }, use) => {
      const { url, stop } = await serveExport();
      await use(url);
      stop();
    },
    { scope: 'worker' },
  ],

  world: async ({ browserName: _ }, use) => {
    const world = await startWorld();
    await use(world);
    await world.stop();
  },

  /** `phone(player, {path, ...contextOptions})` gives a page; with no player, a signed-out one. */
  phone: async ({ browser, appUrl, world }, use) => {
    const contexts = [];
    const crashes = [];

    await use(async (player, { path = '/', ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: appUrl,
        viewport: { width: 390, height: 844 },
        locale: player?.locale === 'fr' ? 'fr-FR' : 'en-GB',
        timezoneId: 'Europe/Paris',
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (crash) => crashes.push(crash.error()));
      await connectApp(context, { appUrl, apiUrl: world.url, player });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});

/** Screens further down the stack stay in the page, so text is looked for among what shows. */
export const shown = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true });
export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });
export const tab = (page, name) => page.getByRole('tab', { name });

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(
    violations.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html).join(' | ')}`),
  ).toEqual([]);
}
