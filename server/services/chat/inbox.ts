/** Lists a user's chats and their messages, and tracks the unread ones. */
import { seq, type chat } from '@tamis/shared/api/chat';
import type { Held } from '@tamis/shared/api/endpoint';
import type { Page } from '@tamis/shared/api/fields';
import { z } from 'zod';
import {
  countUnreadThreads,
  findInbox,
  findInboxRow,
  findSides,
  moveReadMark,
  type InboxRow,
  type Side,
} from '../../database/queries/inbox';
import { findMessages } from '../../database/queries/messages';
import { signal } from '../../database/queries/signals';
import { getMessagePage, type SeqBounds } from '../../rules/messagePaging';
import { PAGE_SIZE, readCursor, timeAndIdKey, toPage, writeCursor } from '../../rules/paging';
import { Refusal } from '../../rules/refusal';
import type { Caller } from '../callers';
import type { Context } from '../context';
import { toPartner } from '../playerDisplay';
import { toLocalizedMessage, type Message } from './views';

type Chat = Held<typeof chat>;

/** The badge shows "99+" from this count. */
const MAX_UNREAD_COUNT = 100;

const historyKey = z.object({ after: seq.optional(), before: seq.optional() });

function toChat(ctx: Context, row: InboxRow, caller: Caller): Chat {
  const { matchId, threadId, open, unread, sport, startAt } = row;
  const partner = { id: row.partnerId, displayName: row.partnerName, photoId: row.partnerPhotoId };
  return {
    matchId,
    threadId,
    partner: toPartner(ctx, partner, caller.locale),
    match: sport && startAt && { sport, startAt },
    open,
    unread,
    lastMessage: row.id === null ? null : toLocalizedMessage(row, row, caller),
  };
}

async function readCallerSide(ctx: Context, caller: Caller, matchId: string): Promise<Side> {
  const side = (await findSides(ctx.db, matchId)).find(({ userId }) => userId === caller.id);
  if (!side) throw new Refusal('chat_not_found');
  return side;
}

export async function listChats(
  ctx: Context,
  caller: Caller,
  cursor: string | undefined,
): Promise<Page<Chat>> {
  const rows = await findInbox(ctx.db, caller.id, readCursor(cursor, timeAndIdKey), PAGE_SIZE + 1);
  const { items, nextCursor } = toPage(rows, (last) => [last.lastAt, last.threadId]);
  return { items: items.map((row) => toChat(ctx, row, caller)), nextCursor };
}

export async function readChat(ctx: Context, caller: Caller, matchId: string): Promise<Chat> {
  const row = await findInboxRow(ctx.db, caller.id, matchId);
  if (!row) throw new Refusal('chat_not_found');
  return toChat(ctx, row, caller);
}

export function countUnread(ctx: Context, userId: string): Promise<{ count: number }> {
  return countUnreadThreads(ctx.db, userId, MAX_UNREAD_COUNT);
}

export async function markRead(
  ctx: Context,
  caller: Caller,
  matchId: string,
  upTo: number,
): Promise<void> {
  const side = await readCallerSide(ctx, caller, matchId);
  if (await moveReadMark(ctx.db, side, Math.min(upTo, side.lastSeq)))
    await signal(ctx.db, [{ type: 'changed', topic: 'chats', userIds: [caller.id] }]);
}

export async function readHistory(
  ctx: Context,
  caller: Caller,
  matchId: string,
  { cursor, ...bounds }: SeqBounds & { cursor?: string },
): Promise<Page<Message>> {
  const side = await readCallerSide(ctx, caller, matchId);
  const { range, nextBounds } = getMessagePage(
    readCursor(cursor, historyKey) ?? bounds,
    side.lastSeq,
  );
  const rows = await findMessages(ctx.db, side.threadId, range);
  return {
    items: rows.map((row) => toLocalizedMessage(row, side, caller)),
    nextCursor: nextBounds && writeCursor(nextBounds),
  };
}
