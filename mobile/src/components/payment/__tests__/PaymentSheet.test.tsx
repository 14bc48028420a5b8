import { act, fireEvent, screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { cannedApi } from '../../../../__tests__/support/cannedApi';
import { renderSignedIn } from '../../../../__tests__/support/render';
import { PaymentSheet } from '../PaymentSheet';

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(async () => ({ type: 'dismiss' })),
}));
jest.mock('expo-linking', () => ({ createURL: (path) => `tamis://${path}` }));

const match = {
  id: 'm1',
  sport: 'tennis',
  startAt: '2027-03-04T18:00:00Z',
  priceCents: 1000,
  funding: 'none',
  partner: { displayName: 'Bruno', photoUrl: null },
};
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

test('a hold approved in the bank’s own app, after the page was dismissed, is noticed once', async () => {
  let progress = { status: 'requires_action', url: 'https://switch.test/card' };
  const start = jest.fn(() => [200, progress]);
  const check = jest.fn(() => [200, progress]);
  cannedApi({
    'GET /me/card': () => [200, { card: null }],
    'POST /matches/m1/authorize': start,
    'POST /matches/m1/authorize/check': check,
  });
  const onAuthorized = jest.fn();
  await renderSignedIn(
    <PaymentSheet match={match} onClose={jest.fn()} onAuthorized={onAuthorized} />,
  );
  await pass(10);

  fireEvent.press(screen.getByRole('button', { name: 'Enter card details' }));
  await pass(1000);
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    progress.url,
    'tamis://back-to-app',
    expect.anything(),
  );
  expect(screen.getByText(/nothing is held yet/)).toBeOnTheScreen();

  progress = { status: 'authorized' };
  await pass(2100);
  await pass(10_000);
  expect(onAuthorized).toHaveBeenCalledTimes(1);
  expect(start).toHaveBeenCalledTimes(1);
  expect(check).toHaveBeenCalledTimes(2);
});
