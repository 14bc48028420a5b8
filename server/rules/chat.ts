/** Applies the chat limits to a batch of texts, and assigns their sequence numbers. */
import { Refusal } from './refusal';

export const MESSAGES_A_MINUTE = 120;
export const MESSAGES_BEFORE_REPLY = 3;
export const INTRODUCTIONS_A_DAY = 20;

export interface Text {
  senderId: string;
  matchId: string;
  body: string;
  clientId?: string | null;
}

/** The state of a sender and their thread before the batch. */
export interface SenderState {
  threadId: string;
  partnerId: string;
  lastSeq: number;
  /** False if either member is deleted or suspended, or blocks the other. */
  isOpen: boolean;
  /** True in an introduction that contains no text from the partner. */
  isAwaitingReply: boolean;
  /** Counted over all of the sender's threads. */
  sentLastMinute: number;
}

type AssignSeq = (senderId: string, state: SenderState) => number | Refusal;

/** Returns a function to call once for each new text of one batch, in order. */
export function createSequencer(): AssignSeq {
  const lastSeqByThread = new Map<string, number>();
  const authorsByThread = new Map<string, Set<string>>();
  const sentCountBySender = new Map<string, number>();

  return (senderId, state) => {
    const lastSeq = lastSeqByThread.get(state.threadId) ?? state.lastSeq;
    const authors = authorsByThread.get(state.threadId) ?? new Set();
    const sentCount = sentCountBySender.get(senderId) ?? state.sentLastMinute;
    const isAwaitingReply = state.isAwaitingReply && !authors.has(state.partnerId);

    if (!state.isOpen) return new Refusal('chat_closed');
    if (isAwaitingReply && lastSeq >= MESSAGES_BEFORE_REPLY)
      return new Refusal('awaiting_reply', { max: MESSAGES_BEFORE_REPLY });
    if (sentCount >= MESSAGES_A_MINUTE)
      return new Refusal('too_many_messages', { max: MESSAGES_A_MINUTE });

    lastSeqByThread.set(state.threadId, lastSeq + 1);
    authorsByThread.set(state.threadId, authors.add(senderId));
    sentCountBySender.set(senderId, sentCount + 1);
    return lastSeq + 1;
  };
}
