/** What an operator can do to an account. */
import type { Sport } from '@tamis/shared/constants/sports';
import { levelAt } from '@tamis/shared/utils/sports';
import type { Db } from '../../database/connection';
import { findAddressee, setSuspension } from '../../database/queries/operatorPlayers';
import type { NewAction } from '../../database/queries/operators';
import { signal } from '../../database/queries/signals';
import { lockUsers } from '../../database/queries/users';
import { Refusal } from '../../rules/refusal';
import type { Decision } from '../../texts/operator';
import type { Context } from '../context';
import { callOffUpcomingMatches, closeOpenProposals } from '../matches/bulkCancellation';
import { correctLevel } from '../profile/levels';
import { removePhoto } from '../profile/photos';
import { logAction, type Order } from './actionLog';
import { notifyDecision } from './notifications';
import { readPlayerSummary, type PlayerSummary } from './players';

type Sanctioned = PlayerSummary & { changed: boolean };
type Effect = Pick<NewAction, 'action' | 'details'> & { decision: Decision };

/** `apply` gives false when there was nothing left to do. */
async function act(
  ctx: Context,
  order: Order,
  apply: (tx: Db) => Promise<Effect | false>,
): Promise<Sanctioned> {
  const playerId = order.id;
  const changed = await ctx.db.transaction(async (tx) => {
    await lockUsers(tx, [playerId]);
    if (!(await findAddressee(tx, playerId))) throw new Refusal('player_not_found');
    const effect = await apply(tx);
    if (!effect) return false;
    const { decision, ...entry } = effect;
    await logAction(ctx, tx, order, { ...entry, playerId });
    await notifyDecision(ctx, tx, playerId, decision);
    return true;
  });
  return { ...(await readPlayerSummary(ctx, playerId)), changed };
}

/** Sign-ins stay, so that the player can still read why, export their data or leave. */
export function suspendPlayer(ctx: Context, order: Order): Promise<Sanctioned> {
  const userId = order.id;
  return act(ctx, order, async (tx) => {
    if (!(await setSuspension(tx, userId, ctx.clock.now()))) return false;
    await closeOpenProposals(ctx, tx, userId);
    await callOffUpcomingMatches(ctx, tx, userId);
    await signal(tx, [
      { type: 'changed', topic: 'me', userIds: [userId] },
      { type: 'disconnect', userId },
    ]);
    return { action: 'suspend', decision: { kind: 'suspended' } };
  });
}

export function reinstatePlayer(ctx: Context, order: Order): Promise<Sanctioned> {
  return act(ctx, order, async (tx) => {
    const lifted = await setSuspension(tx, order.id, null);
    return lifted && { action: 'reinstate', decision: { kind: 'reinstated' } };
  });
}

export function removePlayerPhoto(ctx: Context, order: Order): Promise<Sanctioned> {
  return act(ctx, order, async (tx) => {
    const removed = await removePhoto(tx, order.id);
    return removed && { action: 'remove_photo', decision: { kind: 'photo_removed' } };
  });
}

export function correctPlayerLevel(
  ctx: Context,
  { sport, ladderIndex, ...order }: Order & { sport: Sport; ladderIndex: number },
): Promise<Sanctioned> {
  return act(ctx, order, async (tx) => {
    if (!(await correctLevel(ctx, tx, order.id, sport, ladderIndex))) return false;
    const level = levelAt(sport, ladderIndex);
    return {
      action: 'correct_level',
      details: { sport, level: level.label },
      decision: { kind: 'level_corrected', level },
    };
  });
}
