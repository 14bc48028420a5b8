-- What the stand-in push services have delivered.
create table if not exists dev.pushes (
  id bigint generated always as identity primary key,
  token text not null,
  title text not null,
  body text not null,
  data jsonb not null
);
create index if not exists pushes_by_token on dev.pushes (token, id);
