-- Sign-ins and their tokens. Only a token's SHA-256 is stored.

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  created_at timestamptz not null
);
create index on sessions (user_id);

create table access_tokens (
  hash bytea primary key,
  session_id uuid not null references sessions on delete cascade,
  expires_at timestamptz not null
);
create index on access_tokens (session_id);
create index on access_tokens (expires_at);

-- Only the current one is kept. All those of a sign-in share a family, which gives away an old one.
create table refresh_tokens (
  session_id uuid primary key references sessions on delete cascade,
  family_hash bytea not null unique,
  hash bytea not null,
  issued_at timestamptz not null,
  expires_at timestamptz not null
);
create index on refresh_tokens (expires_at);

-- Every code of the last day, which is what the limits count. The hashes are keyed, because
-- addresses and codes are few enough to try them all. A code that never left has no address.
create table sign_in_codes (
  id bigint generated always as identity primary key,
  address_hash bytea,
  network_hash bytea not null,
  code_hash bytea not null,
  tries_left smallint not null check (tries_left >= 0),
  sent_at timestamptz not null,
  kept_until timestamptz not null
);
create index on sign_in_codes (address_hash, id);
create index on sign_in_codes (network_hash, sent_at);
create index on sign_in_codes (kept_until);

-- Apple and Google accounts.
create table identities (
  provider text not null check (provider in ('apple', 'google')),
  subject text not null,
  user_id uuid not null references users,
  sealed_refresh_token text,
  linked_at timestamptz not null,
  primary key (provider, subject)
);
create index on identities (user_id);

-- What a provider gave at the end of a browser step, until the app collects it and signs in.
create table identity_grants (
  nonce text primary key,
  code_hash bytea unique,
  code_challenge text not null,
  sealed_id_token text not null,
  sealed_refresh_token text,
  expires_at timestamptz not null
);
create index on identity_grants (expires_at);
