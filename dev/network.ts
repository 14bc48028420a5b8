/** TCP ports for the servers of development, tests and benchmarks. */
import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

export const LOOPBACK = '127.0.0.1';

/** Returns the bound port. With `port` 0, the operating system picks a free one. */
export async function listen(server: Server, host = LOOPBACK, port = 0): Promise<number> {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}

async function bindAndRelease(host: string, port: number): Promise<number> {
  const server = createServer((socket) => socket.destroy());
  const boundPort = await listen(server, host, port);
  await once(server.close(), 'close');
  return boundPort;
}

export function findFreePort(): Promise<number> {
  return bindAndRelease(LOOPBACK, 0);
}

/** Rejects with EADDRINUSE if `port` is in use. */
export async function assertPortFree(host: string, port: number): Promise<void> {
  await bindAndRelease(host, port);
}
