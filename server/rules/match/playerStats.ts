/** The player statistics that a step increments. */
import type { LevelAnswer } from '@tamis/shared/api/matches';
import type { Sport } from '@tamis/shared/constants/sports';
import { partnerOf, playersOf, sidesOf } from './record';
import { getStateCause } from './stateCause';
import type { Step } from './stateMachine';

export interface StatIncrement {
  userId: string;
  sport: Sport;
  kind: 'played' | 'late_cancel' | 'no_show' | LevelAnswer;
}

export function listStatIncrements({ row, match, actorId }: Step): StatIncrement[] {
  const toIncrement = (userId: string, kind: StatIncrement['kind']): StatIncrement => ({
    userId,
    sport: match.sport,
    kind,
  });

  if (row.to === 'completed') {
    return getStateCause(match) === 'no_show'
      ? [toIncrement(match.challengerId, 'no_show')]
      : playersOf(match).map((userId) => toIncrement(userId, 'played'));
  }
  if (actorId === null) return [];
  if (row.name === 'cancelled_late' || row.name === 'cancelled_with_fee')
    return [toIncrement(actorId, 'late_cancel')];

  const answer = match[`${sidesOf(match, actorId).mine}LevelAnswer`];
  return row.name === 'level_rated' && answer
    ? [toIncrement(partnerOf(match, actorId), answer)]
    : [];
}
