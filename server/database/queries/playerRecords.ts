/** Running totals of each player's matches, by sport. */
import type { Sport } from '@tamis/shared/constants/sports';
import sql from 'sql-template-tag';
import type { Mark } from '../../rules/match/marks';
import type { Db } from '../connection';

export interface PlayerRecord {
  sport: Sport;
  played: number;
  lateCancels: number;
  noShows: number;
  levelWeaker: number;
  levelAsStated: number;
  levelStronger: number;
}

export function readPlayerRecords(db: Db, userId: string): Promise<PlayerRecord[]> {
  return db.many(sql`
    select sport, played, late_cancels, no_shows, level_weaker, level_as_stated, level_stronger
    from player_records where user_id = ${userId} order by sport`);
}

export async function addMarks(tx: Db, marks: readonly Mark[]): Promise<void> {
  if (marks.length === 0) return;
  await tx.run(sql`
    insert into player_records as record
      (user_id, sport, played, late_cancels, no_shows, level_weaker, level_as_stated, level_stronger)
    select "userId", sport,
           count(*) filter (where kind = 'played'), count(*) filter (where kind = 'late_cancel'),
           count(*) filter (where kind = 'no_show'), count(*) filter (where kind = 'weaker'),
           count(*) filter (where kind = 'as_stated'), count(*) filter (where kind = 'stronger')
    from json_to_recordset(${JSON.stringify(marks)}) as mark ("userId" uuid, sport sport, kind text)
    group by 1, 2 order by 1, 2
    on conflict (user_id, sport) do update set
      played = record.played + excluded.played,
      late_cancels = record.late_cancels + excluded.late_cancels,
      no_shows = record.no_shows + excluded.no_shows,
      level_weaker = record.level_weaker + excluded.level_weaker,
      level_as_stated = record.level_as_stated + excluded.level_as_stated,
      level_stronger = record.level_stronger + excluded.level_stronger`);
}
