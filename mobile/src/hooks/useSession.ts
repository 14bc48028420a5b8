/** Beginning and ending a sign-in. */
import type { SignedIn } from '@tamis/shared/api/signIn';
import { setRouteData } from '../api/cache';
import { useRuntime } from '../contexts/RuntimeContext';

interface SessionActions {
  signIn: (answer: SignedIn) => Promise<void>;
  signOut: () => Promise<void>;
}

export function useSession(): SessionActions {
  const { session, client, cache } = useRuntime();
  return {
    async signIn({ user, ...tokens }) {
      setRouteData(cache, 'GET /me', {}, user);
      await session.save(tokens);
    },
    async signOut() {
      const body = { refreshToken: session.tokens.get()?.refreshToken ?? '' };
      await session.end();
      // The device forgets the player even when the server cannot be told.
      await client.call('POST /auth/sign-out', { body }).catch(() => undefined);
    },
  };
}
