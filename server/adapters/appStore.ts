/** Apple's App Store, through its server library. A receipt is a StoreKit 2 signed transaction. */
import {
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { SECOND } from '@tamis/shared/constants/durations';
import fetch, { type Response } from 'node-fetch';
import type { NotifyingStore, Purchase, PurchaseState } from '../ports/stores';
import { planOf } from '../rules/purchase';

/** The library's two other environments skip the signature, so they cannot be chosen. */
const API_URLS = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};
type SignedEnvironment = keyof typeof API_URLS;

const STATES: Record<number, PurchaseState> = {
  [Status.ACTIVE]: 'active',
  [Status.BILLING_GRACE_PERIOD]: 'grace',
  [Status.BILLING_RETRY]: 'on_hold',
};

export interface AppStoreOptions {
  bundleId: string;
  appAppleId: number;
  issuerId: string;
  keyId: string;
  /** The In-App Purchase key, as PEM. */
  privateKey: string;
  rootCertificates: Buffer[];
  /** App Review and TestFlight buy in the sandbox, where nothing is charged. */
  acceptSandbox: boolean;
  /** Asks Apple whether a certificate has been revoked. On unless said otherwise. */
  onlineChecks?: boolean;
  apiUrls?: Record<SignedEnvironment, string>;
  timeoutMs?: number;
}

/** Null for data that Apple did not sign for this app and environment. */
async function ifSigned<Data>(verifying: Promise<Data>): Promise<Data | null> {
  try {
    return await verifying;
  } catch (error) {
    const isVerdict =
      error instanceof VerificationException &&
      error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
    if (isVerdict) return null;
    throw error;
  }
}

function createClient(
  options: AppStoreOptions,
  environment: SignedEnvironment,
): AppStoreServerAPIClient {
  const { apiUrls = API_URLS, timeoutMs: timeout = 8 * SECOND } = options;

  /** The library's own requests wait for ever. */
  class TimedClient extends AppStoreServerAPIClient {
    protected override makeFetchRequest(
      path: string,
      query: URLSearchParams,
      method: string,
      body: string | Buffer | undefined,
      headers: Record<string, string>,
    ): Promise<Response> {
      const url = `${apiUrls[environment]}${path}?${query.toString()}`;
      return fetch(url, { method, body, headers, timeout });
    }
  }

  const { privateKey, keyId, issuerId, bundleId } = options;
  return new TimedClient(privateKey, keyId, issuerId, bundleId, environment);
}

function storeIn(options: AppStoreOptions, environment: SignedEnvironment): NotifyingStore {
  const { rootCertificates, onlineChecks = true, bundleId, appAppleId } = options;
  const verifier = new SignedDataVerifier(
    rootCertificates,
    onlineChecks,
    environment,
    bundleId,
    appAppleId,
  );
  const client = createClient(options, environment);
  const prefix = `${environment}:`;

  async function purchaseIdIn(signedTransaction = ''): Promise<string | null> {
    const transaction = await ifSigned(verifier.verifyAndDecodeTransaction(signedTransaction));
    return transaction?.originalTransactionId ? prefix + transaction.originalTransactionId : null;
  }

  async function readPurchase(id: string | null): Promise<Purchase | null> {
    if (!id?.startsWith(prefix)) return null;
    const originalId = id.slice(prefix.length);
    const statuses = await client.getAllSubscriptionStatuses(originalId).catch((error: unknown) => {
      if (!(error instanceof APIException)) throw error;
      if (error.httpStatusCode === 404) return undefined;
      throw new Error(`The App Store answered ${error.httpStatusCode} (${error.apiError})`);
    });
    const latest = statuses?.data
      ?.flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === originalId);
    if (!latest?.status || !latest.signedTransactionInfo || !latest.signedRenewalInfo) return null;

    const transaction = await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
    const renewal = await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);
    const { productId, expiresDate, revocationDate, appAccountToken } = transaction;
    const plan = planOf(productId);
    if (!plan || !expiresDate) return null;

    const state = revocationDate ? 'ended' : (STATES[latest.status] ?? 'ended');
    const graceEnd = state === 'grace' ? renewal.gracePeriodExpiresDate : undefined;
    return {
      id,
      plan,
      state,
      expiresAt: new Date(revocationDate ?? graceEnd ?? expiresDate),
      renews: renewal.autoRenewStatus === AutoRenewStatus.ON,
      accountId: appAccountToken ?? null,
      replaces: null,
    };
  }

  return {
    readPurchase,
    // A receipt still verifies after a refund, so it only says which purchase to ask about.
    readReceipt: async (receipt) => readPurchase(await purchaseIdIn(receipt)),
    async readNotification(signedPayload) {
      const notice = await ifSigned(verifier.verifyAndDecodeNotification(signedPayload));
      return notice && { purchaseId: await purchaseIdIn(notice.data?.signedTransactionInfo) };
    },
  };
}

export function createAppStore(options: AppStoreOptions): NotifyingStore {
  const live = storeIn(options, Environment.PRODUCTION);
  if (!options.acceptSandbox) return live;
  const sandbox = storeIn(options, Environment.SANDBOX);
  return {
    readReceipt: async (signed) => (await live.readReceipt(signed)) ?? sandbox.readReceipt(signed),
    readPurchase: async (id) => (await live.readPurchase(id)) ?? sandbox.readPurchase(id),
    readNotification: async (signed) =>
      (await live.readNotification(signed)) ?? sandbox.readNotification(signed),
  };
}
