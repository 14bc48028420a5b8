/** The history of each match: one line for each row of the transition table that fired. */
import type { MatchState } from '@tamis/shared/api/matches';
import sql from 'sql-template-tag';
import type { Db } from '../connection';

export interface TimelineEntry {
  event: string;
  fromState: MatchState;
  toState: MatchState;
  actorId: string | null;
  at: Date;
}

export async function insertEvents(
  tx: Db,
  events: readonly (TimelineEntry & { matchId: string })[],
): Promise<void> {
  await tx.run(sql`
    insert into match_events (match_id, event, from_state, to_state, actor_id, at)
    select * from json_to_recordset(${JSON.stringify(events)}) as entry (
      "matchId" uuid, event text, "fromState" text, "toState" text, "actorId" uuid, at timestamptz)`);
}

export function readTimeline(db: Db, matchId: string): Promise<TimelineEntry[]> {
  return db.many(sql`
    select event, from_state, to_state, actor_id, at
    from match_events where match_id = ${matchId} order by id`);
}
