/**
 * The child process of `useServerProcesses`: the API and the socket, without jobs.
 * It first sends `{url}` to its parent, then answers each `{now}` with `{peakRssMb}`.
 */
import { createServer } from 'node:http';
import { listen } from '../../../dev/network';
import { devConfig } from '../../../dev/server/launch';
import { startStandIns } from '../../../dev/standIns';
import { buildApp } from '../../../server/app';
import { connect } from '../../../server/database/connection';
import { createLog } from '../../../server/log';
import { startRealtime } from '../../../server/realtime';

const POOL_SIZE = 6;
const host = '127.0.0.1';
let now = new Date(0);

const clock = { now: () => now };
const log = createLog('error');
const db = connect(process.env.DATABASE_URL, (err) => log.warn({ err }), POOL_SIZE);
const http = createServer();
// The test acts as the trusted proxy, and sets each client's IP address in X-Forwarded-For.
const config = { ...devConfig(host, await listen(http)), trustedProxies: [host] };
const { ports } = await startStandIns({ db, clock, config, host });
const ctx = { db, clock, config, log, ports };

await startRealtime(ctx, http.on('request', buildApp(ctx)));

process.on('message', (message) => {
  now = new Date(message.now);
  process.send({ peakRssMb: process.resourceUsage().maxRSS / 1024 });
});
process.on('disconnect', () => process.exit());
process.send({ url: config.publicUrl });
