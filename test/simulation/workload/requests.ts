/** Calls the route handlers as the HTTP layer does: authenticate, validate, handle. */
import { contract } from '@tamis/shared/api';
import { handlers } from '../../../server/routes';
import { identifyOperator, identifyUser } from '../../../server/services/callers';

const LOCALE = 'en';

/** Starts a client's `work(ctx)`, and may queue a copy that arrives in any later step. */
export function startClientWork(simulation, description, work, onSuccess) {
  const start = () => simulation.cluster.startWork(description, work, { onSuccess });
  if (simulation.faults.shouldInject('repeatedRequest')) simulation.repeatedRequests.push(start);
  return start();
}

async function authenticate(ctx, access, token) {
  if (access === 'public') return {};
  if (access === 'operator') return { operator: await identifyOperator(ctx, token) };
  return { caller: await identifyUser(ctx, token, access, LOCALE) };
}

export function sendRequest(simulation, sender, route, { params, query, body, onSuccess } = {}) {
  const endpoint = contract[route];
  const path = route.replace(/:(\w+)/, (placeholder, name) =>
    name === 'token' ? placeholder : params[name],
  );
  const input = { locale: LOCALE, params, query, body: endpoint.body?.parse(body ?? {}) };
  const handleRequest = async (ctx) =>
    handlers[route]({ ctx, ...input, ...(await authenticate(ctx, endpoint.access, sender.token)) });
  const description = `${path} ${JSON.stringify(body ?? {})} from ${sender.id}`;
  return startClientWork(simulation, description, handleRequest, onSuccess);
}

export function sendOperatorRequest(simulation, route, id, body, onSuccess) {
  return sendRequest(simulation, simulation.operator, route, {
    params: { id },
    body: { note: 'Reviewed', ...body },
    onSuccess,
  });
}
