import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { devicePush } from '../push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(() => ({ granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(() => ({ granted: false })),
  getDevicePushTokenAsync: jest.fn(() => ({ data: 'device token' })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

const about = (matchId) => ({
  request: { identifier: `about ${matchId}`, content: { data: { screen: 'chat', matchId } } },
});

it('asks for permission once, and gives a token when it is granted later', async () => {
  expect([await devicePush.register(), await devicePush.register()]).toEqual([null, null]);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);

  Notifications.getPermissionsAsync.mockReturnValue({ granted: true });
  expect(await devicePush.register()).toEqual({ token: 'device token', platform: Platform.OS });
  const channels = new Set(Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id));
  expect(channels.size).toBe(Platform.OS === 'android' ? 5 : 0);
});

it('reports the tap that launched the app', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: about('a') });
  devicePush.onReceive(listener);
  expect(listener).toHaveBeenCalledWith({ target: { screen: 'chat', matchId: 'a' }, tapped: true });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('shows nothing about the chat that is open', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  const shows = async (matchId) => (await handleNotification(about(matchId))).shouldShowBanner;
  Notifications.getPresentedNotificationsAsync.mockReturnValue([about('a'), about('b')]);

  const leave = devicePush.muteChats(['a']);
  expect([await shows('a'), await shows('b')]).toEqual([false, true]);
  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['about a']]);
  leave();
  expect(await shows('a')).toBe(true);
});
