/** Sentry in the production entry. Its native SDK is mocked, and never answers. */
import { advanceTime, launchApp, pressButton } from './support/app';

import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { Balance } from '../src/components/wallet/Balance';

jest.mock('../src/components/wallet/Balance', () => ({ Balance: jest.fn() }));

const { initNativeSdk, captureEnvelope } = NativeModules.RNSentry;
const initCallsBeforeRender = [...initNativeSdk.mock.calls];

async function crashWalletScreen() {
  console.error.mockImplementation(() => undefined);
  Balance.mockImplementation(() => {
    throw new Error('Balance failed to render');
  });
  await launchApp({ url: 'tamis://wallet' });
  console.error.mockClear();
}

const getEnvelope = () => Buffer.from(captureEnvelope.mock.lastCall[0], 'base64').toString();

test('Sentry starts before the first render, with personal data and breadcrumbs off', () => {
  expect(initCallsBeforeRender).toMatchObject([
    [{ dsn: 'https://key@sentry.example/1', sendDefaultPii: false, maxBreadcrumbs: 0 }],
  ]);
});

test('the app renders while Sentry has not finished starting', async () => {
  await launchApp();
  expect(screen.getByText('Bruno')).toBeVisible();
});

test('a report holds the error and no personal data', async () => {
  await crashWalletScreen();
  expect(getEnvelope()).toContain('Balance failed to render');
  expect(getEnvelope()).not.toMatch(/camille|Bruno|Paris 1|access-token|installation-id/i);
});

test('a crashed route leaves the other tabs usable', async () => {
  await crashWalletScreen();
  expect(screen.getByText('This screen hit a problem')).toBeVisible();
  fireEvent.press(screen.getByRole('tab', { name: 'Chats' }));
  await advanceTime();
  expect(screen.getByText('I will bring the balls')).toBeVisible();
});

test('Retry renders a crashed route again', async () => {
  await crashWalletScreen();
  Balance.mockImplementation(() => null);
  await pressButton('Retry');
  expect(screen.getByText('Transactions')).toBeVisible();
});
