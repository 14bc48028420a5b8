import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { Avatar, Button, ErrorNotice, Field } from '..';
import { renderSignedIn } from '../../../../__tests__/support/render';
import { ApiError } from '../../../api/errors';

test('a busy button cannot be pressed twice', async () => {
  const onPress = jest.fn();
  await renderSignedIn(<Button label="Send" busy onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Send', busy: true }));
  expect(onPress).not.toHaveBeenCalled();
});

test('a field shows its error in place of its help, and keeps what was typed', async () => {
  await renderSignedIn(<Field label="Name" value="Z" help="As others see it" error="Too short" />);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Z');
  expect(screen.getByRole('alert')).toHaveTextContent('Too short');
  expect(screen.queryByText('As others see it')).toBeNull();
});

test.each([
  ['a field', <Field label="Name" error="Too short" />],
  ['a notice', <ErrorNotice error={new ApiError('Too short', 'too_short', 400)} />],
])('the error of %s is announced explicitly on iOS only', async (_, element) => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await renderSignedIn(element);
  expect(announce.mock.calls).toEqual(Platform.OS === 'ios' ? [['Too short']] : []);
});

test.each([
  [0, true],
  [503, true],
  [409, false],
])('after status %i, Retry is offered: %s', async (status, offered) => {
  await renderSignedIn(
    <ErrorNotice error={new ApiError('No', 'no', status)} onRetry={jest.fn()} />,
  );
  expect(screen.queryByRole('button', { name: 'Retry' }) !== null).toBe(offered);
});

test.each([
  ['zoé le gall', 'ZG'],
  ['李娜', '李'],
  ['🎾 Émile', 'É'],
])('the initials of %s are %s', async (displayName, initials) => {
  await renderSignedIn(<Avatar player={{ displayName, photoUrl: null }} />);
  expect(screen.getByText(initials, { includeHiddenElements: true })).toBeTruthy();
});
