/** New messages, on their way to whichever processes hold their readers' sockets. */
import type { message } from '@tamis/shared/api/chat';
import type { Held } from '@tamis/shared/api/endpoint';
import type { serverEvent } from '@tamis/shared/api/socket';
import sql from 'sql-template-tag';
import type { Db } from '../connection';

export const ANNOUNCEMENT_CHANNEL = 'tamis_messages';

/** `JSON.stringify` escapes both separators, so neither occurs inside a field. */
const FIELD_SEPARATOR = '\t';
const PAYLOAD_SEPARATOR = '\n';

/** The longest one takes under 5,200 of the 8,000 bytes that a notification holds. */
export interface Announcement {
  userIds: string[];
  message: Held<typeof message>;
}

/**
 * The event is serialised once, and listeners forward it without parsing. `index` keeps payloads
 * distinct, because PostgreSQL deduplicates identical notifications within a transaction.
 */
function encodeAnnouncement({ userIds, message }: Announcement, index: number): string {
  const type = message.kind === 'text' ? 'message' : 'system';
  const event: Held<typeof serverEvent> = { type, ...message };
  return [userIds.join(','), JSON.stringify(event), index].join(FIELD_SEPARATOR);
}

export function decodeAnnouncement(payload: string): { userIds: string[]; eventJson: string } {
  const [userIds = '', eventJson = ''] = payload.split(FIELD_SEPARATOR);
  return { userIds: userIds.split(','), eventJson };
}

/** PostgreSQL delivers them at commit, in this order, and in the order of commits. */
export async function announce(tx: Db, announcements: readonly Announcement[]): Promise<void> {
  if (announcements.length === 0) return;
  const payloads = announcements.map(encodeAnnouncement).join(PAYLOAD_SEPARATOR);
  await tx.run(sql`
    select count(pg_notify(${ANNOUNCEMENT_CHANNEL}, payload))
    from unnest(string_to_array(${payloads}, ${PAYLOAD_SEPARATOR})) payload`);
}
