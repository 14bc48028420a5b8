/** Stores a batch of texts in one transaction, with a fixed number of statements. */
import { randomUUID } from 'node:crypto';
import { MINUTE } from '@tamis/shared/constants/durations';
import { later } from '@tamis/shared/utils/time';
import type { Db } from '../../database/connection';
import { announce, type Announcement } from '../../database/queries/announcements';
import { appendMessages, type MessageRow } from '../../database/queries/messages';
import { findSenders, tryLockSenders, type SenderRow } from '../../database/queries/senders';
import { createSequencer, type Text } from '../../rules/chat';
import { Refusal } from '../../rules/refusal';
import type { Context } from '../context';
import { notify, type Notice } from '../push';
import { toMessage } from './views';

/** Keeps a push well within the 4 kB that APNs and FCM take. */
const PREVIEW = /^(.{200}).+$/su;

/**
 * `deferred` means that another transaction holds a required lock and the caller must retry. It
 * applies to all of a sender's texts in the batch, which preserves their order.
 */
export type SendResult = 'stored' | 'deferred' | Refusal;

type TextRow = MessageRow & { authorId: string; body: string };

interface AcceptedText {
  sender: SenderRow;
  row: TextRow;
  isDuplicate: boolean;
}

/** Returns one entry per text, in order. */
function classifyTexts(
  texts: readonly Text[],
  senders: readonly SenderRow[],
  now: Date,
): (AcceptedText | Refusal)[] {
  const sendersByIndex = new Map(senders.map((sender) => [sender.textIndex, sender]));
  const newRowsByKey = new Map<string, TextRow>();
  const assignSeq = createSequencer();

  return texts.map(({ senderId: authorId, clientId = null, body }, index) => {
    const sender = sendersByIndex.get(index);
    if (!sender) return new Refusal('chat_not_found');
    const { threadId, duplicate } = sender;
    if (duplicate) {
      const sentAt = new Date(duplicate.sentAt);
      const row = { ...duplicate, threadId, authorId, clientId, event: null, sentAt };
      return { sender, row, isDuplicate: true };
    }
    const key = clientId === null ? undefined : `${threadId}:${authorId}:${clientId}`;
    const duplicateInBatch = key && newRowsByKey.get(key);
    if (duplicateInBatch) return { sender, row: duplicateInBatch, isDuplicate: true };

    const seq = assignSeq(authorId, sender);
    if (seq instanceof Refusal) return seq;
    const id = randomUUID();
    const row = { id, threadId, seq, authorId, clientId, body, event: null, sentAt: now };
    if (key) newRowsByKey.set(key, row);
    return { sender, row, isDuplicate: false };
  });
}

function toNotice({ sender, row }: AcceptedText): Notice {
  return {
    userId: sender.partnerId,
    mentionedUserId: row.authorId,
    group: 'messages',
    target: { screen: 'chat', matchId: sender.matchId },
    text: () => ({ title: sender.senderName, body: row.body.replace(PREVIEW, '$1…') }),
  };
}

/** A duplicate is announced to its sender only, as the acknowledgement. */
function toAnnouncement({ sender, row, isDuplicate }: AcceptedText): Announcement {
  return {
    userIds: isDuplicate ? [row.authorId] : [row.authorId, sender.partnerId],
    message: toMessage(row, sender.matchId, row.body),
  };
}

/** `tx` must hold the sender and thread locks of every text. */
async function storeTexts(
  ctx: Context,
  tx: Db,
  texts: readonly Text[],
): Promise<Map<Text, SendResult>> {
  if (texts.length === 0) return new Map();
  const now = ctx.clock.now();
  const senders = await findSenders(tx, texts, later(now, -MINUTE));
  const entries = classifyTexts(texts, senders, now);
  const acceptedTexts = entries.filter(
    (entry): entry is AcceptedText => !(entry instanceof Refusal),
  );
  const newTexts = acceptedTexts.filter(({ isDuplicate }) => !isDuplicate);
  const newRows = newTexts.map(({ row }) => row);
  const notices = newTexts.filter(({ sender }) => sender.partnerHasDevice).map(toNotice);

  await appendMessages(tx, newRows);
  await notify(ctx, tx, notices);
  await announce(tx, acceptedTexts.map(toAnnouncement));
  return new Map(
    texts.map((text, index) => {
      const entry = entries[index];
      return [text, entry instanceof Refusal ? entry : 'stored'];
    }),
  );
}

/** Returns one result per text, in order. Stored texts reach the members' sockets at commit. */
export function sendTexts(ctx: Context, texts: readonly Text[]): Promise<SendResult[]> {
  return ctx.db.transaction(async (tx) => {
    // The sender's lock makes the rate limit and duplicate detection hold across processes.
    const failures = await tryLockSenders(tx, texts);
    const failedIndexes = new Set(failures.map(({ textIndex }) => textIndex));
    const deferredSenderIds = new Set(
      failures.filter(({ isContended }) => isContended).map(({ senderId }) => senderId),
    );
    const lockedTexts = texts.filter(
      ({ senderId }, index) => !failedIndexes.has(index) && !deferredSenderIds.has(senderId),
    );
    const results = await storeTexts(ctx, tx, lockedTexts);
    return texts.map((text) => {
      if (deferredSenderIds.has(text.senderId)) return 'deferred';
      return results.get(text) ?? new Refusal('chat_not_found');
    });
  });
}
