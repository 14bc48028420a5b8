/** "Tell me when someone joins": one push, when the next player comes within reach. */
import type { Sport } from '@tamis/shared/constants/sports';
import { levelAt } from '@tamis/shared/utils/sports';
import {
  addJoinAlert,
  hasArrivals,
  listJoinAlerts,
  removeJoinAlert,
  takeAnsweredAlerts,
  takeArrival,
} from '../database/queries/joinAlerts';
import { signal } from '../database/queries/signals';
import { formatArrivalPush } from '../texts/suggestions';
import type { Context } from './context';
import { notify } from './push';

interface JoinAlerts {
  sports: Sport[];
}

const AT_ONCE = new Date(0);

export async function readJoinAlerts(ctx: Context, userId: string): Promise<JoinAlerts> {
  return { sports: await listJoinAlerts(ctx.db, userId) };
}

export async function startJoinAlert(
  ctx: Context,
  userId: string,
  sport: Sport,
): Promise<JoinAlerts> {
  await addJoinAlert(ctx.db, userId, sport, ctx.clock.now());
  return readJoinAlerts(ctx, userId);
}

export async function stopJoinAlert(
  ctx: Context,
  userId: string,
  sport: Sport,
): Promise<JoinAlerts> {
  await removeJoinAlert(ctx.db, userId, sport);
  return readJoinAlerts(ctx, userId);
}

export async function nextArrival(ctx: Context): Promise<Date | null> {
  return (await hasArrivals(ctx.db)) ? AT_ONCE : null;
}

export function announceArrival(ctx: Context): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const arrival = await takeArrival(tx);
    if (!arrival) return;
    const answered = await takeAnsweredAlerts(tx, arrival);
    await notify(
      ctx,
      tx,
      answered.map(({ userId, displayName, ladderIndex }) => ({
        userId,
        mentionedUserId: arrival.playerId,
        group: 'suggestions',
        target: { screen: 'player', playerId: arrival.playerId },
        text: (reader) =>
          formatArrivalPush({ displayName, level: levelAt(arrival.sport, ladderIndex) }, reader),
      })),
    );
    await signal(
      tx,
      answered.map(({ userId }) => ({ type: 'changed', topic: 'me', userIds: [userId] })),
    );
  });
}
