/** Deep links and notification taps, through the production entry. */
import {
  advanceTime,
  enterSignInCode,
  launchApp,
  openUrl,
  pressButton,
  requestSignInCode,
  tapNotification,
} from './support/app';

import { screen } from '@testing-library/react-native';
import { MATCH_ID, PLAYER_ID } from './support/fixtures';
import { server } from './support/mockServer';
import { camille } from './support/render';

const MATCH_URL = `tamis://match/${MATCH_ID}`;
const MATCH_TARGET = { screen: 'match', matchId: MATCH_ID };

const expectMatchScreen = () => expect(screen.getByText('Add to calendar')).toBeVisible();

describe.each([
  ['a link', { url: MATCH_URL }],
  ['a notification tap', { notificationTarget: MATCH_TARGET }],
])('a cold start from %s', (_name, launchOptions) => {
  test('opens the match with the tabs behind it', async () => {
    await launchApp(launchOptions);
    expectMatchScreen();
    await pressButton('Back');
    expect(screen.getByRole('tab', { name: 'Discover' })).toBeSelected();
  });

  test('opens the match after sign-in', async () => {
    await launchApp({ ...launchOptions, signedIn: false });
    await requestSignInCode();
    await enterSignInCode();
    expectMatchScreen();
  });
});

describe('a link to the running app', () => {
  test('opens the match', async () => {
    await launchApp();
    await openUrl(MATCH_URL);
    expectMatchScreen();
  });

  test('waits for a sign-in in progress', async () => {
    await launchApp({ signedIn: false });
    await requestSignInCode();
    await openUrl(MATCH_URL);
    await enterSignInCode();
    expectMatchScreen();
  });

  test('waits for the user to load', async () => {
    server.responses['GET /me'] = () =>
      new Promise((resolve) => setTimeout(resolve, 1000, camille));
    await launchApp();
    await openUrl(MATCH_URL);
    await advanceTime(1000);
    expectMatchScreen();
  });

  test('does not navigate when it only ends a browser session', async () => {
    await launchApp({ url: MATCH_URL });
    await openUrl('tamis://back-to-app?status=succeeded');
    expectMatchScreen();
  });
});

describe('a notification tap in the running app', () => {
  test.each([
    [MATCH_TARGET, 'Add to calendar'],
    [{ screen: 'chat', matchId: MATCH_ID }, 'I will bring the balls'],
    [{ screen: 'player', playerId: PLAYER_ID }, 'Paris 14e'],
    [{ screen: 'suggestions', sport: 'tennis' }, '2 steps above you'],
    [{ screen: 'wallet' }, 'Earned on Tamis'],
    [{ screen: 'settings' }, camille.email],
  ])('opens %j', async (target, expectedText) => {
    await launchApp({ url: 'tamis://settings/language' });
    await tapNotification(target);
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('hides an open sheet until its screen is back on top', async () => {
    await launchApp();
    await pressButton('Day');
    await tapNotification(MATCH_TARGET);
    expect(screen.queryByText('Monday', { includeHiddenElements: true })).toBeNull();
    await pressButton('Back');
    expect(screen.getByText('Monday')).toBeVisible();
  });
});
