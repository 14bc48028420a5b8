/** The main journey from sign-up to payout, driven through the screens alone. */
import { switchBooks } from '../support/money';
import { bubbles, write } from './support/chat';
import { button, expect, shown, tab, test } from './support/fixtures';
import { payInSheet, setUpPayoutsInWallet } from './support/money';
import { onboard } from './support/onboarding';
import { signInByEmail } from './support/signIn';

test('two new players sign up, meet, play, and the Slicer is paid', async ({ world, phone }) => {
  async function signUp(email, profile) {
    const page = await phone();
    await signInByEmail(page, world, email);
    await onboard(page, profile);
    return page;
  }
  const bruno = await signUp('bruno@example.com', { name: 'Bruno', level: '15/3', place: '75014' });
  const alice = await signUp('alice@example.com', { name: 'Alice', level: '15/5' });

  const matchId =
    await test.step('the Challenger finds the Slicer, sends a challenge and pays', async () => {
      await button(alice, /Bruno.*You pay 10\s€/).click();
      await button(alice, 'Challenge').click();
      await alice.getByRole('radio', { name: 'Wed 3 Mar, 18:00' }).click();
      await button(alice, 'Send challenge').click();
      await payInSheet(alice);
      await expect(alice).toHaveURL(/\/match\//);
      return alice.url().split('/').at(-1);
    });

  await test.step('the Slicer sets up payouts and accepts', async () => {
    await tab(bruno, 'Wallet').click();
    await setUpPayoutsInWallet(bruno);
    await expect(shown(bruno, /^IBAN ••••/)).toBeVisible();
    await tab(bruno, 'Matches, 1 waiting').click();
    await button(bruno, 'Accept').click();
    await expect(shown(alice, 'Accepted', { exact: true })).toBeVisible();
  });

  await test.step('both players exchange messages', async () => {
    for (const page of [alice, bruno]) await button(page, 'Chat').click();
    await write(alice, 'I booked court 4.');
    await expect(shown(bruno, 'I booked court 4.')).toBeVisible();
    await write(bruno, 'See you there.');
    for (const page of [alice, bruno]) {
      await expect.poll(() => bubbles(page)).toEqual(['I booked court 4.', 'See you there.']);
      await button(page, 'Back').click();
    }
  });

  await test.step('both players confirm, and the Wallet shows the payout', async () => {
    await world.advance({ days: 2, hours: 12 });
    await tab(bruno, /^Past/).click();
    await button(bruno, 'We played').click();
    await tab(bruno, 'Wallet').click();
    await button(alice, 'We played').click();

    await expect(shown(alice, 'You paid 10 €')).toBeVisible();
    await expect(button(bruno, /^Payout \+8\.50\s€.*Sent to your bank/)).toBeVisible();
    await expect(shown(bruno, /^Commission.*1\.50\s€$/)).toBeVisible();
  });

  expect(await switchBooks(world, matchId)).toMatchObject({
    payments: [{ amountCents: 1000, status: 'succeeded' }],
    payouts: [{ amountCents: 850, status: 'success' }],
  });
});
