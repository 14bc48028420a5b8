/** A new player's way through onboarding, in English. */
import { button, expect, tab } from './fixtures';

export const heading = (page, name) => page.getByRole('heading', { name });

export async function chooseLevel(page, sport, level) {
  await button(page, new RegExp(`^${sport}(,|$)`)).click();
  const key = page.getByRole('radio', { name: level, exact: true });
  await key.click();
  await expect(key).toBeHidden();
}

/** From the first step to Discover, free on weekday evenings. */
export async function onboard(
  page,
  { name, sport = 'Tennis', level = '15/5', place = 'Paris 15' },
) {
  await page.getByLabel('Display name').fill(name);
  await page.getByRole('checkbox', { name: /18 or older/ }).click();
  await button(page, 'Continue').click();
  await chooseLevel(page, sport, level);
  await button(page, 'Continue').click();
  await page.getByLabel('Town or postcode').fill(place);
  await button(page, 'Continue').click();
  await page.getByRole('checkbox', { name: /Weekday evenings/ }).click();
  await button(page, 'Find players').click();
  await expect(tab(page, 'Discover')).toBeVisible();
}

export async function pickPhoto(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /Add a photo|Change photo/).click();
  await (await chooser).setFiles({ name: 'me.png', mimeType: 'image/png', buffer });
}
