/** Subscribes to the events that any server process commits for open sockets. */
import type { ServerEvent } from '@tamis/shared/api/socket';
import { listen } from '../database/listen';
import { ANNOUNCEMENT_CHANNEL, decodeAnnouncement } from '../database/queries/announcements';
import { SIGNAL_CHANNEL, type Signal } from '../database/queries/signals';
import type { Context } from './context';

export interface SocketEventHandlers {
  /** `eventJson` is a serialised `ServerEvent`. */
  sendToUsers: (userIds: readonly string[], eventJson: string) => void;
  disconnect: (userId: string, sessionId?: string) => void;
  /** Events committed between these two calls are not delivered. */
  onConnectionLost: () => void;
  onReconnected: () => void;
}

/** Returns a function that unsubscribes. */
export function subscribeToSocketEvents(
  ctx: Context,
  handlers: SocketEventHandlers,
): Promise<() => Promise<void>> {
  return listen(ctx.db, {
    channels: {
      [ANNOUNCEMENT_CHANNEL](payload) {
        const { userIds, eventJson } = decodeAnnouncement(payload);
        handlers.sendToUsers(userIds, eventJson);
      },
      [SIGNAL_CHANNEL](payload) {
        const signal = JSON.parse(payload) as Signal;
        if (signal.type === 'disconnect')
          return handlers.disconnect(signal.userId, signal.sessionId);
        const event: ServerEvent = { type: 'changed', topic: signal.topic };
        handlers.sendToUsers(signal.userIds, JSON.stringify(event));
      },
    },
    onConnectionLost(error) {
      ctx.log.warn({ err: error }, 'listening connection lost');
      handlers.onConnectionLost();
    },
    onReconnected: handlers.onReconnected,
  });
}
