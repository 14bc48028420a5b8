/** What a step adds to the players' records. */
import type { LevelAnswer } from '@tamis/shared/api/matches';
import type { Sport } from '@tamis/shared/constants/sports';
import { causeOf } from './causes';
import type { Step } from './life';
import { partnerOf, playersOf, sidesOf } from './record';

export interface Mark {
  userId: string;
  sport: Sport;
  kind: 'played' | 'late_cancel' | 'no_show' | LevelAnswer;
}

export function marksOf({ row, match, actorId }: Step): Mark[] {
  const mark = (userId: string, kind: Mark['kind']): Mark => ({ userId, sport: match.sport, kind });

  if (row.to === 'completed') {
    return causeOf(match) === 'no_show'
      ? [mark(match.challengerId, 'no_show')]
      : playersOf(match).map((userId) => mark(userId, 'played'));
  }
  if (actorId === null) return [];
  if (row.name === 'cancelled_late' || row.name === 'cancelled_with_fee')
    return [mark(actorId, 'late_cancel')];

  const answer = match[`${sidesOf(match, actorId).mine}LevelAnswer`];
  return row.name === 'level_rated' && answer ? [mark(partnerOf(match, actorId), answer)] : [];
}
