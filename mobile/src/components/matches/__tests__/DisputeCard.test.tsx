import { screen } from '@testing-library/react-native';
import { cannedApi } from '../../../../__tests__/support/cannedApi';
import { match, MATCH_ID } from '../../../../__tests__/support/fixtures';
import { pressButton } from '../../../../__tests__/support/pressButton';
import { renderSignedIn } from '../../../../__tests__/support/render';
import { DisputeCard } from '../DisputeCard';

// The form's discard guard needs a navigator.
jest.mock('../StatementForm', () => ({ StatementForm: () => null }));

test('the concede dialog reopens without its previous error', async () => {
  const error = { code: 'wrong_match_state', message: 'Request rejected' };
  const dispute = { myStatement: null, partnerStatement: null, concession: 'played' };
  cannedApi({ [`POST /matches/${MATCH_ID}/concede`]: () => [409, error] });
  await renderSignedIn(<DisputeCard match={match} dispute={dispute} />);
  await pressButton('Concede');
  await pressButton('Yes, concede');
  expect(screen.getByText(error.message)).toBeOnTheScreen();

  await pressButton('Cancel');
  await pressButton('Concede');

  expect(screen.queryByText(error.message)).toBeNull();
});
