/** Where a player's pushes go, and which ones they want. */
import { z } from 'zod';
import { NOTIFICATION_GROUPS } from '../constants/notifications';
import type { Endpoints, Wire } from './endpoint';
import { storable } from './fields';

export const pushToken = z.object({
  token: storable.trim().min(1).max(512),
  platform: z.enum(['ios', 'android']),
});
export type PushToken = Wire<typeof pushToken>;
export type PushPlatform = PushToken['platform'];

const group = z.enum(NOTIFICATION_GROUPS);
const switches = z.record(group, z.boolean());
export type NotificationSwitches = Wire<typeof switches>;

export const pushApi = {
  'POST /me/push-token': {
    summary: 'Sends pushes to this device until sign-out, taking it from any other account',
    access: 'member',
    body: pushToken,
  },
  'GET /me/notifications': {
    summary: 'Whether each group of pushes is on',
    access: 'member',
    response: switches,
  },
  'PATCH /me/notifications': {
    summary: 'Switches the given groups of pushes on or off',
    access: 'member',
    body: z.partialRecord(group, z.boolean()),
    response: switches,
  },
} as const satisfies Endpoints;
