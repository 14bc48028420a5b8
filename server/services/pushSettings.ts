/** A user's push tokens and notification switches. */
import type { NotificationSwitches, PushToken } from '@tamis/shared/api/push';
import { NOTIFICATION_GROUPS, type NotificationGroup } from '@tamis/shared/constants/notifications';
import { changeMuted, findMuted, keepLatestTokens, saveToken } from '../database/queries/push';
import type { Caller } from './callers';
import type { Context } from './context';

const MAX_DEVICES = 20;

export async function registerDevice(
  ctx: Context,
  caller: Caller,
  device: PushToken,
): Promise<void> {
  await saveToken(ctx.db, caller.sessionId, device);
  await keepLatestTokens(ctx.db, caller.id, MAX_DEVICES);
}

function toSwitches({ mutedGroups }: { mutedGroups: NotificationGroup[] }): NotificationSwitches {
  return Object.fromEntries(
    NOTIFICATION_GROUPS.map((group) => [group, !mutedGroups.includes(group)]),
  ) as NotificationSwitches;
}

export async function readSwitches(ctx: Context, userId: string): Promise<NotificationSwitches> {
  return toSwitches(await findMuted(ctx.db, userId));
}

export async function setSwitches(
  ctx: Context,
  userId: string,
  changes: Partial<NotificationSwitches>,
): Promise<NotificationSwitches> {
  const listGroupsSetTo = (on: boolean): NotificationGroup[] =>
    NOTIFICATION_GROUPS.filter((group) => changes[group] === on);
  return toSwitches(
    await changeMuted(ctx.db, userId, {
      mute: listGroupsSetTo(false),
      unmute: listGroupsSetTo(true),
    }),
  );
}
