/** Runs a script in a process of its own, so that the memory it needs is never the server's. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { fileURLToPath } from 'node:url';

export interface Apart {
  output: Readable;
  /** False if the script failed, or ran out of time. */
  succeeded: Promise<boolean>;
}

export function runApart(script: URL, args: readonly string[], timeout: number): Apart {
  const child = spawn(process.execPath, ['--import', 'tsx', fileURLToPath(script), ...args], {
    cwd: new URL('.', script),
    stdio: ['ignore', 'pipe', 'inherit'],
    timeout,
  });
  return { output: child.stdout, succeeded: once(child, 'close').then(([code]) => code === 0) };
}
