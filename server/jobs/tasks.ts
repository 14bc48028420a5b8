/** The handler of each kind of queued job. */
import type { Context } from '../services/context';
import type { TaskName } from '../services/jobQueues';
import { deletePaymentMethod, eraseAllPaymentMethods } from '../services/money/methodDeletion';
import { processPayment } from '../services/money/processPayment';
import { reconcilePayment } from '../services/money/webhooks';
import { mailDecision } from '../services/operator/notifications';
import { deliverPush } from '../services/push';
import { revokeIdentity } from '../services/signIn/identities';

/** If it throws, the queue retries the job with backoff. */
type Task = (ctx: Context, payload: never) => Promise<void>;

export const TASKS: Record<TaskName, Task> = {
  processPayment: (ctx, { matchId }: { matchId: string }) => processPayment(ctx, matchId),
  reconcilePayment,
  deletePaymentMethod,
  eraseAllPaymentMethods,
  push: deliverPush,
  decisionMail: mailDecision,
  revokeIdentity,
};
