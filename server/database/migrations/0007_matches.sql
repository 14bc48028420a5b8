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
  challenger_statement text,
  slicer_statement text,
  -- What each said of the other's level.
  challenger_level_answer text check (challenger_level_answer in ('weaker', 'as_stated', 'stronger')),
  slicer_level_answer text check (slicer_level_answer in ('weaker', 'as_stated', 'stronger')),
  -- A change of plan that waits for an answer. With no new start, it asks to call the match off.
  change_by uuid references users,
  change_start_at timestamptz,
  challenger_changes smallint not null default 0,
  slicer_changes smallint not null default 0,
  last_reminder_at timestamptz,
  created_at timestamptz not null,
  -- Until this is set, only the proposer knows of the match.
  sent_at timestamptz,
  -- The row of the transition table that led to the state, who caused it, and when.
  reason text,
  reason_by uuid references users,
  state_since timestamptz not null,
  updated_at timestamptz not null,
  -- Its place in a history: a match that never took place stands where it ended.
  listed_at timestamptz not null generated always as (least(start_at, state_since)) stored,
  -- The next deadline, as the transition table gives it.
  due_at timestamptz,
  unique (proposer_id, client_id),
  check (challenger_id <> slicer_id and proposer_id in (challenger_id, slicer_id))
);
create index on matches (challenger_id, listed_at, id);
create index on matches (slicer_id, listed_at, id);
create index on matches (challenger_id, start_at) where funding = 'capture_refused'
  or state in ('draft', 'proposed', 'equal_level', 'accepted', 'awaiting_result', 'disputed');
create index on matches (slicer_id, start_at) where funding = 'capture_refused'
  or state in ('draft', 'proposed', 'equal_level', 'accepted', 'awaiting_result', 'disputed');
create index on matches (proposer_id, created_at);
create index on matches (state_since, id) where state = 'disputed';
create index on matches (due_at) where due_at is not null;

-- Every transition that a match has made. A deadline or an operator leaves no actor.
create table match_events (
  id bigint generated always as identity primary key,
  match_id uuid not null references matches,
  event text not null,
  from_state text not null,
  to_state text not null,
  actor_id uuid references users,
  at timestamptz not null
);
create index on match_events (match_id, id);

-- Running totals of each player's matches, so that a profile reads them in constant time.
create table player_records (
  user_id uuid not null references users,
  sport sport not null,
  played integer not null default 0,
  late_cancels integer not null default 0,
  no_shows integer not null default 0,
  -- What partners answered to "level as stated?".
  level_weaker integer not null default 0,
  level_as_stated integer not null default 0,
  level_stronger integer not null default 0,
  primary key (user_id, sport)
);
