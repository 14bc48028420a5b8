/** Crash reports through Sentry, which this module starts on import. They hold no personal data. */
import * as Sentry from '@sentry/react-native';
import { buildSettings } from '../config/build';

// Sentry sends in the background, and does nothing without a DSN.
Sentry.init({
  dsn: buildSettings.sentryDsn,
  sendDefaultPii: false,
  // Breadcrumbs hold URLs, and those hold typed places, coordinates and the socket's token.
  maxBreadcrumbs: 0,
  enableAutoSessionTracking: false,
  beforeSend: ({ user, request, extra, breadcrumbs, ...event }) => event,
});

export function reportCrash(error: unknown): void {
  Sentry.captureException(error);
}
