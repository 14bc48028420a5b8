import { screen } from '@testing-library/react-native';
import { cannedApi } from '../../../../__tests__/support/cannedApi';
import { pressButton } from '../../../../__tests__/support/pressButton';
import { renderSignedIn } from '../../../../__tests__/support/render';
import { SavedCardPanel } from '../SavedCardPanel';

test('the remove dialog reopens without its previous error', async () => {
  const error = { code: 'suspended', message: 'Request rejected' };
  cannedApi({ 'DELETE /me/card': () => [403, error] });
  await renderSignedIn(<SavedCardPanel card={{ brand: 'Visa', last4: '1234' }} heldMatches={0} />);
  await pressButton('Remove card');
  await pressButton('Remove');
  expect(screen.getByText(error.message)).toBeOnTheScreen();

  await pressButton('Cancel');
  await pressButton('Remove card');

  expect(screen.queryByText(error.message)).toBeNull();
});
