/** Pushes in a browser. */
import type { PushService } from '../../mobile/src/services/push';

export function createBrowserPush(_apiUrl: string): PushService {
  return { register: async () => null, onReceive: () => () => undefined };
}
