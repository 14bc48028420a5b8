import { json } from 'node:stream/consumers';
import sql from 'sql-template-tag';
import { matchIn, pair } from '../support/matches';
import { signIn } from '../support/signIn';
import { steerSale, subscribe, testReceipt } from '../support/subscription';
import { button, expect, expectAccessible, shown, tab, test } from './support/fixtures';

async function expectWiped(page, { id, email, displayName, token }) {
  await expect(button(page, 'Continue with Apple')).toBeVisible();
  const held = async () => JSON.stringify(await page.context().storageState());
  // The cache is stored with a delay, and holds Welcome's own answer once it has caught up.
  await expect.poll(held).toContain('/auth/methods');
  for (const word of [id, email, displayName, token]) expect(await held()).not.toContain(word);
}

test('a player exports their data, and signing out wipes the device', async ({ world, phone }) => {
  const camille = await world.player();
  const session = { ...camille, ...(await signIn(world, camille.email)) };
  const page = await phone(session, { path: '/settings' });

  const downloading = page.waitForEvent('download');
  await button(page, /Export my data/).click();
  const file = await downloading;
  expect(file.suggestedFilename()).toBe('tamis-data.json');
  expect((await json(await file.createReadStream())).profile).toEqual(await camille.get('/me'));

  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Camille');
  await button(page, /Sign out/).click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expectWiped(page, session);
  await expect.poll(async () => (await session.try.get('/me')).status).toBe(401);
});

test('a player deletes their account once no match stands in the way', async ({ world, phone }) => {
  const players = await pair(world);
  const { challenger: alice, slicer: bruno } = players;
  const played = await matchIn(world, 'completed', players);
  const upcoming = await matchIn(world, 'accepted', players);
  const bought = testReceipt();
  await subscribe(bruno, bought);
  await steerSale(world, bought, 'renews');
  await world.advance();

  const page = await phone(bruno, { path: '/settings' });
  await button(page, /Delete account/).click();
  await expect(shown(page, 'Finish your matches first')).toBeVisible();
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await expectAccessible(page);
  await button(page, 'See my matches').click();
  await expect(tab(page, 'Matches')).toHaveAttribute('aria-selected', 'true');

  await bruno.post(`/matches/${upcoming.id}/cancel`, { expectedFeeCents: 0 });
  await tab(page, 'Settings').click();
  await button(page, /Delete account/).click();
  await button(page, 'Delete my account').click();
  await expect(page.getByRole('dialog')).toContainText('8.50 € is not paid out yet');
  await expect(page.getByRole('dialog')).toContainText('Cancel it in the App Store');
  await button(page, 'Delete for good').click();
  await expectWiped(page, bruno);

  const hers = await phone(alice, { path: `/match/${played.id}` });
  await expect(shown(hers, 'Deleted player').first()).toBeVisible();
  await expect(shown(hers, 'Bruno')).toHaveCount(0);
});

test('a suspended player can reach support, and leave', async ({ world, phone }) => {
  const player = await world.player();
  await world.db.run(sql`update users set suspended_at = created_at where id = ${player.id}`);
  const page = await phone(player, { path: '/wallet' });
  await expect(shown(page, 'Your account is suspended')).toBeVisible();
  await expectAccessible(page);

  const opened = page.waitForEvent('popup');
  await button(page, 'Contact support').click();
  await expect((await opened).getByRole('main')).toContainText(
    world.ctx.config.company.supportEmail,
  );

  await button(page, 'Delete account').click();
  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();
  await expectWiped(page, player);
});
