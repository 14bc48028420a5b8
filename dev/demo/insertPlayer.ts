/** Puts an onboarded player straight into the database, for the demo and for tests. */
import type { Point } from '@tamis/shared/api/fields';
import type { Locale } from '@tamis/shared/constants/locales';
import { LADDERS, SPORTS, type Sport } from '@tamis/shared/constants/sports';
import type { Slot } from '@tamis/shared/utils/week';
import sql from 'sql-template-tag';
import type { Db } from '../../server/database/connection';
import { snapToGrid } from '../../server/rules/grid';

export interface PlayerSketch {
  email: string;
  displayName: string;
  home: Point & { districtLabel: string };
  timeZone?: string;
  locale?: Locale;
  radiusKm: number;
  /** By label, such as `{tennis: '15/5'}`. */
  levels: Partial<Record<Sport, string>>;
  slots: Slot[];
  subscribedUntil?: Date;
  /** Custom prices, in cents. */
  prices?: Partial<Record<Sport, number>>;
}

export async function insertPlayer(db: Db, player: PlayerSketch, now: Date): Promise<string> {
  const { lat, lng } = snapToGrid(player.home);
  const { id } = await db.one<{ id: string }>(sql`
    insert into users (email, display_name, home_lat, home_lng, district_label, time_zone, locale,
                       radius_km, subscribed_until, created_at, last_active_at, terms_accepted_at,
                       onboarded_at)
    values (${player.email}, ${player.displayName}, ${lat}, ${lng}, ${player.home.districtLabel},
            ${player.timeZone ?? 'Europe/Paris'}, ${player.locale ?? 'en'}, ${player.radiusKm},
            ${player.subscribedUntil}, ${now}, ${now}, ${now}, ${now})
    returning id`);
  await db.run(sql`
    insert into slots (user_id, weekday, start_minute, end_minute)
    select ${id}, * from json_to_recordset(${JSON.stringify(player.slots)})
      as slot (weekday int, "startMinute" int, "endMinute" int)`);

  for (const sport of SPORTS) {
    const [label, price] = [player.levels[sport], player.prices?.[sport]];
    if (label !== undefined) {
      await db.run(sql`
        insert into sport_levels (user_id, sport, ladder_index)
        values (${id}, ${sport}, ${LADDERS[sport].indexOf(label)})`);
    }
    if (price !== undefined) {
      await db.run(sql`
        insert into custom_prices (user_id, sport, amount_cents) values (${id}, ${sport}, ${price})`);
    }
  }
  return id;
}
