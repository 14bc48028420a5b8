/** Follows renewals, lapses and refunds by asking the stores. */
import { checkDuePurchases, nextCheckDue } from '../services/subscription/purchases';
import type { Work } from './work';

export const subscriptionWork: Work = {
  duties: { checkPurchases: { nextDue: nextCheckDue, run: checkDuePurchases } },
};
