/** What happens to a match, told in its thread. The push, if any, is the event's own. */
import { randomUUID } from 'node:crypto';
import type { Db } from '../../database/connection';
import { announce, type Announcement } from '../../database/queries/announcements';
import { appendMessages, type MessageRow } from '../../database/queries/messages';
import { lockMatchThreads } from '../../database/queries/threads';
import type { EventDetails, MatchEvent } from '../../texts/matches';
import { toLocalizedMessage } from './views';

export interface SystemEvent {
  matchId: string;
  event: MatchEvent;
  actorId: string | null;
  at: Date;
  details: EventDetails;
}

/** A match that was never sent has no thread, and its events are left out. */
export async function postSystemMessages(tx: Db, events: readonly SystemEvent[]): Promise<void> {
  if (events.length === 0) return;
  const locked = await lockMatchThreads(tx, [...new Set(events.map(({ matchId }) => matchId))]);
  const threads = new Map(locked.map((thread) => [thread.matchId, thread]));
  const rows: MessageRow[] = [];
  const announcements: Announcement[] = [];

  for (const { matchId, event, actorId, at, details } of events) {
    const thread = threads.get(matchId);
    if (!thread) continue;
    const row = {
      id: randomUUID(),
      threadId: thread.threadId,
      seq: ++thread.lastSeq,
      authorId: actorId,
      clientId: null,
      body: null,
      event,
      details,
      sentAt: at,
    };
    rows.push(row);
    for (const member of thread.members) {
      const message = toLocalizedMessage(row, { ...member, matchId }, member);
      announcements.push({ userIds: [member.userId], message });
    }
  }
  await appendMessages(tx, rows);
  await announce(tx, announcements);
}
