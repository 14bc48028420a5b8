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
  -- Counts the partner's texts only.
  unread integer not null default 0,
  -- The two indexed columns seldom change during a conversation, which keeps its writes cheap.
  has_unread boolean generated always as (unread > 0) stored,
  -- The last message that moved the thread up the inbox.
  last_at timestamptz,
  primary key (thread_id, user_id)
) with (fillfactor = 80);
create index on thread_members (user_id, last_at, thread_id) where last_at is not null;
create index on thread_members (partner_id, user_id);
create index on thread_members (user_id) where has_unread;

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
-- Writers hold the thread's lock, which a foreign key would only take again for each row.
create table messages (
  thread_id uuid not null,
  seq integer not null,
  id uuid not null default gen_random_uuid(),
  author_id uuid,
  client_id text collate "C",
  body text check (char_length(body) between 1 and 1000),
  event text,
  details jsonb,
  sent_at timestamptz not null,
  primary key (thread_id, seq)
);
create unique index on messages (thread_id, author_id, client_id) where client_id is not null;
create index on messages (author_id, sent_at) where event is null;
