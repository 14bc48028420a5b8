/** What two players bring to a price. */
import type { Sport } from '@tamis/shared/constants/sports';
import sql, { type Sql } from 'sql-template-tag';
import type { Db } from '../connection';
import { eitherBlocks } from './pairs';

export interface Pairing {
  userId: string;
  otherId: string;
  sport: Sport;
}

export interface StandingRow {
  id: string;
  paused: boolean;
  ladderIndex: number | null;
  subscriber: boolean;
  customPriceCents: number | null;
}

/** A condition on the user `u`: they exist, as far as the viewer may know. */
export function existsFor(viewerId: string): Sql {
  return sql`(
    u.onboarded_at is not null and u.deleted_at is null and u.suspended_at is null
    and not ${eitherBlocks(viewerId, sql`u.id`)})`;
}

export function findStandings(
  db: Db,
  { userId, otherId, sport }: Pairing,
  now: Date,
): Promise<StandingRow[]> {
  return db.many(sql`
    select u.id, u.paused_at is not null as paused, l.ladder_index,
           coalesce(u.subscribed_until > ${now}, false) as subscriber,
           p.amount_cents as custom_price_cents
    from users u
    left join sport_levels l on l.user_id = u.id and l.sport = ${sport}
    left join custom_prices p on p.user_id = u.id and p.sport = ${sport}
    where u.id in (${userId}, ${otherId}) and ${existsFor(userId)}`);
}
