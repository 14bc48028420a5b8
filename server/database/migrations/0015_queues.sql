-- The job queues. graphile-worker creates their schemas before any migration runs.

-- A view that depended directly on the library's views would block the library's own migrations.
create function list_queued_jobs() returns table (
  queue text, id bigint, task_identifier text, run_at timestamptz, locked_at timestamptz,
  attempts smallint, max_attempts smallint, last_error text)
language sql stable as $$
  select queue, id, task_identifier, run_at, locked_at, attempts, max_attempts, last_error
  from (select text 'queue_payments' as queue, * from queue_payments.jobs
        union all select 'queue_pushes', * from queue_pushes.jobs
        union all select 'queue_accounts', * from queue_accounts.jobs) jobs
$$;

create view queued_jobs as select * from list_queued_jobs();

-- Every add_jobs call consumes a value of this 32-bit sequence, even for a known task. Without
-- `cycle`, enqueueing would fail permanently once the sequence is exhausted.
alter sequence queue_payments.tasks_id_seq cycle;
alter sequence queue_pushes.tasks_id_seq cycle;
alter sequence queue_accounts.tasks_id_seq cycle;
