import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryObserver } from '@tanstack/react-query';
import axios, { AxiosError } from 'axios';
import { AppState } from 'react-native';
import { memorySecrets } from '../../../__tests__/support/render';
import { createRuntime } from '../../runtime';
import { createMessenger } from '../messenger';
import { toTimeline } from '../timeline';

const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const numbers = (from, to) => Array.from({ length: to - from + 1 }, (_, n) => `${from + n}`);

/** One thread behind a socket and two routes, with the faults that a test turns on. */
function startServer() {
  const server = { up: true, token: 'first', stored: [], sockets: new Set(), tries: 0, faults: [] };
  server.bodies = () => server.stored.map(({ body }) => body);
  server.emit = (event) =>
    server.sockets.forEach((socket) => socket.onmessage?.({ data: JSON.stringify(event) }));
  server.hangUp = () => server.sockets.forEach((socket) => socket.onclose?.());
  server.store = (body, senderId = 'partner', clientId = null) => {
    const seq = server.stored.length + 1;
    server.stored.push({ id: `m${seq}`, threadId: 'thread', seq, body, senderId, clientId });
    return { type: 'message', ...server.stored.at(-1) };
  };

  function receive({ type, body, clientId }) {
    if (type === 'ping') return server.emit({ type: 'pong' });
    const fault = server.faults.shift();
    if (fault?.code) return server.emit({ type: 'error', message: 'No.', clientId, ...fault });
    const known = server.stored.find((message) => message.clientId === clientId);
    const event = known ? { type: 'message', ...known } : server.store(body, 'me', clientId);
    if (fault !== 'lost acknowledgement') server.emit(event);
  }

  globalThis.WebSocket = class {
    constructor(address) {
      server.tries++;
      setTimeout(() => {
        if (!server.up || !address.includes(`token=${server.token}&`)) return this.onclose?.();
        if (this.onopen) server.sockets.add(this);
        this.onopen?.();
      }, 10);
    }
    send(frame) {
      if (server.sockets.has(this)) setTimeout(() => receive(JSON.parse(frame)), 10);
    }
    close() {
      server.sockets.delete(this);
    }
  };

  axios.defaults.adapter = async ({ url, headers, params }) => {
    const answer = (data, status = 200) => ({ data, status, headers: {} });
    if (!server.up) throw new AxiosError('Network Error');
    if (url === '/auth/refresh') return answer({ accessToken: server.token, refreshToken: 'next' });
    if (headers.Authorization !== `Bearer ${server.token}`)
      throw new AxiosError('Refused', '', {}, {}, answer({}, 401));
    const items = server.stored.slice(0, (params?.before ?? Infinity) - 1).slice(-50);
    await new Promise((resolve) => setTimeout(resolve, 100));
    return answer({ items });
  };
  return server;
}

let server;

/** Launches the app on the device's storage, with the thread on show. */
async function launch() {
  const runtime = createRuntime({ apiUrl: 'http://localhost', secrets: memorySecrets() });
  await runtime.session.save({ accessToken: 'first', refreshToken: 'refresh' });
  const { outbox, history, start } = createMessenger(runtime, 'me');
  const watch = (queryKey, queryFn) => {
    const observer = new QueryObserver(runtime.cache, { queryKey, queryFn });
    observer.subscribe(() => undefined);
    return observer;
  };
  watch(['GET /me', {}], () => runtime.client.call('GET /me', {}));
  const thread = watch(history.keyOf('thread'), () => history.catchUp('thread'));

  return {
    ...runtime,
    outbox,
    history,
    watch,
    kill: start(),
    type: (body) => outbox.add({ clientId: `id ${body}`, threadId: 'thread', body }),
    shown: () =>
      toTimeline(thread.getCurrentResult().data?.pages.flat() ?? [], outbox.messages.get(), 'me')
        .map((entry) => (entry.message ?? entry.outgoing).body)
        .reverse(),
  };
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  server = startServer();
});
afterEach(() => jest.clearAllTimers());

