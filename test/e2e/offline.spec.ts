import { challenge, pair } from '../support/matches';
import { chatting } from '../support/socket';
import { bubbles, write } from './support/chat';
import { button, expect, shown, tab, test } from './support/fixtures';

/** Cuts the page off from the server but not from its own files, which a phone has installed. */
async function flightMode(page, world) {
  const sockets = [];
  let on = false;
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { get: () => !sessionStorage.flightMode }),
  );
  await page.route(`${world.url}/**`, (route) => (on ? route.abort() : route.continue()));
  await page.routeWebSocket(/\/ws\?/, (socket) =>
    on ? socket.close() : sockets.push(socket, socket.connectToServer()),
  );
  await page.reload();

  return async (wanted) => {
    on = wanted;
    await Promise.all(sockets.splice(0).map((socket) => socket.close()));
    await page.evaluate((isOn) => {
      sessionStorage.flightMode = isOn ? 'on' : '';
      dispatchEvent(new Event(isOn ? 'offline' : 'online'));
    }, on);
  };
}

test('offline, lists stay, writes wait, and queued messages leave in order after a restart', async ({
  world,
  phone,
}) => {
  const { alice, bruno, b } = await chatting(world);
  const match = await challenge(world, bruno, alice);
  await b.say(match.id, 'Court 3?');
  const page = await phone(alice);
  const setFlightMode = await flightMode(page, world);
  const stored = () => page.evaluate(() => localStorage['tamis.cache']);

  await expect(shown(page, 'Bruno')).toBeVisible();
  await tab(page, 'Matches').click();
  await expect(button(page, /^Accept/)).toBeEnabled();
  await tab(page, 'Chats').click();
  await button(page, /^Bruno/).click();
  await expect.poll(stored).toContain('GET /matches/:id/messages');

  await setFlightMode(true);
  await expect(shown(page, 'Offline', { exact: true })).toBeVisible();
  for (const body of ['One', 'Two', 'Three']) await write(page, body);
  await b.say(match.id, 'Are you there?');

  await page.goto('/');
  await expect(shown(page, 'Offline', { exact: true })).toBeVisible();
  await expect(shown(page, 'Bruno')).toBeVisible();
  await tab(page, 'Matches').click();
  await expect(button(page, /^Accept/)).toBeDisabled();
  await tab(page, 'Chats').click();
  await button(page, /Waiting to send: Three/).click();
  await expect(shown(page, 'Queued')).toHaveCount(3);
  expect(await bubbles(page)).toEqual(['Court 3?', 'One', 'Two', 'Three']);

  await setFlightMode(false);
  await write(page, 'Four');
  await b.next({ body: 'Four' });
  const conversation = ['Court 3?', 'Are you there?', 'One', 'Two', 'Three', 'Four'];
  expect(b.events.flatMap(({ type, body }) => (type === 'message' ? body : []))).toEqual(
    conversation,
  );
  await expect.poll(() => bubbles(page)).toEqual(conversation);
  await expect(shown(page, /^(Offline|Queued|Sending)$/)).toHaveCount(0);
});

test('offline, a challenge cannot be sent', async ({ world, phone }) => {
  const { challenger, slicer } = await pair(world);
  const page = await phone(challenger, { path: `/challenge/${slicer.id}` });
  await page.getByRole('radio', { name: 'Wed 3 Mar, 18:00' }).click();
  await expect(page.getByRole('radiogroup', { name: 'Day' })).toBeVisible();
  await expect(button(page, 'Send challenge')).toBeEnabled();

  await page.context().setOffline(true);

  await expect(button(page, 'Send challenge')).toBeDisabled();
});
