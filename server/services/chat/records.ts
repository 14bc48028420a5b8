/** Messages for those who are not chatting: the operator, the export and the deletion. */
import type { Reader } from '@tamis/shared/constants/locales';
import { readInBatches, type Batches } from '../../database/batches';
import type { Db } from '../../database/connection';
import { findSides } from '../../database/queries/inbox';
import { findMessages, findTextsBy, type WrittenText } from '../../database/queries/messages';
import { wordMessage, type Message } from './wording';

export { blankTextsBy as eraseMessages } from '../../database/queries/messages';

const TRANSCRIPT_LENGTH = 500;

/** The end of a thread, oldest first, with each event naming who caused it. */
export async function readTranscript(db: Db, matchId: string, reader: Reader): Promise<Message[]> {
  const [one, other] = await findSides(db, matchId);
  if (!one || !other) return [];
  const stretch = { after: one.lastSeq - TRANSCRIPT_LENGTH, upTo: one.lastSeq };
  const rows = await findMessages(db, one.threadId, stretch);
  return rows.map((row) => wordMessage(row, row.authorId === one.userId ? other : one, reader));
}

export async function isInThread(
  db: Db,
  matchId: string,
  userId: string,
  otherId: string,
): Promise<boolean> {
  const sides = await findSides(db, matchId);
  return sides.some((side) => side.userId === userId && side.partnerId === otherId);
}

export function exportMessages(db: Db, userId: string): Batches<object> {
  return readInBatches<WrittenText, object>(
    (request) => findTextsBy(db, userId, request),
    ({ matchId, body, sentAt }) => ({ matchId, body, sentAt }),
  );
}
