/** Which texts of a batch enter their thread, and under which number. */
import { Refusal } from './refusal';

export const MESSAGES_A_MINUTE = 120;
export const MESSAGES_BEFORE_REPLY = 3;
export const INTRODUCTIONS_A_DAY = 20;

/** A sender's place in a thread, as it stood before the batch. */
export interface Seat {
  threadId: string;
  matchId: string;
  senderId: string;
  partnerId: string;
  lastSeq: number;
  introduction: boolean;
  open: boolean;
  sent: number;
  received: number;
  /** In all the sender's threads. */
  sentLastMinute: number;
}

/** Gives a function to call for each new text of one batch, in order. */
export function createTurnstile(): (seat: Seat) => number | Refusal {
  const admitted = new Map<string, number>();
  const inBatch = (key: string): number => admitted.get(key) ?? 0;

  return (seat) => {
    const { threadId, senderId, partnerId } = seat;
    const sent = seat.sent + inBatch(threadId + senderId);
    const received = seat.received + inBatch(threadId + partnerId);

    if (!seat.open) return new Refusal('chat_closed');
    if (seat.introduction && received === 0 && sent >= MESSAGES_BEFORE_REPLY)
      return new Refusal('awaiting_reply', { max: MESSAGES_BEFORE_REPLY });
    if (seat.sentLastMinute + inBatch(senderId) >= MESSAGES_A_MINUTE)
      return new Refusal('too_many_messages', { max: MESSAGES_A_MINUTE });

    for (const key of [threadId, senderId, threadId + senderId])
      admitted.set(key, inBatch(key) + 1);
    return seat.lastSeq + inBatch(threadId);
  };
}
