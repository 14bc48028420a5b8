/** Starts the real server with stand-ins handed in. Development and tests both use it. */
import { hash } from 'node:crypto';
import { createServer } from 'node:http';
import express from 'express';
import { buildApp } from '../../server/app';
import { connect } from '../../server/database/connection';
import { createLog } from '../../server/log';
import { serve } from '../../server/serve';
import type { Config, Context } from '../../server/services/context';
import { listen } from '../network';
import { startStandIns, type StandIns } from '../standIns';
import { startClock, type DevClock } from './clock';
import { prepareDatabase } from './database';
import { devRoutes } from './routes';

export interface LaunchOptions {
  databaseUrl: string;
  host?: string;
  /** A free one if absent. */
  port?: number;
  logLevel?: string;
  frozenAt?: Date;
}

export interface DevServer {
  url: string;
  ctx: Context;
  clock: DevClock;
  standIns: StandIns;
  stop: () => Promise<void>;
}

export function devConfig(host: string, port: number): Config {
  const hosts = [...new Set([host, 'localhost', '127.0.0.1'])];
  return {
    publicUrl: `http://${host}:${port}`,
    appUrls: ['tamis://', ...hosts.flatMap((name) => [`http://${name}`, `exp://${name}`])],
    corsOrigins: hosts.map((name) => new RegExp(`^http://${name.replaceAll('.', '\\.')}:\\d+$`)),
    trustedProxies: [],
    secretKey: hash('sha256', 'tamis development', 'buffer'),
    company: {
      name: 'Tamis SAS',
      address: '1 rue de l’Exemple, 75015 Paris',
      registration: 'RCS Paris 000 000 000',
      supportEmail: 'support@tamis.test',
    },
  };
}

export async function launchDevServer(options: LaunchOptions): Promise<DevServer> {
  const { databaseUrl, host = '127.0.0.1', logLevel = 'warn' } = options;
  const log = createLog(logLevel);
  const db = connect(databaseUrl, (err) => log.warn({ err }, 'database connection lost'));
  await prepareDatabase(db);

  // The stand-ins need the server's address, so the port is taken before the server is ready.
  const http = createServer((_request, response) => response.writeHead(503).end());
  const config = devConfig(host, await listen(http, host, options.port));
  const clock = await startClock(db, options.frozenAt);
  const standIns = await startStandIns({ db, clock, config, host });
  const ctx: Context = { db, clock, ports: standIns.ports, config, log };

  const dev = express().use('/dev', standIns.routes, devRoutes(ctx, clock));
  const api = buildApp(ctx);
  const stopServing = await serve(ctx, http, (request, response) => {
    (/^\/dev\b/.test(request.url ?? '') ? dev : api)(request, response);
  });

  async function stop(): Promise<void> {
    const stopped = stopServing();
    http.closeAllConnections();
    await stopped;
    await standIns.stop();
    clock.stop();
    await db.pool.end();
  }

  return { url: config.publicUrl, ctx, clock, standIns, stop };
}
