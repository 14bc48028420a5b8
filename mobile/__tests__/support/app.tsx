/** Launches the production entry, mobile/index.tsx, and sends it the events of the OS. */
import './hermes';
import './nativeModules';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { getLastNotificationResponse, getPermissionsAsync } from 'expo-notifications';
import { getItemAsync } from 'expo-secure-store';
import { AppRegistry, DeviceEventEmitter, Linking } from 'react-native';
import { DEFAULT_RESPONSES, NOW } from './fixtures';
import { server } from './mockServer';
import { camille } from './render';

const TOKENS = { accessToken: 'access-token', refreshToken: 'refresh-token' };
/** React flushes effects when `act` returns, so each dependent request needs one more round. */
const FLUSH_ROUND_COUNT = 8;

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
// Sentry starts an interval on import, and a real one would keep Jest from exiting.
jest.useFakeTimers();
jest.requireActual('../../index');
const [, getRootComponent] = registerComponent.mock.lastCall;

const consoleError = jest.spyOn(console, 'error');

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  jest.clearAllMocks();
  await AsyncStorage.clear();
  server.responses = { ...DEFAULT_RESPONSES };
  server.requests = [];
  getPermissionsAsync.mockResolvedValue({ granted: true });
});

afterEach(() => expect(consoleError).not.toHaveBeenCalled());

export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let round = 0; round < FLUSH_ROUND_COUNT; round++)
    await act(() => jest.advanceTimersByTimeAsync(1));
}

const createNotificationResponse = (data) => ({ notification: { request: { content: { data } } } });

/** A cold start. `url` and `notificationTarget` are what launched the app, if anything. */
export async function launchApp({
  user = camille,
  signedIn = true,
  url = null,
  notificationTarget,
} = {}) {
  server.responses['GET /me'] ??= user;
  server.responses['POST /auth/email/verify'] = { ...TOKENS, user };
  getItemAsync.mockResolvedValue(signedIn ? JSON.stringify(TOKENS) : null);
  getLocales.mockReturnValue([{ languageCode: user.locale }]);
  getLinkingURL.mockReturnValue(url);
  Linking.getInitialURL.mockResolvedValue(url);
  getLastNotificationResponse.mockReturnValue(
    notificationTarget ? createNotificationResponse(notificationTarget) : null,
  );

  const Root = getRootComponent();
  render(<Root />);
  await advanceTime();
}

export async function emitNativeEvent(name, payload) {
  await act(async () => DeviceEventEmitter.emit(name, payload));
  await advanceTime();
}

export const openUrl = (url) => emitNativeEvent('url', { url });
export const setAppState = (state) => emitNativeEvent('appState:change', state);
export const tapNotification = (target) =>
  emitNativeEvent('notificationResponse', createNotificationResponse(target));

export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

export async function requestSignInCode() {
  fireEvent.changeText(screen.getByLabelText('Email'), camille.email);
  await pressButton('Send me a code');
}

export async function enterSignInCode() {
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), '123456');
  await advanceTime();
}
