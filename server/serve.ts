/** Puts the API, the socket and the background work to service, and takes them down in order. */
import type { RequestListener, Server } from 'node:http';
import { SECOND } from '@tamis/shared/constants/durations';
import { startJobs } from './jobs/runner';
import { observeRequests } from './middleware/observe';
import { startRealtime } from './realtime';
import type { Context } from './services/context';

const DRAIN_TIME = 15 * SECOND;

/** Gives a function that stops it all, letting requests and jobs under way finish. */
export async function serve(
  ctx: Context,
  http: Server,
  app: RequestListener,
): Promise<() => Promise<void>> {
  const stopRealtime = await startRealtime(ctx, http);
  const stopJobs = startJobs(ctx);
  http.removeAllListeners('request').on('request', observeRequests(ctx.log)).on('request', app);

  return async () => {
    const closed = new Promise((resolve) => http.close(resolve));
    const idle = setInterval(() => http.closeIdleConnections(), 50);
    const overdue = setTimeout(() => http.closeAllConnections(), DRAIN_TIME);
    await Promise.all([closed, stopRealtime(), stopJobs()]);
    clearInterval(idle);
    clearTimeout(overdue);
  };
}
