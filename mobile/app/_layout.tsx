/** Decides which part of the app is open: sign-in, onboarding, or the player's screens. */
import type { Me } from '@tamis/shared/api/profile';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useApiQuery } from '../src/api/hooks';
import { ScreenStack } from '../src/components/shell/ScreenStack';
import { Screen, Unloaded } from '../src/components/ui';
import { MeContext } from '../src/contexts/MeContext';
import { useRuntime } from '../src/contexts/RuntimeContext';
import { useAppFonts } from '../src/hooks/useAppFonts';
import { useDeferredLink } from '../src/hooks/useDeferredLink';
import { useLocaleSync } from '../src/hooks/useLocaleSync';
import { useStore } from '../src/hooks/useStore';

export { ErrorBoundary } from '../src/components/shell/ErrorBoundary';

const PARTS = ['(player)', 'auth', 'onboarding', 'suspended'] as const;

function openPart(me: Me | undefined): (typeof PARTS)[number] {
  if (!me) return 'auth';
  if (me.suspended) return 'suspended';
  return me.onboarded ? '(player)' : 'onboarding';
}

export default function RootLayout(): ReactNode {
  const fontsReady = useAppFonts();
  const signedIn = useStore(useRuntime().session.tokens) !== null;
  const user = useApiQuery('GET /me', {}, { enabled: signedIn });
  const me = signedIn ? user.data : undefined;
  const loading = signedIn && !me;
  useLocaleSync(me);
  useDeferredLink(loading ? 'unknown' : openPart(me) === '(player)' ? 'open' : 'closed');
  if (!fontsReady) return null;

  return (
    <MeContext value={me}>
      <StatusBar style="light" />
      {loading ? (
        <Screen title="Tamis">
          <Unloaded query={user} />
        </Screen>
      ) : (
        <ScreenStack>
          {PARTS.map((part) => (
            <Stack.Protected key={part} guard={part === openPart(me)}>
              <Stack.Screen name={part} />
            </Stack.Protected>
          ))}
        </ScreenStack>
      )}
    </MeContext>
  );
}
