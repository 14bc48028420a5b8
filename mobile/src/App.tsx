/** The app, given its services and its route modules. */
import { ExpoRoot, SplashScreen } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { RuntimeProvider } from './contexts/RuntimeContext';
import type { Services } from './services';

void SplashScreen.preventAutoHideAsync();

export type Routes = ComponentProps<typeof ExpoRoot>['context'];

export function App({ services, routes }: { services: Services; routes: Routes }): ReactNode {
  return (
    <RuntimeProvider services={services}>
      <ExpoRoot context={routes} />
    </RuntimeProvider>
  );
}
