/** The production entry, as a process of its own, on loopback. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { ROOT } from '../../dev/expo';
import { listen } from '../../dev/standIns/standIn';
// Writes the bundle that `npm start` runs.
import '../../server/build';

export async function freePort() {
  const probe = createServer();
  const port = await listen(probe);
  await once(probe.close(), 'close');
  return port;
}

/** The least that the server starts with. `outsidePort` is where it looks for mail and payments. */
export async function leastSettings(databaseUrl, outsidePort) {
  const port = await freePort();
  return {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: port,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SECRET_KEY: 'ab'.repeat(32),
    COMPANY_NAME: 'Balle & <Filet>',
    COMPANY_ADDRESS: '1 rue du Court',
    COMPANY_REGISTRATION: 'RCS 1',
    SUPPORT_EMAIL: 'help@tamis.test',
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: outsidePort,
    SMTP_SECURITY: 'none',
    MAIL_FROM: 'hello@tamis.test',
    HYPERSWITCH_URL: `http://127.0.0.1:${outsidePort}`,
    HYPERSWITCH_API_KEY: 'key',
    HYPERSWITCH_WEBHOOK_SECRET: 'secret',
  };
}

export function startProduction(settings) {
  const libpq = Object.entries(process.env).filter(([name]) =>
    /^(PG|PATH$|HOME$|USER$)/.test(name),
  );
  const child = spawn(process.execPath, ['server/dist/index.js'], {
    cwd: ROOT,
    env: { ...Object.fromEntries(libpq), ...settings },
  });
  let output = '';
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  const listening = new Promise((resolve) => {
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (text) => (output += text).includes('"listening"') && resolve());
  });
  const ready = () =>
    Promise.race([listening, ended.then(() => Promise.reject(new Error(output)))]);
  return { child, ready, ended };
}
