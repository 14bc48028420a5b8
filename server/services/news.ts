/** What any process has committed that open sockets should hear of. */
import type { Message } from '@tamis/shared/api/chat';
import type { ServerEvent } from '@tamis/shared/api/socket';
import { listen } from '../database/listen';
import { ANNOUNCEMENT_CHANNEL, type Announcement } from '../database/queries/announcements';
import { findLiveSessions } from '../database/queries/liveSessions';
import { SIGNAL_CHANNEL, type Signal } from '../database/queries/signals';
import type { Context } from './context';

export interface Audience {
  tell: (userIds: readonly string[], event: ServerEvent) => void;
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
        const { userIds, message } = JSON.parse(payload) as Announcement<Message>;
        const type = message.kind === 'text' ? 'message' : 'system';
        audience.tell(userIds, { type, ...message });
      },
      [SIGNAL_CHANNEL](payload) {
        const signal = JSON.parse(payload) as Signal;
        if (signal.type === 'disconnect') audience.disconnect(signal.userId, signal.sessionId);
        else audience.tell(signal.userIds, { type: 'changed', topic: signal.topic });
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
