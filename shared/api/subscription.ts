/** The subscription, and the prices that a subscriber sets. */
import { z } from 'zod';
import { PLANS, STORE_PLATFORMS } from '../constants/plans';
import { isPriceInRange, isWholeEuros } from '../utils/customPrice';
import type { Endpoints, Wire } from './endpoint';
import { cents, instant, refusing, sport, storable } from './fields';

const plan = z.enum(PLANS);
const platform = z.enum(STORE_PLATFORMS);
const prices = z.array(z.object({ sport, amountCents: cents }));

export const subscription = z.object({
  status: z.enum(['none', 'active', 'grace', 'expired']),
  plan: plan.nullable(),
  platform: platform.nullable(),
  /** The end of the paid period or, in `grace`, of the grace period. */
  expiresAt: instant.nullable(),
  renews: z.boolean(),
  /** They apply while the status is `active` or `grace`. */
  prices,
  /** Over the player's recent matches as Slicer: commission kept, and commission waived. */
  savings: z.object({ missedCents: cents, savedCents: cents }),
});
export type Subscription = Wire<typeof subscription>;

export const subscriptionExport = z.object({
  purchases: z.array(
    z.object({ platform, plan, expiresAt: instant.nullable(), renews: z.boolean() }),
  ),
  prices,
});

const onPrice = { access: 'player', params: z.object({ sport }), response: subscription } as const;

export const subscriptionApi = {
  'GET /subscription': {
    summary: 'The subscription, the player’s own prices, and what it saves them',
    access: 'player',
    response: subscription,
  },
  'POST /subscription/verify': {
    summary: 'Links a store purchase: Apple’s signed transaction, or Google’s purchase token',
    access: 'member',
    body: z.object({ platform, receipt: storable.trim().min(1).max(20_000) }),
    response: subscription,
  },
  'PUT /me/prices/:sport': {
    ...onPrice,
    summary: 'Sets a subscriber’s price as Slicer',
    body: z.object({
      amountCents: z
        .number()
        .refine(isPriceInRange, refusing('price_out_of_range'))
        .refine(isWholeEuros, refusing('price_not_whole')),
    }),
  },
  'DELETE /me/prices/:sport': { ...onPrice, summary: 'Goes back to the price by level gap' },
  'POST /webhooks/app-store': {
    summary: 'App Store Server Notifications, version 2',
    access: 'public',
    body: z.object({ signedPayload: storable.max(60_000) }),
  },
} as const satisfies Endpoints;
