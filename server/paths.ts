/** Locates the files that the server reads or spawns at run time. */
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

// Resolved by package name, because `import.meta.url` differs between the sources and the bundle.
const SERVER_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve('@tamis/server/package.json'),
);

/** Returns the absolute form of `relativePath`, which is relative to server/. */
export function resolveServerPath(relativePath: string): string {
  return join(SERVER_DIRECTORY, relativePath);
}
