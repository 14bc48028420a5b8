/** A new player's way through onboarding, in English. */
import { button, expect, tab } from './fixtures';

export const heading = (page, name) => page.getByRole('heading', { name });

export async function chooseLevel(page, sport, level) {
  await button(page, new RegExp(`^${sport}(,|$)`)).click();
  await page.getByRole('radio', { name: level, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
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
