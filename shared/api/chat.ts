/** Threads and their messages. A thread goes by its match's id, or by its own before it has one. */
import { z } from 'zod';
import type { Endpoints, Wire } from './endpoint';
import { id, idParams, instant, page } from './fields';

export const message = z.object({
  id,
  matchId: id,
  seq: z.int(),
  clientId: z.string().nullable(),
  senderId: id.nullable(),
  kind: z.enum(['text', 'system']),
  body: z.string(),
  sentAt: instant,
});
export type Message = Wire<typeof message>;

const seq = z.coerce.number<number>().pipe(z.int32().nonnegative()).optional();

export const chatApi = {
  'POST /players/:id/chat': {
    summary: 'The pair’s live match thread, or else an introduction thread',
    access: 'player',
    params: idParams,
    response: z.object({ matchId: id }),
  },
  'GET /chats/unread': {
    summary: 'How many threads hold unread messages',
    access: 'player',
    response: z.object({ count: z.int() }),
  },
  'GET /matches/:id/messages': {
    summary: 'A thread’s history, oldest first',
    access: 'participant',
    params: idParams,
    query: z.object({ after: seq, before: seq }),
    response: page(message),
  },
} as const satisfies Endpoints;
