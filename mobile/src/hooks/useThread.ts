/** A thread on show: its messages, kept live and marked as read, and the way to add one. */
import type { Chat, Message } from '@tamis/shared/api/chat';
import {
  focusManager,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import type { ApiError } from '../api/errors';
import { useApiMutation } from '../api/hooks';
import type { Transcript } from '../chat/history';
import { toTimeline, type Entry } from '../chat/timeline';
import { useMe } from '../contexts/MeContext';
import { useMessenger } from '../contexts/MessengerContext';
import { useRuntime } from '../contexts/RuntimeContext';
import { useStore } from './useStore';

export interface Thread {
  query: UseQueryResult<Message[]>;
  timeline: Entry[];
  hasEarlier: boolean;
  earlier: UseMutationResult<void, ApiError, void>;
  send: (body: string) => void;
}

const foreground = {
  get: () => focusManager.isFocused(),
  subscribe: (listener: () => void) => focusManager.subscribe(listener),
};

const allMessages = ({ pages }: Transcript): Message[] => pages.flat();

function useReading({ threadId, matchId, unread }: Chat, lastSeq: number | undefined): void {
  const { services, client } = useRuntime();
  const [onTop, inForeground] = [useIsFocused(), useStore(foreground)];
  const looking = onTop && inForeground;
  const reachable = useStore(client.reachable);
  const { mutate: markRead } = useApiMutation('POST /chats/:id/read', { changes: ['chats'] });

  useEffect(() => {
    if (looking && reachable && unread > 0 && lastSeq)
      markRead({ params: { id: threadId }, body: { seq: lastSeq } });
  }, [looking, reachable, unread, lastSeq, threadId, markRead]);

  useEffect(
    () => (looking ? services.push.muteChats([threadId, matchId]) : undefined),
    [looking, services, threadId, matchId],
  );
}

export function useThread(chat: Chat): Thread {
  const { threadId } = chat;
  const { id: userId } = useMe();
  const { history, outbox } = useMessenger();
  const outgoing = useStore(outbox.messages);
  const earlier = useMutation({ mutationFn: () => history.loadEarlier(threadId) });
  const query = useQuery({
    queryKey: history.keyOf(threadId),
    queryFn: () => history.catchUp(threadId),
    select: allMessages,
    staleTime: 0,
    // It compares by position, and each new message moves all the others.
    structuralSharing: false,
  });
  const stored = query.data;
  useReading(chat, stored?.[0]?.seq);

  const timeline = useMemo(() => {
    const waiting = outgoing.filter((message) => message.threadId === threadId);
    return toTimeline(stored ?? [], waiting, userId);
  }, [stored, outgoing, threadId, userId]);

  return {
    query,
    timeline,
    hasEarlier: (stored?.at(-1)?.seq ?? 1) > 1,
    earlier,
    send: (body) => outbox.add({ clientId: randomUUID(), threadId, body }),
  };
}
