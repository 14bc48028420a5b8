/** A local Google Play: reading a subscription by its token, and acknowledging it. */
import { Router, type Response } from 'express';
import type { Sale, Sales } from './sales';

export const PACKAGE_NAME = 'app.tamis';

const STATES = {
  unpaid: 'PENDING',
  running: 'ACTIVE',
  grace: 'IN_GRACE_PERIOD',
  retrying: 'ON_HOLD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
};

/** Google leaves out a field that is false or empty. */
function describe(sale: Sale): object {
  const { standing, autoRenews, accountId } = sale;
  const state = standing === 'running' && !autoRenews ? 'CANCELED' : STATES[standing];
  const expiryTime = standing === 'grace' ? sale.graceEndsAt : sale.expiresAt;
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${sale.acknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken: sale.replaces ?? undefined,
    externalAccountIdentifiers: accountId ? { obfuscatedExternalAccountId: accountId } : undefined,
    lineItems: [
      {
        productId: sale.productId,
        expiryTime: standing === 'unpaid' ? undefined : expiryTime,
        autoRenewingPlan: { autoRenewEnabled: autoRenews || undefined },
      },
    ],
  };
}

function refuse(response: Response, code: number, status: string): Response {
  return response.status(code).json({ error: { code, status } });
}

export function localGoogleApi(sales: Sales, isAuthorized: (header?: string) => boolean): Router {
  const purchases = Router()
    .use((request, response, next) =>
      isAuthorized(request.get('authorization'))
        ? next()
        : refuse(response, 401, 'UNAUTHENTICATED'),
    )
    .get('/subscriptionsv2/tokens/:token', async ({ params }, response) => {
      const sale = await sales.find('android', params.token);
      return sale ? response.json(describe(sale)) : refuse(response, 400, 'INVALID_ARGUMENT');
    })
    .post('/subscriptions/:productId/tokens/:call', async ({ params }, response) => {
      const [token = '', verb] = params.call.split(':');
      const sale = await sales.find('android', token);
      if (
        verb !== 'acknowledge' ||
        sale?.productId !== params.productId ||
        sale.standing === 'unpaid'
      )
        return refuse(response, 400, 'INVALID_ARGUMENT');
      await sales.acknowledge(sale);
      return response.sendStatus(204);
    });
  return Router().use(`/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`, purchases);
}
