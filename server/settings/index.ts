/** Every setting of the production server. No secret has a default. */
import { isSupportedCountry, type CountryCode } from 'libphonenumber-js';
import { z } from 'zod';
import { readGroups, type Values } from './read';
import * as value from './values';

export { BadSettings } from './read';

const text = z.string();
const address = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list addresses or CIDR ranges',
);
const country = z.custom<CountryCode>(
  (code) => isSupportedCountry(String(code)),
  'must list country codes, such as FR,BE',
);

export const NEEDED = {
  database: z.object({ DATABASE_URL: value.databaseUrl }),
  server: z.object({
    PUBLIC_URL: value.httpUrl,
    SECRET_KEY: value.secretKey,
    HOST: text.optional(),
    PORT: value.port.default(3001),
    METRICS_PORT: value.port.optional(),
    TRUSTED_PROXIES: value.list.pipe(z.array(address)).default([]),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  }),
  company: z.object({
    COMPANY_NAME: text,
    COMPANY_ADDRESS: text,
    COMPANY_REGISTRATION: text,
    SUPPORT_EMAIL: z.email(),
  }),
  mail: z.object({
    SMTP_HOST: text,
    SMTP_PORT: value.port.default(587),
    SMTP_SECURITY: z.enum(['starttls', 'tls', 'none']).default('starttls'),
    MAIL_FROM: text,
  }),
  payments: z.object({
    HYPERSWITCH_URL: value.httpUrl,
    HYPERSWITCH_API_KEY: text,
    HYPERSWITCH_WEBHOOK_SECRET: text,
    HOLD_DAYS: z.coerce.number().min(2).max(30).optional(),
  }),
};

export const OPTIONAL = {
  mailLogin: z.object({ SMTP_USER: text, SMTP_PASSWORD: text }),
  sms: z.object({
    SMS_URL: value.httpUrl,
    SMS_HEADERS: value.headers.optional(),
    SMS_FORMAT: z.enum(['json', 'form']).default('json'),
    SMS_TEMPLATE: text.includes('{to}').includes('{text}'),
    SMS_COUNTRIES: value.list.pipe(z.array(country).min(1)),
  }),
  appleSignIn: z.object({
    APPLE_SIGN_IN_CLIENT_ID: text,
    APPLE_SIGN_IN_TEAM_ID: text,
    APPLE_SIGN_IN_KEY_ID: text,
    APPLE_SIGN_IN_KEY_FILE: value.privateKeyFile,
  }),
  googleSignIn: z.object({ GOOGLE_SIGN_IN_CLIENT_ID: text, GOOGLE_SIGN_IN_CLIENT_SECRET: text }),
  apns: z.object({
    APNS_BUNDLE_ID: text,
    APNS_TEAM_ID: text,
    APNS_KEY_ID: text,
    APNS_KEY_FILE: value.privateKeyFile,
    APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
  }),
  fcm: z.object({ FCM_SERVICE_ACCOUNT_FILE: value.serviceAccountFile }),
  appStore: z.object({
    APP_STORE_BUNDLE_ID: text,
    APP_STORE_APP_ID: z.coerce.number().int().positive(),
    APP_STORE_ISSUER_ID: text,
    APP_STORE_KEY_ID: text,
    APP_STORE_KEY_FILE: value.privateKeyFile,
    APP_STORE_ROOT_FILES: value.certificateFiles,
    APP_STORE_ACCEPT_SANDBOX: z.stringbool().default(false),
  }),
  playStore: z.object({
    PLAY_PACKAGE_NAME: text,
    PLAY_SERVICE_ACCOUNT_FILE: value.serviceAccountFile,
  }),
};

export type Settings = Values<typeof NEEDED> & Partial<Values<typeof OPTIONAL>>;

export function readSettings(): Settings {
  return readGroups(NEEDED, OPTIONAL);
}

export function readDatabaseUrl(): string {
  return readGroups({ database: NEEDED.database }, {}).database.DATABASE_URL;
}
