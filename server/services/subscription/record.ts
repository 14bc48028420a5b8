/** Writes down what a store says of a purchase, for the one account that it belongs to. */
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

export interface Reading {
  platform: StorePlatform;
  purchase: Purchase;
  /** When the store was asked, so that a slow answer never overwrites a later one. */
  readAt: Date;
  /** The user who sent the receipt. */
  claimantId?: string;
}

async function write(ctx: Context, tx: Db, reading: Reading): Promise<string | undefined> {
  const { platform, purchase: told, readAt, claimantId } = reading;
  const key = { platform, id: told.id };
  await lockPurchase(tx, key);
  const known = await findPurchase(tx, key);
  const former = told.replaces
    ? await findPurchase(tx, { platform, id: told.replaces })
    : undefined;

  // The buyer that the store names comes first, then the present holder, then whoever asks.
  const buyerId = userIdField.safeParse(told.accountId).data;
  const candidates = [buyerId, known?.userId, claimantId].filter((id) => id !== undefined);
  await lockUsers(tx, former ? [...candidates, former.userId] : candidates);
  const userId = await firstLivingUser(tx, candidates);
  if (!userId) return undefined;
  if (known && known.readAt > readAt) return known.userId;

  const now = ctx.clock.now();
  const purchase: Purchase = (await isReplaced(tx, key)) ? { ...told, state: 'ended' } : told;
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

/** Gives the account that holds the purchase, if any does. */
export async function recordPurchase(ctx: Context, reading: Reading): Promise<string | undefined> {
  const holderId = await ctx.db.transaction((tx) => write(ctx, tx, reading));
  if (holderId) {
    // Until this goes through, the purchase is checked again every few minutes.
    await reading.purchase
      .acknowledge?.()
      .catch((err: unknown) => ctx.log.warn({ err }, 'purchase not acknowledged'));
  }
  return holderId;
}
