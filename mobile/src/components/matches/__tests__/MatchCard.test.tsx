/** What a match card shows and offers, on a phone. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { camille, renderSignedIn } from '../../../../__tests__/support/render';
import { useOffline } from '../../../hooks/useOffline';
import { MatchCard } from '../MatchCard';

jest.mock('../../../hooks/useOffline');
beforeEach(() => void useOffline.mockReturnValue(false));

const level = { sport: 'tennis', ladderIndex: 10, label: '15/3' };
const accepted = {
  id: 'match',
  sport: 'tennis',
  state: 'accepted',
  funding: 'held',
  proposerId: camille.id,
  startAt: '2127-03-04T18:00:00Z',
  durationMin: 90,
  priceCents: 1000,
  commissionCents: 150,
  myRole: 'challenger',
  partner: { id: 'bruno', displayName: 'Bruno', photoUrl: null, deleted: false },
  partnerLevel: level,
  actions: ['cancel', 'remind', 'chat'],
  cancelFeeCents: 0,
  cause: null,
};

const show = (facts) => renderSignedIn(<MatchCard match={{ ...accepted, ...facts }} />);
const button = (name) => screen.getByRole('button', { name });

test('Remind comes back by itself when its countdown ends', async () => {
  jest.useFakeTimers();
  await show({ actions: ['cancel'], nextReminderAt: new Date(Date.now() + 30_000).toISOString() });
  expect(button(/^Remind in \d+\ss$/)).toBeDisabled();
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  expect(button('Remind')).toBeEnabled();
});

test('offline, only Chat is left', async () => {
  useOffline.mockReturnValue(true);
  await show();
  expect(button('Chat')).toBeEnabled();
  expect(button('Remind')).toBeDisabled();
  expect(button('Cancel')).toBeDisabled();
});

test('the cancel dialog states the fee on its button', async () => {
  await show({ cancelFeeCents: 1000, cancelIsLate: true });
  fireEvent.press(button('Cancel'));
  expect(button(/^Cancel and pay 10\s€$/)).toBeEnabled();
});

test.each([
  [{ state: 'refunded', cause: 'not_played', funding: 'released' }, 'Not played', 'Never charged'],
  [{ state: 'refunded', cause: 'refunded', funding: 'refunded' }, 'Refunded', '10 € returned'],
  [
    { state: 'cancelled', cause: 'cancelled_with_fee', funding: 'captured' },
    'Cancelled',
    'You paid 10 €',
  ],
  [
    { state: 'completed', cause: 'played', funding: 'capture_refused' },
    'Completed',
    '10 € to settle',
  ],
  [{ state: 'disputed', cause: 'no_show', myRole: 'slicer' }, 'Disputed', '8.50 € on hold'],
])('%o reads "%s" and "%s"', async (facts, status, money) => {
  await show({ ...facts, actions: [] });
  expect(screen.getByText(status)).toBeOnTheScreen();
  expect(screen.getByText(money)).toBeOnTheScreen();
});
