/** Adds an event to the calendar through the system's event editor. */
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { ApiError } from '../api/errors';
import { i18n } from '../i18n';
import type { CalendarEntry } from '../services';

/** The editor runs out of process, and needs no permission, on Android and from iOS 17. */
function requiresPermission(): boolean {
  return Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
}

export async function addToCalendar(entry: CalendarEntry): Promise<void> {
  if (requiresPermission() && !(await requestCalendarPermissionsAsync()).granted)
    throw new ApiError(
      i18n.t('preparation.calendarDenied', { ns: 'matches' }),
      'permission_denied',
      403,
    );
  await createEventInCalendarAsync(entry);
}
