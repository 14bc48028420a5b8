/** The production entry, as a process of its own, on loopback. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ROOT } from '../../dev/expo';
import { createServerEnv } from '../../dev/productionEnv';
// Writes the bundle that `npm start` runs.
import '../../server/build';

export function startProduction(settings) {
  const child = spawn(process.execPath, ['server/dist/index.js'], {
    cwd: ROOT,
    env: createServerEnv(settings),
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
