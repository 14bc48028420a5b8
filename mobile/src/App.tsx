/** The app, given its services. */
import { ExpoRoot, SplashScreen } from 'expo-router';
import type { ReactNode } from 'react';
import { RuntimeProvider } from './contexts/RuntimeContext';
import type { Services } from './services';

void SplashScreen.preventAutoHideAsync();

const screens = require.context('../app');

export function App({ services }: { services: Services }): ReactNode {
  return (
    <RuntimeProvider services={services}>
      <ExpoRoot context={screens} />
    </RuntimeProvider>
  );
}
