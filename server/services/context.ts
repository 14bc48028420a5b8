/** What an entry point hands to the server, and the server to every service. */
import type { Logger } from 'pino';
import type { Database } from '../database/connection';
import type { Ports } from '../ports';
import type { Clock } from '../ports/clock';

export interface Config {
  /** Where phones and providers reach this server, with no trailing slash. */
  publicUrl: string;
  /** Where a browser step may return to the app: a scheme, with a host if it must have that one. */
  appUrls: string[];
  /** The browser origins that may call the API. */
  corsOrigins: (string | RegExp)[];
  trustedProxies: string[];
  /** 32 bytes that seal what must be stored and read back. */
  secretKey: Buffer;
  company: { name: string; address: string; registration: string; supportEmail: string };
}

export interface Context {
  db: Database;
  clock: Clock;
  ports: Ports;
  config: Config;
  log: Logger;
}
