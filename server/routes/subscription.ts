/** Routes for the subscription and a subscriber's prices. */
import type { subscriptionApi } from '@tamis/shared/api/subscription';
import { clearPrice, setPrice } from '../services/subscription/prices';
import { receiveAppleNotification, verifyReceipt } from '../services/subscription/purchases';
import { readSubscription } from '../services/subscription/status';
import type { Handlers } from './handler';

export const subscriptionRoutes: Handlers<typeof subscriptionApi> = {
  'GET /subscription': ({ ctx, caller }) => readSubscription(ctx, caller.id),
  'POST /subscription/verify': ({ ctx, caller, body }) => verifyReceipt(ctx, caller.id, body),
  'PUT /me/prices/:sport': ({ ctx, caller, params, body }) =>
    setPrice(ctx, caller.id, { ...params, ...body }),
  'DELETE /me/prices/:sport': ({ ctx, caller, params }) => clearPrice(ctx, caller.id, params.sport),
  'POST /webhooks/app-store': ({ ctx, body }) => receiveAppleNotification(ctx, body.signedPayload),
};
