-- Where pushes go. A token belongs to one sign-in, and ends with it.

create table push_tokens (
  token text primary key,
  session_id uuid not null references sessions on delete cascade,
  platform text not null check (platform in ('ios', 'android')),
  rank bigint generated always as identity
);
create index on push_tokens (session_id);
