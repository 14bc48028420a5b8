/** Push tokens and notification switches. */
import type { pushApi } from '@tamis/shared/api/push';
import { readSwitches, registerDevice, setSwitches } from '../services/pushSettings';
import type { Handlers } from './handler';

export const pushRoutes: Handlers<typeof pushApi> = {
  'POST /me/push-token': ({ ctx, caller, body }) => registerDevice(ctx, caller, body),
  'GET /me/notifications': ({ ctx, caller }) => readSwitches(ctx, caller.id),
  'PATCH /me/notifications': ({ ctx, caller, body }) => setSwitches(ctx, caller.id, body),
};
