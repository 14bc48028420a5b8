-- Back-office staff. Only a token's SHA-256 is stored.

create table operators (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  token_hash bytea not null unique,
  created_at timestamptz not null,
  revoked_at timestamptz
);
