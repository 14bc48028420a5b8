/** Stores a purchase as its store reports it, for the one account that owns it. */
import { id as userIdField } from '@tamis/shared/api/fields';
import type { StorePlatform } from '@tamis/shared/constants/plans';
import type { Db } from '../../database/connection';
import {
  endPurchase,
  findPurchase,
  firstLivingUser,
  isReplaced,
  lockPurchase,
  savePurchase,
  syncSubscribedUntil,
} from '../../database/queries/purchases';
import { signal } from '../../database/queries/signals';
import { lockUsers } from '../../database/queries/users';
import type { Purchase } from '../../ports/stores';
import { entitlementOf } from '../../rules/purchase';
import { renewalFailed } from '../../texts/subscription';
import type { Context } from '../context';
import { notify } from '../push';

export interface PurchaseReport {
  platform: StorePlatform;
  purchase: Purchase;
  /** When the store was asked, so that a slow answer never overwrites a later one. */
  readAt: Date;
  /** The user who sent the receipt. */
  claimantId?: string;
}

async function savePurchaseReport(
  ctx: Context,
  tx: Db,
  report: PurchaseReport,
): Promise<string | undefined> {
  const { platform, purchase: reported, readAt, claimantId } = report;
  const key = { platform, id: reported.id };
  await lockPurchase(tx, key);
  const known = await findPurchase(tx, key);
  const former = reported.replaces
    ? await findPurchase(tx, { platform, id: reported.replaces })
    : undefined;

  // Ownership priority: the store's `accountId`, the current owner, then `claimantId`.
  const buyerId = userIdField.safeParse(reported.accountId).data;
  const candidates = [buyerId, known?.userId, claimantId].filter((id) => id !== undefined);
  await lockUsers(tx, former ? [...candidates, former.userId] : candidates);
  const userId = await firstLivingUser(tx, candidates);
  if (!userId) return undefined;
  if (known && known.readAt > readAt) return known.userId;

  const now = ctx.clock.now();
  const purchase: Purchase = (await isReplaced(tx, key))
    ? { ...reported, state: 'ended' }
    : reported;
  await savePurchase(tx, {
    ...purchase,
    ...entitlementOf(purchase, now),
    platform,
    userId,
    readAt,
  });
  if (former) await endPurchase(tx, former, now);

  const userIds = [...new Set([userId, known?.userId ?? userId, former?.userId ?? userId])];
  await syncSubscribedUntil(tx, userIds);
  await signal(tx, [{ type: 'changed', topic: 'me', userIds }]);
  const graceEnd = purchase.state === 'grace' && purchase.expiresAt;
  if (graceEnd && known?.state !== 'grace') {
    await notify(ctx, tx, [
      {
        userId,
        mentionedUserId: null,
        group: 'money',
        target: { screen: 'settings' },
        text: (reader) => renewalFailed(graceEnd, reader),
      },
    ]);
  }
  return userId;
}

/** Returns the id of the user who owns the purchase, if any. */
export async function recordPurchase(
  ctx: Context,
  report: PurchaseReport,
): Promise<string | undefined> {
  const holderId = await ctx.db.transaction((tx) => savePurchaseReport(ctx, tx, report));
  if (holderId) {
    // Until this succeeds, the purchase is checked again every few minutes.
    await report.purchase
      .acknowledge?.()
      .catch((err: unknown) => ctx.log.warn({ err }, 'purchase not acknowledged'));
  }
  return holderId;
}
