/** The player's threads: all of them, or one. */
import type { Chat } from '@tamis/shared/api/chat';
import type { Page } from '@tamis/shared/api/fields';
import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useApiQuery, usePagedQuery } from '../api/hooks';
import { useRuntime } from '../contexts/RuntimeContext';

export function useInbox(): UseInfiniteQueryResult<Chat[]> {
  return usePagedQuery('GET /chats', { query: {} });
}

/** Its inbox row stands in until it has loaded, and offline. */
export function useChat(id: string): UseQueryResult<Chat> {
  const { cache } = useRuntime();
  const initialData = (): Chat | undefined =>
    cache
      .getQueriesData<InfiniteData<Page<Chat>>>({ queryKey: ['GET /chats'] })
      .flatMap(([, inbox]) => inbox?.pages.flatMap((page) => page.items) ?? [])
      .find((chat) => chat.matchId === id || chat.threadId === id);

  return useApiQuery('GET /chats/:id', { params: { id } }, { initialData, staleTime: 0 });
}
