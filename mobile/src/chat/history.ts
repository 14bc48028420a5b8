/** The messages that the cache holds of each thread: its latest ones, with no gap. */
import type { Message } from '@tamis/shared/api/chat';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import type { Client } from '../api/client';

const ROUTE = 'GET /matches/:id/messages';
const KEPT_ON_DEVICE = 50;

/** Newest first. It is cut in pages because the device keeps only a list's first page. */
export type Transcript = InfiniteData<Message[]>;

export interface History {
  keyOf: (threadId: string) => QueryKey;
  /** Reads the end of the thread, and joins it to what is held. */
  catchUp: (threadId: string) => Promise<Transcript>;
  loadEarlier: (threadId: string) => Promise<void>;
  receive: (message: Message) => void;
  /** Has the threads on show catch up. */
  refresh: () => void;
}

function union(held: readonly Message[], fresh: readonly Message[]): Message[] {
  const bySeq = new Map([...held, ...fresh].map((message) => [message.seq, message]));
  return [...bySeq.values()].sort((a, b) => b.seq - a.seq);
}

/** What lies beyond a gap is let go, and is read again on scrolling back. */
function unbroken(messages: Message[]): Message[] {
  return messages.filter(({ seq }, index) => seq + index === messages[0]?.seq);
}

function toTranscript(messages: Message[]): Transcript {
  const pages = [messages.slice(0, KEPT_ON_DEVICE), messages.slice(KEPT_ON_DEVICE)];
  return { pages, pageParams: [] };
}

export function createHistory(client: Pick<Client, 'call'>, cache: QueryClient): History {
  const keyOf = (id: string): QueryKey => [ROUTE, { params: { id } }];
  const heldOf = (id: string): Message[] | undefined =>
    cache.getQueryData<Transcript>(keyOf(id))?.pages.flat();

  async function read(id: string, before?: number): Promise<Transcript> {
    const { items } = await client.call(ROUTE, { params: { id }, query: { before } });
    return toTranscript(unbroken(union(heldOf(id) ?? [], items)));
  }

  /** A read that is under way may have been answered before the news. */
  function readAgain(queryKey: QueryKey): void {
    void cache.cancelQueries({ queryKey }).then(() => cache.invalidateQueries({ queryKey }));
  }

  return {
    keyOf,
    catchUp: (id) => read(id),
    async loadEarlier(id) {
      const transcript = await read(id, heldOf(id)?.at(-1)?.seq);
      // A sign-out may have emptied the cache meanwhile.
      cache.setQueryData<Transcript>(keyOf(id), (held) => held && transcript);
    },
    receive(message) {
      const [key, held] = [keyOf(message.threadId), heldOf(message.threadId)];
      if (held) cache.setQueryData(key, toTranscript(union(held, [message])));
      if (!held || message.seq > (held[0]?.seq ?? 0) + 1) readAgain(key);
    },
    refresh: () => readAgain([ROUTE]),
  };
}
