/** The bodies of requests to the switch, which refuses any field that it does not know. */
import { SECOND } from '@tamis/shared/constants/durations';
import type { AccountHolder, HoldOrder, PayoutOrder, RefundOrder } from '../../ports/money';

/** With the payer present and no `token` for their saved card, this asks for the card page. */
export function paymentRequest(order: HoldOrder, token: string | undefined): object {
  const { visit } = order;
  const payment = {
    payment_id: order.id,
    amount: order.amountCents,
    currency: 'EUR',
    customer_id: order.payerId,
    capture_method: 'manual',
    metadata: { match_id: order.matchId },
  };
  if (!visit) {
    const card = { type: 'payment_method_id', data: order.cardId };
    return { ...payment, confirm: true, off_session: true, recurring_details: card };
  }
  const present = { ...payment, authentication_type: 'three_ds', return_url: visit.returnUrl };
  if (token) return { ...present, confirm: true, payment_method: 'card', payment_token: token };
  return {
    ...present,
    payment_link: true,
    setup_future_usage: 'off_session',
    session_expiry: visit.lastsMs / SECOND,
  };
}

export function refundRequest(order: RefundOrder): object {
  return {
    refund_id: order.id,
    payment_id: order.holdId,
    amount: order.amountCents,
    metadata: { match_id: order.matchId },
  };
}

function billing({ name, line1, postcode, city, country }: AccountHolder): object {
  const [first, ...rest] = name.split(' ');
  const names = { first_name: first, last_name: rest.join(' ') || undefined };
  return { address: { ...names, line1, zip: postcode, city, country } };
}

export function bankAccountRequest(payeeId: string, iban: string, holder: AccountHolder): object {
  return {
    customer_id: payeeId,
    payment_method: 'bank_transfer',
    payment_method_type: 'sepa_bank_transfer',
    bank_transfer: { iban, account_holder_name: holder.name, bank_country_code: iban.slice(0, 2) },
    billing: billing(holder),
  };
}

export function payoutRequest(order: PayoutOrder): object {
  return {
    payout_id: order.id,
    amount: order.amountCents,
    currency: 'EUR',
    customer_id: order.payeeId,
    payout_type: 'bank',
    payout_method_id: order.accountId,
    confirm: true,
    auto_fulfill: true,
    entity_type: 'Individual',
    priority: 'regular',
    billing: billing(order.holder),
    metadata: { match_id: order.matchId },
  };
}
