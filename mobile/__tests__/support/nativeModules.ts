/** Mocks the native modules behind the production services. Import it before the app. */
import { AppState, DeviceEventEmitter, Linking, NativeModules } from 'react-native';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: {
      ...jest.requireActual('../../app.json').expo,
      extra: {
        apiUrl: 'https://api.tamis.example',
        sentryDsn: 'https://key@sentry.example/1',
        router: { sitemap: false },
      },
    },
  },
}));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-location', () => ({ requestForegroundPermissionsAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ uri: 'file:///cache/resized.jpg' }) };
  const context = { resize: () => context, renderAsync: async () => image };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: { JPEG: 'jpeg' } };
});
jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

jest.mock('expo-notifications', () => {
  const { DeviceEventEmitter: emitter } = jest.requireActual('react-native');
  return {
    AndroidImportance: { LOW: 4, HIGH: 6 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
    getPresentedNotificationsAsync: async () => [],
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    addNotificationReceivedListener: (listener) => emitter.addListener('notification', listener),
    addNotificationResponseReceivedListener: (listener) =>
      emitter.addListener('notificationResponse', listener),
  };
});

jest.mock('react-native-maps', () => {
  const { Pressable, View } = jest.requireActual('react-native');
  return { __esModule: true, default: View, Circle: View, Marker: Pressable };
});

/** Sentry's JavaScript runs unmocked. Its native SDK never answers, as when it is unreachable. */
const neverResolve = () => new Promise(() => undefined);
NativeModules.RNSentry = {
  initNativeSdk: jest.fn(neverResolve),
  captureEnvelope: jest.fn(neverResolve),
  fetchNativeDeviceContexts: async () => ({
    user: { id: 'installation-id' },
    breadcrumbs: [
      { category: 'http', data: { url: 'wss://api.tamis.example/ws?token=access-token' } },
    ],
  }),
  fetchNativeRelease: async () => ({ id: 'app.tamis', version: '1.0.0', build: '1' }),
  disableNativeFramesTracking: jest.fn(),
  setContext: jest.fn(),
};

// React Native's own mocks of these two discard their listeners.
Linking.addEventListener.mockImplementation((_type, listener) =>
  DeviceEventEmitter.addListener('url', listener),
);
AppState.addEventListener.mockImplementation((type, listener) =>
  DeviceEventEmitter.addListener(`appState:${type}`, listener),
);
