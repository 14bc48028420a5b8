/** Enqueues pushes in the transaction that causes them, and delivers them from the queue. */
import { HOUR } from '@tamis/shared/constants/durations';
import type { Reader } from '@tamis/shared/constants/locales';
import type { NotificationGroup, PushTarget } from '@tamis/shared/constants/notifications';
import type { Db } from '../database/connection';
import { dropToken, findDevices, findOwnToken, type Device } from '../database/queries/push';
import { deleteJobsWithFlag, enqueue, QUEUE_BY_TASK } from '../database/queries/queue';
import { isUserDeleted } from '../database/queries/users';
import type { Push } from '../ports/push';
import type { Context } from './context';
/** An older push is discarded instead of being retried. */
const MAX_PUSH_AGE = HOUR;

export interface Notice {
  userId: string;
  /** The other user whose name or message is in `text`. Deleting them cancels the push. */
  mentionedUserId: string | null;
  group: NotificationGroup;
  target: PushTarget;
  text: (reader: Reader) => { title: string; body: string };
}

interface Delivery {
  userId: string;
  mentionedUserId: string | null;
  queuedAt: number;
  push: Push;
}

export async function notify(ctx: Context, tx: Db, notices: readonly Notice[]): Promise<void> {
  if (notices.length === 0) return;
  const devices = new Map<string, Device[]>(notices.map(({ userId }) => [userId, []]));
  for (const device of await findDevices(tx, [...devices.keys()]))
    devices.get(device.userId)?.push(device);

  const queuedAt = ctx.clock.now().getTime();
  const deliveries = notices.flatMap(({ userId, mentionedUserId, group, target, text }) =>
    (devices.get(userId) ?? [])
      .filter(({ mutedGroups }) => !mutedGroups.includes(group))
      .map(({ token, locale, timeZone }): Delivery => {
        const { title, body } = text({ locale, timeZone });
        return { userId, mentionedUserId, queuedAt, push: { token, title, body, group, target } };
      }),
  );
  await enqueue(
    tx,
    deliveries.map((payload) => ({
      task: 'push',
      payload,
      flags: payload.mentionedUserId ? [payload.userId, payload.mentionedUserId] : [payload.userId],
    })),
  );
}

/** Deletes the queued pushes that are addressed to `userId` or mention them. */
export function eraseQueuedPushes(tx: Db, userId: string): Promise<void> {
  return deleteJobsWithFlag(tx, QUEUE_BY_TASK.push, userId);
}

export async function deliverPush(ctx: Context, delivery: Delivery): Promise<void> {
  const { userId, mentionedUserId, queuedAt, push } = delivery;
  if (ctx.clock.now().getTime() - queuedAt >= MAX_PUSH_AGE) return;
  // `eraseQueuedPushes` misses a job that was running or uncommitted during the deletion.
  if (mentionedUserId && (await isUserDeleted(ctx.db, mentionedUserId))) return;
  // The phone may have been signed out, or have changed hands, while the push waited.
  const device = await findOwnToken(ctx.db, userId, push.token);
  if (!device) return;

  const outcome = await ctx.ports.push[device.platform]?.send(push);
  if (outcome?.status === 'dead_token') await dropToken(ctx.db, push.token);
  if (outcome?.status === 'refused')
    ctx.log.warn({ platform: device.platform, reason: outcome.reason }, 'push refused');
}
