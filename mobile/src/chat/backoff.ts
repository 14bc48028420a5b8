/** How long to wait before trying again. */
import { SECOND } from '@tamis/shared/constants/durations';

const LONGEST = 30 * SECOND;

/** Doubles with each failure. The jitter keeps phones from all coming back at once. */
export function backoff(failures: number): number {
  return Math.min(LONGEST, SECOND * 2 ** failures) * (0.5 + Math.random() / 2);
}
