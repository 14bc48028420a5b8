/** Runs Expo's command line with no internet and no display. */
import { execFile } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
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

/** Enough for an export, which reads neither the key nor the file. */
export const RELEASE_SETTINGS = {
  TAMIS_API_URL: 'https://tamis.example',
  GOOGLE_MAPS_API_KEY: 'unused',
  GOOGLE_SERVICES_FILE: 'google-services.json',
};

/** The budget per platform, for bytecode plus assets. */
export const MAX_EXPORT_BYTES = 7_800_000;

/** Hermes ships no compiler for Linux on Arm. */
const BYTECODE = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

/** Gives each platform's bytecode file, and its weight together with its assets. */
export async function exportForPhones(): Promise<
  Record<string, { bundle: string; bytes: number }>
> {
  await runExpo(
    'mobile',
    ['export', '--source-maps', '--output-dir', 'dist', ...BYTECODE],
    RELEASE_SETTINGS,
  );
  const inExport = (path: string): string => join(ROOT, 'mobile/dist', path);
  const { fileMetadata } = JSON.parse(
    readFileSync(inExport('metadata.json'), 'utf8'),
  ) as ExportMetadata;

  return Object.fromEntries(
    Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => {
      const files = [...new Set([bundle, ...assets.map(({ path }) => path)])];
      const bytes = files.reduce((sum, file) => sum + statSync(inExport(file)).size, 0);
      return [platform, { bundle: inExport(bundle), bytes }];
    }),
  );
}
