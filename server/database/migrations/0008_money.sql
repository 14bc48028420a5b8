-- Cards, holds, what is asked of the payment provider, and the ledger of what has moved.

-- Cards that the provider keeps. A player's saved card is the one used last.
create table cards (
  id text primary key,
  user_id uuid not null references users,
  brand text,
  last4 text,
  use_order bigint generated always as identity
);
create index on cards (user_id, use_order);

create table payout_accounts (
  user_id uuid primary key references users,
  provider_account_id text not null,
  last4 text not null,
  -- The name and address that a transfer must carry. The IBAN is with the provider alone.
  holder jsonb not null
);
create index on payout_accounts (provider_account_id);

create table payout_links (
  user_id uuid primary key references users,
  hash bytea not null unique,
  locale text not null,
  return_url text,
  expires_at timestamptz not null
);

-- One row for each paid match. It and the tables below are written under the match's lock.
create table payments (
  match_id uuid primary key references matches,
  payer_id uuid not null references users,
  payee_id uuid not null references users,
  price_cents integer not null,
  commission_cents integer not null,
  payout_held boolean not null default false,
  -- A card that the payer tried was refused, and they have yet to be told.
  declined boolean not null default false,
  charge_stage text,
  charge_at timestamptz,
  payout_stage text,
  payout_at timestamptz,
  refund_stage text,
  refund_at timestamptz,
  attention text,
  attention_since timestamptz,
  due_at timestamptz
);
create index on payments (payer_id, charge_at);
create index on payments (payee_id, payout_at) include (payout_stage, price_cents, commission_cents);
create index on payments (payer_id, refund_at) where refund_at is not null;
create index on payments (payer_id, charge_stage) where charge_stage in ('held', 'card_refused');
create index on payments (payee_id) where payout_stage not in ('paid', 'withdrawn');
create index on payments (attention_since, match_id) where attention is not null;
create index on payments (due_at, match_id) where due_at is not null;

-- A hold's id is also the id of its payment at the provider.
create table holds (
  id uuid primary key,
  seq bigint generated always as identity,
  match_id uuid not null references matches,
  source text not null check (source in ('new', 'saved', 'renewal')),
  status text not null check (status in (
    'requested', 'waiting', 'held', 'unwanted', 'released', 'lapsed', 'refused', 'captured')),
  card_id text references cards on delete set null,
  -- The provider's page that the payer must open, and where the app wants them back.
  action_url text,
  return_url text,
  created_at timestamptz not null,
  held_at timestamptz,
  expires_at timestamptz
);
create index on holds (match_id, seq);
create index on holds (card_id) where card_id is not null;

-- Each is committed before the provider hears of it. A payout or a refund goes by this id there.
create table money_operations (
  id uuid primary key,
  seq bigint generated always as identity,
  match_id uuid not null references matches,
  kind text not null check (kind in ('hold', 'release', 'capture', 'payout', 'refund')),
  hold_id uuid not null references holds,
  status text not null check (status in ('pending', 'rejected', 'succeeded', 'failed', 'reversed')),
  -- It failed, and someone has asked for another try.
  dismissed boolean not null default false,
  tries integer not null default 0,
  -- Why the last try had no answer.
  error text,
  created_at timestamptz not null
);
create index on money_operations (match_id, seq);
create unique index one_unresolved_operation on money_operations (match_id) where status = 'pending';

-- Money goes card → escrow → payable and commission, then payable → paid_out. `platform` funds a
-- payout whose charge was refunded. A negative amount reverses an earlier transfer.
create type ledger_account as enum ('card', 'escrow', 'payable', 'commission', 'paid_out', 'platform');

create table ledger (
  id bigint generated always as identity primary key,
  match_id uuid not null references matches,
  user_id uuid not null references users,
  from_account ledger_account not null,
  to_account ledger_account not null check (to_account <> from_account),
  amount_cents integer not null check (amount_cents <> 0),
  at timestamptz not null
);
create index on ledger (match_id, id);
create index on ledger (user_id) include (amount_cents) where to_account = 'paid_out';

create function refuse_ledger_change() returns trigger language plpgsql as $$
begin
  raise exception 'The ledger is append-only: add a reversal instead.';
end $$;

create trigger append_only before update or delete or truncate on ledger
  for each statement execute function refuse_ledger_change();

-- The lines of a Wallet. No branch has a filter of its own, so that each is read in index order.
create view transactions as
select match_id || ':' || type as id, match_id, user_id, type, amount_cents, stage, at,
       case when stage in ('charged', 'paid', 'kept', 'refunded') then 'succeeded'
            when stage in ('card_refused', 'released', 'withdrawn') then 'failed'
            else 'pending' end as status
from (
  select match_id, payer_id as user_id, text 'charge' as type, price_cents as amount_cents,
         charge_stage as stage, charge_at as at
  from payments
  union all
  select match_id, payer_id, text 'refund', price_cents, refund_stage, refund_at from payments
  union all
  select match_id, payee_id, text 'payout', price_cents - commission_cents, payout_stage, payout_at
  from payments
  union all
  select match_id, payee_id, text 'commission', commission_cents,
         case when payout_stage in ('awaiting_charge', 'withdrawn') then payout_stage else 'kept' end,
         payout_at
  from payments) line
where at is not null and amount_cents > 0;
