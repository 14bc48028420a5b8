/** A player's client behind a load balancer. It retries after a network error or a 5xx. */
import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { createClient } from '../support/client';
import { insertSignedInPlayer } from '../support/players';
import { openSocket } from '../support/socket';

/** `fetch` reports a refused or reset connection as a TypeError with a `cause`. */
export function ignoreNetworkError(error) {
  if (!(error instanceof TypeError && error.cause)) throw error;
}

const isOpen = (socket) => socket.raw.readyState === socket.raw.OPEN;

/** True if the socket has closed, or has received a `resync` event since `eventOffset`. */
export function mayHaveMissedEvents(socket, eventOffset) {
  return !isOpen(socket) || socket.events.slice(eventOffset).some(({ type }) => type === 'resync');
}

/** The player's socket connects to `preferredServer` whenever that server is running. */
export async function createPlayer(cluster, preferredServer, tennisLevel) {
  const { id, token } = await insertSignedInPlayer(cluster, { levels: { tennis: tennisLevel } });
  let currentSocket;

  async function sendRequest(method, path, requestBody) {
    let attemptCount = 0;
    const { status, body } = await cluster.waitUntil(`${path} responds`, async () => {
      attemptCount++;
      const { url } = cluster.servers[randomInt(cluster.servers.length)];
      const client = createClient(url, { token });
      const response = await client.try[method](path, requestBody).catch(ignoreNetworkError);
      return response?.status < 500 && response;
    });
    // A retry conflicts if an earlier attempt committed. `verifyData` checks the resulting state.
    const succeeded = status < 400 || (status === 409 && attemptCount > 1);
    assert.ok(
      succeeded,
      `${path} returned ${status} ${JSON.stringify(body)} on attempt ${attemptCount}`,
    );
    return body;
  }

  async function connectSocket() {
    for (const server of new Set([preferredServer, ...cluster.servers])) {
      const socket = await openSocket(server, { token }).catch(({ status }) => {
        assert.notEqual(status, 401, 'The handshake returned 401 for a valid token');
      });
      if (socket) return { ...socket, server };
    }
  }

  async function getSocket() {
    if (!currentSocket || !isOpen(currentSocket))
      currentSocket = await cluster.waitUntil('a socket connects', connectSocket);
    return currentSocket;
  }

  /** Resends as the app's outbox does. Returns the acknowledgement and the server that sent it. */
  function sendMessage(matchId, body) {
    const clientId = randomUUID();
    return cluster.waitUntil('a message is acknowledged', async () => {
      const socket = await getSocket();
      const eventOffset = socket.events.length;
      const findReply = () =>
        socket.events.slice(eventOffset).find((event) => event.clientId === clientId);
      socket.send({ type: 'message', matchId, body, clientId });
      await cluster.waitUntil(
        'a sent message gets a reply',
        () => findReply() ?? mayHaveMissedEvents(socket, eventOffset),
      );

      const reply = findReply();
      if (reply?.type === 'error') assert.equal(reply.code, 'server_error');
      return reply?.type === 'message' && { message: reply, server: socket.server };
    });
  }

  return {
    id,
    get: (path) => sendRequest('get', path),
    post: (path, body) => sendRequest('post', path, body),
    getSocket,
    sendMessage,
    closeSocket: () => currentSocket?.close(),
  };
}
