/** What development, tests and benchmarks read from the environment. */
import { DEFAULT_DATABASE_URL } from './server/database';

const { env } = process;

export const devSettings = {
  databaseUrl: env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
  port: Number(env.PORT ?? 3001),
  appPort: Number(env.APP_PORT ?? 8081),
  logLevel: env.LOG_LEVEL,
  keepTestTemplate: env.KEEP_TEST_TEMPLATE === '1',
  keepBrowserExport: env.KEEP_BROWSER_EXPORT === '1',
  chromiumPath: env.CHROMIUM_PATH,
};
