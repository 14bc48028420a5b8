import { expect, shown, test } from './support/fixtures';

test('names with accents, CJK characters or markup are rendered as text', async ({
  world,
  phone,
}) => {
  const displayNames = ['Zoé', 'O’Neil', '李娜', '<b>Al</b>'];
  for (const displayName of displayNames) {
    const player = await world.player();
    await player.patch('/me', { displayName });
  }

  const page = await phone(await world.player());
  for (const displayName of displayNames)
    await expect(shown(page, displayName, { exact: true })).toBeVisible();
});
