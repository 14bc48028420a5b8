/** A stand-in plays an outside service on loopback, and the real adapter talks to it. */
import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';
import type { Router } from 'express';
import type { Database } from '../../server/database/connection';
import type { Clock } from '../../server/ports/clock';
import type { Config } from '../../server/services/context';

export interface Surroundings {
  /** Has a `dev` schema, for what a stand-in keeps across restarts. */
  db: Database;
  clock: Clock;
  config: Config;
  /** The address to listen on for a page that the player's browser opens. */
  host: string;
}

export interface StandIn<Ports> {
  ports: Ports;
  /** Mounted under /dev. */
  routes: Router;
  stop(): Promise<void>;
}

/** Gives the port that was taken: a free one, unless one is named. */
export async function listen(server: Server, host = '127.0.0.1', port = 0): Promise<number> {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}
