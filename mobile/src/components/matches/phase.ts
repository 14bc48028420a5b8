/** Maps the server's state, cause and funding of a match to the phases that the app displays. */
import type { Match } from '@tamis/shared/api/matches';
import type { Tone } from '../../constants/theme';

export const PHASE_TONES = {
  draft: 'neutral',
  incoming: 'violet',
  sent: 'sky',
  accepted: 'success',
  awaiting_result: 'warning',
  disputed: 'danger',
  completed: 'brand',
  no_show: 'neutral',
  not_played: 'neutral',
  refunded: 'neutral',
  declined: 'neutral',
  cancelled: 'neutral',
  called_off: 'neutral',
  expired: 'neutral',
} satisfies Record<string, Tone>;

type Phase = keyof typeof PHASE_TONES;
type MoneyPhase = 'free' | 'due' | 'frozen' | 'paid' | 'unsettled' | 'uncharged' | 'refunded';

export function phaseOf({ state, cause, proposerId, partner }: Match): Phase {
  if (state === 'proposed' || state === 'equal_level')
    return proposerId === partner.id ? 'incoming' : 'sent';
  if (state === 'completed' && cause === 'no_show') return cause;
  return cause === 'not_played' || cause === 'called_off' ? cause : state;
}

export function moneyPhaseOf({ state, cause, funding, priceCents }: Match): MoneyPhase {
  if (priceCents === 0) return 'free';
  if (state === 'disputed') return 'frozen';
  const charged = funding === 'captured' || funding === 'refunded';
  if (state === 'refunded') return charged ? 'refunded' : 'uncharged';
  if (charged) return 'paid';
  if (funding === 'capture_refused') return 'unsettled';
  const unplayed = state === 'declined' || state === 'expired' || state === 'cancelled';
  return unplayed && cause !== 'cancelled_with_fee' ? 'uncharged' : 'due';
}
