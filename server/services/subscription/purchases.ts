/** The three reasons to ask a store about a purchase: a receipt, a notification, and time passing. */
import { HOUR } from '@tamis/shared/constants/durations';
import type { StorePlatform } from '@tamis/shared/constants/plans';
import { later } from '@tamis/shared/utils/time';
import {
  claimDuePurchases,
  countReceiptTry,
  nextPurchaseCheck,
  stopChecking,
  type PurchaseKey,
} from '../../database/queries/purchases';
import type { StorePorts } from '../../ports/stores';
import { Refusal } from '../../rules/refusal';
import type { Context } from '../context';
import { recordPurchase } from './recordPurchase';
import { readSubscription, type Subscription } from './status';

const CHECKS_AT_ONCE = 8;
const MAX_RECEIPTS_AN_HOUR = 30;

async function askStore<Platform extends StorePlatform, Answer>(
  ctx: Context,
  platform: Platform,
  ask: (store: NonNullable<StorePorts['stores'][Platform]>) => Promise<Answer>,
): Promise<Answer> {
  const store = ctx.ports.stores[platform];
  if (!store) throw new Refusal('store_not_offered');
  try {
    return await ask(store);
  } catch (err) {
    ctx.log.warn({ err, platform }, 'store did not answer');
    throw new Refusal('store_unreachable');
  }
}

async function checkPurchase(ctx: Context, key: PurchaseKey): Promise<void> {
  const readAt = ctx.clock.now();
  const purchase = await askStore(ctx, key.platform, (store) => store.readPurchase(key.id));
  if (purchase) await recordPurchase(ctx, { platform: key.platform, purchase, readAt });
  // A wrong setting also makes a store say "unknown", so that answer takes no paid time away.
  else await stopChecking(ctx.db, key, readAt);
}

export async function verifyReceipt(
  ctx: Context,
  claimantId: string,
  { platform, receipt }: { platform: StorePlatform; receipt: string },
): Promise<Subscription> {
  const readAt = ctx.clock.now();
  const tries = await countReceiptTry(ctx.db, claimantId, readAt, later(readAt, HOUR));
  if (tries > MAX_RECEIPTS_AN_HOUR) throw new Refusal('too_many_receipts');

  const purchase = await askStore(ctx, platform, (store) => store.readReceipt(receipt));
  if (!purchase) throw new Refusal('receipt_invalid');
  const holderId = await recordPurchase(ctx, { platform, purchase, readAt, claimantId });
  if (holderId !== claimantId) throw new Refusal('receipt_taken');
  if (purchase.state === 'pending') throw new Refusal('purchase_pending');
  return readSubscription(ctx, claimantId);
}

/** Notifications repeat and overtake each other, so one only means "read this purchase again". */
export async function receiveAppleNotification(ctx: Context, signedPayload: string): Promise<void> {
  const notice = await askStore(ctx, 'ios', (store) => store.readNotification(signedPayload));
  if (!notice) throw new Refusal('store_notification_invalid');
  if (notice.purchaseId) await checkPurchase(ctx, { platform: 'ios', id: notice.purchaseId });
}

export function nextCheckDue(ctx: Context): Promise<Date | null> {
  return nextPurchaseCheck(ctx.db);
}

export async function checkDuePurchases(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const retryAt = later(now, HOUR);
  const due = await claimDuePurchases(ctx.db, { now, retryAt, limit: CHECKS_AT_ONCE });
  await Promise.all(
    due.map((key) =>
      checkPurchase(ctx, key).catch((error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
      }),
    ),
  );
}
