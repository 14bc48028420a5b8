import { LADDERS, SPORTS } from '@tamis/shared/constants/sports';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { BackHandler, Platform } from 'react-native';
import { camille, renderSignedIn } from '../../../../__tests__/support/render';
import OnboardingScreen from '../../../../app/onboarding';
import { LevelPicker } from '../LevelPicker';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const open = (known) =>
  renderSignedIn(<OnboardingScreen />, {
    me: { ...camille, onboarded: false, slots: [], ...known },
  });

async function press(name, wait = 10) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(wait));
}

test.each(SPORTS)('the picker offers the whole %s ladder, in order', async (sport) => {
  const onChange = jest.fn();
  await renderSignedIn(<LevelPicker sport={sport} value={2} onChange={onChange} />);
  screen.getAllByRole('radio').forEach((key) => fireEvent.press(key));
  expect(onChange.mock.calls.flat()).toEqual([...LADDERS[sport].keys()]);
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(LADDERS[sport][2]);
});

test.each([
  [{ displayName: null }, 'Enter a name of at least 2 characters.'],
  [{ termsAccepted: false }, 'Tick the box to confirm your age and accept the terms.'],
  [{ levels: [] }, 'Choose at least one sport and your level in it.'],
  [{ home: null }, 'Type your town, or use your location.'],
  [{}, 'Add at least one time when you can play.'],
])('with %j, onboarding resumes at the step that says: %s', async (known, message) => {
  await open(known);
  await press(/Continue|Find players/);
  expect(screen.getByText(message)).toBeTruthy();
});

test('the phone’s way back goes a step back', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await open({ home: null });
  if (Platform.OS === 'android') act(() => expect(listen.mock.lastCall[1]()).toBe(true));
  else await press('Back');
  expect(screen.getByRole('button', { name: 'Tennis, 15/5' })).toBeTruthy();
});

test('a coarse position is asked for, and given up after 15 seconds', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  await open({ home: null });
  await press('Use my location', 15_100);
  expect(getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: 2 });
  expect(screen.getByText(/Your position could not be found/)).toBeTruthy();
});

test('a preset leaves the hours outside it when it is switched off', async () => {
  await open({ slots: [{ weekday: 2, startMinute: 1020, endMinute: 1140 }] });
  const toggle = () => fireEvent.press(screen.getByRole('checkbox', { name: /Weekday evenings/ }));
  toggle();
  expect(screen.getByRole('button', { name: 'Tuesday 17:00–21:00' })).toBeTruthy();
  toggle();
  expect(screen.getByRole('button', { name: /–/ })).toHaveAccessibleName('Tuesday 17:00–18:00');
});

test('a slot’s time steps to the next half-hour, and a bad one keeps the sheet open', async () => {
  await open({ slots: [{ weekday: 2, startMinute: 1090, endMinute: 1200 }] });
  await press('Tuesday 18:10–20:00');
  await press('Start: later');
  fireEvent.changeText(screen.getByLabelText('End'), '17');
  await press('Done');
  expect(screen.getByText('The end must be after the start.')).toBeTruthy();
  fireEvent.changeText(screen.getByLabelText('End'), '1945');
  await press('Done');
  expect(screen.getByRole('button', { name: /–/ })).toHaveAccessibleName('Tuesday 18:30–19:45');
});
