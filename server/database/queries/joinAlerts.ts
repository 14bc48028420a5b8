/** Who waits for a new player, and the players who have just arrived. */
import type { Sport } from '@tamis/shared/constants/sports';
import sql from 'sql-template-tag';
import type { Db } from '../connection';
import { whoWouldFind } from './search';

export interface Arrival {
  playerId: string;
  sport: Sport;
  formerRadiusKm: number | null;
}

export async function listJoinAlerts(db: Db, userId: string): Promise<Sport[]> {
  const rows = await db.many<{ sport: Sport }>(
    sql`select sport from join_alerts where user_id = ${userId} order by sport`,
  );
  return rows.map(({ sport }) => sport);
}

export async function addJoinAlert(db: Db, userId: string, sport: Sport, now: Date): Promise<void> {
  await db.run(sql`
    insert into join_alerts (user_id, sport, created_at) values (${userId}, ${sport}, ${now})
    on conflict do nothing`);
}

export async function removeJoinAlert(db: Db, userId: string, sport: Sport): Promise<void> {
  await db.run(sql`delete from join_alerts where user_id = ${userId} and sport = ${sport}`);
}

export async function hasArrivals(db: Db): Promise<boolean> {
  return (await db.maybe(sql`select id from arrivals order by id limit 1`)) !== undefined;
}

export function takeArrival(tx: Db): Promise<Arrival | undefined> {
  return tx.maybe(sql`
    delete from arrivals
    where id = (select id from arrivals order by id limit 1 for update skip locked)
    returning player_id, sport, former_radius_km`);
}

/** Removes the alerts that an arrival answers. Each row is one who waited, and who has come. */
export function takeAnsweredAlerts(
  tx: Db,
  { playerId, sport, formerRadiusKm }: Arrival,
): Promise<{ userId: string; displayName: string; ladderIndex: number }[]> {
  return tx.many(sql`
    delete from join_alerts alert
    using (${whoWouldFind(playerId)}) finder, users arrived, sport_levels level
    where (finder.user_id, finder.sport) = (alert.user_id, alert.sport) and alert.sport = ${sport}
      and finder.distance_km > ${formerRadiusKm ?? -1}
      and arrived.id = ${playerId} and (level.user_id, level.sport) = (arrived.id, alert.sport)
    returning alert.user_id, arrived.display_name, level.ladder_index`);
}
