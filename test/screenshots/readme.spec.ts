/** Writes docs/screens.png, the README's image of five screens. */
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { ROOT } from '../../dev/expo';
import { test } from './fixtures';
import { createReadmeImage } from './images';

const OUTPUT_PATH = join(ROOT, 'docs/screens.png');
const MAX_FILE_BYTES = 500_000;

async function visitReadmeScreens({ openApp, t, players }) {
  const { page, captureState, tapControl, openRoute, waitForDayPicker } = await openApp(
    players.camille,
  );
  await captureState('discover', 'Inès Benali');
  await tapControl(t('discover:views.suggestions'));
  await captureState('suggestions', t('discover:suggestions.eyebrow'));
  await openRoute(`/challenge/${players.theo.id}`);
  await waitForDayPicker();
  await page.getByRole('radio', { name: '18:00' }).first().click();
  await captureState('composer', t('composer:bothFree'));

  await page.goto('/matches');
  await tapControl(t('matches:sections.upcoming'));
  await tapControl('Hugo Lefèvre');
  await captureState('match', t('matches:preparation.calendar'));

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/wallet');
  await captureState('wallet', t('wallet:chart.title'));
}

test('the README image', async ({ runScenario, page: blankPage }) => {
  const screenshots = [];
  async function takeScreenshot({ page }) {
    screenshots.push(await page.screenshot());
  }
  await runScenario(visitReadmeScreens, takeScreenshot, {
    viewport: { width: 390, height: 816 },
    deviceScaleFactor: 1.5,
  });

  const readmeImage = await createReadmeImage(blankPage, screenshots);
  await writeFile(OUTPUT_PATH, readmeImage);
  expect(readmeImage.byteLength).toBeLessThan(MAX_FILE_BYTES);
});
