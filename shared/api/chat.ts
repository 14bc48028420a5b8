/** Threads and their messages. A thread goes by its match's id, or by its own before it has one. */
import { z } from 'zod';
import type { Endpoints, Wire } from './endpoint';
import { cursor, id, idParams, instant, page, partner, sport } from './fields';

export const message = z.object({
  id,
  matchId: id,
  /** Stays the same when a match adopts an introduction, and works wherever `matchId` does. */
  threadId: id,
  /** Counts from 1 in each thread, with no gap. */
  seq: z.int(),
  clientId: z.string().nullable(),
  senderId: id.nullable(),
  kind: z.enum(['text', 'system']),
  body: z.string(),
  /** Its sender has deleted their account, and `body` says so. */
  erased: z.boolean(),
  sentAt: instant,
});
export type Message = Wire<typeof message>;

export const chat = z.object({
  matchId: id,
  threadId: id,
  partner,
  /** Null in an introduction. */
  match: z.object({ sport, startAt: instant }).nullable(),
  /** False after a block, and once the partner is suspended or deleted. */
  open: z.boolean(),
  unread: z.int(),
  lastMessage: message.nullable(),
});
export type Chat = Wire<typeof chat>;

export const seq = z.int32().nonnegative();
const seqInQuery = z.coerce.number<number>().pipe(seq).optional();
const onThread = { access: 'participant', params: idParams } as const;

export const chatApi = {
  'POST /players/:id/chat': {
    summary: 'The pair’s live match thread, or else an introduction thread',
    access: 'player',
    params: idParams,
    response: z.object({ matchId: id }),
  },
  'GET /chats': {
    summary: 'The threads that hold a message, latest first',
    access: 'player',
    query: z.object({ cursor }),
    response: page(chat),
  },
  'GET /chats/unread': {
    summary: 'How many threads hold unread messages',
    access: 'player',
    response: z.object({ count: z.int() }),
  },
  'GET /chats/:id': { ...onThread, summary: 'One thread', response: chat },
  'POST /chats/:id/read': {
    ...onThread,
    summary: 'Marks a thread as read up to a message',
    body: z.object({ seq }),
  },
  'GET /matches/:id/messages': {
    ...onThread,
    summary: 'A thread’s latest messages, or those next to `after` or `before`; oldest first',
    query: z.object({ after: seqInQuery, before: seqInQuery, cursor }),
    response: page(message),
  },
} as const satisfies Endpoints;
