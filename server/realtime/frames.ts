/** Reads one frame from a client. A bad one is refused, and the socket stays open. */
import { clientFrame, clientId } from '@tamis/shared/api/socket';
import { z } from 'zod';
import { parseInput } from '../rules/input';
import { Refusal } from '../rules/refusal';
import { send, sendRefusal, type Peer } from './peers';
import type { Writer } from './writer';

const labelled = z.object({ clientId });

export function receiveFrame(peer: Peer, data: Buffer, writer: Writer): void {
  // A client can go on sending after it was told to leave.
  if (peer.socket.readyState !== peer.socket.OPEN) return;
  let sent: unknown;
  try {
    sent = JSON.parse(data.toString());
    const frame = parseInput(clientFrame, sent, peer.locale);
    if (frame.type === 'ping') return send(peer, { type: 'pong' });
    const { matchId, body, clientId } = frame;
    writer.submitText({ peer, senderId: peer.userId, matchId, body, clientId });
  } catch (error) {
    const refusal = error instanceof Refusal ? error : new Refusal('unreadable_request');
    sendRefusal(peer, refusal, labelled.safeParse(sent).data?.clientId);
  }
}
