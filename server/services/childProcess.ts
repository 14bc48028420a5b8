/** Runs a script in a child process, so that its memory does not count towards the server's. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname } from 'node:path';
import type { Readable } from 'node:stream';

export interface RunningScript {
  output: Readable;
  /** False if the script failed or timed out. */
  succeeded: Promise<boolean>;
}

export function spawnScript(
  scriptPath: string,
  args: readonly string[],
  timeout: number,
): RunningScript {
  const child = spawn(process.execPath, ['--import', 'tsx', scriptPath, ...args], {
    cwd: dirname(scriptPath),
    stdio: ['ignore', 'pipe', 'inherit'],
    timeout,
  });
  return { output: child.stdout, succeeded: once(child, 'close').then(([code]) => code === 0) };
}
