/** Reads messages outside a chat: for an operator's case, and for a data export. */
import type { Reader } from '@tamis/shared/constants/locales';
import { readInBatches, type Batches } from '../../database/batches';
import type { Db } from '../../database/connection';
import { findSides } from '../../database/queries/inbox';
import { findMessages, findTextsBy, type WrittenText } from '../../database/queries/messages';
import { toLocalizedMessage, type Message } from './views';

const TRANSCRIPT_LENGTH = 500;

/** Returns the last `TRANSCRIPT_LENGTH` messages, oldest first. Each event names its actor. */
export async function readTranscript(db: Db, matchId: string, reader: Reader): Promise<Message[]> {
  const [one, other] = await findSides(db, matchId);
  if (!one || !other) return [];
  const range = { after: one.lastSeq - TRANSCRIPT_LENGTH, upTo: one.lastSeq };
  const rows = await findMessages(db, one.threadId, range);
  return rows.map((row) =>
    toLocalizedMessage(row, row.authorId === one.userId ? other : one, reader),
  );
}

export function exportMessages(db: Db, userId: string): Batches<object> {
  return readInBatches<WrittenText, object>(
    (request) => findTextsBy(db, userId, request),
    ({ matchId, body, sentAt }) => ({ matchId, body, sentAt }),
  );
}
