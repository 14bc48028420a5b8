import { switchBooks } from '../support/money';
import { button, expect, expectAccessible, shown, test } from './support/fixtures';
import { payInSheet } from './support/money';

const side = (page, name) => page.getByRole('group', { name });
const choice = (page, name) => page.getByRole('radio', { name, exact: true });
const price = (page, amount) => shown(page, amount, { exact: true });

async function compose({ world, phone }, myLevel, theirLevel) {
  const me = await world.player({ displayName: 'Alice', levels: { tennis: myLevel } });
  const other = await world.player({ displayName: 'Bruno', levels: { tennis: theirLevel } });
  const page = await phone(me);
  await button(page, /Bruno/).click();
  await button(page, 'Challenge').click();
  return { me, other, page };
}

test('acceptance 1: 15/5 against 15/3 costs the Challenger 10 €', async ({ world, phone }) => {
  const { page, other } = await compose({ world, phone }, '15/5', '15/3');
  await expect(price(page, '10 €')).toBeVisible();
  await expect(side(page, 'You, 15/5, Challenger')).toBeVisible();
  await expect(side(page, 'Bruno, 15/3, Slicer')).toBeVisible();

  await choice(page, 'Thu 4 Mar, 18:00').click();
  await expect(shown(page, 'Free to cancel until Wed 3 Mar, 18:00')).toBeVisible();
  await page.getByLabel('Venue note (optional)').fill('Court <b>4</b>');
  await expectAccessible(page);

  await test.step('closing the payment sheet sends nothing and loses nothing', async () => {
    await button(page, 'Send challenge').click();
    await button(page, 'Close').click();
    await button(page, 'Back').click();
    await button(page, 'Keep editing').click();
    expect((await other.get('/matches')).items).toEqual([]);
  });

  await button(page, 'Send challenge').click();
  await payInSheet(page);
  await expect(page).toHaveURL(/\/match\//);
  await expect(shown(page, 'Court <b>4</b>')).toBeVisible();
  expect((await other.get('/matches')).items).toMatchObject([
    { state: 'proposed', priceCents: 1000 },
  ]);
});

test('acceptance 2: challenged by a 30/1, the 15/5 is the Slicer for 10 €', async ({
  world,
  phone,
}) => {
  const { page } = await compose({ world, phone }, '30/1', '15/5');
  await expect(side(page, 'Bruno, 15/5, Slicer')).toBeVisible();
  await expect(price(page, '10 €')).toBeVisible();
});

test('acceptance 3: seven steps cost 20 €, and a new quote keeps the chosen time', async ({
  world,
  phone,
}) => {
  const { page, other } = await compose({ world, phone }, '15/5', '40');
  await expect(shown(page, '7 steps apart')).toBeVisible();
  await expect(price(page, '20 €')).toBeVisible();

  await choice(page, 'Fri 5 Mar').click();
  await choice(page, '20 h').click();
  await other.put('/me/levels', { levels: [{ sport: 'tennis', ladderIndex: 7 }] });
  await button(page, 'Send challenge').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(price(page, '6 €')).toBeVisible();

  await button(page, 'Send challenge').click();
  await expect(page).toHaveURL(/\/match\//);
  expect((await other.get('/matches')).items).toMatchObject([
    { startAt: '2027-03-05T19:00:00.000Z', priceCents: 600 },
  ]);
});

test('acceptance 4: equals play for 0 €, with no payment sheet', async ({ world, phone }) => {
  const { page, me } = await compose({ world, phone }, '15/5', '15/5');
  await expect(price(page, '0 €')).toBeVisible();
  await choice(page, 'Tue 2 Mar, 18:00').click();

  await test.step('an answer lost on the way makes no second challenge', async () => {
    await page.route('**/matches', (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });
    await button(page, 'Send challenge').click();
    await button(page, 'Retry').click();
  });

  await expect(page).toHaveURL(/\/match\//);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  const { items } = await me.get('/matches');
  expect(items).toMatchObject([{ state: 'equal_level', priceCents: 0 }]);
  expect((await switchBooks(world, items[0].id)).payments).toEqual([]);
});
