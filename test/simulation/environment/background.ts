/** Jobs, sweeps and webhooks: the server's own handlers, run in the order that the seed picks. */
import { MINUTE } from '@tamis/shared/constants/durations';
import { later } from '@tamis/shared/utils/time';
import { Logger, runTaskListOnce } from 'graphile-worker';
import { signWebhook } from '../../../dev/standIns/money/webhooks';
import { SWEEPS } from '../../../server/jobs/sweeps';
import { TASKS } from '../../../server/jobs/tasks';
import { receiveWebhook } from '../../../server/services/money/webhooks';

export const SIMULATED_SWEEPS = { matchDeadlines: SWEEPS.matchDeadlines, money: SWEEPS.money };

/** How long the job of a crashed instance stays locked. */
const JOB_LOCK_TIMEOUT = MINUTE;

/** graphile-worker caches a database's task ids by options object, so each epoch needs its own. */
export function createWorkerOptions() {
  return { schema: 'queue_payments', noHandleSignals: true, logger: new Logger(() => () => {}) };
}

/** Moves the jobs that the server has committed from PostgreSQL to `simulation.jobs`. */
export async function fetchJobs({ clock, db, jobs, workerOptions }) {
  const fetched = [];
  const taskList = Object.fromEntries(
    Object.keys(TASKS).map((task) => [
      task,
      (payload) => void fetched.push({ task, payload, runAt: clock.now() }),
    ]),
  );
  const client = await db.pool.connect();
  await runTaskListOnce(workerOptions, taskList, client).promise.finally(() => client.release());
  // The order of one transaction's jobs depends on query plans, which the seed does not control.
  jobs.push(...fetched.sort((a, b) => describeJob(a).localeCompare(describeJob(b))));
}

function describeJob({ task, payload }) {
  return `job ${task} ${Object.values(payload).join(' ')}`;
}

export function listRunnableJobs({ clock, jobs }) {
  return jobs.filter(({ runAt }) => runAt <= clock.now());
}

export function runJob(simulation) {
  const { clock, cluster, jobs, random } = simulation;
  const job = random.pickItem(listRunnableJobs(simulation));
  jobs.splice(jobs.indexOf(job), 1);
  return cluster.startWork(describeJob(job), (ctx) => TASKS[job.task](ctx, job.payload), {
    onFailure: ({ crashed }) =>
      jobs.push({ ...job, runAt: later(clock.now(), crashed ? JOB_LOCK_TIMEOUT : 0) }),
  });
}

/** The name of a sweep, once for each match that is due for it. */
export function listDueSweeps({ clock, matches }) {
  const isDue = (dueAt) => dueAt !== null && dueAt <= clock.now();
  return [...matches.values()].flatMap((match) => [
    ...(isDue(match.dueAt) ? ['matchDeadlines'] : []),
    ...(isDue(match.moneyDueAt) ? ['money'] : []),
  ]);
}

export function runSweep(simulation) {
  const name = simulation.random.pickItem(listDueSweeps(simulation));
  return simulation.cluster.startWork(`sweep ${name}`, SIMULATED_SWEEPS[name].run);
}

/** Delivers any pending webhook, so they arrive late and out of order. A failed one is retried. */
export function deliverWebhook({ cluster, faults, paymentSwitch: { pendingWebhooks }, random }) {
  const event = random.removeItem(pendingWebhooks);
  if (faults.shouldInject('repeatedWebhook')) pendingWebhooks.push(event);
  const body = Buffer.from(JSON.stringify(event));
  const signature = signWebhook(body);
  return cluster.startWork(
    `webhook ${event.event_type} ${event.content.object.metadata.match_id}`,
    (ctx) => receiveWebhook(ctx, body, { get: () => signature }),
    { onFailure: () => pendingWebhooks.push(event) },
  );
}
