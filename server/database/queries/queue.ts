/** The job queue, written to in the transaction that causes the work. */
import sql from 'sql-template-tag';
import type { Db } from '../connection';

export interface Job {
  task: string;
  payload: object;
  /** A job that still waits under the same key is replaced. */
  key?: string;
  maxAttempts?: number;
  /** Lower runs first; 0 if absent. */
  priority?: number;
}

export async function enqueue(db: Db, jobs: readonly Job[]): Promise<void> {
  if (jobs.length === 0) return;
  const specs = jobs.map(({ task, payload, key, maxAttempts, priority }) => ({
    identifier: task,
    payload,
    job_key: key,
    max_attempts: maxAttempts,
    priority,
  }));
  await db.run(sql`
    select count(*) from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)})))`);
}
