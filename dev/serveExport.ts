/** Serves the browser export on a free port of loopback. */
import { createServer } from 'node:http';
import express from 'express';
import { BROWSER_EXPORT } from './expo';
import { listen } from './network';

export async function serveExport(): Promise<{ url: string; stop: () => void }> {
  const app = express()
    .use(express.static(BROWSER_EXPORT))
    .use((_request, response) => response.sendFile('index.html', { root: BROWSER_EXPORT }));
  const server = createServer(app);
  return {
    url: `http://127.0.0.1:${await listen(server)}`,
    stop: () => server.close().closeAllConnections(),
  };
}
