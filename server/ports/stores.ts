/** The app stores, which sell the subscription and know the truth about it. */
import type { Plan } from '@tamis/shared/constants/plans';

export type PurchaseState =
  /** Ordered, and not yet paid. */
  | 'pending'
  | 'active'
  /** A renewal failed, and the store keeps access open while it tries again. */
  | 'grace'
  /** No access, but it may come back by itself: paused, or unpaid past the grace period. */
  | 'on_hold'
  /** Expired, refunded or revoked. */
  | 'ended';

export interface Purchase {
  /** Stays the same across renewals. */
  id: string;
  plan: Plan;
  state: PurchaseState;
  /** The end of the paid period or, in `grace`, of the grace period. Null if never paid. */
  expiresAt: Date | null;
  renews: boolean;
  /** The user that the app named when buying. */
  accountId: string | null;
  /** The purchase that this one takes over from. */
  replaces: string | null;
  /** Present while the store waits to hear that the purchase was delivered, or else refunds it. */
  acknowledge?: () => Promise<void>;
}

/** Null means that the store knows no such purchase of ours. An outage throws. */
export interface Store {
  readReceipt: (receipt: string) => Promise<Purchase | null>;
  readPurchase: (id: string) => Promise<Purchase | null>;
}

export interface NotifyingStore extends Store {
  /** Null when the store did not sign it. Some notifications are about no purchase. */
  readNotification: (signedPayload: string) => Promise<{ purchaseId: string | null } | null>;
}

export interface StorePorts {
  /** A store that is not set up is absent. */
  stores: { ios?: NotifyingStore; android?: Store };
}
