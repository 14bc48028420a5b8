/** Adds `runScenario(scenario, onState, contextOptions)`, on one demo server per worker. */
import { createRequire } from 'node:module';
import { test as e2eTest } from '../e2e/support/fixtures';
import { startDemoServer } from './demoData';
import { createScreenDriver } from './screenDriver';

// mobile/ is a CommonJS package.
const { i18n } = createRequire(import.meta.url)('../../mobile/src/i18n/index.ts');

const BROWSER_LOCALES = { en: 'en-GB', fr: 'fr-FR' };

export const test = e2eTest.extend({
  language: ['en', { option: true, scope: 'worker' }],

  demo: [
    async ({ language: _ }, use) => {
      const demo = await startDemoServer();
      await use(demo);
      await demo.world.stop();
    },
    { scope: 'worker', timeout: 240_000 },
  ],

  world: ({ demo }, use) => use(demo.world),

  runScenario: ({ demo, phone, language }, use) =>
    use((scenario, onState, contextOptions) => {
      const t = i18n.getFixedT(language);
      async function openApp(player, path = '/') {
        const locale = BROWSER_LOCALES[language];
        const page = await phone(player, { path, locale, ...contextOptions });
        return createScreenDriver(page, t, onState);
      }
      return scenario({ ...demo, language, t, openApp });
    }),
});
