/** Stores incoming texts in batches: those queued during one write form the next batch. */
import { setTimeout as sleep } from 'node:timers/promises';
import { MESSAGES_A_MINUTE } from '../rules/chat';
import { Refusal } from '../rules/refusal';
import { sendTexts, type SendResult } from '../services/chat/send';
import type { Context } from '../services/context';
import { sendRefusal } from './peers';
import { createTextQueue, type QueuedText } from './textQueue';

const BATCH_SIZE = 500;
const MAX_QUEUED_TEXTS = 20_000;
/** Stops one sender from filling the queue. Above the rate limit, to leave room for duplicates. */
const MAX_QUEUED_TEXTS_PER_SENDER = 2 * MESSAGES_A_MINUTE;
/** Backpressure: a socket with this many pending texts is not read until all are processed. */
const MAX_PENDING_TEXTS_PER_SOCKET = 16;
/** The delay after a batch in which every text was deferred. */
const LOCK_RETRY_DELAY_MS = 5;

export interface Writer {
  /** Throws a `Refusal` if the queue, or the sender's share of it, is full. */
  submitText: (text: QueuedText) => void;
  /** Texts queue up until `resume`. Settles once the write under way has ended. */
  pause: () => Promise<void>;
  resume: () => void;
}

function completeText({ peer, clientId }: QueuedText, result: SendResult | undefined): void {
  if (result instanceof Refusal) sendRefusal(peer, result, clientId);
  peer.pendingTextCount--;
  if (peer.pendingTextCount === 0 && peer.socket.isPaused) peer.socket.resume();
}

export function createWriter(ctx: Context): Writer {
  const queue = createTextQueue();
  let currentWrite: Promise<void> | undefined;
  let isPaused = false;

  async function writeBatch(batch: QueuedText[]): Promise<void> {
    // A failed commit may have been applied, so only the client retries, with the same clientId.
    const results = await sendTexts(ctx, batch).catch((error: unknown) => {
      ctx.log.error({ err: error }, 'messages not stored');
      return batch.map(() => new Refusal('server_error'));
    });

    const deferredTexts: QueuedText[] = [];
    batch.forEach((text, index) => {
      if (results[index] === 'deferred') deferredTexts.push(text);
      else completeText(text, results[index]);
    });
    queue.requeueTexts(deferredTexts);
    if (deferredTexts.length === batch.length) await sleep(LOCK_RETRY_DELAY_MS);
  }

  function startNextWrite(): void {
    if (currentWrite || isPaused || queue.getSize() === 0) return;
    currentWrite = writeBatch(queue.dequeueBatch(BATCH_SIZE)).finally(() => {
      currentWrite = undefined;
      startNextWrite();
    });
  }

  return {
    submitText(text) {
      if (queue.getSize() >= MAX_QUEUED_TEXTS) throw new Refusal('chat_busy');
      if (queue.countTextsFrom(text.senderId) >= MAX_QUEUED_TEXTS_PER_SENDER)
        throw new Refusal('too_many_messages', { max: MESSAGES_A_MINUTE });
      text.peer.pendingTextCount++;
      if (text.peer.pendingTextCount >= MAX_PENDING_TEXTS_PER_SOCKET) text.peer.socket.pause();
      queue.enqueueText(text);
      startNextWrite();
    },
    async pause() {
      isPaused = true;
      await currentWrite;
    },
    resume() {
      isPaused = false;
      startNextWrite();
    },
  };
}
