/** The payment provider, in words that fit any of them. */
import type { Locale } from '@tamis/shared/constants/locales';

export interface Card {
  id: string;
  brand: string | null;
  last4: string | null;
}

/** `rejected`, here and for a transfer: the order was turned down, and left no record there. */
export type HoldState =
  /** For the payer at `url`, or without one, for the processor. */
  | { status: 'waiting'; url: string | null }
  | { status: 'held'; card: Card | null; expiresAt: Date }
  /** `ended` is released or lapsed. */
  | { status: 'captured' | 'refused' | 'rejected' | 'ended' };

/** Of a payout or a refund. One that has succeeded can still come back. */
export type TransferState = 'pending' | 'rejected' | 'succeeded' | 'failed' | 'reversed';

export interface AccountHolder {
  name: string;
  line1: string;
  postcode: string;
  city: string;
  /** ISO 3166, in two letters. */
  country: string;
}

interface Order {
  /** Chosen by us. However often an order is repeated, the provider carries it out once. */
  id: string;
  matchId: string;
  amountCents: number;
}

export interface HoldOrder extends Order {
  payerId: string;
  /** Without one, the payer is asked for a card. */
  cardId: string | null;
  /** Absent for a renewal, at which the payer is not present. */
  visit?: { locale: Locale; returnUrl: string; lastsMs: number };
}

export interface RefundOrder extends Order {
  holdId: string;
}

export interface PayoutOrder extends Order {
  payeeId: string;
  accountId: string;
  holder: AccountHolder;
}

/** A webhook means no more than "read this again". */
export interface Mention {
  subject: 'hold' | 'transfer';
  id: string;
}

/** A call that throws has an unknown outcome. A read gives null for an id that is unknown there. */
export interface PaymentProvider {
  placeHold(order: HoldOrder): Promise<HoldState>;
  readHold(id: string): Promise<HoldState | null>;
  capture(holdId: string): Promise<HoldState>;
  release(holdId: string): Promise<HoldState>;
  refund(order: RefundOrder): Promise<TransferState>;
  readRefund(id: string): Promise<TransferState | null>;
  payOut(order: PayoutOrder): Promise<TransferState>;
  readPayout(id: string): Promise<TransferState | null>;
  /** Gives the account's id, or null if the provider will not take it. */
  saveBankAccount(payeeId: string, iban: string, holder: AccountHolder): Promise<string | null>;
  /** Returns the ids of the cards and bank accounts that are stored for `userId`. */
  listPaymentMethods(userId: string): Promise<string[]>;
  deletePaymentMethod(id: string): Promise<void>;
  /** Returns null for an invalid signature. Throws a Refusal if a signed `body` is malformed. */
  readWebhook(body: Buffer, header: (name: string) => string | undefined): Mention[] | null;
}

export interface MoneyPorts {
  payments: PaymentProvider;
}
