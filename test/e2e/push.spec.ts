import { challenge } from '../support/matches';
import { chatting } from '../support/socket';
import { bubbles } from './support/chat';
import { button, expect, expectAccessible, shown, tab, test } from './support/fixtures';
import { signInByEmail } from './support/signIn';

const push = (page, words) => page.locator(`#push[data-text*="${words}"]`);

test('a tap on a push opens its chat or its match', async ({ world, phone }) => {
  const { alice, bruno, b, matchId } = await chatting(world);
  const page = await phone(alice);
  await Promise.all([page.waitForResponse('**/me/push-token'), page.reload()]);

  await b.say(matchId, 'Fancy a game?');
  await push(page, 'Bruno · Fancy a game?').click();
  await expect.poll(() => bubbles(page)).toEqual(['Fancy a game?']);

  const match = await challenge(world, bruno, alice);
  await push(page, 'challenge').click();
  await expect(page).toHaveURL(`/match/${match.id}`);
});

test('with permission refused the app says so, and its switches still save', async ({
  world,
  phone,
}) => {
  const player = await world.player();
  const page = await phone(player);
  await page.evaluate(() => localStorage.setItem('tamis.dev.pushPermission', 'refused'));
  await page.goto('/settings/notifications');
  await expect(shown(page, 'Notifications are off on this phone')).toBeVisible();

  for (const name of ['Messages', 'Suggestions']) await page.getByRole('switch', { name }).click();
  await expect
    .poll(() => player.get('/me/notifications'))
    .toMatchObject({ challenges: true, messages: false, suggestions: false });
  await expect(page.getByRole('switch', { checked: false })).toHaveCount(2);
  await expectAccessible(page);
});

test('a link to a chat is followed after sign-in, with the tabs behind it', async ({
  world,
  phone,
}) => {
  const { alice, b, matchId } = await chatting(world);
  await b.say(matchId, 'Fancy a game?');
  const page = await phone(undefined, { path: `/chat/${matchId}` });

  await signInByEmail(page, world, alice.email);
  await expect.poll(() => bubbles(page)).toEqual(['Fancy a game?']);
  await button(page, 'Back').click();
  await expect(tab(page, 'Discover')).toBeVisible();
});
