/** Who is told of a step, and how. */
import type { NotificationGroup } from '@tamis/shared/constants/notifications';
import type { MatchEvent } from '../../texts/matches';
import { playersOf, sidesOf } from './record';
import type { Step } from './stateMachine';

const PUSH_ONLY: MatchEvent[] = ['starting_soon', 'last_call'];
/** These can be repeated at will, or follow a block, so they make no phone ring. */
const THREAD_ONLY: MatchEvent[] = ['court_taken', 'answer_changed', 'closed'];
const REMINDERS: MatchEvent[] = ['reminded', 'starting_soon', 'result_due', 'last_call'];

export function showsInThread(notice: MatchEvent): boolean {
  return !PUSH_ONLY.includes(notice);
}

export function pushGroupOf(notice: MatchEvent): NotificationGroup {
  return REMINDERS.includes(notice) ? 'reminders' : 'challenges';
}

export function pushedTo(notice: MatchEvent, { match, actorId }: Step): string[] {
  if (THREAD_ONLY.includes(notice)) return [];
  return playersOf(match).filter((userId) =>
    notice === 'last_call'
      ? match[`${sidesOf(match, userId).mine}Result`] === null
      : userId !== actorId,
  );
}
