/** The sockets that this process holds, by user. */
import type { ServerEvent } from '@tamis/shared/api/socket';
import type { Locale } from '@tamis/shared/constants/locales';
import type { WebSocket } from 'ws';
import type { Refusal } from '../rules/refusal';

/** The close code for a sign-in that may no longer hold a socket. */
const SIGNED_OUT = 4401;
/** The close code for a socket evicted by `MAX_SOCKETS_PER_USER`. */
const TOO_MANY_SOCKETS = 4429;
/** Per process. The oldest socket is evicted, so half-open sockets cannot lock a user out. */
const MAX_SOCKETS_PER_USER = 20;
const MAX_BUFFERED_BYTES = 512 * 1024;

export interface Peer {
  socket: WebSocket;
  userId: string;
  sessionId: string;
  locale: Locale;
  /** Whether it has shown life since the last ping. */
  alive: boolean;
  /** The number of its texts that are queued or being written. */
  pendingTextCount: number;
}

/** Terminates a slow reader instead of buffering more. It reconnects and reads the history. */
function sendFrame({ socket }: Peer, json: string): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else if (socket.readyState === socket.OPEN) socket.send(json);
}

export function send(peer: Peer, event: ServerEvent): void {
  sendFrame(peer, JSON.stringify(event));
}

export function sendRefusal(peer: Peer, refusal: Refusal, clientId: string | null = null): void {
  const { code, message } = refusal.explain(peer.locale);
  send(peer, { type: 'error', code, message, clientId });
}

/** Sends the close code, then frees the socket without waiting for the closing handshake. */
function evictPeer({ socket }: Peer): void {
  socket.close(TOO_MANY_SOCKETS);
  socket.terminate();
}

export function dismiss(peer: Peer): void {
  peer.socket.close(SIGNED_OUT);
}

export interface Peers {
  add: (peer: Peer) => void;
  all: () => Peer[];
  sendToUsers: (userIds: readonly string[], eventJson: string) => void;
  disconnect: (userId: string, sessionId?: string) => void;
}

export function createPeers(): Peers {
  const byUser = new Map<string, Set<Peer>>();

  function removePeer(peer: Peer): void {
    const userPeers = byUser.get(peer.userId);
    userPeers?.delete(peer);
    if (userPeers?.size === 0) byUser.delete(peer.userId);
  }

  return {
    add(peer) {
      const userPeers = byUser.get(peer.userId) ?? new Set();
      byUser.set(peer.userId, userPeers.add(peer));
      peer.socket.on('close', () => removePeer(peer));

      const [oldestPeer] = userPeers;
      if (oldestPeer && userPeers.size > MAX_SOCKETS_PER_USER) {
        removePeer(oldestPeer);
        evictPeer(oldestPeer);
      }
    },
    all: () => [...byUser.values()].flatMap((own) => [...own]),
    sendToUsers(userIds, eventJson) {
      for (const userId of userIds)
        byUser.get(userId)?.forEach((peer) => sendFrame(peer, eventJson));
    },
    disconnect(userId, sessionId) {
      for (const peer of byUser.get(userId) ?? [])
        if (sessionId === undefined || peer.sessionId === sessionId) dismiss(peer);
    },
  };
}
