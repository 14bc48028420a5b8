/** The transitions of a match. The first row whose `when` and `guard` both match is applied. */
import type { MatchState } from '@tamis/shared/api/matches';
import type { MatchEvent } from '../../texts/matches';
import type { Command } from './commands';
import {
  getAnswerDeadline,
  getDisputeDeadline,
  getDraftExpiry,
  getRequestedStart,
  getResultDeadline,
  getResultReminderTime,
  getStartingSoonTime,
  type Deadline,
} from './deadlines';
import {
  always,
  canAcceptReschedule,
  canBookCourt,
  canRateLevel,
  canRemind,
  canRequestChange,
  hasEqualLevels,
  hasLapsedHoldBeforeStart,
  hasNoPartnerResult,
  hasPayerReportedNotPlayed,
  hasPendingChange,
  hasPendingReschedule,
  isAfterLastUpdate,
  isAgreedResult,
  isBeforeStart,
  isCharged,
  isFirstResult,
  isFirstStatement,
  isFreeMatch,
  isHeldIfPayer,
  isNoShowDispute,
  isPastFreeCancellation,
  isPastLatenessLimit,
  isReportedNotPlayed,
  partnerClaimsPlayed,
  repeatsOwnResult,
  type Guard,
} from './guards';
import type { Party } from './parties';
import { getEndTime } from './record';

interface Row {
  when: {
    from: MatchState | MatchState[];
    event: Command['event'];
    /** Who may send the command, or the deadline that triggers the row. */
    by: Party | Deadline;
  };
  guard?: Guard;
  /** Applied in addition to the fields that the command itself updates. */
  effect?: {
    to?: MatchState;
    /** `pay` charges the Challenger and pays the Slicer. `return` releases or refunds. */
    money?: 'pay' | 'return';
    /** The system message and push that the players receive. */
    notice?: MatchEvent;
  };
}

const UNANSWERED: MatchState[] = ['proposed', 'equal_level'];

