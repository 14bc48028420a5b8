/** Mocks the network for the whole app. Each response is validated against the API contract. */
import { contract } from '@tamis/shared/api';
import axios, { AxiosError } from 'axios';

export const server = {
  /** By route name: a response body, or a function of the request that returns one. */
  responses: {},
  requests: [],
  socket: undefined,
};

/** A literal path takes precedence over a path with parameters. */
function findRoute(methodAndPath) {
  if (methodAndPath in contract) return methodAndPath;
  return Object.keys(contract).find((route) =>
    new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`).test(methodAndPath),
  );
}

/** A route without a mocked response answers 503. */
axios.defaults.adapter = async (config) => {
  const route = findRoute(`${config.method.toUpperCase()} ${config.url}`);
  const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  server.requests.push({ route, body, baseURL: config.baseURL });
  if (!(route in server.responses)) {
    const response = { status: 503, data: {}, headers: {}, config };
    throw new AxiosError(`No response for ${route}`, undefined, config, undefined, response);
  }
  const mocked = server.responses[route];
  const data = typeof mocked === 'function' ? await mocked(body) : mocked;
  const validation = contract[route].response?.safeParse(data);
  if (validation?.error) console.error(`Invalid response for ${route}: ${validation.error}`);
  return { status: 200, data, headers: {}, config };
};

globalThis.WebSocket = jest.fn(() => (server.socket = { send: jest.fn(), close: jest.fn() }));

export function getRequests(route) {
  return server.requests.filter((request) => request.route === route);
}
