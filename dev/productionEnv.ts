/** The environment in which tests and benchmarks run the production server, on loopback. */
import { findFreePort, LOOPBACK } from './network';
import { SWITCH_KEYS } from './standIns/money/switch';

export type ServerSettings = Record<string, string> & { PUBLIC_URL: string };

/** An allowlist, so that no setting of a real deployment reaches the server under test. */
const INHERITED_VARIABLES = /^(PG.*|PATH|HOME|USER|TMPDIR|NODE_OPTIONS)$/;

/** Returns the required settings. Both SMTP and the payment switch point at `servicePort`. */
export async function createMinimalSettings(
  databaseUrl: string,
  servicePort: number,
): Promise<ServerSettings> {
  const port = await findFreePort();
  return {
    DATABASE_URL: databaseUrl,
    HOST: LOOPBACK,
    PORT: String(port),
    PUBLIC_URL: `http://${LOOPBACK}:${port}`,
    SECRET_KEY: 'ab'.repeat(32),
    COMPANY_NAME: 'Balle & <Filet>',
    COMPANY_ADDRESS: '1 rue du Court',
    COMPANY_REGISTRATION: 'RCS 1',
    SUPPORT_EMAIL: 'help@tamis.test',
    SMTP_HOST: LOOPBACK,
    SMTP_PORT: String(servicePort),
    SMTP_SECURITY: 'none',
    MAIL_FROM: 'hello@tamis.test',
    HYPERSWITCH_URL: `http://${LOOPBACK}:${servicePort}`,
    HYPERSWITCH_API_KEY: SWITCH_KEYS.apiKey,
    HYPERSWITCH_WEBHOOK_SECRET: SWITCH_KEYS.webhookSecret,
  };
}

export function createServerEnv(settings: Record<string, string>): NodeJS.ProcessEnv {
  const inherited = Object.entries(process.env).filter(([name]) => INHERITED_VARIABLES.test(name));
  return { ...Object.fromEntries(inherited), ...settings };
}
