/** Tells being offline from a server that does not answer, and notices when either ends. */
import { SECOND } from '@tamis/shared/constants/durations';
import type { Services } from '../services';
import { createStore, type Store } from '../utils/store';
import type { Client } from './client';

const PROBE_INTERVAL = 5 * SECOND;

export type ConnectionStatus = 'online' | 'offline' | 'server_trouble';

export interface Connection {
  status: Store<ConnectionStatus>;
  probe: () => void;
  /** Gives a function that stops watching. */
  watch: (onBack: () => void) => () => void;
}

export function createConnection(
  client: Client,
  watchNetwork: Services['watchNetwork'],
): Connection {
  const status = createStore<ConnectionStatus>('online');
  // The outcome shows in `client.reachable`.
  const probe = (): void => void client.call('GET /health', {}).catch(() => undefined);

  function watch(onBack: () => void): () => void {
    let hasNetwork = true;
    const update = (): void => {
      if (client.reachable.get()) status.set('online');
      else status.set(hasNetwork ? 'server_trouble' : 'offline');
    };
    const stopReachable = client.reachable.subscribe(() => {
      update();
      if (client.reachable.get()) onBack();
    });
    const stopNetwork = watchNetwork((connected) => {
      if (connected === hasNetwork) return;
      hasNetwork = connected;
      update();
      probe();
    });
    const timer = setInterval(() => client.reachable.get() || probe(), PROBE_INTERVAL);

    return () => {
      stopReachable();
      stopNetwork();
      clearInterval(timer);
    };
  }

  return { status, probe, watch };
}
