/** Running totals of each player's matches, by sport. */
import type { Sport } from '@tamis/shared/constants/sports';
import sql from 'sql-template-tag';
import type { StatIncrement } from '../../rules/match/playerStats';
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

export async function incrementPlayerStats(
  tx: Db,
  increments: readonly StatIncrement[],
): Promise<void> {
  if (increments.length === 0) return;
  await tx.run(sql`
    insert into player_records as record
      (user_id, sport, played, late_cancels, no_shows, level_weaker, level_as_stated, level_stronger)
    select "userId", sport,
           count(*) filter (where kind = 'played'), count(*) filter (where kind = 'late_cancel'),
           count(*) filter (where kind = 'no_show'), count(*) filter (where kind = 'weaker'),
           count(*) filter (where kind = 'as_stated'), count(*) filter (where kind = 'stronger')
    from json_to_recordset(${JSON.stringify(increments)}) as increment ("userId" uuid, sport sport, kind text)
    group by 1, 2 order by 1, 2
    on conflict (user_id, sport) do update set
      played = record.played + excluded.played,
      late_cancels = record.late_cancels + excluded.late_cancels,
      no_shows = record.no_shows + excluded.no_shows,
      level_weaker = record.level_weaker + excluded.level_weaker,
      level_as_stated = record.level_as_stated + excluded.level_as_stated,
      level_stronger = record.level_stronger + excluded.level_stronger`);
}

/**
 * Decrements the reporter's late cancellations if they cancelled the match of `reportId` late.
 * Does nothing if another of their reports on that match was already upheld.
 */
export async function excuseLateCancellation(tx: Db, reportId: string): Promise<void> {
  await tx.run(sql`
    update player_records record set late_cancels = late_cancels - 1
    from reports report join matches m on m.id = report.match_id
    where report.id = ${reportId}
      and (record.user_id, record.sport) = (report.reporter_id, m.sport)
      and report.reporter_id = case
        when m.reason = 'cancelled_late' then m.reason_by
        when m.reason in ('cancelled_with_fee', 'fee_refunded') then m.challenger_id end
      and not exists (
        select from reports other
        where (other.match_id, other.reporter_id) = (report.match_id, report.reporter_id)
          and other.verdict = 'upheld' and other.id <> report.id)`);
}
