/** The synchronization of the app's language with the server. */
import { advanceTime, launchApp } from './support/app';

import { fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { server } from './support/mockServer';
import { camille } from './support/render';

const PROBE_INTERVAL_MS = 5000;

test('a language chosen without a connection is sent once the server is reachable', async () => {
  await launchApp({ url: 'tamis://settings/language' });
  server.responses['PATCH /me'] = () => Promise.reject(new AxiosError('Network Error'));
  fireEvent.press(screen.getByRole('radio', { name: 'Français' }));
  await advanceTime();

  const updateProfile = jest.fn(() => ({ ...camille, locale: 'fr' }));
  server.responses['PATCH /me'] = updateProfile;
  await advanceTime(PROBE_INTERVAL_MS);

  expect(updateProfile).toHaveBeenCalledWith({ locale: 'fr' });
});
