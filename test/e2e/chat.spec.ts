import { challenge } from '../support/matches';
import { chatting } from '../support/socket';
import { button, expect, expectAccessible, shown, tab, test } from './support/fixtures';
import { bubbles, messageField, write } from './support/chat';

test('acceptance 9: the partner’s name in a chat opens their profile', async ({ world, phone }) => {
  const { alice, bruno } = await chatting(world);
  const match = await challenge(world, alice, bruno);
  const page = await phone(alice, { path: `/chat/${match.id}` });
  await expect(messageField(page)).toBeVisible();

  await bruno.post(`/matches/${match.id}/accept`);
  await expect(shown(page, /^Bruno accepted/)).toBeVisible();
  await expect(button(page, 'Remind')).toBeEnabled();
  await expectAccessible(page);

  await page.getByRole('heading', { name: 'Bruno' }).click();
  await expect(page).toHaveURL(`/player/${bruno.id}`);
  await expect(shown(page, 'Paris 15e')).toBeVisible();
});

test('two players chat live, with unread counts, and no typed word is lost', async ({
  world,
  phone,
}) => {
  const { alice, bruno, matchId } = await chatting(world);
  const [hers, his] = await Promise.all([
    phone(alice, { path: `/chat/${matchId}` }),
    phone(bruno, { path: '/chats' }),
  ]);
  await expect(shown(his, 'No chats yet')).toBeVisible();
  await expect(shown(hers, 'Say hello to Bruno')).toBeVisible();

  for (const body of ['Hello', '<b>Free</b> on Tuesday?', 'Or Thursday', 'Anyone?'])
    await write(hers, body);
  await expect(hers.getByRole('alert')).toContainText('Wait for a reply');
  await expect(tab(his, 'Chats, 1 waiting')).toBeVisible();
  await Promise.all([hers, his].map(expectAccessible));

  await button(his, /^Alice, 3 unread, Or Thursday/).click();
  await write(his, 'Tuesday works');
  await expect(shown(hers, 'Tuesday works')).toBeVisible();
  await button(hers, 'Send again').click();
  const conversation = [
    'Hello',
    '<b>Free</b> on Tuesday?',
    'Or Thursday',
    'Tuesday works',
    'Anyone?',
  ];
  for (const page of [hers, his]) await expect.poll(() => bubbles(page)).toEqual(conversation);

  await messageField(his).fill('x'.repeat(1002));
  await expect(his.getByRole('alert')).toContainText('Remove 2');
  await expect(button(his, 'Send')).toBeDisabled();
  await messageField(his).fill('Half a thought');
  await button(his, 'Back').click();
  await expect(tab(his, /^Chats$/)).toBeVisible();
  await button(his, /^Alice, Anyone\?/).click();
  await expect(messageField(his)).toHaveValue('Half a thought');

  await alice.delete('/me');
  await expect(messageField(hers)).toBeHidden();
  await his.reload();
  await expect(shown(his, 'This player has deleted their account.')).toBeVisible();
  await expect(shown(his, 'Message deleted')).toHaveCount(4);
});

test('a message received in an open chat is marked as read before the chat is refetched', async ({
  world,
  phone,
}) => {
  const { alice, bruno, matchId } = await chatting(world);
  const senderPage = await phone(alice, { path: `/chat/${matchId}` });
  const recipientPage = await phone(bruno, { path: `/chat/${matchId}` });
  await expect(messageField(recipientPage)).toBeVisible();
  // A handler that never responds leaves every refetch of the chat pending.
  await recipientPage.route(`${world.url}/chats/${matchId}`, () => undefined);

  await write(senderPage, 'Hello');

  await expect.poll(() => bubbles(recipientPage)).toEqual(['Hello']);
  await expect.poll(() => bruno.get(`/chats/${matchId}`)).toMatchObject({ unread: 0 });
});
