/** The stand-in switch on loopback, behind a network that loses, delays and reorders messages. */
import { createServer } from 'node:http';
import express from 'express';
import { listen } from '../../../dev/network';
import { buildSwitchApp } from '../../../dev/standIns/money/app';
import { SWITCH_KEYS } from '../../../dev/standIns/money/switch';
import { injectProcessorFaults } from './processor';

/** The calls that move money are a small share of all calls, so they fail more often. */
const getFaultFactor = (path) => (/\/(capture|refunds|payouts\/create)$/.test(path) ? 8 : 1);

export async function startPaymentSwitch(simulation) {
  const { db, clock, faults, random, scheduler, trace } = simulation;
  const server = createServer({ keepAliveTimeout: 0 });
  const url = `http://127.0.0.1:${await listen(server)}`;
  const pendingWebhooks = [];
  const delayedRequests = [];
  const emit = async (event) => void pendingWebhooks.push(event);
  const standIn = { db, clock, pagesUrl: url, emit };
  let remainingOutageRequests = 0;

  function shouldDropRequest() {
    if (!faults.isEnabled()) return false;
    if (faults.shouldInject('switchOutage')) remainingOutageRequests = random.drawInteger(5, 30);
    if (remainingOutageRequests === 0) return faults.shouldInject('switchRequestLost');
    remainingOutageRequests -= 1;
    return true;
  }

  /** The adapter reads the record after an error. Dropping that read leaves the outcome unknown. */
  function sendTimeout(response) {
    if (random.drawBoolean(0.6)) remainingOutageRequests += 1;
    response.status(504).end();
  }

  async function injectRequestFaults({ method, path, body }, response, next) {
    const { crashed } = await scheduler.suspendActivity();
    if (crashed) return response.status(502).end();
    trace.push(`  switch: ${method} ${path}`);
    if (shouldDropRequest()) return response.status(502).end();
    if (method !== 'POST') return next();
    if (!faults.shouldInject('switchRequestDelayed', getFaultFactor(path))) return next();
    delayedRequests.push({ path, body });
    sendTimeout(response);
  }

  function injectReplyFaults({ path }, response, next) {
    const sendJson = response.json.bind(response);
    response.json = async (body) => {
      trace.push(`  switch replies: ${body.status ?? body.error?.code ?? 'ok'}`);
      await scheduler.suspendActivity();
      if (faults.shouldInject('switchReplyLost', getFaultFactor(path))) sendTimeout(response);
      else sendJson(body);
    };
    next();
  }

  const switchApp = buildSwitchApp(standIn);
  const network = [express.json(), injectRequestFaults, injectReplyFaults];
  const app = express()
    .use('/unreliable', network, injectProcessorFaults(simulation, standIn), switchApp)
    .use(switchApp);
  server.on('request', app);

  return {
    standIn,
    unreliableUrl: `${url}/unreliable`,
    pendingWebhooks,
    delayedRequests,

    /** The switch executes a request whose sender has already seen a timeout. */
    async deliverDelayedRequest() {
      const { path, body } = random.removeItem(delayedRequests);
      const response = await fetch(url + path, {
        method: 'POST',
        headers: { 'api-key': SWITCH_KEYS.apiKey, 'content-type': 'application/json' },
        body: JSON.stringify(body),
      });
      await response.text();
      trace.push(
        `  switch: delayed POST ${path} ${body.metadata?.match_id ?? ''}: ${response.status}`,
      );
    },

    stop: () => server.close().closeAllConnections(),
  };
}
