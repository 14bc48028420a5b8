import { button, expect, expectAccessible, shown, tab, test } from './support/fixtures';

test('a link that leads nowhere offers the way back', async ({ world, phone }) => {
  const page = await phone(await world.player(), { path: '/no/such/screen' });
  await expect(shown(page, 'This link leads nowhere')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back to Tamis').click();
  await expect(tab(page, 'Discover')).toHaveAttribute('aria-selected', 'true');
});
