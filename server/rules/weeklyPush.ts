/** When the week's best proposal may be pushed. */
import { DAY } from '@tamis/shared/constants/durations';
import { DateTime } from 'luxon';

export const WEEK = 7 * DAY;
/** Someone who has stayed away this long is left in peace, until they open the app again. */
export const GIVE_UP_AFTER = 90 * DAY;

const CIVIL_HOURS = { from: 10, to: 20 };

/** Now, if it is a civil hour past the player's first week; otherwise the next such moment. */
export function pushMoment(
  player: { userId: string; timeZone: string; onboardedAt: Date },
  now: Date,
): Date {
  const earliest = DateTime.fromMillis(
    Math.max(now.getTime(), player.onboardedAt.getTime() + WEEK),
    { zone: player.timeZone },
  );
  const { from, to } = CIVIL_HOURS;
  if (from <= earliest.hour && earliest.hour < to) return earliest.toJSDate();

  // Each player has a minute of their own, so that a night's backlog does not leave all at once.
  const minutes = parseInt(player.userId.slice(-4), 16) % ((to - from) * 60);
  return earliest
    .plus({ days: earliest.hour < from ? 0 : 1 })
    .set({ hour: from })
    .startOf('hour')
    .plus({ minutes })
    .toJSDate();
}
