/** Messages that the server has not yet acknowledged. They outlive the app, and leave in order. */
import { SECOND } from '@tamis/shared/constants/durations';
import type { ProblemCode } from '@tamis/shared/problems';
import { createStore, type Store } from '../utils/store';
import { backoff } from './backoff';

const TIME_TO_ACKNOWLEDGE = 10 * SECOND;

/** Refusals that time alone lifts. */
const PASSING = new Set<string>([
  'server_error',
  'chat_busy',
  'too_many_messages',
] satisfies ProblemCode[]);

export interface Outgoing {
  clientId: string;
  threadId: string;
  body: string;
  /** Why the server refused it. It then waits for the player, and holds no other message up. */
  failure?: string;
}

interface OutboxOptions {
  load: () => Promise<Outgoing[]>;
  save: (messages: Outgoing[]) => Promise<void>;
  transmit: (message: Outgoing) => void;
  onStorageError: (error: unknown) => void;
}

export interface Outbox {
  messages: Store<Outgoing[]>;
  /** Puts a message last in line, a refused one too. */
  add: (message: Outgoing) => void;
  remove: (clientId: string) => void;
  refuse: (clientId: string, refusal: { code: string; message: string }) => void;
  /** Sends, beginning with the message whose acknowledgement may have been lost. */
  resume: () => void;
  pause: () => void;
}

export function createOutbox({ load, save, transmit, onStorageError }: OutboxOptions): Outbox {
  const messages = createStore<Outgoing[]>([]);
  let stored = load().then(messages.set, onStorageError);
  let running = false;
  let inFlight: string | undefined;
  let setbacks = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** One at a time: were two on their way, the second could succeed where the first failed. */
  function sendFirst(): void {
    const first = messages.get().find(({ failure }) => failure === undefined);
    if (!running || first?.clientId === inFlight) return;
    clearTimeout(timer);
    inFlight = first?.clientId;
    if (!first) return;
    timer = setTimeout(resume, TIME_TO_ACKNOWLEDGE);
    transmit(first);
  }

  /** Changes take turns, and each is on the device before anything more is sent. */
  function change(update: (held: Outgoing[]) => Outgoing[]): void {
    stored = stored.then(async () => {
      messages.set(update(messages.get()));
      await save(messages.get()).catch(onStorageError);
      sendFirst();
    });
  }

  function pause(): void {
    clearTimeout(timer);
    running = false;
    inFlight = undefined;
  }

  function resume(): void {
    pause();
    running = true;
    stored = stored.then(sendFirst);
  }

  const without = (held: Outgoing[], clientId: string): Outgoing[] =>
    held.filter((message) => message.clientId !== clientId);

  return {
    messages,
    resume,
    pause,
    add: ({ failure: _, ...fresh }) => change((held) => [...without(held, fresh.clientId), fresh]),
    remove(clientId) {
      setbacks = 0;
      change((held) => without(held, clientId));
    },
    refuse(clientId, { code, message: failure }) {
      if (!PASSING.has(code)) {
        change((held) => held.map((m) => (m.clientId === clientId ? { ...m, failure } : m)));
      } else if (clientId === inFlight) {
        clearTimeout(timer);
        timer = setTimeout(resume, backoff(setbacks++));
      }
    },
  };
}
