import { matchIn, pair } from '../support/matches';
import { setUpPayouts, switchBooks } from '../support/money';
import { button, expect, expectAccessible, shown, test } from './support/fixtures';

const CLOSED = 'You can no longer message this player.';

test('a player is reported and blocked from their profile, then unblocked', async ({
  world,
  phone,
}) => {
  const { challenger: alice, slicer: bruno } = await pair(world);
  const page = await phone(alice);
  await button(page, /Bruno/).click();

  await button(page, 'Block or report Bruno').click();
  await button(page, /^Report/).click();
  await page.getByRole('radio', { name: 'False level' }).click();
  await button(page, 'Send report').click();
  await button(page, 'Done').click();
  const { items } = await (await world.operator()).get('/admin/reports');
  expect(items).toMatchObject([{ reason: 'false_level', reported: { id: bruno.id } }]);

  await button(page, 'Block or report Bruno').click();
  await button(page, /No more messages/).click();
  await button(page, 'Block').click();
  await expect(shown(page, 'Bruno can no longer find you')).toBeVisible();
  await button(page, 'Done').click();
  await expect(shown(page, 'No players nearby')).toBeVisible();

  await page.goto('/settings/blocked');
  await expect(shown(page, 'Since 1 March 2027')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Unblock Bruno').click();
  await button(page, 'Unblock').click();
  await expect(shown(page, 'You haven’t blocked anyone')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Bruno/)).toBeVisible();
});

test('a report from a chat blocks too, says nothing to the other, and leads to the match', async ({
  world,
  phone,
}) => {
  const players = await pair(world);
  const { id } = await matchIn(world, 'accepted', players);
  const hers = await phone(players.challenger, { path: `/chat/${id}` });
  const his = await phone(players.slicer, { path: `/chat/${id}` });
  await his.getByRole('textbox').fill('Tell me where you live');
  await button(his, 'Send').click();
  await expect(shown(hers, 'Tell me where you live')).toBeVisible();

  await button(hers, 'Block or report Bruno').click();
  await button(hers, /^Report/).click();
  await hers.getByRole('radio', { name: 'Harassment' }).click();
  await hers.getByLabel('Details (optional)').fill('He keeps asking.');
  await expectAccessible(hers);
  await button(hers, 'Send report').click();

  await expect(shown(his, CLOSED)).toBeVisible();
  await expect(shown(his, /block|report/i)).toHaveCount(0);
  await button(hers, 'Open the match').click();
  await expect(button(hers, /^Cancel and report/)).toBeInViewport();

  const { reports } = await (await world.operator()).get(`/admin/matches/${id}`);
  expect(reports).toMatchObject([{ reason: 'harassment', note: 'He keeps asking.', urgent: true }]);
});

test('cancel and report holds the late fee until the operator refunds it', async ({
  world,
  phone,
}) => {
  const players = await pair(world);
  await setUpPayouts(players.slicer);
  const { id } = await matchIn(world, 'accepted', players, { startAt: world.in({ hours: 5 }) });
  const page = await phone(players.challenger, { path: `/match/${id}` });

  await button(page, /^Cancel and report/).click();
  await expect(shown(page, 'Late cancellation: 10 €')).toBeVisible();
  await page.getByRole('radio', { name: 'I feel unsafe' }).click();
  await page.getByLabel('Details (optional)').fill('He wants to meet at his flat.');
  await expectAccessible(page);
  await button(page, 'Cancel for 10 € and report').click();
  await button(page, 'Done').click();
  await expect(button(page, 'Done')).toBeHidden();
  await expect(shown(page, 'Your 10 € is on hold')).toBeVisible();

  await world.advance({ days: 2 });
  expect(await switchBooks(world, id)).toMatchObject({
    payments: [{ status: 'succeeded' }],
    payouts: [],
  });
  const operator = await world.operator();
  const [report] = (await operator.get('/admin/reports')).items;
  expect(report).toMatchObject({ holdsPayout: true, note: 'He wants to meet at his flat.' });
  await operator.post(`/admin/reports/${report.id}/close`, {
    verdict: 'upheld',
    outcome: 'refund',
    note: 'Credible.',
  });

  await world.advance();
  await expect(shown(page, 'Your 10 € is on hold')).toBeHidden();
  await expect(shown(page, /refunded/i).first()).toBeVisible();
  expect(await switchBooks(world, id)).toMatchObject({
    refunds: [{ amountCents: 1000 }],
    payouts: [],
  });
});
