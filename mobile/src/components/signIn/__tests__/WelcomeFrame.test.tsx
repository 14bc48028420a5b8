import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { renderSignedIn } from '../../../../__tests__/support/render';
import { Brand } from '../Brand';
import { CodeBoxes } from '../CodeBoxes';
import { WelcomeFrame } from '../WelcomeFrame';

const keyboard = (event) =>
  act(async () =>
    DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 300, height: 260 } }),
  );

test('the brand gives way to the keyboard, and the field that has the focus stays mounted', async () => {
  await renderSignedIn(
    <WelcomeFrame above={<Brand />}>
      <CodeBoxes label="Code" code="" invalid={false} onChange={jest.fn()} />
    </WelcomeFrame>,
  );
  const field = screen.getByLabelText('Code');

  await keyboard('keyboardDidShow');
  expect(screen.queryByText('Tamis')).toBeNull();
  expect(screen.getByLabelText('Code')).toBe(field);

  await keyboard('keyboardDidHide');
  expect(screen.getByText('Tamis')).toBeOnTheScreen();
});
