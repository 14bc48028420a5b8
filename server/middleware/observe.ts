/** One log line and one measure per request. Both name the route's pattern, never the address. */
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Logger } from 'pino';
import { Histogram } from 'prom-client';

const durations = new Histogram({
  name: 'tamis_request_seconds',
  help: 'Time to answer a request',
  labelNames: ['method', 'route', 'status'],
});

export function observeRequests(
  log: Logger,
): (request: IncomingMessage & { route?: { path: string } }, response: ServerResponse) => void {
  return (request, response) => {
    const stopTimer = durations.startTimer();
    response.once('finish', () => {
      const labels = {
        method: request.method,
        route: request.route?.path ?? 'none',
        status: response.statusCode,
      };
      log.info({ ...labels, ms: Math.round(stopTimer(labels) * 1000) }, 'request');
    });
  };
}
