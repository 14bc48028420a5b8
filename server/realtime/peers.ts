/** The sockets that this process holds, by user. */
import type { ServerEvent } from '@tamis/shared/api/socket';
import type { Locale } from '@tamis/shared/constants/locales';
import type { WebSocket } from 'ws';

/** The close code for a sign-in that may no longer hold a socket. */
const SIGNED_OUT = 4401;
/** A reader this far behind is dropped, and catches up from the history. */
const MAX_UNSENT_BYTES = 512 * 1024;

export interface Peer {
  socket: WebSocket;
  userId: string;
  sessionId: string;
  locale: Locale;
  /** Whether it has shown life since the last ping. */
  alive: boolean;
  /** How many of its texts wait to be stored. */
  waiting: number;
}

function transmit({ socket }: Peer, json: string): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else if (socket.readyState === socket.OPEN) socket.send(json);
}

export function send(peer: Peer, event: ServerEvent): void {
  transmit(peer, JSON.stringify(event));
}

export function dismiss(peer: Peer): void {
  peer.socket.close(SIGNED_OUT);
}

export interface Peers {
  add: (peer: Peer) => void;
  all: () => Peer[];
  tell: (userIds: readonly string[], event: ServerEvent) => void;
  disconnect: (userId: string, sessionId?: string) => void;
}

export function createPeers(): Peers {
  const byUser = new Map<string, Set<Peer>>();
  return {
    add(peer) {
      const own = byUser.get(peer.userId) ?? new Set();
      byUser.set(peer.userId, own.add(peer));
      peer.socket.on('close', () => {
        own.delete(peer);
        if (own.size === 0) byUser.delete(peer.userId);
      });
    },
    all: () => [...byUser.values()].flatMap((own) => [...own]),
    tell(userIds, event) {
      let json: string | undefined;
      for (const userId of userIds)
        byUser.get(userId)?.forEach((peer) => transmit(peer, (json ??= JSON.stringify(event))));
    },
    disconnect(userId, sessionId) {
      for (const peer of byUser.get(userId) ?? [])
        if (sessionId === undefined || peer.sessionId === sessionId) dismiss(peer);
    },
  };
}
