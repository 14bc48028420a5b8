/** The whole life of a match. The first row that fits is the one that fires. */
import type { MatchState } from '@tamis/shared/api/matches';
import type { MatchEvent } from '../../texts/matches';
import type { Command } from './command';
import {
  answerLimit,
  disputeLimit,
  draftLimit,
  lastDay,
  nearStart,
  newStart,
  resultLimit,
  type Deadline,
} from './deadlines';
import {
  again,
  alone,
  always,
  aMove,
  both,
  charged,
  denied,
  equals,
  first,
  free,
  funded,
  lapsed,
  late,
  mayAsk,
  mayBook,
  mayRate,
  mayRemind,
  moving,
  noShow,
  once,
  payerDenies,
  pending,
  toPlayed,
  unheard,
  unstarted,
  waited,
  type Guard,
  type Party,
} from './guards';
import { endOf } from './record';

type Row = [
  from: MatchState | MatchState[],
  event: Command['event'],
  by: Party | Deadline,
  guard: Guard,
  to: MatchState | null,
  money: 'pay' | 'return' | null,
  notice: MatchEvent | null,
];

/** The state stays, the money stays, or nothing is said. */
const _ = null;
const SENT: MatchState[] = ['proposed', 'equal_level'];
const OVER = 'awaiting_result';

const TABLE = {
  // A challenge
  sent_to_equal: ['draft', 'send', 'sender', equals, 'equal_level', _, 'proposed'],
  sent: ['draft', 'send', 'sender', funded, 'proposed', _, 'proposed'],
  draft_abandoned: ['draft', 'cancel', 'sender', always, 'cancelled', 'return', _],
  draft_closed: ['draft', 'close', 'tamis', always, 'cancelled', 'return', _],
  draft_dropped: ['draft', 'time', draftLimit, always, 'expired', 'return', _],
  accepted: [SENT, 'accept', 'receiver', funded, 'accepted', _, 'accepted'],
  declined: [SENT, 'decline', 'receiver', always, 'declined', 'return', 'declined'],
  withdrawn: [SENT, 'cancel', 'player', always, 'cancelled', 'return', 'cancelled'],
  closed: [SENT, 'close', 'tamis', always, 'cancelled', 'return', 'closed'],
  expired: [SENT, 'time', answerLimit, always, 'expired', 'return', 'expired'],
  reminded: [['proposed', 'accepted', OVER], 'remind', 'player', mayRemind, _, _, 'reminded'],

  // An accepted match
  court_taken: ['accepted', 'book_court', 'player', mayBook, _, _, 'court_taken'],
  cancelled_with_fee: ['accepted', 'cancel', 'payer', late, 'cancelled', 'pay', 'cancelled'],
  cancelled_late: ['accepted', 'cancel', 'player', late, 'cancelled', 'return', 'cancelled'],
  cancelled_in_time: ['accepted', 'cancel', 'player', always, 'cancelled', 'return', 'cancelled'],
  stopped: ['accepted', 'stop', 'tamis', unstarted, 'cancelled', 'return', 'stopped'],
  hold_lapsed: ['accepted', 'time', nearStart, lapsed, 'cancelled', 'return', 'hold_lapsed'],
  starting_soon: ['accepted', 'time', nearStart, once, _, _, 'starting_soon'],
  ended: ['accepted', 'time', endOf, always, OVER, _, 'result_due'],

  // A change of plan
  move_asked: ['accepted', 'ask_move', 'player', mayAsk, _, _, 'move_asked'],
  call_off_asked: ['accepted', 'ask_call_off', 'player', mayAsk, _, _, 'call_off_asked'],
  moved: ['accepted', 'agree', 'asked', aMove, _, _, 'moved'],
  called_off: ['accepted', 'agree', 'asked', pending, 'cancelled', 'return', 'called_off'],
  change_declined: ['accepted', 'disagree', 'asked', pending, _, _, 'change_declined'],
  change_withdrawn: ['accepted', 'disagree', 'asker', pending, _, _, 'change_withdrawn'],
  move_lapsed: ['accepted', 'lapse', newStart, moving, _, _, 'move_lapsed'],

  // The result
  said_played: [OVER, 'result', 'player', first('played'), _, _, 'said_played'],
  said_not_played: [OVER, 'result', 'player', first('not_played'), _, _, 'said_not_played'],
  answer_repeated: [OVER, 'result', 'player', again, _, _, _],
  answer_changed: [OVER, 'result', 'player', alone, _, _, 'answer_changed'],
  both_confirm: [OVER, 'result', 'player', both('played'), 'completed', 'pay', 'completed'],
  both_deny: [OVER, 'result', 'player', both('not_played'), 'refunded', 'return', 'not_played'],
  answers_conflict: [OVER, 'result', 'player', always, 'disputed', _, 'disputed'],
  payer_denied_alone: [OVER, 'time', resultLimit, payerDenies, 'disputed', _, 'disputed'],
  denied_alone: [OVER, 'time', resultLimit, denied, 'refunded', 'return', 'not_played'],
  uncontested: [OVER, 'time', resultLimit, always, 'completed', 'pay', 'completed'],
  last_call: [OVER, 'time', lastDay, once, _, _, 'last_call'],

  // A dispute
  no_show_reported: [['accepted', OVER], 'no_show', 'slicer', waited, 'disputed', _, 'no_show'],
  statement_given: ['disputed', 'statement', 'player', unheard, _, _, 'statement'],
  statement_rewritten: ['disputed', 'statement', 'player', always, _, _, _],
  no_show_admitted: ['disputed', 'concede', 'challenger', noShow, 'completed', 'pay', 'conceded'],
  conceded_played: ['disputed', 'concede', 'player', toPlayed, 'completed', 'pay', 'conceded'],
  conceded_unplayed: ['disputed', 'concede', 'player', always, 'refunded', 'return', 'conceded'],
  no_show_upheld: ['disputed', 'rule_pay', 'tamis', noShow, 'completed', 'pay', 'ruled_no_show'],
  ruled_played: ['disputed', 'rule_pay', 'tamis', always, 'completed', 'pay', 'ruled_played'],
  ruled_void: ['disputed', 'rule_refund', 'tamis', always, 'refunded', 'return', 'ruled_unplayed'],
  free_dispute_lapsed: ['disputed', 'time', disputeLimit, free, 'refunded', _, 'not_played'],

  // Afterwards
  level_rated: ['completed', 'rate_level', 'player', mayRate, _, _, _],
  match_refunded: ['completed', 'refund', 'tamis', charged, 'refunded', 'return', 'refunded'],
  fee_refunded: ['cancelled', 'refund', 'tamis', charged, 'refunded', 'return', 'refunded'],
} satisfies Record<string, Row>;

export type TransitionName = keyof typeof TABLE;

export const TRANSITIONS = Object.entries<Row>(TABLE).map(
  ([name, [from, event, by, guard, to, money, notice]]) => ({
    name: name as TransitionName,
    from: [from].flat(),
    event,
    by,
    guard,
    to,
    money,
    notice,
  }),
);
export type Transition = (typeof TRANSITIONS)[number];
