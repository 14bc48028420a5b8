/** The end time and the time range of a match or of a suggested one. */
import { MINUTE } from '@tamis/shared/constants/durations';
import type { Reader } from '@tamis/shared/constants/locales';
import { formatTime, later } from '@tamis/shared/utils/time';

interface MatchTime {
  startAt: string;
  durationMin: number;
}

export function getEndTime({ startAt, durationMin }: MatchTime): Date {
  return later(startAt, durationMin * MINUTE);
}

/** "19:00–20:30" */
export function formatTimeRange(time: MatchTime, reader: Reader): string {
  return `${formatTime(time.startAt, reader)}–${formatTime(getEndTime(time), reader)}`;
}
