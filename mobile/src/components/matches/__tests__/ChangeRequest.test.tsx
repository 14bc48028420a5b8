/** Answering a partner's request to call a match off. */
import { cannedApi } from '../../../../__tests__/support/cannedApi';
import { match, MATCH_ID, PLAYER_ID } from '../../../../__tests__/support/fixtures';
import { pressButton } from '../../../../__tests__/support/pressButton';
import { renderSignedIn } from '../../../../__tests__/support/render';
import { ChangeRequest } from '../ChangeRequest';

const matchWithRequest = {
  ...match,
  actions: ['answer_change'],
  change: { number: 1, kind: 'call_off', startAt: null, askedBy: PLAYER_ID },
};

test('Retry resends the latest answer when both answers have failed', async () => {
  const acceptHandler = jest.fn(() => [503, {}]);
  const declineHandler = jest.fn(() => [503, {}]);
  cannedApi({
    [`POST /matches/${MATCH_ID}/change/accept`]: acceptHandler,
    [`POST /matches/${MATCH_ID}/change/decline`]: declineHandler,
  });
  await renderSignedIn(<ChangeRequest match={matchWithRequest} />);

  await pressButton('Keep as planned');
  await pressButton('Agree');
  await pressButton('Retry');

  expect(declineHandler).toHaveBeenCalledTimes(1);
  expect(acceptHandler).toHaveBeenCalledTimes(2);
});
