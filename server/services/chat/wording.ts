/** A stored message, as one person reads it. */
import type { message } from '@tamis/shared/api/chat';
import type { Held } from '@tamis/shared/api/endpoint';
import type { Localized, Reader } from '@tamis/shared/constants/locales';
import type { MessageRow } from '../../database/queries/messages';
import { wordMatchEvent } from '../../texts/matches';
import { shownName } from '../portraits';

export type Message = Held<typeof message>;

const ERASED: Localized = { en: 'Message deleted', fr: 'Message supprimé' };

/** Whose side of which thread a message is seen from. */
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

export function wordMessage(row: MessageRow, from: Viewpoint, reader: Reader): Message {
  if (row.event === null) return toMessage(row, from.matchId, row.body ?? ERASED[reader.locale]);
  const circumstances = {
    actorName: shownName(from.partnerName, reader.locale),
    byReader: row.authorId === from.userId,
    details: row.details,
  };
  return toMessage(row, from.matchId, wordMatchEvent(row.event, circumstances, reader));
}
