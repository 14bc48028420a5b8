/** An API client that holds every successful answer to the contract, extra fields included. */
import assert from 'node:assert/strict';
import { contract } from '@tamis/shared/api';

const routes = Object.entries(contract).map(([route, endpoint]) => ({
  pattern: new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`),
  endpoint,
}));

function assertContract(call, body) {
  const schema = routes.find(({ pattern }) => pattern.test(call))?.endpoint.response;
  if (schema) assert.deepEqual(body, JSON.parse(JSON.stringify(schema.parse(body))));
}

/**
 * `client.post(path, body)` gives the answer's body, and throws unless the call succeeded.
 * `client.try.post(path, body)` gives `{status, body, headers}` whatever happened.
 */
export function createClient(url, { token, locale = 'en' } = {}) {
  async function send(method, path, body, headers) {
    const json =
      body !== undefined && !(body instanceof FormData || body instanceof URLSearchParams);
    const response = await fetch(new URL(path, url), {
      method,
      redirect: 'manual',
      body: json ? JSON.stringify(body) : body,
      headers: {
        'accept-language': locale,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const answer = await (isJson ? response.json() : response.text());
    if (response.ok) assertContract(`${method} ${path.split('?')[0]}`, answer);
    return { status: response.status, body: answer, headers: response.headers };
  }

  const client = { try: {} };
  for (const verb of ['get', 'post', 'put', 'patch', 'delete']) {
    client.try[verb] = (path, body, headers) => send(verb.toUpperCase(), path, body, headers);
    client[verb] = async (path, ...rest) => {
      const { status, body } = await client.try[verb](path, ...rest);
      assert.ok(status < 400, `${verb} ${path} answered ${status} ${JSON.stringify(body)}`);
      return body;
    };
  }
  return client;
}
