/** Crash reports through Sentry: the error and its stack, and nothing about the player. */
import * as Sentry from '@sentry/react-native';
import { buildSettings } from '../config/build';

/** Sentry sends in the background, and does nothing without a DSN. Gives the reporter. */
export function startCrashReports(): (error: unknown) => void {
  Sentry.init({
    dsn: buildSettings.sentryDsn,
    sendDefaultPii: false,
    // Breadcrumbs hold addresses, and those hold typed places, coordinates and the socket's token.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: ({ user, request, extra, ...event }) => event,
  });
  return (error) => void Sentry.captureException(error);
}
