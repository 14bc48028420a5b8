/** The pushes that bring a partner: the week's best proposal, and a new player nearby. */
import { announceArrival, nextArrival } from '../services/joinAlerts';
import { nextWeeklyPush, sendWeeklyPushes } from '../services/weeklyPush';
import type { Work } from './work';

export const playersWork: Work = {
  duties: {
    weeklyPushes: { nextDue: nextWeeklyPush, run: sendWeeklyPushes },
    arrivals: { nextDue: nextArrival, run: announceArrival },
  },
};
