/** Ties one player's socket to their outbox and to the cache, so that every screen stays live. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ServerEvent } from '@tamis/shared/api/socket';
import type { Topic } from '@tamis/shared/constants/topics';
import { AppState } from 'react-native';
import { refreshTopics } from '../api/cache';
import { currentLocale, i18n } from '../i18n';
import type { Runtime } from '../runtime';
import { createHistory, type History } from './history';
import { createOutbox, type Outbox, type Outgoing } from './outbox';
import { createSocket } from './socket';

/** A burst of events costs one read of each topic. */
const GATHER_MS = 150;

export interface Messenger {
  outbox: Outbox;
  history: History;
  /** Gives a function that stops it. */
  start: () => () => void;
}

export function createMessenger(runtime: Runtime, userId: string): Messenger {
  const { services, session, client, connection, cache } = runtime;
  const storageKey = `tamis.outbox.${userId}`;
  const history = createHistory(client, cache);
  const stale = new Set<Topic>();
  let gathering: ReturnType<typeof setTimeout> | undefined;

  const outbox = createOutbox({
    load: async () => JSON.parse((await AsyncStorage.getItem(storageKey)) ?? '[]') as Outgoing[],
    save: (messages) => AsyncStorage.setItem(storageKey, JSON.stringify(messages)),
    transmit: ({ threadId, body, clientId }) =>
      socket.send({ type: 'message', matchId: threadId, body, clientId }),
    onStorageError: services.reportCrash,
  });

  const socket = createSocket({
    address() {
      const token = session.tokens.get()?.accessToken ?? '';
      return `${services.apiUrl.replace(/^http/, 'ws')}/ws?token=${token}&locale=${currentLocale()}`;
    },
    onOpen: catchUp,
    onEvent: receive,
    onDown() {
      outbox.pause();
      // A socket cannot say why it was turned down. This call can: the client then refreshes an
      // expired token, ends a revoked sign-in, or shows the suspension.
      void cache.invalidateQueries({ queryKey: ['GET /me'] }, { cancelRefetch: false });
    },
  });

  function markStale(...topics: Topic[]): void {
    topics.forEach((topic) => stale.add(topic));
    gathering ??= setTimeout(() => {
      void refreshTopics(cache, [...stale]);
      stale.clear();
      gathering = undefined;
    }, GATHER_MS);
  }

  function catchUp(): void {
    outbox.resume();
    history.refresh();
    markStale('chats', 'matches', 'wallet');
  }

  function receive(event: ServerEvent): void {
    if (event.type === 'resync') catchUp();
    if (event.type === 'changed') markStale(event.topic);
    if (event.type === 'error' && event.clientId) {
      outbox.refuse(event.clientId, event);
      markStale('chats');
    }
    if (event.type === 'message' || event.type === 'system') {
      const { type: _, ...message } = event;
      history.receive(message);
      if (message.senderId === userId && message.clientId) outbox.remove(message.clientId);
      markStale('chats');
    }
  }

  function start(): () => void {
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') socket.wake();
    });
    const subscriptions = [
      session.tokens.subscribe(() => (session.tokens.get() ? socket.wake() : stop())),
      connection.status.subscribe(() => {
        if (connection.status.get() === 'online') socket.wake();
        if (connection.status.get() === 'offline') socket.drop();
      }),
    ];
    i18n.on('languageChanged', socket.drop);
    socket.wake();

    function stop(): void {
      foreground.remove();
      subscriptions.forEach((unsubscribe) => unsubscribe());
      i18n.off('languageChanged', socket.drop);
      socket.stop();
      outbox.pause();
    }
    return stop;
  }

  return { outbox, history, start };
}
