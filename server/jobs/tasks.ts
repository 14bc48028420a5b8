/** The handler of each kind of queued job. */
import type { Context } from '../services/context';
import type { TaskName } from '../services/jobQueues';
import { forgetPaymentMethod } from '../services/money/cards';
import { moveMoney } from '../services/money/move';
import { rereadMoney } from '../services/money/webhooks';
import { mailDecision } from '../services/operator/notifications';
import { deliverPush } from '../services/push';
import { revokeIdentity } from '../services/signIn/identities';

/** If it throws, the queue retries the job with backoff. */
type Task = (ctx: Context, payload: never) => Promise<void>;

export const TASKS: Record<TaskName, Task> = {
  moveMoney: (ctx, { matchId }: { matchId: string }) => moveMoney(ctx, matchId),
  rereadMoney,
  forgetPaymentMethod,
  push: deliverPush,
  decisionMail: mailDecision,
  revokeIdentity,
};
