import { PARIS_15 } from '../support/players';
import { pushInbox } from '../support/pushes';
import { newTown } from '../support/towns';
import { button, expect, expectAccessible, shown, tab, test } from './support/fixtures';

const EMPTY = 'No players nearby — widen radius or add slots';
const tennis = (displayName, level, more) => ({ displayName, levels: { tennis: level }, ...more });
const cards = (page) => page.getByRole('button', { name: /km.*(You pay|You earn|Free)/ });
const choose = (page, role, name) => page.getByRole(role, { name, exact: true }).click();

test('acceptance 12: an empty radius shows the empty state, which is no dead end', async ({
  world,
  phone,
}) => {
  const player = newTown(world);
  const me = await player();
  const pushes = await pushInbox(world, me);
  await player(tennis('Farah', '15/3', { km: 14, radiusKm: 30 }));
  await player(tennis('Homebody', '15/3', { km: 14, radiusKm: 5 }));
  const page = await phone(me);

  await expect(shown(page, EMPTY)).toBeVisible();
  await expect(button(page, /^Widen/)).toHaveText([/Widen to 20 km.*1 more player/]);
  await expectAccessible(page);
  await button(page, /^Invite a partner/).click();
  await expect(shown(page, 'tennis partners around Bourg')).toBeVisible();

  const alert = page.getByRole('switch', { name: 'Tell me when someone joins' });
  await alert.click();
  await expect(alert).toBeChecked();
  await player(tennis('Noé', '30'));
  await expect.poll(pushes).toMatchObject([{ body: expect.stringContaining('Noé (30)') }]);
  await expect(cards(page)).toHaveText([/Noé/]);
  await expect(alert).not.toBeChecked();

  await button(page, /^Widen to 20 km/).click();
  await expect(cards(page)).toHaveText([/Noé/, /Farah/]);
  await expect(shown(page, 'That’s everyone within 20 km')).toBeVisible();
});

test('the first player of an area widens the radius, and is alerted of a player 19 km away', async ({
  world,
  phone,
}) => {
  const createPlayer = newTown(world);
  const me = await createPlayer();
  const getPushes = await pushInbox(world, me);
  const page = await phone(me);
  const alertSwitch = page.getByRole('switch', { name: /someone joins.*within 30\skm/ });

  await button(page, /^Widen to 30\skm/).click();
  await alertSwitch.click();
  await expect(alertSwitch).toBeChecked();
  await createPlayer(tennis('Yann', '30', { km: 19, radiusKm: 30 }));

  await expect.poll(getPushes).toMatchObject([{ body: expect.stringContaining('Yann') }]);
});

test('the join alert warns when push permission is denied', async ({ world, phone }) => {
  const page = await phone(await world.player());
  await page.evaluate(() => localStorage.setItem('tamis.dev.pushPermission', 'refused'));

  await page.getByRole('switch', { name: 'Tell me when someone joins' }).click();

  await expect(button(page, /^Notifications are off/)).toBeVisible();
});

test('the list pages, filters, and remembers the sport', async ({ world, phone }) => {
  const player = newTown(world);
  const me = await player({ levels: { tennis: '15/5', padel: '4' } });
  const sundays = [{ weekday: 0, startMinute: 540, endMinute: 720 }];
  await Promise.all(Array.from({ length: 22 }, () => player(tennis('Regular', '15/3'))));
  await player(tennis('Sacha', '15/5', { km: 8, subscribedUntil: world.in({ days: 9 }) }));
  await player(tennis('Zoé', '30/1', { km: 7, slots: sundays }));
  await player({ displayName: 'Paco', levels: { padel: '6' } });
  await me.patch('/me', { paused: true });
  const page = await phone(me);

  await button(page, 'Show my profile').click();
  await expect(shown(page, 'Your profile is paused')).toBeHidden();
  await expect(cards(page).first()).toContainText(/Subscriber.*Sacha/);
  await expect(cards(page).nth(4)).toBeInViewport();
  await expectAccessible(page);
  await cards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(cards(page).last()).toContainText(/Zoé.*You earn 8\.50\s€/, { timeout: 300 });
  }).toPass();

  await choose(page, 'checkbox', 'I earn');
  await expect(cards(page)).toHaveText([/Zoé/]);
  await button(page, 'Distance').click();
  await choose(page, 'radio', 'Within 5 km');
  await expect(shown(page, 'Nobody fits these filters')).toBeVisible();
  await expect(shown(page, EMPTY)).toBeHidden();
  await button(page, 'Clear filters').click();

  await button(page, 'Level').click();
  await choose(page, 'checkbox', '30/2');
  await choose(page, 'checkbox', '15/5');
  await button(page, 'Done').click();
  await expect(cards(page)).toHaveText([/Sacha/, /Zoé/]);
  await button(page, 'Day').click();
  await choose(page, 'radio', 'Sunday');
  await expect(cards(page)).toHaveText([/Zoé/]);

  await button(page, 'Sport: Tennis').click();
  await page.getByRole('radio', { name: 'Padel' }).click();
  await expect(cards(page)).toHaveText([/Paco/]);

  await page.waitForFunction(() => localStorage.getItem('tamis.cache')?.includes('Paco'));
  await page.route(`${world.url}/**`, () => undefined);
  await page.reload();
  await expect(cards(page), 'with no answer from the server').toHaveText([/Paco/]);

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.goto('/?view=suggestions&sport=tennis');
  await expect(button(page, /^Challenge Sacha/), 'where the weekly push leads').toBeVisible();
  await tab(page, 'List').click();
  await expect(button(page, 'Level')).toBeVisible();
});

test('Discover answering 500 is an error with Retry, neither offline nor empty', async ({
  world,
  phone,
}) => {
  const me = await world.player();
  await world.player({ displayName: 'Bruno' });
  const page = await phone(me, { path: 'about:blank' });
  await page.route('**/discover?*', async (route) =>
    route.fulfill({ response: await route.fetch(), status: 500, json: {} }),
  );
  await page.goto('/');

  await expect(shown(page, 'That didn’t load')).toBeVisible();
  await expect(shown(page, /Offline|No players nearby/)).toHaveCount(0);
  await page.unrouteAll({ behavior: 'wait' });
  await button(page, 'Retry').click();
  await expect(cards(page)).toHaveText([/Bruno/]);
});

test('the map shows the list’s players, clustered, with a card on tap', async ({
  world,
  phone,
}) => {
  const at = (lat, lng) => ({ home: { ...PARIS_15, lat, lng } });
  const me = await world.player();
  await Promise.all(Array.from({ length: 20 }, () => world.player(tennis('Regular', '15/3'))));
  await world.player(tennis('Nina', '15/4', at(48.85, 2.3)));
  await world.player(tennis('Zoé', '30/1', at(48.89, 2.35)));
  const page = await phone(me);

  await tab(page, 'Map').click();
  await expect(shown(page, '22 players')).toBeVisible();
  await expect(shown(page, /Versailles|Créteil|Nanterre/).first()).toBeVisible();
  await button(page, '21 players near Paris 15e').click();
  await button(page, 'Next player').click();
  await expect(shown(page, '2 of 21')).toBeVisible();
  await button(page, 'Nina, 15/4').click();
  await expect(cards(page)).toHaveText([/Nina.*You pay 6\s€/]);
  await expectAccessible(page);

  await button(page, 'Show my whole area').click();
  await choose(page, 'checkbox', 'I earn');
  await expect(shown(page, '1 player')).toBeVisible();
  await button(page, 'Zoé, 30/1').click();
  await cards(page).click();
  await expect(page.getByRole('heading', { name: 'Zoé' })).toBeVisible();
});
