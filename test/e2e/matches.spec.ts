/** Matches as two players live them, from the challenge to what follows the result. */
import { advanceToStart, challenge, matchIn, pair } from '../support/matches';
import { setUpPayouts, switchBooks } from '../support/money';
import { pushInbox } from '../support/pushes';
import { button, expect, expectAccessible, shown, tab, test } from './support/fixtures';
import { payInSheet } from './support/money';

const MATCHES = { path: '/matches' };
const pill = (page, label) => shown(page, label, { exact: true });

test('acceptance 8: a reminder is sent once, then counts down', async ({ world, phone }) => {
  const players = await pair(world);
  await matchIn(world, 'accepted', players);
  const pushes = await pushInbox(world, players.slicer);
  const alice = await phone(players.challenger, MATCHES);

  await button(alice, 'Remind').dblclick();
  await expect(button(alice, /^Remind in 1[12]\sh/)).toBeDisabled();
  expect(await pushes()).toMatchObject([{ body: 'Alice sent a reminder.' }]);
  await expectAccessible(alice);

  await button(alice, 'Chat').click();
  await expect(shown(alice, 'You sent a reminder.')).toHaveCount(1);
});

test('acceptance 10: conflicting answers open a dispute, and nothing is paid out', async ({
  world,
  phone,
}) => {
  const players = await pair(world);
  await setUpPayouts(players.slicer);
  const { id } = await matchIn(world, 'awaiting_result', players);

  const bruno = await phone(players.slicer, MATCHES);
  await button(bruno, 'We played').click();
  await expect(button(bruno, 'Change answer')).toBeVisible();

  const alice = await phone(players.challenger, MATCHES);
  await button(alice, "Didn't happen").click();
  await button(alice.getByRole('dialog'), "Didn't happen").click();
  await expect(pill(alice, 'Disputed')).toBeVisible();
  await expect(pill(bruno, 'Disputed')).toBeVisible();

  await world.advance({ days: 4 });
  expect((await players.slicer.get(`/matches/${id}`)).state).toBe('disputed');
  expect((await switchBooks(world, id)).payouts).toEqual([]);
});

test('acceptance 11: an unanswered challenge expires, and its hold is released', async ({
  world,
  phone,
}) => {
  const players = await pair(world);
  const { id } = await matchIn(world, 'proposed', players);
  const alice = await phone(players.challenger, MATCHES);
  await expect(shown(alice, 'Expires Wed 3 Mar, 09:00')).toBeVisible();

  await world.advance({ hours: 48 });
  await expect(shown(alice, 'Nothing planned yet')).toBeVisible();
  await tab(alice, 'Past').click();
  await expect(pill(alice, 'Expired')).toBeVisible();
  await expect(pill(alice, 'Never charged')).toBeVisible();
  expect((await switchBooks(world, id)).payments).toMatchObject([{ status: 'cancelled' }]);
});

test('the error of a rejected Accept stays visible after the card leaves Incoming', async ({
  world,
  phone,
}) => {
  const players = await pair(world);
  const { id } = await matchIn(world, 'proposed', players);
  const bruno = await phone(players.slicer, MATCHES);
  await bruno.route('**/accept', async (route) => {
    await players.challenger.post(`/matches/${id}/cancel`, { expectedFeeCents: 0 });
    await route.continue();
  });

  await button(bruno, 'Accept').click();

  await expect(shown(bruno, 'No challenges to answer')).toBeVisible();
  await expect(bruno.getByRole('alert')).toContainText(/This match has been cancelled\..*Alice/);
});

