/** Adds a release's settings to app.json, and refuses to build without the ones that it needs. */
import type { ConfigContext, ExpoConfig } from 'expo/config';
import type { BuildSettings } from './src/config/build';

// Without the last two, Android builds, then shows no map and gets no push token.
const REQUIRED = ['TAMIS_API_URL', 'GOOGLE_MAPS_API_KEY', 'GOOGLE_SERVICES_FILE'] as const;

export default function releaseConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const env = process.env as Record<string, string | undefined>;
  const missing = REQUIRED.filter((name) => !env[name]);
  if (missing.length > 0) throw new Error(`A release build needs ${missing.join(', ')}.`);
  if (!env.TAMIS_API_URL?.startsWith('https://'))
    throw new Error('TAMIS_API_URL must start with https://.');

  return {
    ...config,
    android: { ...config.android, googleServicesFile: env.GOOGLE_SERVICES_FILE },
    plugins: [
      ...(config.plugins ?? []),
      ['react-native-maps', { androidGoogleMapsApiKey: env.GOOGLE_MAPS_API_KEY }],
    ],
    extra: {
      apiUrl: env.TAMIS_API_URL.replace(/\/+$/, ''),
      sentryDsn: env.SENTRY_DSN,
    } satisfies BuildSettings,
  };
}
