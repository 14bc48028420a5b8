-- Matchmaking: proposals turned down, the weekly push, and alerts for when someone joins.

create table dismissals (
  user_id uuid not null references users,
  player_id uuid not null references users,
  dismissed_at timestamptz not null,
  primary key (user_id, player_id)
);

-- Only those who have given a push token have a row, so the others cost nothing.
create table weekly_pushes (
  user_id uuid primary key references users,
  due_at timestamptz not null,
  last_player_id uuid references users
);
create index on weekly_pushes (due_at);

-- The request that brings a token has just marked its user active, which stands in for the clock.
create function schedule_weekly_push() returns trigger language plpgsql as $$
begin
  insert into weekly_pushes (user_id, due_at)
  select u.id, u.last_active_at + interval '168 hours'
  from sessions s join users u on u.id = s.user_id
  where s.id = new.session_id
  on conflict do nothing;
  return null;
end $$;

create trigger schedule_weekly_push after insert or update on push_tokens
for each row execute function schedule_weekly_push();

create table join_alerts (
  user_id uuid not null references users,
  sport sport not null,
  created_at timestamptz not null,
  primary key (user_id, sport)
);
create index on join_alerts (sport);

-- Players who may have come within someone's reach, until the alerts have been looked at.
create table arrivals (
  id bigint generated always as identity primary key,
  player_id uuid not null references users,
  sport sport not null,
  -- When only their radius grew, those within the former one knew of them already.
  former_radius_km smallint
);

create function note_new_sports() returns trigger language plpgsql as $$
begin
  insert into arrivals (player_id, sport)
  select user_id, sport from added where exists (select from join_alerts where sport = added.sport);
  return null;
end $$;

create trigger note_new_sports after insert on sport_levels referencing new table as added
for each statement execute function note_new_sports();

create function note_new_reach() returns trigger language plpgsql as $$
begin
  insert into arrivals (player_id, sport, former_radius_km)
  select l.user_id, l.sport,
         case when (old.onboarded_at, old.paused_at, old.home_lat, old.home_lng)
           is not distinct from (new.onboarded_at, new.paused_at, new.home_lat, new.home_lng)
         then old.radius_km end
  from sport_levels l
  where l.user_id = new.id and exists (select from join_alerts where sport = l.sport);
  return null;
end $$;

create trigger note_new_reach
after update of onboarded_at, paused_at, home_lat, home_lng, radius_km on users
for each row when (
  new.onboarded_at is not null and new.paused_at is null
  and (old.onboarded_at, old.paused_at, old.home_lat, old.home_lng, old.radius_km)
    is distinct from (new.onboarded_at, new.paused_at, new.home_lat, new.home_lng, new.radius_km))
execute function note_new_reach();
