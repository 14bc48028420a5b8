/** The store's billing, as the app needs it. */

export type BillingService = object;
