/** What any process has committed that open sockets should hear of. */
import type { ServerEvent } from '@tamis/shared/api/socket';
import { listen } from '../database/listen';
import { ANNOUNCEMENT_CHANNEL, decodeAnnouncement } from '../database/queries/announcements';
import { findLiveSessions } from '../database/queries/liveSessions';
import { SIGNAL_CHANNEL, type Signal } from '../database/queries/signals';
import type { Context } from './context';

export interface Audience {
  /** `eventJson` is a serialised `ServerEvent`. */
  sendToUsers: (userIds: readonly string[], eventJson: string) => void;
  disconnect: (userId: string, sessionId?: string) => void;
  /** No news comes between these two, and what is missed is not sent again. */
  onCut: () => void;
  onBack: () => void;
}

/** Gives a function that stops following. */
export function followNews(ctx: Context, audience: Audience): Promise<() => Promise<void>> {
  return listen(ctx.db, {
    channels: {
      [ANNOUNCEMENT_CHANNEL](payload) {
        const { userIds, eventJson } = decodeAnnouncement(payload);
        audience.sendToUsers(userIds, eventJson);
      },
      [SIGNAL_CHANNEL](payload) {
        const signal = JSON.parse(payload) as Signal;
        if (signal.type === 'disconnect')
          return audience.disconnect(signal.userId, signal.sessionId);
        const event: ServerEvent = { type: 'changed', topic: signal.topic };
        audience.sendToUsers(signal.userIds, JSON.stringify(event));
      },
    },
    onCut(error) {
      ctx.log.warn({ err: error }, 'listening connection lost');
      audience.onCut();
    },
    onBack: audience.onBack,
  });
}

/** Those of the sign-ins that have not ended, and whose user is neither suspended nor deleted. */
export function stillSignedIn(ctx: Context, sessionIds: readonly string[]): Promise<Set<string>> {
  return findLiveSessions(ctx.db, sessionIds);
}