const TABLE = {
  // A challenge
  sent_to_equal: {
    when: { from: 'draft', event: 'send', by: 'sender' },
    guard: hasEqualLevels,
    effect: { to: 'equal_level', notice: 'proposed' },
  },
  sent: {
    when: { from: 'draft', event: 'send', by: 'sender' },
    guard: isHeldIfPayer,
    effect: { to: 'proposed', notice: 'proposed' },
  },
  draft_abandoned: {
    when: { from: 'draft', event: 'cancel', by: 'sender' },
    effect: { to: 'cancelled', money: 'return' },
  },
  draft_closed: {
    when: { from: 'draft', event: 'close', by: 'tamis' },
    effect: { to: 'cancelled', money: 'return' },
  },
  draft_dropped: {
    when: { from: 'draft', event: 'time', by: getDraftExpiry },
    effect: { to: 'expired', money: 'return' },
  },
  accepted: {
    when: { from: UNANSWERED, event: 'accept', by: 'receiver' },
    guard: isHeldIfPayer,
    effect: { to: 'accepted', notice: 'accepted' },
  },
  declined: {
    when: { from: UNANSWERED, event: 'decline', by: 'receiver' },
    effect: { to: 'declined', money: 'return', notice: 'declined' },
  },
  withdrawn: {
    when: { from: UNANSWERED, event: 'cancel', by: 'player' },
    effect: { to: 'cancelled', money: 'return', notice: 'cancelled' },
  },
  closed: {
    when: { from: UNANSWERED, event: 'close', by: 'tamis' },
    effect: { to: 'cancelled', money: 'return', notice: 'closed' },
  },
  expired: {
    when: { from: UNANSWERED, event: 'time', by: getAnswerDeadline },
    effect: { to: 'expired', money: 'return', notice: 'expired' },
  },
  reminded: {
    when: { from: ['proposed', 'accepted', 'awaiting_result'], event: 'remind', by: 'player' },
    guard: canRemind,
    effect: { notice: 'reminded' },
  },

  // An accepted match
  court_taken: {
    when: { from: 'accepted', event: 'book_court', by: 'player' },
    guard: canBookCourt,
    effect: { notice: 'court_taken' },
  },
  cancelled_with_fee: {
    when: { from: 'accepted', event: 'cancel', by: 'payer' },
    guard: isPastFreeCancellation,
    effect: { to: 'cancelled', money: 'pay', notice: 'cancelled' },
  },
  cancelled_late: {
    when: { from: 'accepted', event: 'cancel', by: 'player' },
    guard: isPastFreeCancellation,
    effect: { to: 'cancelled', money: 'return', notice: 'cancelled' },
  },
  cancelled_in_time: {
    when: { from: 'accepted', event: 'cancel', by: 'player' },
    effect: { to: 'cancelled', money: 'return', notice: 'cancelled' },
  },
  stopped: {
    when: { from: 'accepted', event: 'stop', by: 'tamis' },
    guard: isBeforeStart,
    effect: { to: 'cancelled', money: 'return', notice: 'stopped' },
  },
  hold_lapsed: {
    when: { from: 'accepted', event: 'time', by: getStartingSoonTime },
    guard: hasLapsedHoldBeforeStart,
    effect: { to: 'cancelled', money: 'return', notice: 'hold_lapsed' },
  },
  starting_soon: {
    when: { from: 'accepted', event: 'time', by: getStartingSoonTime },
    guard: isAfterLastUpdate,
    effect: { notice: 'starting_soon' },
  },
  ended: {
    when: { from: 'accepted', event: 'time', by: getEndTime },
    effect: { to: 'awaiting_result', notice: 'result_due' },
  },

  // A change of plan
  move_asked: {
    when: { from: 'accepted', event: 'ask_move', by: 'player' },
    guard: canRequestChange,
    effect: { notice: 'move_asked' },
  },
  call_off_asked: {
    when: { from: 'accepted', event: 'ask_call_off', by: 'player' },
    guard: canRequestChange,
    effect: { notice: 'call_off_asked' },
  },
  moved: {
    when: { from: 'accepted', event: 'agree', by: 'asked' },
    guard: canAcceptReschedule,
    effect: { notice: 'moved' },
  },
  called_off: {
    when: { from: 'accepted', event: 'agree', by: 'asked' },
    guard: hasPendingChange,
    effect: { to: 'cancelled', money: 'return', notice: 'called_off' },
  },
  change_declined: {
    when: { from: 'accepted', event: 'disagree', by: 'asked' },
    guard: hasPendingChange,
    effect: { notice: 'change_declined' },
  },
  change_withdrawn: {
    when: { from: 'accepted', event: 'disagree', by: 'asker' },
    guard: hasPendingChange,
    effect: { notice: 'change_withdrawn' },
  },
  move_lapsed: {
    when: { from: 'accepted', event: 'lapse', by: getRequestedStart },
    guard: hasPendingReschedule,
    effect: { notice: 'move_lapsed' },
  },

  // The result
  said_played: {
    when: { from: 'awaiting_result', event: 'result', by: 'player' },
    guard: isFirstResult('played'),
    effect: { notice: 'said_played' },
  },
  said_not_played: {
    when: { from: 'awaiting_result', event: 'result', by: 'player' },
    guard: isFirstResult('not_played'),
    effect: { notice: 'said_not_played' },
  },
  answer_repeated: {
    when: { from: 'awaiting_result', event: 'result', by: 'player' },
    guard: repeatsOwnResult,
  },
  answer_changed: {
    when: { from: 'awaiting_result', event: 'result', by: 'player' },
    guard: hasNoPartnerResult,
    effect: { notice: 'answer_changed' },
  },
  both_confirm: {
    when: { from: 'awaiting_result', event: 'result', by: 'player' },
    guard: isAgreedResult('played'),
    effect: { to: 'completed', money: 'pay', notice: 'completed' },
  },
  both_deny: {
    when: { from: 'awaiting_result', event: 'result', by: 'player' },
    guard: isAgreedResult('not_played'),
    effect: { to: 'refunded', money: 'return', notice: 'not_played' },
  },
  answers_conflict: {
    when: { from: 'awaiting_result', event: 'result', by: 'player' },
    effect: { to: 'disputed', notice: 'disputed' },
  },
  payer_denied_alone: {
    when: { from: 'awaiting_result', event: 'time', by: getResultDeadline },
    guard: hasPayerReportedNotPlayed,
    effect: { to: 'disputed', notice: 'disputed' },
  },
  denied_alone: {
    when: { from: 'awaiting_result', event: 'time', by: getResultDeadline },
    guard: isReportedNotPlayed,
    effect: { to: 'refunded', money: 'return', notice: 'not_played' },
  },
  uncontested: {
    when: { from: 'awaiting_result', event: 'time', by: getResultDeadline },
    effect: { to: 'completed', money: 'pay', notice: 'completed' },
  },
  last_call: {
    when: { from: 'awaiting_result', event: 'time', by: getResultReminderTime },
    guard: isAfterLastUpdate,
    effect: { notice: 'last_call' },
  },

  // A dispute
  no_show_reported: {
    when: { from: ['accepted', 'awaiting_result'], event: 'no_show', by: 'slicer' },
    guard: isPastLatenessLimit,
    effect: { to: 'disputed', notice: 'no_show' },
  },
  statement_given: {
    when: { from: 'disputed', event: 'statement', by: 'player' },
    guard: isFirstStatement,
    effect: { notice: 'statement' },
  },
  statement_rewritten: {
    when: { from: 'disputed', event: 'statement', by: 'player' },
  },
  no_show_admitted: {
    when: { from: 'disputed', event: 'concede', by: 'challenger' },
    guard: isNoShowDispute,
    effect: { to: 'completed', money: 'pay', notice: 'conceded' },
  },
  conceded_played: {
    when: { from: 'disputed', event: 'concede', by: 'player' },
    guard: partnerClaimsPlayed,
    effect: { to: 'completed', money: 'pay', notice: 'conceded' },
  },
  conceded_unplayed: {
    when: { from: 'disputed', event: 'concede', by: 'player' },
    effect: { to: 'refunded', money: 'return', notice: 'conceded' },
  },
  no_show_upheld: {
    when: { from: 'disputed', event: 'rule_pay', by: 'tamis' },
    guard: isNoShowDispute,
    effect: { to: 'completed', money: 'pay', notice: 'ruled_no_show' },
  },
  ruled_played: {
    when: { from: 'disputed', event: 'rule_pay', by: 'tamis' },
    effect: { to: 'completed', money: 'pay', notice: 'ruled_played' },
  },
  ruled_void: {
    when: { from: 'disputed', event: 'rule_refund', by: 'tamis' },
    effect: { to: 'refunded', money: 'return', notice: 'ruled_unplayed' },
  },
  free_dispute_lapsed: {
    when: { from: 'disputed', event: 'time', by: getDisputeDeadline },
    guard: isFreeMatch,
    effect: { to: 'refunded', notice: 'not_played' },
  },

  // Afterwards
  level_rated: {
    when: { from: 'completed', event: 'rate_level', by: 'player' },
    guard: canRateLevel,
  },
  match_refunded: {
    when: { from: 'completed', event: 'refund', by: 'tamis' },
    guard: isCharged,
    effect: { to: 'refunded', money: 'return', notice: 'refunded' },
  },
  fee_refunded: {
    when: { from: 'cancelled', event: 'refund', by: 'tamis' },
    guard: isCharged,
    effect: { to: 'refunded', money: 'return', notice: 'refunded' },
  },
} satisfies Record<string, Row>;

export type TransitionName = keyof typeof TABLE;

export const TRANSITIONS = Object.entries<Row>(TABLE).map(([name, { when, guard, effect }]) => ({
  name: name as TransitionName,
  from: [when.from].flat(),
  event: when.event,
  by: when.by,
  guard: guard ?? always,
  to: effect?.to ?? null,
  money: effect?.money ?? null,
  notice: effect?.notice ?? null,
}));
export type Transition = (typeof TRANSITIONS)[number];
