/** Screenshots of every screen state, with one project per language. */
import { join } from 'node:path';
import { defineConfig } from '@playwright/test';
import { LOCALES } from '@tamis/shared/constants/locales';
import { ROOT } from '../../dev/expo';
import e2eConfig from '../../playwright.config';

export default defineConfig({
  ...e2eConfig,
  testDir: '.',
  outputDir: join(ROOT, 'test-results'),
  globalSetup: e2eConfig.globalSetup.map((file) => join(ROOT, file)),
  fullyParallel: false,
  timeout: 600_000,
  projects: [
    ...LOCALES.map((language) => ({
      name: language,
      testMatch: 'screens.spec.ts',
      use: { language },
    })),
    { name: 'readme', testMatch: 'readme.spec.ts' },
  ],
});
