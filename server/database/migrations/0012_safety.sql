-- What players report of each other. Only operators read it.

create table reports (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  reporter_id uuid not null references users,
  reported_id uuid not null references users,
  match_id uuid references matches,
  reason text not null,
  -- 0 for the reasons that cannot wait, else 1.
  priority smallint not null,
  note text not null,
  -- The match's late-cancel fee stays with us until this report is closed.
  holds_payout boolean not null,
  created_at timestamptz not null,
  closed_at timestamptz,
  verdict text check (verdict in ('upheld', 'dismissed')),
  outcome text check (outcome in ('pay', 'refund')),
  check (reporter_id <> reported_id and (closed_at is null) = (verdict is null))
);
create index on reports (priority, seq) where closed_at is null;
create index on reports (reporter_id, created_at);
create index on reports (reported_id, seq);
create index on reports (match_id) where match_id is not null;
