/** Finds the Chromium that tests, screenshots and benchmarks drive. */
import type { LaunchOptions } from '@playwright/test';
import which from 'which';
import { devSettings } from './settings';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function chromiumOptions(): LaunchOptions {
  const executablePath =
    devSettings.chromiumPath ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