test('a Challenger pays to accept, gets ready, plays, and plays again', async ({
  world,
  phone,
}) => {
  const { challenger, slicer } = await pair(world);
  const match = await challenge(world, slicer, challenger, {
    venueNote: 'Suzanne Lenglen, court 3',
  });
  const alice = await phone(challenger, MATCHES);

  await button(alice, 'Accept').click();
  await payInSheet(alice);
  await expect(tab(alice, 'Upcoming')).toHaveAttribute('aria-selected', 'true');
  await pill(alice, 'Accepted').click();

  await button(alice, 'I’ll book').click();
  await expect(shown(alice, 'You book the court.')).toBeVisible();
  await expectAccessible(alice);
  await button(alice, 'Add to calendar').click();
  await expect(shown(alice, /Calendar\sTennis with Bruno\s04\/03\/2027, 09:00/)).toBeVisible();
  await button(alice, /^Share with a friend/).click();
  await expect(shown(alice, /Bruno\sThu 4 Mar, 09:00–10:00\sSuzanne Lenglen/)).toBeVisible();

  await advanceToStart(world, match, { hours: 1 });
  await slicer.post(`/matches/${match.id}/result`, { result: 'played' });
  await button(alice, 'We played').click();
  await button(alice, 'As stated').click();
  await expect(shown(alice, 'Thanks for your answer.')).toBeVisible();
  await expect(shown(alice, 'You paid 10 €')).toBeVisible();
  await button(alice, 'Play again').click();
  await expect(alice).toHaveURL(new RegExp(`/challenge/${slicer.id}\\?sport=tennis`));
});

test('a match is moved, then called off for rain at no cost', async ({ world, phone }) => {
  const players = await pair(world);
  const { id } = await matchIn(world, 'accepted', players);
  const alice = await phone(players.challenger, { path: `/match/${id}` });
  const bruno = await phone(players.slicer, MATCHES);

  await button(alice, /^Move the match/).click();
  await alice.getByRole('radio', { name: 'Mon 1 Mar, 18:00' }).click();
  await button(alice, 'Propose Mon 1 Mar, 18:00').click();
  await expect(shown(bruno, 'Alice asks to move to Mon 1 Mar, 18:00')).toBeVisible();
  await button(bruno, 'Agree').click();
  await expect(shown(alice, '18:00–19:00')).toBeVisible();

  await button(alice, 'Cancel').click();
  await button(alice, 'Ask to call it off').click();
  await expect(shown(bruno, 'Alice asks to call it off')).toBeVisible();
  await button(bruno, 'Agree').click();
  await expect(pill(alice, 'Called off')).toBeVisible();
  await expect(shown(alice, 'Never charged')).toBeVisible();
});

test('a fee that appears while the cancel dialog is open is shown before it is charged', async ({
  world,
  phone,
}) => {
  const players = await pair(world);
  const match = await matchIn(world, 'accepted', players);
  const alice = await phone(players.challenger, { path: `/match/${match.id}` });

  await button(alice, 'Cancel').click();
  await expect(shown(alice, 'There is no fee')).toBeVisible();
  await alice.route('**/cancel', async (route) => {
    await advanceToStart(world, match, { hours: -24 });
    await route.continue();
  });
  await button(alice, 'Cancel match').click();
  await expect(shown(alice, 'The cancellation fee has changed.')).toBeVisible();
  await button(alice, /^Cancel and pay 10\s€/).click();
  await expect(shown(alice, 'You paid 10 €')).toBeVisible();
});

test('a Slicer reports a no-show, explains it, and is paid when the Challenger concedes', async ({
  world,
  phone,
}) => {
  const players = await pair(world);
  const { id } = await matchIn(world, 'awaiting_result', players);
  const bruno = await phone(players.slicer, MATCHES);

  await button(bruno, 'My partner didn’t show').click();
  await button(bruno, 'Report no-show').click();
  await button(bruno, 'Give your side').click();
  await bruno.getByLabel('Your statement').fill('I waited 40 minutes on court 3.');
  await button(bruno, 'Send statement').click();

  const alice = await phone(players.challenger, { path: `/match/${id}` });
  await expect(shown(alice, 'I waited 40 minutes on court 3.')).toBeVisible();
  await expectAccessible(alice);
  await button(alice, 'Concede').click();
  await expect(shown(alice, 'You will be charged 10 €.')).toBeVisible();
  await button(alice, 'Yes, concede').click();
  await expect(pill(bruno, 'No-show')).toBeVisible();
  await expect(shown(bruno, 'You earned 8.50 €')).toBeVisible();
});
