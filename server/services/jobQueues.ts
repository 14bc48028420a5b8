/** The job queues, as the background workers use them. */
import { releaseStaleJobLocks, type QueueName } from '../database/queries/queue';
import type { Context } from './context';

export {
  QUEUE_BY_TASK,
  QUEUE_NAMES,
  type QueueName,
  type TaskName,
} from '../database/queries/queue';

/** Makes the jobs of dead workers available again. */
export function recoverAbandonedJobs(ctx: Context, queue: QueueName): Promise<void> {
  return releaseStaleJobLocks(ctx.db, queue);
}
