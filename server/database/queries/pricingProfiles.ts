/** The level, subscription and custom price of two players in one sport. */
import type { Sport } from '@tamis/shared/constants/sports';
import sql from 'sql-template-tag';
import type { Db } from '../connection';
import { isVisibleTo } from './players';

export interface Pairing {
  userId: string;
  otherId: string;
  sport: Sport;
}

export interface PricingProfileRow {
  id: string;
  paused: boolean;
  ladderIndex: number | null;
  subscriber: boolean;
  customPriceCents: number | null;
}

export function findPricingProfiles(
  db: Db,
  { userId, otherId, sport }: Pairing,
  now: Date,
): Promise<PricingProfileRow[]> {
  return db.many(sql`
    select u.id, u.paused_at is not null as paused, l.ladder_index,
           coalesce(u.subscribed_until > ${now}, false) as subscriber,
           p.amount_cents as custom_price_cents
    from users u
    left join sport_levels l on l.user_id = u.id and l.sport = ${sport}
    left join custom_prices p on p.user_id = u.id and p.sport = ${sport}
    where u.id in (${userId}, ${otherId}) and ${isVisibleTo(userId)}`);
}
