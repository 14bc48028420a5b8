/** One step: the seed picks an action, the action runs, and the invariants are checked. */
import { MINUTE } from '@tamis/shared/constants/durations';
import {
  deliverWebhook,
  fetchJobs,
  listDueSweeps,
  listRunnableJobs,
  runJob,
  runSweep,
} from './environment/background';
import { checkSnapshots } from './invariants';
import { consumeChanges, readSnapshots } from './snapshots';
import { replaceDeletedPlayers, sendAccountCommand } from './workload/accounts';
import { sendGuidedCommand } from './workload/coverage';
import { sendChallenge } from './workload/matchCommands';
import { sumCommandWeights } from './workload/matchSelection';
import { advanceTime } from './workload/time';

/** Actions that continue existing work. Each weight is proportional to its backlog. */
const BACKLOG_ACTIONS = [
  {
    getWeight: ({ scheduler }) => 8 * scheduler.suspensions.length,
    run: ({ random, scheduler }) =>
      scheduler.resumeActivity(random.pickItem(scheduler.suspensions)),
  },
  {
    getWeight: ({ followUps }) => 20 * followUps.length,
    run: ({ followUps, random }) => random.removeItem(followUps)(),
  },
  {
    getWeight: ({ repeatedRequests }) => 8 * repeatedRequests.length,
    run: ({ random, repeatedRequests }) => random.removeItem(repeatedRequests)(),
  },
  {
    getWeight: ({ paymentSwitch }) => 0.5 * paymentSwitch.delayedRequests.length,
    run: ({ paymentSwitch }) => paymentSwitch.deliverDelayedRequest(),
  },
  {
    getWeight: ({ paymentSwitch }) => 2 * paymentSwitch.pendingWebhooks.length,
    run: deliverWebhook,
  },
  { getWeight: (simulation) => 8 * listRunnableJobs(simulation).length, run: runJob },
  { getWeight: (simulation) => 6 * listDueSweeps(simulation).length, run: runSweep },
];

const ACTIONS = [
  ...BACKLOG_ACTIONS,
  { getWeight: () => 4, run: sendChallenge },
  { getWeight: () => 2, run: sendAccountCommand },
  { getWeight: () => 2, run: advanceTime },
  { getWeight: () => 4, run: (simulation) => advanceTime(simulation, MINUTE) },
  {
    getWeight: (simulation) =>
      [...simulation.matches.values()].reduce(
        (sum, match) => sum + sumCommandWeights(simulation, match),
        0,
      ),
    run: sendGuidedCommand,
  },
];

function pickFrom(actions, simulation) {
  return simulation.random.pickWeighted(actions, ({ getWeight }) => getWeight(simulation))?.run;
}

export const pickAction = (simulation) => pickFrom(ACTIONS, simulation);

/** Returns undefined when there is no backlog. */
export const pickBacklogAction = (simulation) => pickFrom(BACKLOG_ACTIONS, simulation);

export async function runStep(simulation, action) {
  const { db, errors, trace } = simulation;
  simulation.stepCount += 1;
  trace.push(`step ${simulation.stepCount}`);
  await action(simulation);
  if (errors.length > 0) throw errors[0];

  const { matchIds, deletedIds, hasQueuedJobs } = await consumeChanges(db);
  await replaceDeletedPlayers(simulation, deletedIds);
  if (matchIds.length > 0) checkSnapshots(simulation, await readSnapshots(db, matchIds));
  if (hasQueuedJobs) await fetchJobs(simulation);
}
