/** A player's standing as a subscriber: their plan, their own prices and their commissions. */
import type { Sport } from '@tamis/shared/constants/sports';
import sql from 'sql-template-tag';
import type { Db } from '../connection';
import type { PurchaseRow } from './purchases';

export interface CustomPrice {
  sport: Sport;
  amountCents: number;
}

type BestPurchase = {
  [Key in 'platform' | 'plan' | 'state' | 'expiresAt' | 'renews']: PurchaseRow[Key] | null;
};

export interface SubscriberRow extends BestPurchase {
  subscribedUntil: Date | null;
  prices: CustomPrice[];
  /** Rewards earned as Slicer, counted by amount. */
  rewards: { priceCents: number; commissionCents: number; times: number }[];
}

export function readSubscriber(db: Db, userId: string, rewardsSince: Date): Promise<SubscriberRow> {
  return db.one(sql`
    select u.subscribed_until, best.*,
      (select coalesce(json_agg(price), '[]') from (
         select sport, amount_cents as "amountCents" from custom_prices
         where user_id = u.id order by sport) price) as prices,
      (select coalesce(json_agg(reward), '[]') from (
         select price_cents as "priceCents", commission_cents as "commissionCents", count(*) as times
         from matches
         where slicer_id = u.id and listed_at >= ${rewardsSince}
           and money_goal = 'pay' and funding = 'captured'
         group by 1, 2) reward) as rewards
    from users u
    left join lateral (
      select platform, plan, state, expires_at, renews from purchases
      where user_id = u.id and access_until is not null
      order by access_until desc limit 1) best on true
    where u.id = ${userId}`);
}

export function listPrices(db: Db, userId: string): Promise<CustomPrice[]> {
  return db.many(sql`
    select sport, amount_cents from custom_prices where user_id = ${userId} order by sport`);
}

export function readPriceRights(
  db: Db,
  userId: string,
  sport: Sport,
  now: Date,
): Promise<{ subscribed: boolean; plays: boolean }> {
  return db.one(sql`
    select (subscribed_until > ${now}) is true as subscribed,
           exists (select from sport_levels where user_id = users.id and sport = ${sport}) as plays
    from users where id = ${userId}`);
}

export async function savePrice(db: Db, userId: string, price: CustomPrice): Promise<void> {
  await db.run(sql`
    insert into custom_prices (user_id, sport, amount_cents)
    values (${userId}, ${price.sport}, ${price.amountCents})
    on conflict (user_id, sport) do update set amount_cents = excluded.amount_cents`);
}

export async function deletePrices(
  db: Db,
  userId: string,
  sports: readonly Sport[],
): Promise<void> {
  await db.run(sql`delete from custom_prices where user_id = ${userId} and sport = any(${sports})`);
}
