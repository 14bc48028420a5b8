/** Routes about card holds, the Wallet and payouts. */
import type { moneyApi } from '@tamis/shared/api/money';
import { cardReturnPage } from '../pages/cardReturn';
import { payoutPage } from '../pages/payoutSetUp';
import { authorize, checkAuthorization, returnAddressOf } from '../services/money/authorize';
import { readSavedCard, removeCards } from '../services/money/cards';
import { createPayoutLink, openPayoutLink, submitBankForm } from '../services/money/payoutSetUp';
import {
  listTransactions,
  readEarnings,
  readStatement,
  readWallet,
} from '../services/money/wallet';
import { receiveWebhook } from '../services/money/webhooks';
import type { Handlers } from './handler';

export const moneyRoutes: Handlers<typeof moneyApi> = {
  'POST /matches/:id/authorize': ({ ctx, caller, params, body }) =>
    authorize(ctx, caller.id, params.id, body),
  'POST /matches/:id/authorize/check': ({ ctx, caller, params }) =>
    checkAuthorization(ctx, caller.id, params.id),
  'GET /payments/return/:id': async ({ ctx, locale, params }) =>
    cardReturnPage(await returnAddressOf(ctx, params.id), locale),
  'POST /payments/webhook': ({ ctx, body, request }) => receiveWebhook(ctx, body, request),
  'GET /me/card': ({ ctx, caller }) => readSavedCard(ctx, caller.id),
  'DELETE /me/card': ({ ctx, caller }) => removeCards(ctx, caller.id),
  'GET /wallet': ({ ctx, caller }) => readWallet(ctx, caller.id),
  'GET /wallet/transactions': ({ ctx, caller, query }) =>
    listTransactions(ctx, caller, query.cursor),
  'GET /wallet/earnings': ({ ctx, caller }) => readEarnings(ctx, caller.id),
  'GET /wallet/statements/:year': ({ ctx, caller, params }) =>
    readStatement(ctx, caller, params.year),
  'POST /wallet/payout-link': ({ ctx, caller, body }) =>
    createPayoutLink(ctx, caller, body.returnUrl),
  'GET /payouts/:token': async ({ ctx, locale, params }) =>
    payoutPage(await openPayoutLink(ctx, params.token), locale),
  'POST /payouts/:token': async ({ ctx, locale, params, body }) =>
    payoutPage(await submitBankForm(ctx, params.token, body), locale),
};
