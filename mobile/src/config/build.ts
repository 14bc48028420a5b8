/** The settings that app.config.ts bakes into a build. */
import Constants from 'expo-constants';

export interface BuildSettings {
  apiUrl: string;
  sentryDsn?: string;
}

export const buildSettings = Constants.expoConfig?.extra as BuildSettings;
export const appVersion = Constants.expoConfig?.version ?? '';
