-- How far the development clock runs ahead of the real one.

create table if not exists dev.clock (ahead_ms bigint not null);
insert into dev.clock select 0 where not exists (table dev.clock);

-- How far the seeding of the demo has come.
create table if not exists dev.demo (
  today timestamptz not null,
  scenes_begun integer not null default 0,
  finished boolean not null default false
);
