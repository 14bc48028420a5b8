/** The WebSocket at /ws. */
import type { Server } from 'node:http';
import { SECOND } from '@tamis/shared/constants/durations';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Context } from '../services/context';
import { filterActiveSessions } from '../services/signIn/sessions';
import { subscribeToSocketEvents } from '../services/socketEvents';
import { receiveFrame } from './frames';
import { verifyToken, type Handshake } from './handshake';
import { createPeers, dismiss, send, type Peer } from './peers';
import { createWriter } from './writer';

const MAX_FRAME_BYTES = 16 * 1024;
const HEARTBEAT = 30 * SECOND;
const GOING_AWAY = 1001;
const TIME_TO_LEAVE = SECOND;

/** Closes the sockets whose `disconnect` signal this process may have missed. */
async function closeRevokedSockets(ctx: Context, peers: readonly Peer[]): Promise<void> {
  if (peers.length === 0) return;
  try {
    const sessionIds = peers.map((peer) => peer.sessionId);
    const live = await filterActiveSessions(ctx, sessionIds);
    peers.filter((peer) => !live.has(peer.sessionId)).forEach(dismiss);
  } catch (error) {
    ctx.log.warn({ err: error }, 'sockets not reviewed');
    // Those with a good token come back.
    peers.forEach((peer) => peer.socket.close(GOING_AWAY));
  }
}

/** Terminates the socket instead if it did not answer the previous ping. */
function sendHeartbeat(peer: Peer): void {
  if (!peer.alive) return peer.socket.terminate();
  peer.alive = false;
  peer.socket.ping();
}

/** Gives a function that closes every socket. */
export async function startRealtime(ctx: Context, http: Server): Promise<() => Promise<void>> {
  const peers = createPeers();
  const writer = createWriter(ctx);

  const unsubscribe = await subscribeToSocketEvents(ctx, {
    sendToUsers: peers.sendToUsers,
    disconnect: peers.disconnect,
    // Acknowledgements arrive on the same connection, so writes wait for it.
    onConnectionLost: () => void writer.pause(),
    onReconnected() {
      peers.all().forEach((peer) => send(peer, { type: 'resync' }));
      void closeRevokedSockets(ctx, peers.all());
      writer.resume();
    },
  });

  function welcome(socket: WebSocket, { caller }: Handshake): void {
    const { id: userId, sessionId, locale } = caller;
    const peer = { socket, userId, sessionId, locale, alive: true, pendingTextCount: 0 };
    // One timer per socket: pinging thousands of sockets in one tick would stall the event loop.
    const heartbeatTimer = setInterval(() => sendHeartbeat(peer), HEARTBEAT);
    socket
      .on('close', () => clearInterval(heartbeatTimer))
      .on('message', (data: Buffer) => receiveFrame(peer, data, writer))
      .on('pong', () => (peer.alive = true))
      .on('error', (error) => ctx.log.debug({ err: error }, 'socket broke the protocol'));
    peers.add(peer);
    void closeRevokedSockets(ctx, [peer]);
  }

  const server = new WebSocketServer({
    server: http,
    path: '/ws',
    maxPayload: MAX_FRAME_BYTES,
    verifyClient: verifyToken(ctx),
  }).on('connection', welcome);

  return async () => {
    const closed = new Promise((resolve) => server.close(resolve));
    server.clients.forEach((socket) => socket.close(GOING_AWAY));
    const overdue = setTimeout(() => server.clients.forEach((s) => s.terminate()), TIME_TO_LEAVE);
    await unsubscribe();
    await Promise.all([writer.pause(), closed]);
    clearTimeout(overdue);
  };
}
