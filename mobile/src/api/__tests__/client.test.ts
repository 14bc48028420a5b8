import axios, { AxiosError } from 'axios';
import { memorySecrets } from '../../../__tests__/support/render';
import { createClient } from '../client';
import { createSession } from '../session';

const EXPIRED = { accessToken: 'expired', refreshToken: 'first' };
const FRESH = { accessToken: 'fresh', refreshToken: 'second' };
const REFUSED = { status: 401, data: { code: 'unauthenticated', message: 'Sign in to continue.' } };
const SILENCE = { delay: Infinity };

/** A client with an expired token. axios's transport plays the server, time-out included. */
async function signedIn({ refresh = [{ data: FRESH }], accepts = 'fresh' } = {}) {
  const requests = [];
  const delays = [];

  function answer({ url, headers }) {
    if (url === '/auth/refresh') return refresh.shift();
    const reply = headers.Authorization === `Bearer ${accepts}` ? { data: { id: 'lea' } } : REFUSED;
    return { ...reply, delay: delays.shift() };
  }
  jest.replaceProperty(axios.defaults, 'adapter', [
    async (config) => {
      requests.push(config.url);
      const { status = 200, data, delay = 10 } = answer(config);
      await new Promise((resolve) => setTimeout(resolve, Math.min(delay, config.timeout)));
      if (delay >= config.timeout) throw new AxiosError('', AxiosError.ECONNABORTED, config);
      const response = { status, data, config, headers: {} };
      if (status >= 400)
        throw new AxiosError('', AxiosError.ERR_BAD_RESPONSE, config, {}, response);
      return response;
    },
  ]);

  const secrets = memorySecrets();
  const wipe = jest.fn();
  const session = createSession(secrets, wipe);
  await session.save(EXPIRED);
  const client = createClient('http://localhost', session);

  return {
    client,
    session,
    wipe,
    delays,
    readMe: () =>
      client.call('GET /me', {}).then(
        ({ id }) => id,
        ({ code }) => code,
      ),
    refreshes: () => requests.filter((url) => url === '/auth/refresh').length,
    stored: async () => JSON.parse(await secrets.read('tamis.tokens')),
  };
}

async function outcomes(...calls) {
  await jest.runAllTimersAsync();
  return Promise.all(calls);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('five calls share one refresh, even those refused after it has ended', async () => {
  const app = await signedIn();
  app.delays.push(10, 10, 15, 500, 3000);
  expect(await outcomes(...Array.from({ length: 5 }, app.readMe))).toEqual(Array(5).fill('lea'));
  expect(app.refreshes()).toBe(1);
  expect(await app.stored()).toEqual(FRESH);
});

test.each([
  ['times out', SILENCE, 'timeout'],
  ['answers 503', { status: 503, data: 'Service Unavailable' }, 'server_error'],
])(
  'a refresh that %s signs nobody out, and the next call tries again',
  async (_, failure, code) => {
    const app = await signedIn({ refresh: [failure, { data: FRESH }] });
    expect(await outcomes(app.readMe(), app.readMe())).toEqual([code, code]);
    expect(await app.stored()).toEqual(EXPIRED);
    expect(await outcomes(app.readMe())).toEqual(['lea']);
    expect(app.wipe).not.toHaveBeenCalled();
  },
);

test('a refused refresh ends the sign-in and wipes the device', async () => {
  const app = await signedIn({ refresh: [REFUSED] });
  expect(await outcomes(app.readMe(), app.readMe())).toEqual(Array(2).fill('unauthenticated'));
  expect(app.session.tokens.get()).toBeNull();
  expect(await app.stored()).toBeNull();
  expect(app.wipe).toHaveBeenCalledTimes(1);
});

test('a call that is refused again does not refresh again', async () => {
  const app = await signedIn({ accepts: 'none' });
  expect(await outcomes(app.readMe())).toEqual(['unauthenticated']);
  expect(app.refreshes()).toBe(1);
});

test('a refresh that ends after sign-out brings nobody back', async () => {
  const app = await signedIn({ refresh: [{ data: FRESH, delay: 1000 }] });
  const call = app.readMe();
  await jest.advanceTimersByTimeAsync(500);
  await app.session.end();
  expect(await outcomes(call)).toEqual(['unauthenticated']);
  expect(await app.stored()).toBeNull();
});

test('a slow call times out after 15 seconds', async () => {
  const app = await signedIn({ accepts: 'expired' });
  app.delays.push(14_999, 15_000);
  expect(await outcomes(app.readMe(), app.readMe())).toEqual(['lea', 'timeout']);
});

test('an aborted request does not mark the server unreachable', async () => {
  const { client } = await signedIn();
  const controller = new AbortController();
  controller.abort();

  await expect(client.call('GET /me', {}, controller.signal)).rejects.toThrow();

  expect(client.reachable.get()).toBe(true);
});
