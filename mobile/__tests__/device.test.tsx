/** The behaviour that depends on the OS, through the production entry. */
import { advanceTime, emitNativeEvent, launchApp, pressButton, setAppState } from './support/app';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { getLocales } from 'expo-localization';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { getPermissionsAsync } from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { match, MATCH_ID, wallet } from './support/fixtures';
import { getRequests, server } from './support/mockServer';
import { camille } from './support/render';

const DENIED = { granted: false, canAskAgain: false };

async function returnFromBackground() {
  await setAppState('background');
  await setAppState('active');
}

describe('a denied permission', () => {
  test('for notifications is explained in Settings', async () => {
    getPermissionsAsync.mockResolvedValue(DENIED);
    await launchApp({ url: 'tamis://settings/notifications' });
    expect(screen.getByText('Notifications are off on this phone')).toBeVisible();
  });

  test('for location leads to typing a town', async () => {
    requestForegroundPermissionsAsync.mockResolvedValue(DENIED);
    await launchApp({ user: { ...camille, home: null, onboarded: false } });
    await pressButton('Use my location');
    expect(screen.getByText(/no access to your location\. Type your/)).toBeVisible();
  });
});

describe('a return from the background', () => {
  test('registers the push token once the permission is granted', async () => {
    getPermissionsAsync.mockResolvedValue(DENIED);
    await launchApp();
    getPermissionsAsync.mockResolvedValue({ granted: true });
    await returnFromBackground();
    expect(getRequests('POST /me/push-token')).toMatchObject([
      { body: { platform: Platform.OS, token: 'device-token' } },
    ]);
  });

  test('applies a new device language', async () => {
    server.responses['PATCH /me'] = { ...camille, locale: 'fr' };
    await launchApp();
    getLocales.mockReturnValue([{ languageCode: 'fr' }]);
    await returnFromBackground();
    expect(screen.getByText('Pour vous')).toBeVisible();
  });

  test('updates relative dates before any timer fires', async () => {
    await launchApp({ url: 'tamis://matches' });
    jest.setSystemTime(new Date('2027-03-04T08:00:00Z'));
    await returnFromBackground();
    expect(screen.getByText('Today')).toBeVisible();
  });
});

describe('the payment sheet', () => {
  let closeCardPage;

  beforeEach(async () => {
    openAuthSessionAsync.mockReturnValue(new Promise((resolve) => (closeCardPage = resolve)));
    Object.assign(server.responses, {
      'GET /wallet': { ...wallet, unsettledMatchId: MATCH_ID },
      'GET /matches/:id': { ...match, funding: 'capture_refused' },
      'POST /matches/:id/authorize': { status: 'requires_action', url: 'https://pay.example' },
      'POST /matches/:id/authorize/check': { status: 'authorized' },
    });
    await launchApp({ url: 'tamis://wallet' });
    await pressButton('Settle now');
  });

  test('opens no card page once it is closed', async () => {
    const authorization = server.responses['POST /matches/:id/authorize'];
    server.responses['POST /matches/:id/authorize'] = () =>
      new Promise((resolve) => setTimeout(resolve, 1000, authorization));
    await pressButton('Enter card details');
    await pressButton('Close');
    await advanceTime(1000);
    expect(openAuthSessionAsync).not.toHaveBeenCalled();
  });

  test('stays mounted under the card page when a live update removes its button', async () => {
    await pressButton('Enter card details');
    server.responses['GET /wallet'] = wallet;
    act(() => server.socket.onmessage({ data: '{"type":"changed","topic":"wallet"}' }));
    await advanceTime(1000);
    expect(screen.queryByText('Settle now', { includeHiddenElements: true })).toBeNull();
    expect(screen.getByText('Settle this match')).toBeVisible();
  });

  test('closes after the card page, on iOS only once its animation has ended', async () => {
    await pressButton('Enter card details');
    closeCardPage({ type: 'success' });
    await advanceTime(100);
    expect(screen.queryByText('Settle this match') !== null).toBe(Platform.OS === 'ios');
    await advanceTime(1000);
    expect(screen.queryByText('Settle this match')).toBeNull();
  });
});

test('a statement is shared as a file, and its sheet closes', async () => {
  server.responses['GET /wallet/statements/:year'] = 'Date,Amount';
  await launchApp({ url: 'tamis://wallet' });
  await pressButton('Statement');
  await pressButton('2027 statement');
  await advanceTime(1000);
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*tamis-2027\.csv$/), {
    mimeType: 'text/csv',
  });
  expect(screen.queryByText('Yearly statement')).toBeNull();
});

test('the dialog of a failed reminder stays open during a retry', async () => {
  await launchApp({ url: `tamis://match/${MATCH_ID}` });
  await pressButton('Remind');
  server.responses['POST /matches/:id/remind'] = () => new Promise(() => undefined);
  await pressButton('Retry');
  expect(screen.getByRole('button', { name: 'Retry' })).toBeBusy();
});

test('a photo is uploaded by its file URI', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///photo.heic', width: 4000, height: 3000 }],
  });
  Object.assign(server.responses, { 'PATCH /me': camille, 'POST /me/photo': camille });
  await launchApp({ url: 'tamis://settings/profile' });
  await pressButton('Add a photo');
  await pressButton('Save');
  expect(append).toHaveBeenCalledWith('photo', {
    uri: 'file:///cache/resized.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
  expect(getRequests('POST /me/photo')).toHaveLength(1);
});

if (Platform.OS === 'ios') {
  describe('adding a match to the calendar', () => {
    async function addToCalendar(systemVersion, permission) {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(systemVersion);
      requestCalendarPermissionsAsync.mockResolvedValue(permission);
      await launchApp({ url: `tamis://match/${MATCH_ID}` });
      await pressButton('Add to calendar');
    }

    test.each([
      ['16.4', 1],
      ['17.0', 0],
    ])('on iOS %s makes %i permission requests', async (systemVersion, requestCount) => {
      await addToCalendar(systemVersion, { granted: true });
      expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(requestCount);
      expect(createEventInCalendarAsync).toHaveBeenCalledWith(
        expect.objectContaining({ title: 'Tennis with Bruno' }),
      );
    });

    test('explains a denied permission', async () => {
      await addToCalendar('16.4', DENIED);
      expect(screen.getByText(/no access to your calendar/)).toBeVisible();
    });
  });
}

if (Platform.OS === 'android') {
  describe('the back button', () => {
    const pressBackButton = () => emitNativeEvent('hardwareBackPress');

    test('returns to the previous onboarding step', async () => {
      await launchApp({ user: { ...camille, home: null, onboarded: false } });
      await pressBackButton();
      expect(screen.getByText('What do you play?')).toBeVisible();
    });

    test('asks before it discards an unsaved form', async () => {
      await launchApp({ url: 'tamis://settings/profile' });
      fireEvent.changeText(screen.getByLabelText('Display name'), 'Cam');
      await pressBackButton();
      expect(screen.getByText('Discard your changes?')).toBeVisible();
    });

    test('closes a sheet', async () => {
      await launchApp();
      await pressButton('Day');
      // The dialog's window receives the key, and reports it as `requestClose`.
      fireEvent(screen.getByText('Monday'), 'requestClose');
      expect(screen.queryByText('Monday')).toBeNull();
    });
  });
}
