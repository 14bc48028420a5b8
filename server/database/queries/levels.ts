/** The levels that players declare, and how they have changed. */
import type { Sport } from '@tamis/shared/constants/sports';
import sql, { type Sql } from 'sql-template-tag';
import type { Db } from '../connection';

export interface LevelRow {
  sport: Sport;
  ladderIndex: number;
}

export interface LevelChangeRow {
  sport: Sport;
  fromIndex: number;
  toIndex: number;
  changedAt: Date;
}

function given(levels: readonly LevelRow[]): Sql {
  return sql`json_to_recordset(${JSON.stringify(levels)}) as given (sport sport, "ladderIndex" int)`;
}

export function findLevel(db: Db, userId: string, sport: Sport): Promise<LevelRow | undefined> {
  return db.maybe(sql`
    select sport, ladder_index from sport_levels where user_id = ${userId} and sport = ${sport}`);
}

/** Notes how `levels` differ from the last ones known, in sports played now or dropped before. */
export async function recordLevelChanges(
  tx: Db,
  userId: string,
  levels: readonly LevelRow[],
  now: Date,
): Promise<void> {
  await tx.run(sql`
    insert into level_changes (user_id, sport, from_index, to_index, changed_at)
    select ${userId}, given.sport, coalesce(held.ladder_index, dropped.ladder_index),
           "ladderIndex", ${now}
    from ${given(levels)}
    left join sport_levels held on held.user_id = ${userId} and held.sport = given.sport
    left join dropped_levels dropped on dropped.user_id = ${userId} and dropped.sport = given.sport
    where coalesce(held.ladder_index, dropped.ladder_index) <> "ladderIndex"`);
}

export async function writeLevels(
  tx: Db,
  userId: string,
  levels: readonly LevelRow[],
): Promise<void> {
  await tx.run(sql`
    insert into sport_levels (user_id, sport, ladder_index)
    select ${userId}, * from ${given(levels)}
    on conflict (user_id, sport) do update set ladder_index = excluded.ladder_index
    where sport_levels.ladder_index <> excluded.ladder_index`);
}

export async function dropOtherSports(
  tx: Db,
  userId: string,
  kept: readonly Sport[],
  { remember }: { remember: boolean },
): Promise<void> {
  await tx.run(sql`
    with dropped as (
      delete from sport_levels where user_id = ${userId} and sport <> all(${kept})
      returning user_id, sport, ladder_index)
    insert into dropped_levels select * from dropped where ${remember}
    on conflict (user_id, sport) do update set ladder_index = excluded.ladder_index`);
}

export function listLevelChanges(db: Db, userId: string): Promise<LevelChangeRow[]> {
  return db.many(sql`
    select sport, from_index, to_index, changed_at
    from level_changes where user_id = ${userId} order by changed_at, id`);
}
