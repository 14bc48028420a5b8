/** Writes docs/screens.png, the README's image of five screens. */
import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { expect } from '@playwright/test';
import { ROOT } from '../../dev/expo';
import { test } from './fixtures';
import { createReadmeImage } from './images';

const OUTPUT_PATH = join(ROOT, 'docs/screens.png');
const MAX_FILE_BYTES = 500_000;

async function visitReadmeScreens({ openApp, t, players }) {
  const { captureState, tapControl, openRoute } = await openApp(players.camille);
  await captureState('discover', 'Inès Benali');
  await tapControl(t('tabs.matches'));
  await tapControl(t('matches:sections.upcoming'));
  await tapControl('Hugo Lefèvre');
  await captureState('match', t('matches:ready.calendar'));
  await openRoute('/chats');
  await tapControl('Hugo Lefèvre');
  await captureState('chat', 'Happy to play again');
  await openRoute('/wallet');
  await captureState('wallet', t('wallet:chart.title'));
  await openRoute(`/challenge/${players.theo.id}`);
  await tapControl(/\d\d:\d\d/);
  await captureState('composer', t('composer:bothFree'));
}

test('the README image', async ({ runScenario }) => {
  const images = {};
  async function takeScreenshot({ page, name }) {
    images[name] = await page.screenshot();
  }
  await runScenario(visitReadmeScreens, takeScreenshot, { deviceScaleFactor: 1.5 });

  const { discover, composer, match, chat, wallet } = images;
  const readmeImage = await createReadmeImage([discover, composer, match, chat, wallet]);
  await mkdir(dirname(OUTPUT_PATH), { recursive: true });
  const { size } = await readmeImage.toFile(OUTPUT_PATH);
  expect(size).toBeLessThan(MAX_FILE_BYTES);
});
