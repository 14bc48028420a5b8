/** The texts waiting to be stored: one FIFO queue per sender, served round-robin. */
import type { Text } from '../rules/chat';
import type { Peer } from './peers';

export interface QueuedText extends Text {
  peer: Peer;
}

export interface TextQueue {
  getSize: () => number;
  countTextsFrom: (senderId: string) => number;
  enqueueText: (text: QueuedText) => void;
  /** Removes whole sender queues, oldest first, until the batch reaches `targetSize`. */
  dequeueBatch: (targetSize: number) => QueuedText[];
  /** Restores dequeued texts ahead of their senders' newer texts. */
  requeueTexts: (texts: readonly QueuedText[]) => void;
}

export function createTextQueue(): TextQueue {
  const queuesBySender = new Map<string, QueuedText[]>();
  let size = 0;

  function getSenderQueue(senderId: string): QueuedText[] {
    const queue = queuesBySender.get(senderId) ?? [];
    queuesBySender.set(senderId, queue);
    return queue;
  }

  return {
    getSize: () => size,
    countTextsFrom: (senderId) => queuesBySender.get(senderId)?.length ?? 0,
    enqueueText(text) {
      getSenderQueue(text.senderId).push(text);
      size++;
    },
    dequeueBatch(targetSize) {
      const batch: QueuedText[] = [];
      for (const [senderId, queue] of queuesBySender) {
        if (batch.length >= targetSize) break;
        batch.push(...queue);
        queuesBySender.delete(senderId);
      }
      size -= batch.length;
      return batch;
    },
    requeueTexts(texts) {
      for (const text of texts.toReversed()) getSenderQueue(text.senderId).unshift(text);
      size += texts.length;
    },
  };
}
