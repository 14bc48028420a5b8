/** The WebSocket at /ws. */
import type { Server } from 'node:http';
import type { Context } from '../services/context';

/** Gives a function that closes every socket. */
export async function startRealtime(_ctx: Context, _http: Server): Promise<() => Promise<void>> {
  return async () => undefined;
}
