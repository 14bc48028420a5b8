import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { cannedApi } from '../../../../__tests__/support/cannedApi';
import { camille, renderSignedIn } from '../../../../__tests__/support/render';
import SubscriptionScreen from '../../../../app/(player)/subscription';
import { usePurchaseRecovery } from '../../../hooks/useBilling';
import { PriceList } from '../PriceList';

const none = {
  status: 'none',
  plan: null,
  platform: null,
  expiresAt: null,
  renews: false,
  prices: [],
  savings: { missedCents: 1950, savedCents: 0 },
};
const active = {
  ...none,
  status: 'active',
  plan: 'half',
  platform: 'ios',
  expiresAt: '2027-09-01T08:00:00Z',
  renews: true,
};
const receipt = { platform: 'ios', receipt: 'signed' };

function store() {
  let status = { state: 'none' };
  return {
    getPlans: async () => [
      { plan: 'month', priceCents: 1000 },
      { plan: 'half', priceCents: 4500 },
    ],
    status: async () => status,
    purchase: jest.fn(async () => {
      status = { state: 'active', ...receipt };
      return receipt;
    }),
  };
}

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

test('a build with no billing says so, and offers neither purchase nor restore', async () => {
  cannedApi({ 'GET /subscription': () => [200, none] });
  await renderSignedIn(<SubscriptionScreen />);
  expect(await screen.findByText('Purchases are unavailable')).toBeTruthy();
  expect(screen.getByText(/would have saved you 19.50\s€/)).toBeTruthy();
  expect(screen.queryByRole('button', { name: /Subscribe|Restore/ })).toBeNull();
});

test('when the server misses a receipt, the next try sends it again and buys nothing', async () => {
  let held = none;
  const verify = jest
    .fn(() => [200, (held = active)])
    .mockReturnValueOnce([503, { code: 'store_unreachable', message: 'Not answering' }]);
  cannedApi({ 'GET /subscription': () => [200, held], 'POST /subscription/verify': verify });
  const billing = store();
  await renderSignedIn(<SubscriptionScreen />, { services: { billing } });

  await press(/Save 25%/, 'radio');
  await press('Subscribe');
  await screen.findByText('Not answering');
  await press('Subscribe');
  expect(await screen.findByText('Renews on 1 September 2027')).toBeTruthy();
  expect(billing.purchase.mock.calls).toEqual([['half', camille.id]]);
});

test('a failure of the store is shown, and backing out of it is none', async () => {
  const verify = jest.fn();
  cannedApi({ 'GET /subscription': () => [200, none], 'POST /subscription/verify': verify });
  const billing = store();
  billing.purchase.mockRejectedValueOnce(new Error('E_UNKNOWN')).mockResolvedValueOnce(null);
  await renderSignedIn(<SubscriptionScreen />, { services: { billing } });

  await press('Subscribe');
  await screen.findByText(/The store could not finish/);
  await press('Subscribe');
  await waitFor(() => expect(screen.queryByText(/The store could not finish/)).toBeNull());
  await screen.findByRole('button', { name: 'Subscribe', busy: false });
  expect(verify).not.toHaveBeenCalled();
});

test('a purchase that only the device knows of is handed in at launch', async () => {
  const verify = jest.fn(() => [200, active]);
  cannedApi({ 'POST /subscription/verify': verify });
  const billing = store();
  await billing.purchase();
  const Launch = () => usePurchaseRecovery();
  await renderSignedIn(<Launch />, { services: { billing } });
  await waitFor(() => expect(verify.mock.calls).toMatchObject([[receipt]]));
});

test.each([
  ['12,50', /whole euros/],
  ['51', /between 0\s€ and 50\s€/],
  ['', /such as 25/],
])('the price "%s" stays in its field, beside the cause', async (typed, cause) => {
  const save = jest.fn();
  cannedApi({ 'PUT /me/prices/tennis': save });
  await renderSignedIn(<PriceList prices={[]} />);
  await press('Tennis price: Standard');
  fireEvent.changeText(screen.getByLabelText('Price per match, in euros'), typed);
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(cause);
  expect(screen.getByLabelText('Price per match, in euros')).toHaveDisplayValue(typed);
  expect(save).not.toHaveBeenCalled();
});
