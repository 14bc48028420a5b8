import { matchIn, pair } from '../support/matches';
import { button, expect, expectAccessible, shown, tab, test } from './support/fixtures';

test('with a saved card, a proposal is a sent challenge in three taps', async ({
  world,
  phone,
}) => {
  const { challenger: me, slicer } = await pair(world);
  await matchIn(world, 'proposed', { challenger: me, slicer });
  const ines = await world.player({ displayName: 'Inès', levels: { tennis: '15/2' } });
  await world.player({ displayName: 'Théo', levels: { tennis: '30/1' } });
  const page = await phone(me);

  await tab(page, 'For you').click();
  await expect(shown(page, '3 steps above you')).toBeVisible();
  await expect(shown(page, 'You earn 8.50 €')).toBeVisible();
  await expect(shown(page, 'Bruno')).toBeHidden();
  await expectAccessible(page);
  await button(page, 'Dismiss Théo').click();
  await expect(shown(page, 'Théo')).toBeHidden();

  await button(page, 'Challenge Inès, Tue 2 Mar, 18:00').click();
  await button(page, 'Send challenge').click();
  await button(page, /^Hold 13\s€$/).click();
  await expect(page).toHaveURL(/\/match\//);
  expect((await ines.get('/matches')).items).toMatchObject([
    { state: 'proposed', startAt: '2027-03-02T17:00:00.000Z', durationMin: 60, priceCents: 1300 },
  ]);

  await button(page, 'Back').click();
  await expect(shown(page, 'No proposal right now')).toBeVisible();
});

test('a profile shows how far to trust a player, and leads to a chat', async ({ world, phone }) => {
  const players = await pair(world);
  const { challenger, slicer: bruno } = players;
  const played = await matchIn(world, 'completed', players);
  await challenger.post(`/matches/${played.id}/level-answer`, { answer: 'weaker' });
  const soon = await matchIn(world, 'accepted', players, { startAt: world.in({ hours: 5 }) });
  await bruno.post(`/matches/${soon.id}/cancel`, { expectedFeeCents: 0 });
  await bruno.put('/me/levels', { levels: [{ sport: 'tennis', ladderIndex: 12 }] });
  await world.advance({ days: 2 });
  const page = await phone(await world.player());

  await button(page, /Bruno/).click();
  for (const fact of [
    'Active this week',
    '50%',
    '1 late cancellation',
    'Raised from 15/3',
    '1 weaker',
    '4 steps above you',
  ])
    await expect(shown(page, fact)).toBeVisible();
  await expect(page.getByLabel('Monday: 18:00–21:00. Both free 18:00–21:00')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Start a chat').click();
  await expect(page).toHaveURL(/\/chat\//);
  await bruno.patch('/me', { paused: true });
  await page.goto(`/player/${bruno.id}`);
  await expect(shown(page, 'Bruno is taking a break')).toBeVisible();
  await expect(button(page, 'Challenge')).toBeDisabled();
});
