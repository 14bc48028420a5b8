/** Drives the browser export in Chromium, for tests and benchmarks. */
import { gzipSync } from 'node:zlib';
import type { BrowserContext, Locator, Request } from '@playwright/test';

export const MAX_FIRST_LOAD_BYTES = 500_000;

export interface AppConnection {
  appUrl: string;
  apiUrl: string;
  /** If absent, the app opens signed out. */
  player?: { token: string; refreshToken?: string };
}

export async function connectApp(
  context: BrowserContext,
  { appUrl, apiUrl, player }: AppConnection,
): Promise<void> {
  await context.addInitScript(`window.tamisApiUrl = ${JSON.stringify(apiUrl)}`);
  if (!player) return;
  const tokens = { accessToken: player.token, refreshToken: player.refreshToken ?? 'none' };
  const value = encodeURIComponent(JSON.stringify(tokens));
  await context.addCookies([{ name: 'tamis.tokens', value, url: appUrl }]);
}

/** Opens the app in a blank page, and sums the gzipped scripts requested until `content` shows. */
export async function measureFirstLoadBytes(content: Locator): Promise<number> {
  const page = content.page();
  const scripts: Request[] = [];
  page.on('request', (request) => {
    if (request.resourceType() === 'script') scripts.push(request);
  });
  await page.goto('/');
  await content.waitFor();

  let bytes = 0;
  for (const script of scripts) {
    const response = await script.response();
    if (!response) throw new Error(`The request for ${script.url()} failed.`);
    bytes += gzipSync(await response.body()).length;
  }
  return bytes;
}
