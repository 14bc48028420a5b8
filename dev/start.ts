/** `npm run dev`: the server, its stand-ins and the app. `-- --lan` opens them to a phone. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { stopSignal } from '../server/stopSignal';
import { LOGINS } from './demo/logins';
import { EXPO_ENV } from './expo';
import { LOOPBACK } from './network';
import { startDevServer } from './server/start';
import { devSettings } from './settings';

function lanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal)?.address;
}

const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
const host = lan ? lanAddress() : LOOPBACK;
if (!host) {
  console.error('This computer is on no network. Join the one that the phone uses.');
  process.exit(1);
}

const { appPort } = devSettings;
const server = await startDevServer(host, [appPort]);

const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
const app = spawn(
  process.execPath,
  [
    '--dns-result-order=ipv4first',
    expo,
    'start',
    '--port',
    String(appPort),
    lan ? '--lan' : '--localhost',
  ],
  {
    cwd: import.meta.dirname,
    env: { ...process.env, ...EXPO_ENV, TAMIS_API_URL: server.url },
    stdio: ['ignore', 'inherit', 'inherit'],
  },
);
const appEnded = once(app, 'exit');

console.log(`
  Tamis is starting. The app's first load takes a moment.

  App        http://localhost:${appPort}${lan ? `\n  Expo Go    exp://${host}:${appPort}` : ''}
  Dev page   ${server.url}/dev

  Sign in as ${LOGINS.camille.email}, or with any new address.
  The code arrives on the dev page. Ctrl-C stops everything.
`);

await Promise.race([stopSignal(), appEnded]);
app.kill();
await Promise.all([appEnded, server.stop()]);
process.exitCode = app.exitCode ?? 0;
