/** Takes the development server from nothing to ready: database, places, demo, stand-ins. */
import { seedDemo } from '../demo/seed';
import { assertPortFree } from '../network';
import { devSettings } from '../settings';
import { createIfMissing } from './database';
import { launchDevServer, type DevServer } from './launch';
import { exitWithExplanation } from './startupErrors';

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
