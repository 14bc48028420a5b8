-- Back-office staff, and all that they do. Only a token's SHA-256 is stored.

create table operators (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  token_hash bytea not null unique,
  created_at timestamptz not null,
  revoked_at timestamptz
);
create unique index on operators (lower(name)) where revoked_at is null;

create table operator_actions (
  id bigint generated always as identity primary key,
  operator_id uuid not null references operators,
  action text not null,
  match_id uuid references matches,
  player_id uuid references users,
  -- What was decided, such as the outcome or the new level.
  details jsonb not null,
  note text not null check (note <> ''),
  at timestamptz not null
);
create index on operator_actions (match_id, id) where match_id is not null;
create index on operator_actions (player_id, id) where player_id is not null;
