/** A local App Store: signed transactions, the subscription status API, and notifications. */
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { Router } from 'express';
import { jwtVerify } from 'jose';
import type { AppStoreOptions } from '../../../server/adapters/appStore';
import type { Clock } from '../../../server/ports/clock';
import { makeAppleChain } from './appleChain';
import type { Sale, Sales } from './sales';

const APP = { bundleId: 'app.tamis', appAppleId: 1 };
const ISSUER = 'local-issuer';
const STATUSES = { running: 1, expired: 2, unpaid: 2, retrying: 3, grace: 4, refunded: 5 };

export interface LocalApple {
  api: Router;
  /** What points the real adapter at this store. */
  options: AppStoreOptions;
  receiptFor: (sale: Sale) => Promise<string>;
  notificationFor: (sale: Sale, notificationType: string) => Promise<{ signedPayload: string }>;
}

export function createLocalApple(sales: Sales, clock: Clock, url: string): LocalApple {
  const chain = makeAppleChain();
  const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const environmentOf = (sale: Sale): string => (sale.sandbox ? 'Sandbox' : 'Production');

  function signAbout(sale: Sale, fields: object): Promise<string> {
    return chain.sign({
      originalTransactionId: sale.id,
      productId: sale.productId,
      environment: environmentOf(sale),
      signedDate: clock.now().getTime(),
      ...fields,
    });
  }

  function receiptFor(sale: Sale): Promise<string> {
    return signAbout(sale, {
      bundleId: APP.bundleId,
      transactionId: sale.id,
      type: 'Auto-Renewable Subscription',
      expiresDate: sale.expiresAt.getTime(),
      appAccountToken: sale.accountId ?? undefined,
      revocationDate: sale.standing === 'refunded' ? sale.expiresAt.getTime() : undefined,
    });
  }

  async function statusOf(sale: Sale): Promise<object> {
    return {
      status: STATUSES[sale.standing],
      signedTransactionInfo: await receiptFor(sale),
      signedRenewalInfo: await signAbout(sale, {
        autoRenewStatus: Number(sale.autoRenews),
        gracePeriodExpiresDate: sale.standing === 'grace' ? sale.graceEndsAt.getTime() : undefined,
      }),
    };
  }

  function isAuthorized(header = ''): Promise<boolean> {
    const expected = { issuer: ISSUER, audience: 'appstoreconnect-v1' };
    return jwtVerify(header.replace('Bearer ', ''), apiKey.publicKey, expected).then(
      ({ payload }) => payload.bid === APP.bundleId,
      () => false,
    );
  }

  const api = Router().get(
    '/:environment/inApps/v1/subscriptions/:id',
    async (request, response) => {
      if (!(await isAuthorized(request.get('authorization')))) return response.sendStatus(401);
      const { environment, id } = request.params;
      const sale = await sales.find('ios', id);
      if (!sale || environmentOf(sale) !== environment)
        return response
          .status(404)
          .json({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
      const lastTransactions = [{ originalTransactionId: id, ...(await statusOf(sale)) }];
      return response.json({
        ...APP,
        environment,
        data: [{ subscriptionGroupIdentifier: '1', lastTransactions }],
      });
    },
  );

  return {
    api,
    receiptFor,
    options: {
      ...APP,
      issuerId: ISSUER,
      keyId: 'LOCALKEY01',
      privateKey: apiKey.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
      rootCertificates: [chain.root],
      acceptSandbox: true,
      onlineChecks: false,
      apiUrls: { Production: `${url}/Production`, Sandbox: `${url}/Sandbox` },
    },
    notificationFor: async (sale, notificationType) => ({
      signedPayload: await chain.sign({
        notificationType,
        notificationUUID: randomUUID(),
        version: '2.0',
        signedDate: clock.now().getTime(),
        data: { ...APP, environment: environmentOf(sale), ...(await statusOf(sale)) },
      }),
    }),
  };
}
