import { codeSentTo, otherThan } from '../support/signIn';
import { button, expect, expectAccessible, shown, tab, test } from './support/fixtures';
import { askForCode, codeField, signInByEmail } from './support/signIn';

async function openProvider(page, name) {
  const opened = page.waitForEvent('popup');
  await button(page, `Continue with ${name}`).click();
  return opened;
}

test('a new player signs in by email, past a typo, a wrong code and an expired one', async ({
  world,
  phone,
}) => {
  const email = 'lea+club@example.com';
  const page = await phone();
  await expect(shown(page, 'Play up. Earn from your level.')).toBeVisible();

  await page.getByLabel('Email').fill('lea@example');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('Enter an email address');
  await expectAccessible(page);

  await askForCode(page, 'lea@exmaple.com');
  await button(page, 'Change email').click();
  await expect(page.getByRole('textbox')).toHaveValue('lea@exmaple.com');
  await askForCode(page, ' Lea+Club@Example.COM ');
  await expect(shown(page, email)).toBeVisible();
  await expect(button(page, /^New code in/)).toBeDisabled();

  const first = await codeSentTo(world, email);
  await page.keyboard.type(otherThan(first));
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  await expectAccessible(page);

  await world.advance({ minutes: 10 });
  await page.keyboard.type(first);
  await expect(page.getByRole('alert')).toContainText('no longer valid');
  await button(page, 'Send a new code').click();
  await expect(shown(page, 'A new code is on its way')).toBeVisible();
  await page.keyboard.insertText(`${await codeSentTo(world, email)} is your Tamis code`);
  await expect(page).toHaveURL(/onboarding/);
});

test('a French player signs in by SMS', async ({ world, phone }) => {
  const page = await phone(undefined, { locale: 'fr-FR', colorScheme: 'dark' });
  await button(page, 'Utiliser mon numéro').click();
  await page.getByLabel('Numéro de mobile').fill('+44 7400 123456');
  await button(page, 'Recevoir un code').click();
  await expect(page.getByRole('alert')).toContainText('pas de SMS dans ce pays');
  await expectAccessible(page);

  await askForCode(page, '06 12 34 56 78');
  await codeField(page).fill(await codeSentTo(world, '+33612345678'));
  await expect(page).toHaveURL(/onboarding/);
});

test('a new player backs out of Apple’s page, then signs in with it', async ({ phone }) => {
  const page = await phone();
  await button(await openProvider(page, 'Apple'), 'Cancel').click();
  await expect(button(page, 'Continue with Apple')).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();

  await button(await openProvider(page, 'Apple'), 'Continue').click();
  await expect(page).toHaveURL(/onboarding/);
});

test('Google opens the account of the same address, at the second try', async ({
  world,
  phone,
}) => {
  const { email } = await world.player({ email: 'camille@club.test' });
  const page = await phone();
  const leftOpen = await openProvider(page, 'Google');
  await leftOpen.getByLabel('Email').fill(email);
  await world.advance({ minutes: 30 });
  await button(leftOpen, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('We couldn’t confirm this sign-in');

  const google = await openProvider(page, 'Google');
  await google.getByLabel('Email').fill(email);
  await button(google, 'Continue').click();
  await expect(tab(page, 'Discover')).toHaveAttribute('aria-selected', 'true');
});

test('a sign-in outlives its access token, and a refused refresh returns to Welcome', async ({
  world,
  phone,
}) => {
  const page = await phone();
  await signInByEmail(page, world, (await world.player()).email);
  await expect(tab(page, 'Discover')).toHaveAttribute('aria-selected', 'true');

  await page.goto('about:blank');
  await world.advance({ hours: 1 });
  const read = page.waitForResponse(
    (answer) => answer.url().endsWith('/me') && answer.status() === 200,
  );
  await page.goto('/');
  await read;
  await expect(tab(page, 'Discover')).toBeVisible();

  // Left open, the app would refresh on the way.
  await page.goto('about:blank');
  await world.advance({ days: 60 });
  await page.goto('/');
  await expect(button(page, 'Continue with Google')).toBeVisible();
});
