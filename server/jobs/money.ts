/** Calls to the payment provider, and the sweep that leaves none unresolved. */
import { forgetPaymentMethod } from '../services/money/cards';
import { moveMoney, nextMoneyDue, sweepMoney } from '../services/money/move';
import { rereadMoney } from '../services/money/webhooks';
import type { Work } from './work';

export const moneyWork: Work = {
  tasks: {
    moveMoney: (ctx, { matchId }: { matchId: string }) => moveMoney(ctx, matchId),
    rereadMoney,
    forgetPaymentMethod,
  },
  duties: { money: { nextDue: nextMoneyDue, run: sweepMoney } },
};
