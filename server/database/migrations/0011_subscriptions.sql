-- Subscriptions as their store last described them. users.subscribed_until follows from these rows.

create table purchases (
  platform text not null check (platform in ('ios', 'android')),
  -- The store's name for the subscription, which renewals keep.
  id text not null,
  user_id uuid not null references users,
  plan text not null check (plan in ('month', 'quarter', 'half')),
  state text not null check (state in ('pending', 'active', 'grace', 'on_hold', 'ended')),
  -- Both are null for a purchase that has never been paid.
  expires_at timestamptz,
  access_until timestamptz,
  renews boolean not null,
  -- The purchase that this one took over from, at a change of plan.
  replaces text,
  read_at timestamptz not null,
  -- When to ask the store again.
  check_at timestamptz,
  primary key (platform, id)
);
create index on purchases (user_id);
create index on purchases (platform, replaces) where replaces is not null;
create index on purchases (check_at) where check_at is not null;

-- Each receipt costs a call against a store quota that all players share.
create table receipt_tries (
  user_id uuid primary key references users,
  counted_until timestamptz not null,
  tries integer not null
);
