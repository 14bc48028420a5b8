/** What travels on the WebSocket at `/ws?token=`, as JSON text. `&locale=` words its refusals. */
import { z } from 'zod';
import { MAX_MESSAGE_LENGTH } from '../constants/limits';
import type { Topic } from '../constants/topics';
import { message } from './chat';
import type { Wire } from './endpoint';
import { id, requiredText, storable } from './fields';

/** The sender's own name for a message, which makes sending it again harmless. */
export const clientId = storable.min(1).max(100);

export const clientFrame = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('message'),
    matchId: id,
    body: requiredText(MAX_MESSAGE_LENGTH),
    clientId: clientId.nullish(),
  }),
  /** For a client that cannot see the protocol's own pings. */
  z.object({ type: z.literal('ping') }),
]);
export type ClientFrame = Wire<typeof clientFrame>;

export const serverEvent = z.discriminatedUnion('type', [
  /** Comes once the message is stored. The sender gets it too, as the acknowledgement. */
  message.extend({ type: z.enum(['message', 'system']) }),
  z.object({
    type: z.literal('error'),
    code: z.string(),
    message: z.string(),
    clientId: z.string().nullable(),
  }),
  z.object({ type: z.literal('changed'), topic: z.custom<Topic>() }),
  /** Events may have been missed: catch up, as after a reconnect. */
  z.object({ type: z.literal('resync') }),
  z.object({ type: z.literal('pong') }),
]);
export type ServerEvent = Wire<typeof serverEvent>;
