/** Takes the development server from nothing to ready: database, places, demo, stand-ins. */
import { seedDemo } from '../demo/seed';
import { devSettings } from '../settings';
import { createIfMissing } from './database';
import { launchDevServer, type DevServer } from './launch';
import { assertPortFree, exitWithExplanation } from './startupErrors';

export const LOOPBACK = '127.0.0.1';

export async function startDevServer(host: string, alsoNeeded: number[] = []): Promise<DevServer> {
  const { databaseUrl, port, logLevel } = devSettings;
  try {
    for (const needed of [port, ...alsoNeeded]) await assertPortFree(host, needed);
    await createIfMissing(databaseUrl);
    await seedDemo(databaseUrl);
    return await launchDevServer({ databaseUrl, host, port, logLevel });
  } catch (error) {
    exitWithExplanation(error, databaseUrl);
  }
}
