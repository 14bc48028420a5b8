/** The subscription's plans, and the stores that sell them. */

export const PLANS = ['month', 'quarter', 'half'] as const;
export type Plan = (typeof PLANS)[number];

export const PLAN_MONTHS: Record<Plan, number> = { month: 1, quarter: 3, half: 6 };

/** The products to create in both stores. */
export const PRODUCT_IDS: Record<Plan, string> = {
  month: 'app.tamis.month',
  quarter: 'app.tamis.quarter',
  half: 'app.tamis.half',
};

export const STORE_PLATFORMS = ['ios', 'android'] as const;
export type StorePlatform = (typeof STORE_PLATFORMS)[number];

/** How far back a player's savings are counted. */
export const SAVINGS_DAYS = 90;
