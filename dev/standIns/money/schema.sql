-- The stand-in switch's records. A record with a `due_at` takes its `next_status` at that time.

create table if not exists dev.switch_records (
  kind text not null,
  id text not null,
  seq bigint generated always as identity,
  owner_id text not null,
  status text not null,
  details jsonb not null,
  next_status text,
  due_at timestamptz,
  primary key (kind, id)
);
create index if not exists switch_records_by_owner on dev.switch_records (kind, owner_id);
create index if not exists switch_records_due on dev.switch_records (due_at) where due_at is not null;
