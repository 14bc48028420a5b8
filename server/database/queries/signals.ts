/** Hints between server processes. PostgreSQL delivers them when the transaction commits. */
import type { Topic } from '@tamis/shared/constants/topics';
import sql from 'sql-template-tag';
import type { Db } from '../connection';

export const SIGNAL_CHANNEL = 'tamis_signals';

export type Signal =
  /** These users' apps should read the topic again. */
  | { type: 'changed'; topic: Topic; userIds: string[] }
  /** Closes a user's sockets: all of them, or those of one sign-in. */
  | { type: 'disconnect'; userId: string; sessionId?: string };

export async function signal(db: Db, signals: readonly Signal[]): Promise<void> {
  if (signals.length === 0) return;
  const payloads = signals.map((each) => JSON.stringify(each));
  await db.run(sql`
    select count(pg_notify(${SIGNAL_CHANNEL}, payload)) from unnest(${payloads}::text[]) payload`);
}
