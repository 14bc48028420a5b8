import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { cannedApi } from '../../../../__tests__/support/cannedApi';
import { renderSignedIn } from '../../../../__tests__/support/render';
import { useApiQuery } from '../../../api/hooks';
import { CancelAndReport } from '../CancelAndReport';
import { SafetyMenu } from '../SafetyMenu';

const bruno = { id: 'b', displayName: 'Bruno' };
const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const standing = (blocked) => ({
  'GET /players/b/block': () => [200, { blocked, nextMatch: null }],
});

async function openReport() {
  await press('Block or report Bruno');
  await press('Report');
}

test('a report needs a reason, and keeps its words through a failure and a closed sheet', async () => {
  const report = jest.fn(() => [204]).mockReturnValueOnce([500, { message: 'Try again' }]);
  cannedApi({ ...standing(false), 'POST /players/b/report': report });
  const onBlocked = jest.fn();
  await renderSignedIn(<SafetyMenu player={bruno} matchId="m" onBlocked={onBlocked} />);

  await openReport();
  fireEvent.changeText(screen.getByLabelText('Details (optional)'), 'He insists.');
  await press('Send report');
  expect(screen.getByText('Choose a reason first.')).toBeTruthy();
  await press('Harassment', 'radio');
  await press('Send report');
  await screen.findByText('Try again');

  await press('Close');
  await openReport();
  await press('Send report');
  await press('Done');
  expect(report).toHaveBeenLastCalledWith({
    reason: 'harassment',
    note: 'He insists.',
    block: true,
    matchId: 'm',
  });
  expect(onBlocked).toHaveBeenCalledTimes(1);
});

test('a grave reason proposes a block, and the player’s own choice then stands', async () => {
  cannedApi(standing(false));
  await renderSignedIn(<SafetyMenu player={bruno} />);
  await openReport();
  await press('False level', 'radio');
  expect(screen.getByRole('switch')).not.toBeChecked();
  await press('I feel unsafe', 'radio');
  expect(screen.getByRole('switch')).toBeChecked();
  expect(screen.getByText(/Call\s112/)).toBeTruthy();

  fireEvent.press(screen.getByRole('switch'));
  await press('Harassment', 'radio');
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('a blocked player can be unblocked from the same menu', async () => {
  const unblock = jest.fn(() => [204]);
  cannedApi({ ...standing(true), 'DELETE /players/b/block': unblock });
  await renderSignedIn(<SafetyMenu player={bruno} />);
  await press('Block or report Bruno');
  await press('Unblock');
  expect(screen.getByText('Unblock Bruno?')).toBeTruthy();
  await press('Unblock');
  await waitFor(() => expect(screen.queryByText('Unblock Bruno?')).toBeNull());
  expect(unblock).toHaveBeenCalledTimes(1);
});

test('when cancelling turns late during a report, the fee is shown before it is agreed to', async () => {
  const match = { id: 'm', partner: bruno, cancelFeeCents: 0 };
  const cancel = jest.fn(({ expectedFeeCents }) => {
    match.cancelFeeCents = 1000;
    return expectedFeeCents === 1000 ? [200, match] : [409, { message: 'The fee has changed' }];
  });
  cannedApi({
    ...standing(false),
    'GET /matches/m': () => [200, { ...match }],
    'POST /matches/m/cancel-and-report': cancel,
  });
  function OpenSheet() {
    const { data } = useApiQuery('GET /matches/:id', { params: { id: 'm' } });
    return data && <CancelAndReport match={data} visible onClose={jest.fn()} />;
  }
  await renderSignedIn(<OpenSheet />);

  await press('Scam or spam', 'radio');
  await press('Cancel and report');
  await screen.findByText('The fee has changed');
  await press(/Cancel for 10\s€ and report/);
  expect(await screen.findByText(/Your 10\s€ is on hold/)).toBeTruthy();
  expect(cancel.mock.calls).toMatchObject([
    [{ expectedFeeCents: 0 }],
    [{ expectedFeeCents: 1000, reason: 'scam' }],
  ]);
});
