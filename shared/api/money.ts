/** Card holds, the wallet and payouts. */
import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { cents, cursor, id, idParams, instant, page } from './fields';

export const moneyApi = {
  'POST /matches/:id/authorize': {
    summary: 'Places the Challenger’s card hold, or says how far it has come',
    access: 'participant',
    params: idParams,
    response: z.discriminatedUnion('status', [
      z.object({ status: z.literal('requires_action'), url: z.string() }),
      z.object({ status: z.enum(['pending', 'authorized']) }),
    ]),
  },
  'GET /wallet': {
    summary: 'The payout account and the balances',
    access: 'player',
    response: z.object({
      payoutStatus: z.enum(['none', 'pending', 'enabled']),
      pendingCents: cents,
      paidCents: cents,
    }),
  },
  'GET /wallet/transactions': {
    summary: 'Charges, payouts, refunds and commissions, newest first',
    access: 'player',
    query: z.object({ cursor }),
    response: page(
      z.object({
        id: z.string(),
        matchId: id,
        userId: id,
        type: z.enum(['charge', 'payout', 'refund', 'commission']),
        amountCents: cents,
        status: z.enum(['pending', 'succeeded', 'failed']),
        at: instant,
      }),
    ),
  },
  'POST /wallet/payout-link': {
    summary: 'A one-time address at which to set up payouts',
    access: 'player',
    response: z.object({ url: z.string() }),
  },
} as const satisfies Endpoints;
