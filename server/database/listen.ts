/** Runs LISTEN on a dedicated connection, and reconnects after losing it. */
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@tamis/shared/constants/durations';
import pg from 'pg';
import type { Database } from './connection';

const RECONNECT_DELAY_MS = 250;
/** A connection that only listens would never notice that the network dropped it. */
const PROBE_INTERVAL = 10 * SECOND;

interface Handlers {
  channels: Record<string, (payload: string) => void>;
  onConnectionLost: (error: unknown) => void;
  /** Notifications sent since `onConnectionLost` are not delivered. */
  onReconnected: () => void;
}

/** Returns a function that stops listening. */
export async function listen(db: Database, handlers: Handlers): Promise<() => Promise<void>> {
  const stopping = new AbortController();
  let wake = new AbortController();

  async function connect(): Promise<pg.Client> {
    const client = new pg.Client({ ...db.pool.options, query_timeout: PROBE_INTERVAL })
      .on('notification', ({ channel, payload = '' }) => handlers.channels[channel]?.(payload))
      .on('error', () => wake.abort());
    try {
      await client.connect();
      await subscribe(client);
      return client;
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  /** Idempotent, so it also serves as the probe. */
  async function subscribe(client: pg.Client): Promise<void> {
    const channels = Object.keys(handlers.channels);
    await client.query(channels.map((channel) => `listen ${channel}`).join(';'));
  }

  async function maintainConnection(first: pg.Client): Promise<void> {
    let client: pg.Client | undefined = first;
    for (;;) {
      const signal = AbortSignal.any(client ? [stopping.signal, wake.signal] : [stopping.signal]);
      await sleep(client ? PROBE_INTERVAL : RECONNECT_DELAY_MS, null, { signal }).catch(() => null);
      if (stopping.signal.aborted) return client?.end();
      wake = new AbortController();
      try {
        if (client) await subscribe(client);
        else {
          client = await connect();
          handlers.onReconnected();
        }
      } catch (error) {
        if (client) handlers.onConnectionLost(error);
        await client?.end();
        client = undefined;
      }
    }
  }

  const stopped = maintainConnection(await connect());
  return () => {
    stopping.abort();
    return stopped;
  };
}
