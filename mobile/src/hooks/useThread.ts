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

function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isInForeground = useStore(foreground);
  return isFocused && isInForeground;
}

/** Marks `chat` as read up to `latestMessage` while its screen is visible. */
function useMarkAsRead(chat: Chat, latestMessage: Message | undefined): void {
  const { threadId } = chat;
  const { id: userId } = useMe();
  const isVisible = useIsScreenVisible();
  const isOnline = useStore(useRuntime().client.reachable);
  const { mutate: markRead } = useApiMutation('POST /chats/:id/read', { changes: ['chats'] });

  // `chat.unread` omits a message from the socket until `chat` is refetched.
  const seq = latestMessage?.seq ?? 0;
  const isNewlyReceived = seq > (chat.lastMessage?.seq ?? 0) && latestMessage?.senderId !== userId;
  const hasUnread = chat.unread > 0 || isNewlyReceived;

  useEffect(() => {
    if (isVisible && isOnline && hasUnread && seq > 0)
      markRead({ params: { id: threadId }, body: { seq } });
  }, [isVisible, isOnline, hasUnread, seq, threadId, markRead]);
}

function useMutePushes({ threadId, matchId }: Chat): void {
  const { services } = useRuntime();
  const isVisible = useIsScreenVisible();
  useEffect(
    () => (isVisible ? services.push.muteChats([threadId, matchId]) : undefined),
    [isVisible, services, threadId, matchId],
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
  useMarkAsRead(chat, stored?.[0]);
  useMutePushes(chat);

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
