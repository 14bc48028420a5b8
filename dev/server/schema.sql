-- How far the development clock runs ahead of the real one.

create table if not exists dev.clock (ahead_ms bigint not null);
insert into dev.clock select 0 where not exists (table dev.clock);
