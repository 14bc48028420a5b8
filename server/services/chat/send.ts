/** Stores a batch of texts, in the same few statements however many there are. */
import { randomUUID } from 'node:crypto';
import { MINUTE } from '@tamis/shared/constants/durations';
import { later } from '@tamis/shared/utils/time';
import { announce } from '../../database/queries/announcements';
import {
  appendMessages,
  findTexts,
  type MessageRow,
  type TextKey,
} from '../../database/queries/messages';
import { lockUsers } from '../../database/queries/pairs';
import { lockSeats, type LockedSeat } from '../../database/queries/threads';
import { createTurnstile } from '../../rules/chat';
import { Refusal } from '../../rules/refusal';
import type { Context } from '../context';
import { notify, type Notice } from '../push';
import { toMessage } from './wording';

/** Keeps a push well within the 4 kB that APNs and FCM take. */
const PREVIEW = /^(.{200}).+$/su;

export interface Text {
  senderId: string;
  matchId: string;
  body: string;
  clientId?: string | null;
}

interface Accepted {
  seat: LockedSeat;
  row: MessageRow;
  body: string;
  /** False for a text that had been stored before. */
  isNew: boolean;
}

function keyOf({ threadId, senderId }: LockedSeat, text: Text | undefined): TextKey {
  return { threadId, authorId: senderId, clientId: text?.clientId ?? null };
}

function sortOut(
  texts: readonly Text[],
  seats: readonly LockedSeat[],
  stored: readonly MessageRow[],
  sentAt: Date,
): (Accepted | Refusal)[] {
  const label = (key: TextKey): string => `${key.threadId}${key.authorId}${key.clientId}`;
  const known = new Map(stored.map((row) => [label(row), row]));
  const seatAt = new Map(seats.map((seat) => [seat.position, seat]));
  const admit = createTurnstile();

  return texts.map((text, position) => {
    const seat = seatAt.get(position);
    if (!seat) return new Refusal('chat_not_found');
    const key = keyOf(seat, text);
    const earlier = key.clientId === null ? undefined : known.get(label(key));
    if (earlier?.body) return { seat, row: earlier, body: earlier.body, isNew: false };

    const seq = admit(seat);
    if (seq instanceof Refusal) return seq;
    const row = { ...key, id: randomUUID(), seq, body: text.body, event: null, sentAt };
    if (key.clientId !== null) known.set(label(key), row);
    return { seat, row, body: text.body, isNew: true };
  });
}

function toNotice({ seat, body }: Accepted): Notice {
  return {
    userId: seat.partnerId,
    group: 'messages',
    target: { screen: 'chat', matchId: seat.matchId },
    text: () => ({ title: seat.senderName, body: body.replace(PREVIEW, '$1…') }),
  };
}

/**
 * Gives each text's refusal, or null. The others reach both players' sockets at commit,
 * but for a repeat, which only its sender hears again.
 */
export function sendTexts(ctx: Context, texts: readonly Text[]): Promise<(Refusal | null)[]> {
  return ctx.db.transaction(async (tx) => {
    // The limits and the search for repeats hold across processes because senders take turns.
    await lockUsers(tx, [...new Set(texts.map((text) => text.senderId))]);
    const seats = await lockSeats(tx, texts, later(ctx.clock.now(), -MINUTE));
    const keys = seats.map((seat) => keyOf(seat, texts[seat.position]));
    const stored = await findTexts(tx, keys);

    const outcomes = sortOut(texts, seats, stored, ctx.clock.now());
    const accepted = outcomes.flatMap((outcome) => (outcome instanceof Refusal ? [] : outcome));
    const added = accepted.filter(({ isNew }) => isNew);
    const rows = added.map(({ row }) => row);

    await appendMessages(tx, rows);
    await notify(ctx, tx, added.map(toNotice));
    await announce(
      tx,
      accepted.map(({ seat, row, body, isNew }) => ({
        userIds: isNew ? [seat.senderId, seat.partnerId] : [seat.senderId],
        message: toMessage(row, seat.matchId, body),
      })),
    );
    return outcomes.map((outcome) => (outcome instanceof Refusal ? outcome : null));
  });
}
