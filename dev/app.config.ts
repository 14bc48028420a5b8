/** The app's own config, with the browser added and no release settings needed. */
import type { ExpoConfig } from 'expo/config';
import app from '../mobile/app.json' with { type: 'json' };
import type { BuildSettings } from '../mobile/src/config/build';

const fromHere = JSON.stringify(app.expo).replaceAll('"./', '"../mobile/');
const appConfig = JSON.parse(fromHere) as ExpoConfig;
const apiUrl = process.env.TAMIS_API_URL ?? 'http://127.0.0.1:3001';
// The dev entry does not start Sentry, whose plugin warns about its missing settings.
const plugins = appConfig.plugins?.filter((plugin) => plugin !== '@sentry/react-native/expo') ?? [];

export default {
  ...appConfig,
  plugins: [...plugins, ['expo-router', { asyncRoutes: { web: 'production' } }]],
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: '../mobile/assets/icon.png' },
  extra: { apiUrl } satisfies BuildSettings,
} satisfies ExpoConfig;
