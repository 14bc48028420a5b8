/** Explains a common start-up error in one line that says how to fix it. */
import { WrongDatabase } from '../../server/database/migrate';

const EXAMPLE_URL = 'postgres://user:password@localhost/tamis_dev';

function explainError(
  error: Error & { code?: string; port?: number },
  databaseUrl: string,
): string | undefined {
  if (error instanceof WrongDatabase) return error.message;
  if (error.code === 'EADDRINUSE')
    return `Port ${error.port} is taken. Stop the program that uses it, or choose another with PORT (server) or APP_PORT (app).`;
  if (error.code === 'ERR_SOCKET_BAD_PORT') return 'PORT and APP_PORT must be numbers up to 65535.';

  const address = URL.parse(databaseUrl);
  if (!address?.protocol.startsWith('postgres'))
    return `DATABASE_URL is not a PostgreSQL address. Write it as ${EXAMPLE_URL}.`;
  const { host, username } = address;
  if (
    /^(ECONNREFUSED|ENOTFOUND|EAI_AGAIN|ENOENT|57P03)$/.test(error.code ?? '') ||
    error.message.includes('timeout expired')
  ) {
    return `PostgreSQL is not answering at ${host}. Start it, or set DATABASE_URL to a server that is running.`;
  }
  if (error.code?.startsWith('28') || error.message.startsWith('SASL')) {
    return `PostgreSQL refused the login "${username}". Set DATABASE_URL to one that it accepts, as in ${EXAMPLE_URL}.`;
  }
  if (error.code === '42501') {
    return `PostgreSQL says "${error.message}". Have its administrator run: ALTER ROLE "${username}" CREATEDB; and name a database that is new or yours.`;
  }
  return undefined;
}

/** Prints the explanation of `error` and exits, or rethrows an `error` that has none. */
export function exitWithExplanation(error: unknown, databaseUrl: string): never {
  const line = error instanceof Error && explainError(error, databaseUrl);
  if (!line) throw error;
  console.error(line);
  process.exit(1);
}
