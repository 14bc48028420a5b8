import { readFile } from 'node:fs/promises';
import { challenge, matchIn, pair } from '../support/matches';
import { CARDS, pay, setUpPayouts, switchStatuses } from '../support/money';
import { button, expect, expectAccessible, shown, test } from './support/fixtures';
import {
  chooseCard,
  openCardPage,
  openPayoutPage,
  payInSheet,
  popUpFrom,
  sendBankDetails,
} from './support/money';

test('acceptance 6: a subscriber’s 25 € match pays out 25.00 €, with no commission line', async ({
  world,
  phone,
}) => {
  const players = await pair(
    world,
    {},
    { subscribedUntil: world.in({ days: 30 }), prices: { tennis: 2500 } },
  );
  await setUpPayouts(players.slicer);
  await matchIn(world, 'completed', players);

  const page = await phone(players.slicer, { path: '/wallet' });
  await expect(button(page, /^Payout \+25\.00\s€.*Sent to your bank/)).toBeVisible();
  await expect(shown(page, /commission/i)).toHaveCount(0);
});

test('acceptance 7: 10 € gives 8.50 € and 1.50 € commission, paid once payouts are set up, in the chart and the statement', async ({
  world,
  phone,
}) => {
  const players = await pair(world, { displayName: 'Zoé' });
  await matchIn(world, 'completed', players);
  const page = await phone(players.slicer, { path: '/wallet' });
  await expect(button(page, /^Payout 8\.50\s€.*Waiting for payout set-up/)).toBeVisible();
  await expect(shown(page, /^Commission.*1\.50\s€$/)).toBeVisible();
  await expect(page.getByRole('img', { name: /March: 8\.50\s€/ })).toBeVisible();
  await expectAccessible(page);

  const bankPage = await openPayoutPage(page);
  await sendBankDetails(bankPage, { iban: 'fr14 2004 1010' });
  await expect(bankPage.getByLabel('IBAN')).toHaveAccessibleDescription(/not a valid IBAN/);
  await expectAccessible(bankPage);
  await sendBankDetails(bankPage, { iban: 'fr14 2004 1010 0505 0001 3m02 606' });
  await expect(button(page, /^Payout \+8\.50\s€.*Sent to your bank/)).toBeVisible();
  await expect(shown(page, 'IBAN •••• 2606')).toBeVisible();
  await expect.poll(() => bankPage.isClosed()).toBe(true);

  await button(page, 'Statement').click();
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, '2027 statement').click(),
  ]);
  expect(await readFile(await file.path(), 'utf8')).toMatch(
    /^\uFEFFDate,.*\r\n2027-03-04,Payout,Done,8\.50,,,Tennis,Zoé,/,
  );
});

test('a declined card, a page closed halfway and the bank’s check end in one hold; the card is then offered, and removed', async ({
  world,
  phone,
}) => {
  const { challenger, slicer } = await pair(world);
  const first = await challenge(world, slicer, challenger);
  const page = await phone(challenger, { path: `/match/${first.id}` });
  const stateOf = ({ id }) => expect.poll(async () => (await slicer.get(`/matches/${id}`)).state);

  await button(page, /^Accept/).click();
  await expect(shown(page, /provider saves your card/)).toBeVisible();
  await payInSheet(page, CARDS.refused);
  await expect(shown(page, 'Payment declined — try another card')).toBeVisible();
  await stateOf(first).toBe('proposed');
  await expectAccessible(page);

  const cardPage = await openCardPage(page);
  await chooseCard(cardPage, CARDS.bankCheck);
  await expect(button(cardPage, 'Approve')).toBeVisible();
  await cardPage.close();
  await button(await popUpFrom(page, button(page, 'Open it again')), 'Approve').click();
  await stateOf(first).toBe('accepted');
  expect((await switchStatuses(world, first.id)).payments).toEqual(['failed', 'requires_capture']);

  const second = await challenge(world, slicer, challenger);
  await page.goto(`/match/${second.id}`);
  await button(page, /^Accept/).click();
  await expect(page.getByRole('radio', { name: /Visa ••••\s3220/ })).toBeChecked();
  await button(await popUpFrom(page, button(page, /^Hold 10\s€$/)), 'Approve').click();
  await stateOf(second).toBe('accepted');

  await page.goto('/settings/card');
  await expect(shown(page, /Visa ••••\s3220/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Remove card').click();
  await expect(shown(page, /2 matches have holds/)).toBeVisible();
  await button(page, 'Remove').click();
  await expect(shown(page, 'No saved card')).toBeVisible();
});

test('a refused charge is settled from the Wallet, where a released hold reads "never charged"', async ({
  world,
  phone,
}) => {
  const players = await pair(world);
  const declined = await challenge(world, players.challenger, players.slicer);
  await pay(players.challenger, declined.id, CARDS.refusedCapture);
  await players.slicer.post(`/matches/${declined.id}/decline`);
  await matchIn(world, 'completed', players);

  const page = await phone(players.challenger, { path: '/wallet' });
  await expect(shown(page, 'Released, never charged')).toBeVisible();
  await button(page, 'Settle now').click();
  await payInSheet(page, CARDS.holds);
  await expect(button(page, /^Payment −10\.00\s€.*Charged/)).toBeVisible();
  await expect(shown(page, 'A payment was refused')).toHaveCount(0);
});
