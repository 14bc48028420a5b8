-- Threads and messages. A thread with no match is an introduction.

create table threads (
  id uuid primary key,
  match_id uuid unique references matches,
  -- Taken under the row's lock, so a thread's messages commit in their order and leave no gap.
  last_seq integer not null default 0
) with (fillfactor = 80);

-- Each player's side of a thread.
create table thread_members (
  thread_id uuid not null references threads,
  user_id uuid not null references users,
  partner_id uuid not null references users,
  read_seq integer not null default 0,
  -- Both count texts only.
  sent integer not null default 0,
  unread integer not null default 0,
  last_at timestamptz,
  primary key (thread_id, user_id)
);
create index on thread_members (user_id, last_at, thread_id) where last_at is not null;
create index on thread_members (user_id, partner_id);
create index on thread_members (user_id) where unread > 0;

create table introductions (
  thread_id uuid primary key references threads,
  opener_id uuid not null references users,
  partner_id uuid not null references users,
  opened_at timestamptz not null,
  adopted boolean not null default false
);
create unique index on introductions (least(opener_id, partner_id), greatest(opener_id, partner_id))
  where not adopted;
create index on introductions (opener_id, opened_at);

-- A text has a body until its author is deleted. An event is worded when it is read.
create table messages (
  thread_id uuid not null references threads,
  seq integer not null,
  id uuid not null default gen_random_uuid(),
  author_id uuid,
  client_id text,
  body text check (char_length(body) between 1 and 1000),
  event text,
  details jsonb,
  sent_at timestamptz not null,
  primary key (thread_id, seq)
);
create unique index on messages (thread_id, author_id, client_id) where client_id is not null;
create index on messages (author_id, sent_at) where event is null;
