-- Additions to a simulation's own database: reproducible ids, and a log of changed matches.

create schema simulation;

-- The server orders rows by id, so random ids would make one seed run in different ways.
create sequence simulation.ids;
create function simulation.generate_id() returns uuid language sql as $$
  select ('00000000-0000-4000-8000-' || lpad(nextval('simulation.ids')::text, 12, '0'))::uuid
$$;
alter table users alter id set default simulation.generate_id();
alter table matches alter id set default simulation.generate_id();

-- The invariants are checked again only for the matches that a step has changed.
create unlogged table simulation.changes (match_id uuid);

do $$
declare
  source record;
begin
  for source in
    select * from (values
      ('public', 'matches', 'changed.id'),
      ('public', 'match_events', 'changed.match_id'),
      ('public', 'payments', 'changed.match_id'),
      ('public', 'holds', 'changed.match_id'),
      ('public', 'money_operations', 'changed.match_id'),
      ('public', 'ledger', 'changed.match_id'),
      ('public', 'reports', 'changed.match_id'),
      ('public', 'threads', 'changed.match_id'),
      ('public', 'messages', '(select match_id from threads where id = changed.thread_id)'),
      ('dev', 'switch_records', '(changed.details #>> ''{metadata,match_id}'')::uuid')
    ) as sources (schema_name, table_name, match_id)
  loop
    execute format($definition$
      create function simulation.log_%2$s() returns trigger language plpgsql as $body$
      declare
        changed %1$I.%2$I := coalesce(new, old);
      begin
        insert into simulation.changes values (%3$s);
        return null;
      end $body$;
      create trigger log_change after insert or update or delete on %1$I.%2$I
        for each row execute function simulation.log_%2$s()
    $definition$, source.schema_name, source.table_name, source.match_id);
  end loop;
end $$;

create index on dev.switch_records ((details #>> '{metadata,match_id}'), kind);
