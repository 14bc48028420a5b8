/** What the bank behind a test card says to a hold. */
import { hash } from 'node:crypto';
import { DAY } from '@tamis/shared/constants/durations';
import { later } from '@tamis/shared/utils/time';
import type { StatusSchedule } from './records';
import type { Switch } from './switch';
import type { TestCard } from './testCards';

const HOLD_LIFE = 7 * DAY;

export const REFUSED: StatusSchedule = { status: 'failed' };

export function granted({ clock }: Switch): StatusSchedule {
  return {
    status: 'requires_capture',
    nextStatus: 'expired',
    dueAt: later(clock.now(), HOLD_LIFE),
  };
}

export function verdictOn(at: Switch, card: TestCard, payerPresent: boolean): StatusSchedule {
  if (card === 'refused' || (card === 'refusedRenewal' && !payerPresent)) return REFUSED;
  return card === 'bankCheck' && payerPresent
    ? { status: 'requires_customer_action' }
    : granted(at);
}

/** The same card or account, saved again by the same customer, keeps its id. */
export function methodIdOf(customerId: string, number: string): string {
  return `pm_${hash('sha256', customerId + number).slice(0, 20)}`;
}
