/** The queues use database time, which a test cannot advance, so these backdate the jobs instead. */
import sql, { raw } from 'sql-template-tag';
import { QUEUE_NAMES } from '../../server/database/queries/queue';

/** Makes every failed job due now, and wakes the workers. */
export async function skipRetryDelays(db) {
  for (const queue of QUEUE_NAMES) {
    await db.run(sql`
      select ${raw(queue)}.reschedule_jobs(array_agg(id), run_at := now())
      from ${raw(queue)}.jobs where run_at > now()`);
  }
  await db.run(sql`select pg_notify('jobs:insert', '{"count": 8}')`);
}

/** Makes every job lock two minutes old. graphile-worker has no public function for this. */
export async function expireJobLocks(db) {
  for (const queue of QUEUE_NAMES) {
    const jobs = raw(`${queue}._private_jobs`);
    await db.run(sql`
      update ${jobs} set locked_at = now() - interval '2 minutes'
      where id in (select id from ${jobs} where locked_at is not null for update skip locked)`);
  }
}
