/** The commands of a match, and the fields that each one updates. */
import type { LevelAnswer, MatchResult } from '@tamis/shared/api/matches';
import { sidesOf, type MatchRecord } from './record';

export type Command =
  | { event: 'send' | 'decline' | 'cancel' | 'remind' | 'book_court' }
  | { event: 'accept'; commissionCents: number }
  | { event: 'ask_move'; startAt: Date }
  | { event: 'ask_call_off' | 'agree' | 'disagree' }
  | { event: 'result'; result: MatchResult }
  | { event: 'no_show' | 'concede' }
  | { event: 'statement'; statement: string }
  | { event: 'rate_level'; answer: LevelAnswer }
  | { event: 'close' | 'stop' | 'rule_pay' | 'rule_refund' | 'refund' }
  | { event: 'time' | 'lapse' };

/** A command to apply to `match`. `actorId` is null for a deadline or an operator. */
export interface Attempt {
  match: MatchRecord;
  command: Command;
  actorId: string | null;
  at: Date;
}

export const NO_PENDING_CHANGE = { changeBy: null, changeStartAt: null };

export function getUpdatedFields({ match, command, actorId, at }: Attempt): Partial<MatchRecord> {
  const { mine } = sidesOf(match, actorId);
  const changeRequest = { changeBy: actorId, [`${mine}Changes`]: match[`${mine}Changes`] + 1 };

  switch (command.event) {
    case 'send':
      return { sentAt: at };
    case 'accept':
      return { commissionCents: command.commissionCents };
    case 'remind':
      return { lastReminderAt: at };
    case 'book_court':
      return { courtBookerId: actorId };
    case 'ask_move':
      return { ...changeRequest, changeStartAt: command.startAt };
    case 'ask_call_off':
      return changeRequest;
    case 'agree':
      return { ...NO_PENDING_CHANGE, startAt: match.changeStartAt ?? match.startAt };
    case 'disagree':
    case 'lapse':
      return NO_PENDING_CHANGE;
    case 'result':
      return { [`${mine}Result`]: command.result };
    case 'no_show':
      return { slicerResult: null };
    case 'statement':
      return { [`${mine}Statement`]: command.statement };
    case 'rate_level':
      return { [`${mine}LevelAnswer`]: command.answer };
    default:
      return {};
  }
}