describe('the outbox', () => {
  it('sends 1 to 10 from offline and 11 from after a restart, in order and once each', async () => {
    server.up = false;
    const offline = await launch();
    numbers(1, 10).forEach(offline.type);
    await pass(60);
    offline.kill();

    Object.assign(server, { up: true, faults: [null, null, 'lost acknowledgement'] });
    const app = await launch();
    app.type('11');
    await pass(1);
    expect(app.shown()).toEqual(numbers(1, 11));
    await pass(15);

    expect(server.bodies()).toEqual(numbers(1, 11));
    expect(app.shown()).toEqual(numbers(1, 11));
    expect(await AsyncStorage.getItem('tamis.outbox.me')).toBe('[]');
  });

  it('lets nothing overtake a message that must wait', async () => {
    server.faults = [{ code: 'server_error' }, { code: 'too_many_messages' }];
    numbers(1, 3).forEach((await launch()).type);
    await pass(5);
    expect(server.bodies()).toEqual(numbers(1, 3));
  });

  it('keeps a refused message for the player, and sends those behind it', async () => {
    server.faults = [{ code: 'awaiting_reply' }];
    const app = await launch();
    numbers(1, 2).forEach(app.type);
    await pass(60);
    expect(server.bodies()).toEqual(['2']);
    expect(app.outbox.messages.get()).toMatchObject([{ body: '1', failure: 'No.' }]);

    app.outbox.add(app.outbox.messages.get()[0]);
    await pass(1);
    expect(server.bodies()).toEqual(['2', '1']);
  });

  it('leaves nothing behind a sign-out', async () => {
    server.up = false;
    const app = await launch();
    app.type('Private');
    await pass(1);
    await app.session.end();
    server.up = true;
    await pass(60);
    expect([server.stored, await AsyncStorage.getAllKeys()]).toEqual([[], []]);
  });
});

describe('the socket', () => {
  it('refreshes an expired token, reconnects, and delivers the queued message once', async () => {
    const app = await launch();
    await pass(1);
    server.token = 'second';
    server.hangUp();
    app.type('Hello');
    await pass(1);
    expect(app.session.tokens.get().accessToken).toBe('second');
    expect(server.bodies()).toEqual(['Hello']);
  });

  it('backs off, but tries at once when the server or the app comes back', async () => {
    server.up = false;
    const app = await launch();
    app.connection.status.set('server_trouble');
    await pass(60);
    expect(server.tries).toBeGreaterThan(4);
    expect(server.tries).toBeLessThan(10);

    server.tries = 0;
    app.connection.status.set('online');
    AppState.addEventListener.mock.lastCall[1]('active');
    expect(server.tries).toBe(2);
  });

  it('replaces a connection that has gone silent, and catches up', async () => {
    const app = await launch();
    await pass(120);
    expect(server.tries).toBe(1);

    server.sockets.clear();
    server.store('Missed');
    await pass(40);
    expect(app.shown()).toEqual(['Missed']);
  });

  it('reads a topic again, once for a burst of changes', async () => {
    const readWallet = jest.fn(() => ({}));
    (await launch()).watch(['GET /wallet', {}], readWallet);
    await pass(1);
    readWallet.mockClear();
    numbers(1, 5).forEach(() => server.emit({ type: 'changed', topic: 'wallet' }));
    await pass(1);
    expect(readWallet).toHaveBeenCalledTimes(1);
  });
});

describe('the history', () => {
  it('misses no message that comes while it loads', async () => {
    const app = await launch();
    await pass(0.05);
    server.emit(server.store('Meanwhile'));
    await pass(1);
    expect(app.shown()).toEqual(['Meanwhile']);
  });

  it('never shows a gap, however much was missed', async () => {
    server.store('1');
    const app = await launch();
    await pass(1);

    server.store('2');
    server.emit(server.store('3'));
    await pass(1);
    expect(app.shown()).toEqual(numbers(1, 3));

    numbers(4, 90).forEach((body) => server.store(body));
    server.emit({ type: 'resync' });
    await pass(1);
    expect(app.shown()).toEqual(numbers(41, 90));
    await Promise.all([app.history.loadEarlier('thread'), pass(1)]);
    expect(app.shown()).toEqual(numbers(1, 90));
  });
});
