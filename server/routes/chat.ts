/** Threads and their history. Messages are sent on the socket. */
import type { chatApi } from '@tamis/shared/api/chat';
import { countUnread, listChats, markRead, readChat, readHistory } from '../services/chat/inbox';
import { openChat } from '../services/chat/threads';
import type { Handlers } from './handler';

export const chatRoutes: Handlers<typeof chatApi> = {
  'POST /players/:id/chat': ({ ctx, caller, params }) => openChat(ctx, caller.id, params.id),
  'GET /chats': ({ ctx, caller, query }) => listChats(ctx, caller, query.cursor),
  'GET /chats/unread': ({ ctx, caller }) => countUnread(ctx, caller.id),
  'GET /chats/:id': ({ ctx, caller, params }) => readChat(ctx, caller, params.id),
  'POST /chats/:id/read': ({ ctx, caller, params, body }) =>
    markRead(ctx, caller, params.id, body.seq),
  'GET /matches/:id/messages': ({ ctx, caller, params, query }) =>
    readHistory(ctx, caller, params.id, query),
};
