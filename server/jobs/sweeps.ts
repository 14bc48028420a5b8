/** The background work that becomes due by the clock. */
import type { Context } from '../services/context';
import { announceArrival, nextArrival } from '../services/joinAlerts';
import { applyDeadlines, nextMatchDeadline } from '../services/matches/deadlines';
import { getNextPaymentDueTime, processDuePayments } from '../services/money/processPayment';
import { nextLapse, sweepLapsed } from '../services/search';
import { clearExpired, nextClearing } from '../services/signIn/expiry';
import { checkDuePurchases, nextCheckDue } from '../services/subscription/purchases';
import { nextWeeklyPush, sendWeeklyPushes } from '../services/weeklyPush';

/** Several processes may run the same sweep concurrently. */
export interface Sweep {
  /** Returns the earliest due time. It is polled every few seconds, so it must read an index. */
  nextDue: (ctx: Context) => Promise<Date | null>;
  /** Processes one bounded batch of the due items, which advances `nextDue`. */
  run: (ctx: Context) => Promise<void>;
}

export const SWEEPS = {
  matchDeadlines: { nextDue: nextMatchDeadline, run: applyDeadlines },
  money: { nextDue: getNextPaymentDueTime, run: processDuePayments },
  weeklyPushes: { nextDue: nextWeeklyPush, run: sendWeeklyPushes },
  joinAlerts: { nextDue: nextArrival, run: announceArrival },
  lapsedSubscribers: { nextDue: nextLapse, run: sweepLapsed },
  expiredSignIns: { nextDue: nextClearing, run: clearExpired },
  purchases: { nextDue: nextCheckDue, run: checkDuePurchases },
} satisfies Record<string, Sweep>;
