/** Sheets and forms with the keyboard open. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, ScrollView } from 'react-native';
import { renderSignedIn } from '../../../../__tests__/support/render';
import { Field, Screen, Sheet } from '..';

const emitKeyboardEvent = (name) =>
  act(async () => DeviceEventEmitter.emit(name, { endCoordinates: { screenY: 400, height: 300 } }));

beforeEach(() => jest.clearAllMocks());
afterEach(() => emitKeyboardEvent('keyboardDidHide'));

test.each([
  ['Screen', Screen],
  ['Sheet', Sheet],
])('%s scrolls to the focused input when the keyboard opens', async (_name, Container) => {
  await renderSignedIn(
    <Container visible title="Report">
      <Field label="Note" />
    </Container>,
  );
  const target = { measureLayout: (_ancestor, onSuccess) => onSuccess(0, 600) };
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'focus', { target, stopPropagation: jest.fn() });
  await emitKeyboardEvent('keyboardDidShow');
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 560 });
});

test('a sheet dismisses the keyboard of the screen under it', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await renderSignedIn(<Sheet visible title="Report" />);
  expect(dismiss).toHaveBeenCalledTimes(1);
});
