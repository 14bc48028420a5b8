/** Maps the transition that ended or disputed a match to the `cause` that the API reports. */
import type { MatchCause } from '@tamis/shared/api/matches';
import type { MatchRecord } from './record';
import type { TransitionName } from './table';

const TRANSITIONS_BY_CAUSE: Record<MatchCause, TransitionName[]> = {
  unanswered: ['expired', 'draft_dropped'],
  declined: ['declined'],
  withdrawn: ['withdrawn', 'draft_abandoned'],
  closed: ['closed', 'draft_closed'],
  cancelled: ['cancelled_in_time', 'cancelled_late'],
  cancelled_with_fee: ['cancelled_with_fee'],
  called_off: ['called_off'],
  stopped: ['stopped'],
  hold_lapsed: ['hold_lapsed'],
  played: ['both_confirm', 'uncontested', 'conceded_played', 'ruled_played'],
  not_played: [
    'both_deny',
    'denied_alone',
    'conceded_unplayed',
    'ruled_void',
    'free_dispute_lapsed',
  ],
  disagreement: ['answers_conflict', 'payer_denied_alone'],
  no_show: ['no_show_reported', 'no_show_admitted', 'no_show_upheld'],
  refunded: ['match_refunded', 'fee_refunded'],
};

const CAUSE_BY_TRANSITION = new Map<string | null, MatchCause>(
  Object.entries(TRANSITIONS_BY_CAUSE).flatMap(([cause, rows]) =>
    rows.map((row) => [row, cause as MatchCause]),
  ),
);

export function getStateCause(match: MatchRecord): MatchCause | null {
  return CAUSE_BY_TRANSITION.get(match.reason) ?? null;
}
