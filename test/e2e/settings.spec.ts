import { readFileSync } from 'node:fs';
import { button, expect, expectAccessible, shown, tab, test } from './support/fixtures';
import { chooseLevel, heading, pickPhoto } from './support/onboarding';

test('each edit shows in Settings as soon as it is saved', async ({ world, phone }) => {
  const page = await phone(await world.player(), { path: '/settings' });
  const save = () => button(page, 'Save').click();
  const photo = page.locator('img[src*="/photos/"]').filter({ visible: true });

  await button(page, 'Name and photo').click();
  await page.getByLabel('Display name').fill('<b>Al</b>');
  await pickPhoto(page, readFileSync('mobile/assets/icon.png'));
  await expect(button(page, 'Remove photo')).toBeVisible();
  await save();
  await expect(shown(page, '<b>Al</b>')).toBeVisible();
  await expect(photo).toHaveJSProperty('naturalWidth', 512);

  await button(page, /^Sports and levels/).click();
  await chooseLevel(page, 'Squash', '4B');
  await button(page, 'Tennis, 15/5').click();
  await button(page, 'Remove this sport').click();
  await save();
  await expect(button(page, 'Sports and levels Squash 4B')).toBeVisible();

  await button(page, /^Area/).click();
  await button(page, 'Change').click();
  await page.getByLabel('Town or postcode').fill('toulou');
  await button(page, /^Toulouse Haute-Garonne/).click();
  await page.getByRole('slider').click();
  await save();
  await expect(button(page, 'Area Toulouse · 26 km')).toBeVisible();

  await button(page, /^Availability/).click();
  await page.getByRole('checkbox', { name: /Weekday evenings/ }).click();
  await page.getByRole('checkbox', { name: /Weekend mornings/ }).click();
  await save();
  await expect(button(page, 'Availability Sat, Sun')).toBeVisible();

  await button(page, 'Name and photo').click();
  await button(page, 'Remove photo').click();
  await save();
  await expect(shown(page, '<b>Al</b>')).toBeVisible();
  await expect(photo).toHaveCount(0);
  await expectAccessible(page);
});

test('a failed save keeps the draft, and leaving it asks first', async ({ world, phone }) => {
  const page = await phone(await world.player(), { path: '/settings' });
  await button(page, 'Name and photo').click();
  await page.getByLabel('Display name').fill('Camille R.');
  await page.route('**/me', (route) =>
    route.request().method() === 'PATCH' ? route.abort() : route.fallback(),
  );
  await button(page, 'Save').click();
  await expect(shown(page, /can’t be reached/)).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Display name')).toHaveValue('Camille R.');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(shown(page, 'Camille', { exact: true })).toBeVisible();
});

test('a pause hides the player, and their language outlasts a restart', async ({
  world,
  phone,
}) => {
  const [lea, tom] = [await world.player(), await world.player()];
  const page = await phone(lea, { path: '/settings' });
  const foundByTom = async () => (await tom.get('/discover?sport=tennis')).items.length;
  const pause = page.getByRole('switch', { name: /Pause my profile/ });

  await pause.click();
  await expect(shown(page, 'Paused', { exact: true })).toBeVisible();
  expect(await foundByTom()).toBe(0);
  await pause.click();
  await expect.poll(foundByTom).toBe(1);

  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Français' }).click();
  await expect(heading(page, 'Langue')).toBeVisible();
  await expect.poll(async () => (await lea.get('/me')).locale).toBe('fr');
  await page.goto('/settings');
  await expect(tab(page, 'Réglages')).toBeVisible();
});
