/** The subscription's part in exporting and deleting an account. */
import type { Held } from '@tamis/shared/api/endpoint';
import type { subscriptionExport } from '@tamis/shared/api/subscription';
import type { StorePlatform } from '@tamis/shared/constants/plans';
import { SPORTS } from '@tamis/shared/constants/sports';
import type { Db } from '../../database/connection';
import {
  deletePurchases,
  listPurchases,
  syncSubscribedUntil,
} from '../../database/queries/purchases';
import { deletePrices, listPrices } from '../../database/queries/subscribers';

/** Returns the store that would keep billing after the account is deleted. */
export async function findRenewingStore(db: Db, userId: string): Promise<StorePlatform | null> {
  const purchases = await listPurchases(db, userId);
  return purchases.find(({ renews, state }) => renews && state !== 'ended')?.platform ?? null;
}

export async function exportSubscription(
  db: Db,
  userId: string,
): Promise<Held<typeof subscriptionExport>> {
  const purchases = await listPurchases(db, userId);
  return {
    purchases: purchases.map(({ platform, plan, expiresAt, renews }) => ({
      platform,
      plan,
      expiresAt,
      renews,
    })),
    prices: await listPrices(db, userId),
  };
}

/** Frees the purchases, so that their buyer can restore them in a new account. */
export async function eraseSubscription(tx: Db, userId: string): Promise<void> {
  await deletePurchases(tx, userId);
  await deletePrices(tx, userId, SPORTS);
  await syncSubscribedUntil(tx, [userId]);
}
