/** Stores incoming texts: whatever has queued during one write goes as the next. */
import { Refusal } from '../rules/refusal';
import { sendTexts, type Text } from '../services/chat/send';
import type { Context } from '../services/context';
import { send, type Peer } from './peers';

const MAX_BATCH = 500;
const MAX_QUEUED = 20_000;
/** A socket with this many texts waiting is not read from, which slows its sender down. */
const MAX_WAITING = 16;

export interface Writer {
  submit: (peer: Peer, text: Text) => void;
  /** Texts queue up until `resume`. Settles once the write under way has ended. */
  pause: () => Promise<void>;
  resume: () => void;
}

export function refuse(peer: Peer, refusal: Refusal, clientId: string | null = null): void {
  const { code, message } = refusal.explain(peer.locale);
  send(peer, { type: 'error', code, message, clientId });
}

export function createWriter(ctx: Context): Writer {
  const queue: (Text & { peer: Peer })[] = [];
  let writing: Promise<void> | undefined;
  let paused = false;

  async function write(batch: typeof queue): Promise<void> {
    // A failed commit may have gone through, so only the sender, who has a clientId, tries again.
    const refusals = await sendTexts(ctx, batch).catch((error: unknown) => {
      ctx.log.error({ err: error }, 'messages not stored');
      return batch.map(() => new Refusal('server_error'));
    });
    batch.forEach(({ peer, clientId }, position) => {
      const refusal = refusals[position];
      if (refusal) refuse(peer, refusal, clientId);
      if (--peer.waiting === 0 && peer.socket.isPaused) peer.socket.resume();
    });
  }

  function next(): void {
    if (writing || paused || queue.length === 0) return;
    writing = write(queue.splice(0, MAX_BATCH)).finally(() => {
      writing = undefined;
      next();
    });
  }

  return {
    submit(peer, text) {
      if (queue.length >= MAX_QUEUED) return refuse(peer, new Refusal('chat_busy'), text.clientId);
      if (++peer.waiting >= MAX_WAITING) peer.socket.pause();
      queue.push({ ...text, peer });
      next();
    },
    async pause() {
      paused = true;
      await writing;
    },
    resume() {
      paused = false;
      next();
    },
  };
}
