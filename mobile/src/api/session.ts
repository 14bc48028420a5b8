/** The tokens of the current sign-in, kept in secure storage. */
import type { Tokens } from '@tamis/shared/api/signIn';
import type { SecretStore } from '../services';
import { createStore, type Store } from '../utils/store';

const KEY = 'tamis.tokens';

export interface Session {
  tokens: Store<Tokens | null>;
  restore: () => Promise<void>;
  save: (tokens: Tokens) => Promise<void>;
  end: () => Promise<void>;
}

/** `wipe` removes whatever else the device holds of the player. */
export function createSession(secrets: SecretStore, wipe: () => Promise<void>): Session {
  const tokens = createStore<Tokens | null>(null);
  return {
    tokens,
    async restore() {
      tokens.set(JSON.parse((await secrets.read(KEY)) ?? 'null') as Tokens | null);
    },
    async save({ accessToken, refreshToken }) {
      tokens.set({ accessToken, refreshToken });
      await secrets.write(KEY, JSON.stringify(tokens.get()));
    },
    async end() {
      tokens.set(null);
      await Promise.all([secrets.remove(KEY), wipe()]);
    },
  };
}
