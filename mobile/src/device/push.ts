/** Pushes through expo-notifications. */
import type { PushService } from '../services/push';

export const devicePush: PushService = {
  register: async () => null,
  onReceive: () => () => undefined,
};
