/** The long-lived parts of the app, built once from the services that it is handed. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, type QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';
import { createCache, storedCache } from './api/cache';
import { createClient, type Client } from './api/client';
import { createConnection, type Connection } from './api/connection';
import { createSession, type Session } from './api/session';
import { LANGUAGE_KEY, restoreLanguage, syncDeviceLanguage } from './i18n/language';
import type { Services } from './services';

export interface Runtime {
  services: Services;
  session: Session;
  client: Client;
  connection: Connection;
  cache: QueryClient;
}

export function createRuntime(services: Services): Runtime {
  const cache = createCache();
  const session = createSession(services.secrets, async () => {
    cache.clear();
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key !== LANGUAGE_KEY));
    services.wipeSharedFiles?.();
  });
  const client = createClient(services.apiUrl, session);
  return {
    services,
    session,
    client,
    cache,
    connection: createConnection(client, services.watchNetwork),
  };
}

/** Reads back what the device holds, with no call to the server, and starts keeping it fresh. */
export function startRuntime({ services, session, connection, cache }: Runtime): {
  ready: Promise<unknown>;
  stop: () => void;
} {
  const [stopStoring, cacheRestored] = persistQueryClient({ queryClient: cache, ...storedCache() });
  const stopWatching = connection.watch(() => void cache.invalidateQueries());
  const foreground = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') void syncDeviceLanguage();
  });
  const restoring = [cacheRestored, session.restore(), restoreLanguage()];

  return {
    ready: Promise.all(restoring.map((step) => step.catch(services.reportCrash))),
    stop() {
      stopStoring();
      stopWatching();
      foreground.remove();
    },
  };
}
