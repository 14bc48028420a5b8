/** Runs a script in a process of its own, so that the memory it needs is never the server's. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname } from 'node:path';
import type { Readable } from 'node:stream';

export interface Apart {
  output: Readable;
  /** False if the script failed, or ran out of time. */
  succeeded: Promise<boolean>;
}

export function runApart(scriptPath: string, args: readonly string[], timeout: number): Apart {
  const child = spawn(process.execPath, ['--import', 'tsx', scriptPath, ...args], {
    cwd: dirname(scriptPath),
    stdio: ['ignore', 'pipe', 'inherit'],
    timeout,
  });
  return { output: child.stdout, succeeded: once(child, 'close').then(([code]) => code === 0) };
}
