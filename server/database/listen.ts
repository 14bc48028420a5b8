/** Listens for notifications on a connection of its own, and comes back when that is cut. */
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@tamis/shared/constants/durations';
import pg from 'pg';
import type { Database } from './connection';

const RETRY_PAUSE = 250;
/** A connection that only listens would never notice that the network dropped it. */
const PROBE_INTERVAL = 10 * SECOND;

interface Handlers {
  channels: Record<string, (payload: string) => void>;
  onCut: (error: unknown) => void;
  /** Whatever was sent since the cut has been missed. */
  onBack: () => void;
}

/** Gives a function that stops listening. */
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

  /** Harmless when repeated, so it is also the probe. */
  async function subscribe(client: pg.Client): Promise<void> {
    const channels = Object.keys(handlers.channels);
    await client.query(channels.map((channel) => `listen ${channel}`).join(';'));
  }

  async function keepUp(first: pg.Client): Promise<void> {
    let client: pg.Client | undefined = first;
    for (;;) {
      const signal = AbortSignal.any(client ? [stopping.signal, wake.signal] : [stopping.signal]);
      await sleep(client ? PROBE_INTERVAL : RETRY_PAUSE, null, { signal }).catch(() => null);
      if (stopping.signal.aborted) return client?.end();
      wake = new AbortController();
      try {
        if (client) await subscribe(client);
        else {
          client = await connect();
          handlers.onBack();
        }
      } catch (error) {
        if (client) handlers.onCut(error);
        await client?.end();
        client = undefined;
      }
    }
  }

  const kept = keepUp(await connect());
  return () => {
    stopping.abort();
    return kept;
  };
}
