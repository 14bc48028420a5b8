-- People, and what they say of themselves. A deleted user keeps their row, emptied, for the money records.

create type sport as enum ('tennis', 'padel', 'squash', 'badminton', 'table_tennis');

create table users (
  id uuid primary key default gen_random_uuid(),
  email text unique,
  phone text unique,
  display_name text check (char_length(display_name) between 2 and 30),
  photo_id uuid,
  -- Always a point of the grid: the exact home is never stored.
  home_lat double precision,
  home_lng double precision,
  district_label text,
  time_zone text not null default 'Europe/Paris',
  radius_km smallint not null default 10 check (radius_km between 2 and 50),
  locale text not null default 'en' check (locale in ('en', 'fr')),
  muted_groups text[] not null default '{}',
  -- A player is a subscriber while now is before this. It includes any grace period.
  subscribed_until timestamptz,
  created_at timestamptz not null,
  last_active_at timestamptz not null,
  terms_accepted_at timestamptz,
  -- An empty week is an answer too, so the slots alone cannot tell whether one was given.
  slots_given boolean not null default false,
  onboarded_at timestamptz,
  paused_at timestamptz,
  suspended_at timestamptz,
  deleted_at timestamptz
);

-- A new photo gets a new id, so that its address can be cached.
create table photos (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null unique references users,
  jpeg bytea not null
);

create table sport_levels (
  user_id uuid not null references users,
  sport sport not null,
  ladder_index smallint not null check (ladder_index >= 0),
  primary key (user_id, sport)
);

-- The last level in a sport that was dropped: adding it back at another level is a change.
create table dropped_levels (
  user_id uuid not null references users,
  sport sport not null,
  ladder_index smallint not null,
  primary key (user_id, sport)
);

create table level_changes (
  id bigint generated always as identity primary key,
  user_id uuid not null references users,
  sport sport not null,
  from_index smallint not null,
  to_index smallint not null,
  changed_at timestamptz not null
);
create index on level_changes (user_id, changed_at);

create table slots (
  user_id uuid not null references users,
  weekday smallint not null check (weekday between 0 and 6),
  start_minute smallint not null,
  end_minute smallint not null,
  primary key (user_id, weekday, start_minute),
  check (0 <= start_minute and start_minute < end_minute and end_minute <= 1440)
);

create table custom_prices (
  user_id uuid not null references users,
  sport sport not null,
  amount_cents integer not null check (amount_cents between 0 and 5000 and amount_cents % 100 = 0),
  primary key (user_id, sport)
);

create table blocks (
  blocker_id uuid not null references users,
  blocked_id uuid not null references users,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on blocks (blocked_id, blocker_id);
