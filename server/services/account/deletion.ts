/** Deleting an account. Each subject erases its own part, all in one transaction. */
import type { DeletionOutlook } from '@tamis/shared/api/account';
import type { Db } from '../../database/connection';
import { eraseMatchTexts } from '../../database/queries/matches';
import { eraseMessages } from '../../database/queries/messages';
import { eraseProfile } from '../../database/queries/profile';
import { eraseMatchmaking } from '../../database/queries/suggestions';
import { lockUsers, markDeleted } from '../../database/queries/users';
import { heldPayoutCents } from '../../database/queries/wallet';
import { Refusal } from '../../rules/refusal';
import type { Context } from '../context';
import { hasUnfinishedMatch } from '../matches/accountData';
import { closeOpenProposals } from '../matches/bulkCancellation';
import { erasePaymentData } from '../money/accountData';
import { eraseQueuedPushes } from '../push';
import { eraseSafety } from '../safety/accountData';
import { eraseIdentities } from '../signIn/identities';
import { endSessions } from '../signIn/sessions';
import { eraseSubscription, findRenewingStore } from '../subscription/accountData';

export function readDeletionOutlook(ctx: Context, userId: string): Promise<DeletionOutlook> {
  return ctx.db.transaction(async (tx) => {
    await lockUsers(tx, [userId]);
    return {
      blocked: await hasUnfinishedMatch(ctx, tx, userId),
      heldPayoutCents: await heldPayoutCents(tx, userId),
      renewingStore: await findRenewingStore(tx, userId),
    };
  });
}

export async function eraseAccount(ctx: Context, tx: Db, userId: string): Promise<void> {
  // Sending and accepting take this lock too, so no match slips in after the check.
  await lockUsers(tx, [userId]);
  if (await hasUnfinishedMatch(ctx, tx, userId)) throw new Refusal('deletion_blocked');

  await closeOpenProposals(ctx, tx, userId);
  await endSessions(tx, userId);
  await eraseProfile(tx, userId);
  await eraseMatchTexts(tx, userId);
  await eraseMessages(tx, userId);
  await eraseQueuedPushes(tx, userId);
  await erasePaymentData(tx, userId);
  await eraseSubscription(tx, userId);
  await eraseSafety(tx, userId);
  await eraseMatchmaking(tx, userId);
  await eraseIdentities(tx, userId);
  await markDeleted(tx, userId, ctx.clock.now());
}

export function deleteAccount(ctx: Context, userId: string): Promise<void> {
  return ctx.db.transaction((tx) => eraseAccount(ctx, tx, userId));
}
