/** Payments through the v1 REST API of Hyperswitch, an open-source switch that the operator runs. */
import { DAY, SECOND } from '@tamis/shared/constants/durations';
import type { HoldOrder, HoldState, PaymentProvider, TransferState } from '../../ports/money';
import { createCall, isRefusal, NOT_FOUND, nullOn, orReadBack } from './client';
import { bankAccountRequest, paymentRequest, payoutRequest, refundRequest } from './requests';
import {
  paymentMethod,
  savedMethods,
  toHoldState,
  toTransferState,
  type SavedMethod,
} from './responses';
import { readWebhook } from './webhook';

export interface HyperswitchOptions {
  url: string;
  apiKey: string;
  /** The business profile's `payment_response_hash_key`. */
  webhookSecret: string;
  /** How long a hold is counted on when the processor does not say. */
  holdDays?: number;
  timeoutMs?: number;
}

const CUSTOMER_EXISTS = 'IR_12';

export function createHyperswitch(options: HyperswitchOptions): PaymentProvider {
  const { url, apiKey, webhookSecret, holdDays = 4, timeoutMs = 5 * SECOND } = options;
  const call = createCall({ url, apiKey, timeoutMs });
  const asHold = (answer: unknown): HoldState => toHoldState(answer, holdDays * DAY);

  function readHold(id: string): Promise<HoldState | null> {
    return call(`GET /payments/${id}?force_sync=true`).then(asHold, nullOn(NOT_FOUND));
  }

  function readTransfer(kind: 'refunds' | 'payouts', id: string): Promise<TransferState | null> {
    return call(`GET /${kind}/${id}?force_sync=true`).then(toTransferState, nullOn(NOT_FOUND));
  }

  async function register(customerId: string): Promise<void> {
    await call('POST /customers', { customer_id: customerId }).catch(nullOn(CUSTOMER_EXISTS));
  }

  async function readSavedMethods(customerId: string): Promise<SavedMethod[]> {
    const response = await call(`GET /customers/${customerId}/payment_methods`);
    return savedMethods.parse(response).customer_payment_methods;
  }

  /** A card whose security code must be typed again can only be used on the card page. */
  async function tokenFor({ payerId, cardId }: HoldOrder): Promise<string | undefined> {
    const methods = await readSavedMethods(payerId);
    return methods.find((method) => method.payment_method_id === cardId && !method.requires_cvv)
      ?.payment_token;
  }

  async function endHold(id: string, action: 'capture' | 'cancel'): Promise<HoldState> {
    const request = call(`POST /payments/${id}/${action}`, {}).then(asHold);
    return (await orReadBack(request, () => readHold(id))) ?? { status: 'ended' };
  }

  return {
    async placeHold(order) {
      const { id, payerId, cardId, visit } = order;
      if (visit) await register(payerId);
      const token = visit && cardId ? await tokenFor(order) : undefined;
      const language = visit && { 'accept-language': visit.locale };
      const request = call('POST /payments', paymentRequest(order, token), language).then(asHold);
      return (await orReadBack(request, () => readHold(id))) ?? { status: 'rejected' };
    },
    readHold,
    capture: (id) => endHold(id, 'capture'),
    release: (id) => endHold(id, 'cancel'),

    async refund(order) {
      const request = call('POST /refunds', refundRequest(order)).then(toTransferState);
      return (await orReadBack(request, () => readTransfer('refunds', order.id))) ?? 'rejected';
    },
    readRefund: (id) => readTransfer('refunds', id),

    async payOut(order) {
      const request = call('POST /payouts/create', payoutRequest(order)).then(toTransferState);
      return (await orReadBack(request, () => readTransfer('payouts', order.id))) ?? 'rejected';
    },
    readPayout: (id) => readTransfer('payouts', id),

    async saveBankAccount(payeeId, iban, holder) {
      await register(payeeId);
      try {
        const answer = await call(
          'POST /payment_methods',
          bankAccountRequest(payeeId, iban, holder),
        );
        return paymentMethod.parse(answer).payment_method_id;
      } catch (error) {
        if (isRefusal(error)) return null;
        throw error;
      }
    },

    async listPaymentMethods(userId) {
      const methods = await readSavedMethods(userId).catch(nullOn(NOT_FOUND));
      return methods?.map((method) => method.payment_method_id) ?? [];
    },

    async deletePaymentMethod(id) {
      await call(`DELETE /payment_methods/${encodeURIComponent(id)}`).catch(nullOn(NOT_FOUND));
    },

    readWebhook: (body, header) =>
      readWebhook(body, header('X-Webhook-Signature-512') ?? '', webhookSecret),
  };
}
