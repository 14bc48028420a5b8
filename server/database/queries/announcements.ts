/** New messages, on their way to whichever processes hold their readers' sockets. */
import type { message } from '@tamis/shared/api/chat';
import type { Held } from '@tamis/shared/api/endpoint';
import sql from 'sql-template-tag';
import type { Db } from '../connection';

export const ANNOUNCEMENT_CHANNEL = 'tamis_messages';

/** The longest one takes under 5,200 of the 8,000 bytes that a notification holds. */
export interface Announcement<Message = Held<typeof message>> {
  userIds: string[];
  message: Message;
}

/** PostgreSQL delivers them at commit, in this order, and in the order of commits. */
export async function announce(tx: Db, announcements: readonly Announcement[]): Promise<void> {
  if (announcements.length === 0) return;
  // It also merges equal payloads of one transaction, which `turn` tells apart.
  const payloads = announcements.map((each, turn) => ({ ...each, turn }));
  await tx.run(sql`
    select count(pg_notify(${ANNOUNCEMENT_CHANNEL}, payload::text))
    from json_array_elements(${JSON.stringify(payloads)}) payload`);
}
