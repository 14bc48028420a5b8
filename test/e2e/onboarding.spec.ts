import { readFileSync } from 'node:fs';
import { signIn } from '../support/signIn';
import { button, expect, expectAccessible, shown, tab, test } from './support/fixtures';
import { chooseLevel, heading, pickPhoto } from './support/onboarding';

async function userAtAreaStep(world) {
  const user = await signIn(world);
  await user.patch('/me', { displayName: 'Zoé', acceptTerms: true });
  await user.put('/me/levels', { levels: [{ sport: 'padel', ladderIndex: 3 }] });
  return user;
}

test('a new player answers four questions, with a photo and a typed place', async ({
  world,
  phone,
}) => {
  const user = await signIn(world);
  const page = await phone(user);
  const next = () => button(page, 'Continue').click();

  await pickPhoto(page, Buffer.from('not a photo'));
  await expect(shown(page, /could not be opened as a photo/)).toBeVisible();
  await pickPhoto(page, readFileSync('mobile/assets/icon.png'));
  await expect(button(page, 'Remove photo')).toBeVisible();
  await page.getByLabel('Display name').fill('Gros connard');
  await page.getByRole('checkbox', { name: /18 or older/ }).click();
  await next();
  await expect(shown(page, /could offend other players/)).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Display name').fill(' Zoé O’Neil ');
  await next();

  await chooseLevel(page, 'Tennis', '30/2');
  await chooseLevel(page, 'Badminton', 'NC');
  await button(page, 'Back').click();
  await expect(page.getByLabel('Display name')).toHaveValue('Zoé O’Neil');
  await next();
  await expect(button(page, 'Tennis, 30/2')).toBeVisible();
  await next();

  await page.getByLabel('Town or postcode').fill('st denis');
  await next();
  await expect(shown(page, 'Choose your place from the list.')).toBeVisible();
  await expect(button(page, /La Réunion/)).toBeVisible();
  await button(page, /Seine-Saint-Denis/).click();
  await button(page, 'Widen the radius').click();
  await next();

  await button(page, 'Add a slot: Saturday').click();
  await page.getByLabel('Start', { exact: true }).fill('23h10');
  await page.getByLabel('End', { exact: true }).fill('0030');
  await button(page, 'Add').click();
  await expect(button(page, 'Sunday 00:00–00:30')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Find players').click();

  await expect(tab(page, 'Discover')).toHaveAttribute('aria-selected', 'true');
  expect(await user.get('/me')).toMatchObject({
    displayName: 'Zoé O’Neil',
    photoUrl: expect.stringContaining('/photos/'),
    levels: [
      { sport: 'tennis', label: '30/2' },
      { sport: 'badminton', label: 'NC' },
    ],
    home: { districtLabel: 'Saint-Denis', lat: 48.94 },
    radiusKm: 11,
    slots: [
      { weekday: 0, startMinute: 0, endMinute: 30 },
      { weekday: 6, startMinute: 1390, endMinute: 1440 },
    ],
  });
});

test('onboarding resumes at the area, where the device improves on a village’s rough point', async ({
  world,
  phone,
}) => {
  const user = await userAtAreaStep(world);
  const geolocation = { latitude: 43.72051, longitude: 7.27872 };
  const page = await phone(user, { permissions: ['geolocation'], geolocation });

  await page.getByLabel('Town or postcode').fill('Rochefourchat');
  await button(page, /Rochefourchat/).click();
  await expect(shown(page, /only roughly where Rochefourchat is/)).toBeVisible();
  const lookUp = page.waitForRequest(/geo\/reverse/);
  await button(page, 'Use my location').click();
  expect((await lookUp).url()).toMatch(/lat=43\.721&lng=7\.279$/);
  await expect(page.getByRole('radio', { name: 'Nice' })).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Continue').click();

  await expect(heading(page, 'When are you free?')).toBeVisible();
  expect((await user.get('/me')).home).toEqual({ lat: 43.72, lng: 7.275, districtLabel: 'Nice' });
});

test('with location refused, a player types their town, and can sign out half-way', async ({
  world,
  phone,
}) => {
  const user = await userAtAreaStep(world);
  const page = await phone(user, { permissions: [] });

  await button(page, 'Use my location').click();
  await expect(shown(page, /no access to your location/)).toBeVisible();
  await page.getByLabel('Town or postcode').fill('azertyuiop');
  await expect(shown(page, /No place by that name/)).toBeVisible();
  await page.getByLabel('Town or postcode').fill('69003');
  await button(page, 'Continue').click();
  await expect(heading(page, 'When are you free?')).toBeVisible();
  expect((await user.get('/me')).home.districtLabel).toBe('Lyon 3e');

  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(page.getByRole('textbox', { name: /email/i })).toBeVisible();
});
