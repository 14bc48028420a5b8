/** Renders a component as a signed-in player sees it. */
import { act, render } from '@testing-library/react-native';
import { NavigationContext } from 'expo-router/react-navigation';
import { PaymentSheetProvider } from '../../src/components/payment/PaymentSheetProvider';
import { MeContext } from '../../src/contexts/MeContext';
import { RuntimeProvider } from '../../src/contexts/RuntimeContext';

export const camille = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'camille@example.com',
  phone: null,
  displayName: 'Camille',
  photoUrl: null,
  home: { lat: 48.84, lng: 2.3, districtLabel: 'Paris 15e' },
  timeZone: 'Europe/Paris',
  radiusKm: 10,
  levels: [{ sport: 'tennis', ladderIndex: 8, label: '15/5' }],
  slots: [{ weekday: 2, startMinute: 1080, endMinute: 1260 }],
  locale: 'en',
  termsAccepted: true,
  onboarded: true,
  subscriber: false,
  paused: false,
  suspended: false,
  createdAt: '2027-01-01T00:00:00Z',
};

export function memorySecrets() {
  const kept = new Map();
  return {
    read: async (key) => kept.get(key) ?? null,
    write: async (key, value) => void kept.set(key, value),
    remove: async (key) => void kept.delete(key),
  };
}

const focusedScreen = { isFocused: () => true, addListener: () => () => undefined };

export async function renderSignedIn(element, { me = camille, services = {} } = {}) {
  jest.useFakeTimers();
  const all = {
    apiUrl: 'http://localhost',
    secrets: memorySecrets(),
    watchNetwork: () => () => undefined,
    reportCrash: (error) => {
      throw error;
    },
    ...services,
  };
  render(
    <RuntimeProvider services={all}>
      <MeContext value={me}>
        <NavigationContext value={focusedScreen}>
          <PaymentSheetProvider>{element}</PaymentSheetProvider>
        </NavigationContext>
      </MeContext>
    </RuntimeProvider>,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
}
