import { pair } from '../support/matches';
import { steerSale, subscribe, testReceipt } from '../support/subscription';
import { button, expect, expectAccessible, shown, test } from './support/fixtures';

test('acceptance 5: a subscriber is listed first, at their own price', async ({ world, phone }) => {
  // Far away and never free at the same time, Bruno would otherwise come last.
  const { challenger: alice, slicer: bruno } = await pair(
    world,
    {},
    {
      home: { lat: 48.86, lng: 2.4, districtLabel: 'Paris 20e' },
      slots: [{ weekday: 0, startMinute: 540, endMinute: 660 }],
    },
  );
  await world.player({ displayName: 'Chloé', levels: { tennis: '15/4' } });
  const { items } = await alice.get('/discover?sport=tennis');
  expect(items.map(({ displayName }) => displayName)).toEqual(['Chloé', 'Bruno']);

  const his = await phone(bruno, { path: '/subscription' });
  await his.getByRole('radio', { name: /^3 months/ }).click();
  await expect(shown(his, '17.99 € every 3 months, renewing until you cancel.')).toBeVisible();
  await expectAccessible(his);
  await button(his, 'Subscribe').click();
  await expect(shown(his, 'Runs until 1 June 2027')).toBeVisible();

  await button(his, 'Tennis price: Standard').click();
  const price = his.getByLabel('Price per match, in euros');
  await price.fill('12,50');
  await button(his, 'Save').click();
  await expect(shown(his, 'Use whole euros')).toBeVisible();
  await price.fill('25,00 €');
  await button(his, 'Save').click();
  await expect(button(his, 'Tennis price: 25 €')).toBeVisible();
  await expect(price).toBeHidden();
  await expectAccessible(his);

  const hers = await phone(alice);
  const cards = button(hers, /Bruno|Chloé/);
  await expect(cards).toContainText([/Bruno.*25\s€/, /Chloé/]);
  await cards.first().click();
  await button(hers, 'Challenge').click();
  await expect(button(hers, 'Send challenge')).toBeVisible();
  await expect(shown(hers, '25 €').first()).toBeVisible();
});

test('a purchase that missed the server is restored, lapses, and is bought again', async ({
  world,
  phone,
}) => {
  const player = await world.player();
  const page = await phone(player, { path: '/subscription' });
  await button(page, 'Restore purchases').click();
  await expect(shown(page, 'no running subscription')).toBeVisible();

  await page.route('**/subscription/verify', (route) => route.abort());
  await button(page, 'Subscribe').click();
  await expect(shown(page, 'Tamis can’t be reached')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Restore purchases').click();
  await expect(shown(page, 'You’re a subscriber')).toBeVisible();
  await player.put('/me/prices/tennis', { amountCents: 3000 });

  await world.advance({ days: 31 });
  await expect(shown(page, 'Your subscription ended on 1 April 2027')).toBeVisible();
  await expect(button(page, /Tennis price/)).toBeHidden();

  await button(page, 'Subscribe').click();
  await button(page, 'Tennis price: 30 €').click();
  await button(page, 'Use the standard price').click();
  await expect(button(page, 'Tennis price: Standard')).toBeVisible();

  const failing = testReceipt('android');
  await subscribe(player, failing);
  await steerSale(world, failing, 'renewal_fails');
  await world.advance({ days: 30 });
  await expect(shown(page, 'in the store by 17 May 2027 to keep your benefits')).toBeVisible();
  await expect(button(page, /Tennis price/)).toBeVisible();
});
