-- One search row per player and sport: all that Discover filters, scores and shows.
-- Triggers keep the rows in step with the tables that they are drawn from.

create function week_minutes(weekday int, start_minute int, end_minute int) returns int4range
language sql immutable parallel safe
return int4range(weekday * 1440 + start_minute, weekday * 1440 + end_minute);

-- A week is 672 quarter-hours from Sunday 00:00. This sets those that lie wholly within the minutes.
create function quarters_within(minutes int4multirange) returns bit(672)
language sql immutable parallel safe
return (
  select coalesce(bit_or((whole >> (lower(span) + 14) / 15) & ~(whole >> upper(span) / 15)),
                  0::bit(672))
  from unnest(minutes) span, (select ~0::bit(672)) week (whole));

-- Weekday evenings and weekend days, when most people play. They affect speed only, never a result.
create function peak_quarters() returns bit(672)
language sql immutable parallel safe
return (
  select quarters_within(range_agg(case when weekday in (0, 6)
    then week_minutes(weekday, 8 * 60, 21 * 60)
    else week_minutes(weekday, 17 * 60, 23 * 60) end))
  from generate_series(0, 6) weekday);

create table search_rows (
  user_id uuid not null,
  lat float8 not null,
  lng float8 not null,
  -- '-infinity' for no subscription: an index entry with a null in it is slower to read.
  subscribed_until timestamptz not null,
  sport sport not null,
  ladder_index smallint not null,
  radius_km smallint not null,
  custom_price_cents smallint,
  -- Bit n is set when there is a slot on weekday n.
  weekdays smallint not null,
  -- Those who are not listed keep their rows, to search with.
  listed boolean not null,
  week bit(672) not null,
  photo_id uuid,
  display_name text not null,
  district_label text not null,
  -- [[weekday, start minute, end minute], …]
  slots json not null,
  band smallint not null generated always as (latitude_band(lat)) stored,
  -- Where the row is filed. It stays true after a lapse, until the sweep resets subscribed_until.
  subscribed boolean not null generated always as (isfinite(subscribed_until)) stored,
  asks_nothing boolean not null generated always as ((custom_price_cents = 0) is true) stored,
  -- Free at some time outside the peak.
  off_peak boolean not null generated always as (bit_count(week & ~peak_quarters()) > 0) stored,
  primary key (user_id, sport)
) with (
  -- The search reads the index alone, which it can do only for pages that vacuum has visited.
  autovacuum_vacuum_scale_factor = 0.005,
  autovacuum_vacuum_insert_scale_factor = 0.005
);

-- The keys after lng only filter, which costs far less inside the index than after it.
create index search_rows_by_place
  on search_rows (sport, subscribed, band, lng, lat, ladder_index, radius_km, off_peak)
  include (asks_nothing, weekdays, subscribed_until, user_id, week)
  where listed;

create index on search_rows (subscribed_until) where subscribed;

-- What the search rows should hold.
create view search_sources as
select u.id as user_id, u.home_lat as lat, u.home_lng as lng,
       coalesce(u.subscribed_until, '-infinity') as subscribed_until, l.sport,
       l.ladder_index, u.radius_km, p.amount_cents as custom_price_cents, free.weekdays,
       u.paused_at is null and u.suspended_at is null as listed, free.week, u.photo_id,
       u.display_name, u.district_label, free.slots
from users u
cross join lateral (
  select coalesce(bit_or(1 << weekday), 0) as weekdays,
         quarters_within(range_agg(week_minutes(weekday, start_minute, end_minute))) as week,
         to_json(coalesce(array_agg(array[weekday, start_minute, end_minute]), '{}')) as slots
  from slots where user_id = u.id) free
join sport_levels l on l.user_id = u.id
left join custom_prices p on p.user_id = u.id and p.sport = l.sport
where u.deleted_at is null
  and (u.onboarded_at, u.display_name, u.district_label, u.home_lat, u.home_lng) is not null;

-- The lock makes two edits of one player take turns, so that the later one reads what both wrote.
create function refresh_search_rows(players uuid[]) returns void
language plpgsql as $$
begin
  perform from users where id = any(players) order by id for no key update;
  delete from search_rows where user_id = any(players);
  insert into search_rows select * from search_sources where user_id = any(players);
end $$;

create function follow_user() returns trigger
language plpgsql as $$
begin
  perform refresh_search_rows(array[new.id]);
  return null;
end $$;

-- A new user has no level yet, so an insert needs no trigger.
create trigger search_follows_update after update on users for each row
when ((old.display_name, old.photo_id, old.district_label, old.home_lat, old.home_lng, old.radius_km,
       old.subscribed_until, old.onboarded_at, old.paused_at, old.suspended_at, old.deleted_at)
      is distinct from
      (new.display_name, new.photo_id, new.district_label, new.home_lat, new.home_lng, new.radius_km,
       new.subscribed_until, new.onboarded_at, new.paused_at, new.suspended_at, new.deleted_at))
execute function follow_user();

create function follow_changed_rows() returns trigger
language plpgsql as $$
begin
  perform refresh_search_rows(array_agg(distinct user_id)) from changed having count(*) > 0;
  return null;
end $$;

-- These fire once a statement, so a week of 70 slots costs what one slot does.
do $$
declare
  source text;
  event text;
begin
  foreach source in array array['sport_levels', 'slots', 'custom_prices'] loop
    foreach event in array array['insert', 'update', 'delete'] loop
      execute format(
        'create trigger search_follows_%1$s after %1$s on %2$I referencing %3$s table as changed
         for each statement execute function follow_changed_rows()',
        event, source, case event when 'delete' then 'old' else 'new' end);
    end loop;
  end loop;
end $$;
