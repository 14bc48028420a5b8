-- The mails and texts that the stand-ins have received.

create table if not exists dev.inbox (
  id bigint generated always as identity primary key,
  channel text not null,
  recipient text not null,
  subject text not null,
  text text not null
);
create index if not exists inbox_recipient on dev.inbox (recipient, id);
