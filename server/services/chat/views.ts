/** Converts a stored message to its API form, in the reader's language. */
import type { message } from '@tamis/shared/api/chat';
import type { Held } from '@tamis/shared/api/endpoint';
import type { Localized, Reader } from '@tamis/shared/constants/locales';
import type { MessageRow } from '../../database/queries/messages';
import { wordMatchEvent } from '../../texts/matches';
import { getDisplayName } from '../playerDisplay';

export type Message = Held<typeof message>;

const ERASED: Localized = { en: 'Message deleted', fr: 'Message supprimé' };

/** The thread member for whom a message is rendered. */
interface Viewpoint {
  matchId: string;
  userId: string;
  partnerName: string | null;
}

export function toMessage(row: MessageRow, matchId: string, body: string): Message {
  const { id, threadId, seq, clientId, sentAt } = row;
  const isText = row.event === null;
  return {
    id,
    matchId,
    threadId,
    seq,
    clientId,
    senderId: isText ? row.authorId : null,
    kind: isText ? 'text' : 'system',
    body,
    erased: isText && row.body === null,
    sentAt,
  };
}

export function toLocalizedMessage(row: MessageRow, from: Viewpoint, reader: Reader): Message {
  if (row.event === null) return toMessage(row, from.matchId, row.body ?? ERASED[reader.locale]);
  const circumstances = {
    actorName: getDisplayName(from.partnerName, reader.locale),
    byReader: row.authorId === from.userId,
    details: row.details,
  };
  return toMessage(row, from.matchId, wordMatchEvent(row.event, circumstances, reader));
}
