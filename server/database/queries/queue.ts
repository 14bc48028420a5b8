/** The job queues. A job is enqueued in the transaction that causes it, and runs by database time. */
import sql, { raw } from 'sql-template-tag';
import type { Db } from '../connection';

/**
 * Each queue has its own graphile-worker schema and workers, so neither an unresponsive external
 * service nor its backlog delays the jobs of another queue.
 */
export const QUEUE_BY_TASK = {
  processPayment: 'queue_payments',
  reconcilePayment: 'queue_payments',
  deletePaymentMethod: 'queue_payments',
  eraseAllPaymentMethods: 'queue_payments',
  push: 'queue_pushes',
  decisionMail: 'queue_accounts',
  revokeIdentity: 'queue_accounts',
} as const;

export type TaskName = keyof typeof QUEUE_BY_TASK;
export type QueueName = (typeof QUEUE_BY_TASK)[TaskName];

export const QUEUE_NAMES: readonly QueueName[] = [...new Set(Object.values(QUEUE_BY_TASK))];

export interface Job {
  task: TaskName;
  payload: object;
  maxAttempts?: number;
  /** Labels by which `deleteJobsWithFlag` finds the job. */
  flags?: string[];
}

export async function enqueue(db: Db, jobs: readonly Job[]): Promise<void> {
  for (const queue of QUEUE_NAMES) {
    const specs = jobs
      .filter(({ task }) => QUEUE_BY_TASK[task] === queue)
      .map(({ task, payload, maxAttempts, flags }) => ({
        identifier: task,
        payload,
        max_attempts: maxAttempts,
        flags,
      }));
    if (specs.length === 0) continue;
    await db.run(sql`
      select count(*) from ${raw(queue)}.add_jobs(array(
        select json_populate_recordset(null::${raw(queue)}.job_spec, ${JSON.stringify(specs)})))`);
  }
}

/** A job that a worker is currently running is not deleted. */
export async function deleteJobsWithFlag(db: Db, queue: QueueName, flag: string): Promise<void> {
  await db.run(sql`
    select count(*) from ${raw(queue)}.complete_jobs(array(
      select id from ${raw(queue)}.jobs where flags ? ${flag}))`);
}

/**
 * External calls time out within seconds, so a lock older than one minute belongs to a dead worker.
 * graphile-worker alone would keep it for four hours.
 */
export async function releaseStaleJobLocks(db: Db, queue: QueueName): Promise<void> {
  await db.run(sql`
    select ${raw(queue)}.force_unlock_workers(array_agg(locked_by)) from ${raw(queue)}.jobs
    where locked_at < now() - interval '1 minute' having count(*) > 0`);
}
