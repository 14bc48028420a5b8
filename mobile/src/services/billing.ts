/** The store's own billing. The app asks it for receipts, and the server decides what they give. */
import type { Plan, StorePlatform } from '@tamis/shared/constants/plans';

export interface PlanOffer {
  plan: Plan;
  /** What each renewal costs. */
  priceCents: number;
}

export interface StoreReceipt {
  platform: StorePlatform;
  /** Apple's signed transaction, or Google's purchase token. */
  receipt: string;
}

export type BillingStatus = { state: 'none' } | ({ state: 'active' | 'expired' } & StoreReceipt);

export interface BillingService {
  getPlans: () => Promise<PlanOffer[]>;
  /**
   * Null when the player backs out. `accountId` goes to the store, as Apple's `appAccountToken`
   * or Google's `obfuscatedAccountId`, and ties the purchase to that user.
   */
  purchase: (plan: Plan, accountId?: string) => Promise<StoreReceipt | null>;
  /** The store account's latest purchase, if any. It may ask the player to sign in to the store. */
  restore: () => Promise<StoreReceipt | null>;
  /** What the device knows without asking the player anything. */
  status: () => Promise<BillingStatus>;
}
