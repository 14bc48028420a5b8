/** Runs Expo's command line with no internet and no display. */
import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const ROOT = join(import.meta.dirname, '..');

export const EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export async function runExpo(
  workspace: 'mobile' | 'dev',
  args: string[],
  env?: object,
): Promise<string> {
  const { stdout } = await promisify(execFile)('npx', ['expo', ...args], {
    cwd: join(ROOT, workspace),
    env: { ...process.env, ...EXPO_ENV, NODE_ENV: 'production', ...env },
    maxBuffer: 64 * 1024 * 1024,
  });
  return stdout;
}

export const BROWSER_EXPORT = join(ROOT, 'dev/dist');

export async function exportForBrowser(): Promise<void> {
  await runExpo('dev', ['export', '--platform', 'web', '--output-dir', BROWSER_EXPORT]);
}
