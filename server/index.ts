/** The production entry: `npm start`. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createPorts } from './adapters';
import { buildApp } from './app';
import { connect } from './database/connection';
import { migrate, WrongDatabase } from './database/migrate';
import { createLog } from './log';
import { createMetricsServer } from './metrics';
import { serve } from './serve';
import type { Config, Context } from './services/context';
import { loadPlaces } from './services/places/load';
import { BadSettings, readSettings, type Settings } from './settings';
import { stopSignal } from './stopSignal';

function toConfig({ server, company }: Settings): Config {
  return {
    publicUrl: server.PUBLIC_URL,
    appUrls: ['tamis://'],
    corsOrigins: [],
    trustedProxies: server.TRUSTED_PROXIES,
    secretKey: server.SECRET_KEY,
    company: {
      name: company.COMPANY_NAME,
      address: company.COMPANY_ADDRESS,
      registration: company.COMPANY_REGISTRATION,
      supportEmail: company.SUPPORT_EMAIL,
    },
  };
}

async function run(settings: Settings): Promise<void> {
  const { HOST, PORT, METRICS_PORT, LOG_LEVEL } = settings.server;
  const log = createLog(LOG_LEVEL);
  const db = connect(settings.database.DATABASE_URL, (err) =>
    log.warn({ err }, 'database connection lost'),
  );
  await migrate(db, 'production');
  await loadPlaces(db);

  const clock = { now: () => new Date() };
  const ctx: Context = {
    db,
    clock,
    log,
    ports: createPorts(settings, clock),
    config: toConfig(settings),
  };
  const http = createServer();
  const stopServing = await serve(ctx, http, buildApp(ctx));
  const metrics = METRICS_PORT ? createMetricsServer().listen(METRICS_PORT, HOST) : undefined;
  await once(http.listen(PORT, HOST), 'listening');
  log.info({ port: PORT }, 'listening');

  log.info({ signal: await stopSignal() }, 'stopping');
  metrics?.close();
  await stopServing();
  await db.pool.end();
}

try {
  await run(readSettings());
} catch (error) {
  if (!(error instanceof BadSettings || error instanceof WrongDatabase)) throw error;
  console.error(error.message);
  process.exit(1);
}
