/** Parses the switch's responses. An unknown status maps to a state that is not final. */
import { z } from 'zod';
import type { HoldState, TransferState } from '../../ports/money';

const text = z.string().nullish();

const payment = z.object({
  status: z.string(),
  payment_link: z.object({ link: z.string() }).nullish(),
  next_action: z.object({ redirect_to_url: text }).nullish(),
  payment_method_id: text,
  payment_method_data: z
    .object({ card: z.object({ card_network: text, last4: text }).nullish() })
    .nullish(),
  created: z.coerce.date(),
  capture_before: z.coerce.date().nullish(),
});

export function toHoldState(response: unknown, holdLifeMs: number): HoldState {
  const parsed = payment.parse(response);
  switch (parsed.status) {
    case 'requires_payment_method':
      return { status: 'waiting', url: parsed.payment_link?.link ?? null };
    case 'requires_customer_action':
      return {
        status: 'waiting',
        url: parsed.next_action?.redirect_to_url ?? parsed.payment_link?.link ?? null,
      };
    case 'requires_capture': {
      const id = parsed.payment_method_id;
      const { card_network: brand = null, last4 = null } = parsed.payment_method_data?.card ?? {};
      const expiresAt = parsed.capture_before ?? new Date(parsed.created.getTime() + holdLifeMs);
      return { status: 'held', card: id ? { id, brand, last4 } : null, expiresAt };
    }
    case 'succeeded':
      return { status: 'captured' };
    case 'failed':
      return { status: 'refused' };
    case 'cancelled':
    case 'expired':
      return { status: 'ended' };
    default:
      return { status: 'waiting', url: null };
  }
}

const TRANSFER_STATES = new Map<string, TransferState>([
  ['succeeded', 'succeeded'],
  ['success', 'succeeded'],
  ['reversed', 'reversed'],
  ['failed', 'failed'],
  ['cancelled', 'failed'],
  ['expired', 'failed'],
  ['ineligible', 'failed'],
  ['not_permitted', 'failed'],
]);

const transfer = z.object({ status: z.string() });

/** For refunds and payouts alike. */
export function toTransferState(response: unknown): TransferState {
  return TRANSFER_STATES.get(transfer.parse(response).status) ?? 'pending';
}

export const paymentMethod = z.object({ payment_method_id: z.string() });

export const savedMethods = z.object({
  customer_payment_methods: z.array(
    paymentMethod.extend({ payment_token: z.string(), requires_cvv: z.boolean() }),
  ),
});

export type SavedMethod = z.output<typeof savedMethods>['customer_payment_methods'][number];
