/** One epoch: a fresh database, `steps` steps with faults, then recovery without them. */
import { readFile } from 'node:fs/promises';
import { connect } from '../../server/database/connection';
import { addOperator } from '../../server/services/operator/accounts';
import { createDatabase } from '../support/database';
import { createWorkerOptions } from './environment/background';
import { startCluster } from './environment/cluster';
import { createFaults } from './environment/faults';
import { startPaymentSwitch } from './environment/paymentSwitch';
import { createScheduler } from './environment/scheduler';
import { createRandom } from './random';
import { runRecovery } from './recovery';
import { pickAction, runStep } from './steps';
import { describeFailure, normalizeIds } from './trace';
import { addPlayer, LEVELS } from './workload/accounts';
import { selectProfile } from './workload/profiles';
import { createClock } from './workload/time';

const INSTRUMENTATION_URL = new URL('environment/instrumentation.sql', import.meta.url);

async function startSimulation({ seed, databaseUrl, plantedFault }) {
  const errors = [];
  const simulation = {
    seed,
    databaseUrl,
    plantedFault,
    /** Errors that are neither injected nor refusals. The first one fails the run. */
    errors,
    /** The connection of the switch and the invariants. No fault is injected into it. */
    db: connect(databaseUrl, (error) => errors.push(error)),
    random: createRandom(seed),
    profile: selectProfile(seed),
    clock: createClock(),
    trace: [],
    stepCount: 0,
    players: new Map(),
    deletedPlayerIds: new Set(),
    /** The latest snapshot of each match, by id. */
    matches: new Map(),
    /** By match id, the state in which the match receives no more commands. */
    idleStates: new Map(),
    /** The deadline rows for which a match has been left idle. */
    reservedRowNames: new Set(),
    jobs: [],
    workerOptions: createWorkerOptions(),
    /** The next action of each client that is partway through a flow. */
    followUps: [],
    repeatedRequests: [],
    acknowledgedMessages: [],
  };
  simulation.faults = createFaults(simulation);
  simulation.scheduler = createScheduler(simulation);
  simulation.paymentSwitch = await startPaymentSwitch(simulation);
  simulation.cluster = startCluster(simulation);
  return simulation;
}

async function seedDatabase(simulation) {
  const { clock, db, plantedFault } = simulation;
  await db.pool.query(await readFile(INSTRUMENTATION_URL, 'utf8'));
  if (plantedFault.sql) await db.pool.query(plantedFault.sql);
  simulation.operator = { id: 'operator', token: await addOperator(db, 'Operator', clock.now()) };
  for (const level of LEVELS) await addPlayer(simulation, level);
}

function buildReport({ faults, matches, stepCount, trace }, steps) {
  const rowCounts = {};
  for (const { name } of [...matches.values()].flatMap(({ events }) => events))
    rowCounts[name] = (rowCounts[name] ?? 0) + 1;
  const countRecords = (key, status) =>
    [...matches.values()].flatMap((match) => match[key]).filter((each) => each.status === status)
      .length;
  const totals = {
    steps,
    recoverySteps: stepCount - steps,
    matches: matches.size,
    captures: countRecords('switchPayments', 'succeeded'),
    payouts: countRecords('switchPayouts', 'success'),
    refunds: countRecords('switchRefunds', 'succeeded'),
  };
  return { totals, rowCounts, faultCounts: faults.counts, trace: normalizeIds(trace.join('\n')) };
}

/**
 * Rejects at the first violated invariant. `plantedFault` adds a deliberate bug: `sql` runs on the
 * database, and `overrideAdapter(adapter)` returns replacements for the payment adapter's methods.
 */
export async function runSimulation({ seed, steps, plantedFault = {} }) {
  const database = await createDatabase();
  const simulation = await startSimulation({ seed, databaseUrl: database.url, plantedFault });
  try {
    await seedDatabase(simulation);
    while (simulation.stepCount < steps) await runStep(simulation, pickAction(simulation));
    await runRecovery(simulation);
    return buildReport(simulation, steps);
  } catch (error) {
    throw new Error(describeFailure(simulation, error), { cause: error });
  } finally {
    await simulation.scheduler.abortActivities();
    simulation.paymentSwitch.stop();
    await Promise.all([simulation.cluster.stop(), simulation.db.pool.end()]);
    await database.drop();
  }
}
