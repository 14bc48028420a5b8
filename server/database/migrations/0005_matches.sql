-- Matches. Between equals, the sender stands in the challenger's column.

create table matches (
  id uuid primary key default gen_random_uuid(),
  client_id uuid not null,
  sport sport not null,
  challenger_id uuid not null references users,
  slicer_id uuid not null references users,
  proposer_id uuid not null references users,
  challenger_level smallint not null,
  slicer_level smallint not null,
  start_at timestamptz not null,
  duration_min smallint not null check (duration_min in (60, 90, 120)),
  venue_note text,
  court_booker_id uuid references users,
  price_cents integer not null check (price_cents >= 0),
  commission_cents integer not null check (commission_cents between 0 and price_cents),
  state text not null check (state in (
    'draft', 'proposed', 'equal_level', 'accepted', 'declined', 'cancelled', 'expired',
    'awaiting_result', 'completed', 'disputed', 'refunded')),
  -- What the match's life asks of the money, and where that money stands.
  money_goal text not null default 'none' check (money_goal in ('none', 'hold', 'pay', 'return')),
  funding text not null default 'none' check (funding in (
    'none', 'held', 'renewal_refused', 'lapsed', 'released', 'captured', 'capture_refused',
    'refunded')),
  challenger_result text check (challenger_result in ('played', 'not_played')),
  slicer_result text check (slicer_result in ('played', 'not_played')),
  last_reminder_at timestamptz,
  created_at timestamptz not null,
  -- The next deadline, as the transition table gives it.
  due_at timestamptz,
  unique (proposer_id, client_id),
  check (challenger_id <> slicer_id and proposer_id in (challenger_id, slicer_id))
);
create index on matches (challenger_id, start_at);
create index on matches (slicer_id, start_at);
create index on matches (due_at) where due_at is not null;

-- Every transition that a match has made. A deadline or an operator leaves no actor.
create table match_events (
  id bigint generated always as identity primary key,
  match_id uuid not null references matches,
  event text not null,
  from_state text,
  to_state text not null,
  actor_id uuid references users,
  at timestamptz not null
);
create index on match_events (match_id, id);
