/**
 * `npm run build`: bundles server/ and shared/ into dist/index.js, which `npm start` runs.
 * Loading the sources through tsx instead would cost the server about 50 MB of memory.
 */
import { randomUUID } from 'node:crypto';
import { rename } from 'node:fs/promises';
import { build } from 'esbuild';
import { resolveServerPath } from './paths';

const temporaryFile = resolveServerPath(`dist/${randomUUID()}.js`);
await build({
  entryPoints: [resolveServerPath('index.ts')],
  outfile: temporaryFile,
  bundle: true,
  platform: 'node',
  format: 'esm',
  packages: 'external',
  alias: { '@tamis/shared': resolveServerPath('../shared') },
});
// The rename is atomic, so a server that starts concurrently never reads a partial file.
await rename(temporaryFile, resolveServerPath('dist/index.js'));
