/** Card holds, the wallet and payouts. */
import { z } from 'zod';
import type { Endpoints, Wire } from './endpoint';
import { cents, cursor, id, idParams, instant, page, partner, sport, storable } from './fields';

/** Where the app wants the player back after a page. */
const returnUrl = storable.max(500).optional();

const requiresAction = z.object({ status: z.literal('requires_action'), url: z.string() });
const underWay = z.object({ status: z.enum(['pending', 'authorized']) });
const authorization = z.discriminatedUnion('status', [requiresAction, underWay]);
export type Authorization = Wire<typeof authorization>;

const authorizeBody = z.object({ card: z.enum(['saved', 'new']).optional(), returnUrl });
export type AuthorizeBody = Wire<typeof authorizeBody>;

const chargeStage = z.enum([
  'held',
  'card_needed',
  'charging',
  'charged',
  'card_refused',
  'released',
]);
const payoutStage = z.enum([
  'awaiting_charge',
  'under_review',
  'awaiting_account',
  'sending',
  'bank_refused',
  'paid',
  'withdrawn',
]);
const refundStage = z.enum(['refunding', 'refund_delayed', 'refunded']);
export type ChargeStage = Wire<typeof chargeStage>;
export type PayoutStage = Wire<typeof payoutStage>;
export type RefundStage = Wire<typeof refundStage>;

export const transaction = z.object({
  id: z.string(),
  matchId: id,
  userId: id,
  type: z.enum(['charge', 'payout', 'refund', 'commission']),
  amountCents: cents,
  status: z.enum(['pending', 'succeeded', 'failed']),
  /** Finer than the status: what a pending line waits for, or why a line failed. */
  stage: z.enum([...chargeStage.options, ...payoutStage.options, ...refundStage.options, 'kept']),
  at: instant,
  sport,
  startAt: instant,
  partner,
});
export type Transaction = Wire<typeof transaction>;

export const wallet = z.object({
  /** `pending` while a set-up page is open. */
  payoutStatus: z.enum(['none', 'pending', 'enabled']),
  accountLast4: z.string().nullable(),
  /** The bank refused a payout, which is sent again once the details are renewed. */
  payoutRefused: z.boolean(),
  pendingCents: cents,
  paidCents: cents,
  /** A match whose charge was refused, and which the player has yet to settle. */
  unsettledMatchId: id.nullable(),
});
export type Wallet = Wire<typeof wallet>;

const earnings = z.object({
  /** The last six, oldest first, each such as `2027-03`. */
  months: z.array(z.object({ month: z.string(), amountCents: cents })),
  /** The years that have a statement, newest first. */
  years: z.array(z.int()),
});
export type Earnings = Wire<typeof earnings>;

const card = z.object({ brand: z.string().nullable(), last4: z.string().nullable() });
const savedCard = z.object({ card: card.nullable(), heldMatches: z.int() });
export type SavedCard = Wire<typeof savedCard>;

const typed = storable.max(300).default('');
const bankForm = z.object({
  holder: typed,
  iban: typed,
  line1: typed,
  postcode: typed,
  city: typed,
  country: typed,
});
export type BankForm = z.output<typeof bankForm>;

export const moneyAttention = z.object({
  matchId: id,
  reason: z.enum([
    'stalled',
    'capture_refused',
    'payout_held',
    'payout_refused',
    'payee_deleted',
    'refund_failed',
  ]),
  amountCents: cents,
  since: instant,
});
export type AttentionReason = Wire<typeof moneyAttention>['reason'];

export const matchMoney = z.object({
  payoutHeld: z.boolean(),
  holds: z.array(
    z.object({
      id,
      source: z.string(),
      status: z.string(),
      createdAt: instant,
      expiresAt: instant.nullable(),
    }),
  ),
  operations: z.array(
    z.object({
      id,
      kind: z.string(),
      holdId: id,
      status: z.string(),
      tries: z.int(),
      error: z.string().nullable(),
      createdAt: instant,
    }),
  ),
  ledger: z.array(
    z.object({ from: z.string(), to: z.string(), amountCents: z.int(), at: instant }),
  ),
});

const payoutPage = {
  access: 'public',
  params: z.object({ token: storable.max(100) }),
  document: 'text/html',
} as const;

export const moneyApi = {
  'POST /matches/:id/authorize': {
    summary: 'Places the Challenger’s card hold, or says how far it has come',
    access: 'participant',
    params: idParams,
    body: authorizeBody,
    response: authorization,
  },
  'POST /matches/:id/authorize/check': {
    summary: 'Says how far the hold has come, and never starts one',
    access: 'participant',
    params: idParams,
    response: z.discriminatedUnion('status', [
      ...authorization.options,
      z.object({ status: z.literal('none') }),
    ]),
  },
  'GET /payments/return/:id': {
    summary: 'Where the provider’s card page sends the player, on their way back to the app',
    access: 'public',
    params: idParams,
    document: 'text/html',
  },
  'POST /payments/webhook': {
    summary: 'Takes the payment provider’s signed word that something has changed',
    access: 'public',
    encoding: 'raw',
  },
  'GET /me/card': { summary: 'The saved card', access: 'player', response: savedCard },
  'DELETE /me/card': { summary: 'Forgets every card of the player', access: 'player' },
  'GET /wallet': {
    summary: 'The payout account and the balances',
    access: 'player',
    response: wallet,
  },
  'GET /wallet/transactions': {
    summary: 'Charges, payouts, refunds and commissions, newest first',
    access: 'player',
    query: z.object({ cursor }),
    response: page(transaction),
  },
  'GET /wallet/earnings': {
    summary: 'Net earnings by month',
    access: 'player',
    response: earnings,
  },
  'GET /wallet/statements/:year': {
    summary: 'A year’s transactions, for a spreadsheet',
    access: 'player',
    params: z.object({ year: z.coerce.number<number>().int().min(2000).max(2999) }),
    document: 'text/csv',
  },
  'POST /wallet/payout-link': {
    summary: 'A one-time address at which to set up payouts',
    access: 'player',
    body: z.object({ returnUrl }),
    response: z.object({ url: z.string() }),
  },
  'GET /payouts/:token': { ...payoutPage, summary: 'The page that asks for bank details' },
  'POST /payouts/:token': {
    ...payoutPage,
    summary: 'Passes bank details to the payment provider',
    encoding: 'form',
    body: bankForm,
  },
} as const satisfies Endpoints;
