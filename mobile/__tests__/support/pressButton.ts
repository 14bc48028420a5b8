import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the button labelled `name`, then advances the fake timers until its request settles. */
export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(10));
}
