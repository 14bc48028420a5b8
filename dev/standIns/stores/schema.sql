-- The sales of the local App Store and Google Play.

create table if not exists dev.store_sales (
  id text primary key,
  platform text not null,
  product_id text not null,
  months smallint not null,
  account_id text,
  expires_at timestamptz not null,
  course text not null,
  acknowledged boolean not null,
  sandbox boolean not null,
  replaces text
);
