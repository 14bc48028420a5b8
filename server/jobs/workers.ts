/** The workers of one queue. Jobs run at least once: a crash can hide that one has completed. */
import { once } from 'node:events';
import { Logger as QueueLogger, run, type Runner } from 'graphile-worker';
import type { Context } from '../services/context';
import { QUEUE_BY_TASK, type QueueName, type TaskName } from '../services/jobQueues';
import { TASKS } from './tasks';

const CONCURRENCY: Record<QueueName, number> = {
  queue_payments: 6,
  queue_pushes: 8,
  queue_accounts: 2,
};

function startRunner(ctx: Context, queue: QueueName): Promise<Runner> {
  const queueTasks = Object.entries(TASKS).filter(
    ([name]) => QUEUE_BY_TASK[name as TaskName] === queue,
  );
  return run({
    pgPool: ctx.db.pool,
    schema: queue,
    concurrency: CONCURRENCY[queue],
    noHandleSignals: true,
    // A plan cached while the queue is empty scans the whole table for each job of a later backlog.
    noPreparedStatements: true,
    parsedCronItems: [],
    taskList: Object.fromEntries(
      queueTasks.map(([name, task]) => [name, (payload: unknown) => task(ctx, payload as never)]),
    ),
    // Without batching, a database error while recording a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new QueueLogger(() => (level, message) => {
      ctx.log[(level as string) === 'error' ? 'warn' : 'debug']({ queue }, message);
    }),
  });
}

/**
 * Resolves once `stopRequested` has resolved and the active jobs have finished, or at the first
 * database error. A runner does not reliably recover from one, so the caller starts a new runner.
 */
export async function runWorkers(
  ctx: Context,
  queue: QueueName,
  stopRequested: Promise<unknown>,
): Promise<void> {
  const runner = await startRunner(ctx, queue);
  const databaseFailed = Promise.race([
    once(runner.events, 'worker:getJob:error'),
    once(runner.events, 'pool:fatalError'),
  ]);
  await Promise.race([stopRequested, databaseFailed, runner.promise]);
  // After `pool:fatalError`, `stop()` may never settle.
  await Promise.race([runner.stop(), databaseFailed]);
}
