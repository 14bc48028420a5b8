/** What a stranger can go by, since levels are self-declared and move money. */
import type { Trust } from '@tamis/shared/api/players';
import { DAY } from '@tamis/shared/constants/durations';
import type { Sport } from '@tamis/shared/constants/sports';
import { levelAt, type Level } from '@tamis/shared/utils/sports';

export const LEVEL_CHANGE_SHOWN = 30 * DAY;

export interface LevelChange {
  sport: Sport;
  fromIndex: number;
  changedAt: Date;
}

/** Never finer than a day, so that nobody can watch another's comings and goings. */
export function roughActivity(lastActiveAt: Date, now: Date): Trust['lastActive'] {
  const days = (now.getTime() - lastActiveAt.getTime()) / DAY;
  if (days < 1) return 'today';
  if (days < 7) return 'this_week';
  return days < 30 ? 'this_month' : 'earlier';
}

/** Rounded down, so that 100 % means every time. */
export function turnsUpPercent(played: number, missed: number): number | null {
  return played + missed === 0 ? null : Math.floor((100 * played) / (played + missed));
}

/** Gives the level furthest from today's, so that a small second change cannot hide a large one. */
export function largestChanges(
  levels: readonly Level[],
  changes: readonly LevelChange[],
): { from: Level; changedAt: Date }[] {
  return levels.flatMap(({ sport, ladderIndex }) => {
    const gap = ({ fromIndex }: LevelChange): number => Math.abs(fromIndex - ladderIndex);
    return changes
      .filter((change) => change.sport === sport && gap(change) > 0)
      .sort((a, b) => gap(b) - gap(a) || b.changedAt.getTime() - a.changedAt.getTime())
      .slice(0, 1)
      .map(({ fromIndex, changedAt }) => ({ from: levelAt(sport, fromIndex), changedAt }));
  });
}
