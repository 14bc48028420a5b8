/** A stand-in simulates an external service on loopback, and the real adapter connects to it. */
import type { Router } from 'express';
import type { Database } from '../../server/database/connection';
import type { Clock } from '../../server/ports/clock';
import type { Config } from '../../server/services/context';

export interface StandInOptions {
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
