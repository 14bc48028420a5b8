/** The requests that the switch takes. As the real one does, it refuses any field it does not know. */
import { z } from 'zod';

const id = z.string().regex(/^[\w-]{1,64}$/);
const money = { amount: z.int().positive(), metadata: z.record(z.string(), z.string()).optional() };
const euros = { ...money, currency: z.literal('EUR'), customer_id: id };

export const nothing = z.strictObject({});
export const customerRequest = z.strictObject({ customer_id: id });

const hold = { ...euros, payment_id: id, capture_method: z.literal('manual') };
const present = { ...hold, authentication_type: z.literal('three_ds'), return_url: z.url() };

export const paymentRequest = z.union([
  z.strictObject({
    ...present,
    payment_link: z.literal(true),
    setup_future_usage: z.literal('off_session'),
    session_expiry: z.int().min(60),
  }),
  z.strictObject({
    ...present,
    confirm: z.literal(true),
    payment_method: z.literal('card'),
    payment_token: z.string(),
  }),
  z.strictObject({
    ...hold,
    confirm: z.literal(true),
    off_session: z.literal(true),
    recurring_details: z.strictObject({ type: z.literal('payment_method_id'), data: id }),
  }),
]);

export const refundRequest = z.strictObject({ ...money, refund_id: id, payment_id: id });

const billing = z.strictObject({
  address: z.strictObject({
    first_name: z.string().max(255),
    last_name: z.string().max(255).optional(),
    line1: z.string().max(200),
    zip: z.string().max(50),
    city: z.string().max(50),
    country: z.string().length(2),
  }),
});

export const bankAccountRequest = z.strictObject({
  customer_id: id,
  payment_method: z.literal('bank_transfer'),
  payment_method_type: z.literal('sepa_bank_transfer'),
  bank_transfer: z.strictObject({
    iban: z.string(),
    account_holder_name: z.string(),
    bank_country_code: z.string().length(2),
  }),
  billing,
});

export const payoutRequest = z.strictObject({
  ...euros,
  payout_id: id,
  payout_type: z.literal('bank'),
  payout_method_id: id,
  confirm: z.literal(true),
  auto_fulfill: z.literal(true),
  entity_type: z.literal('Individual'),
  priority: z.literal('regular'),
  billing,
});
