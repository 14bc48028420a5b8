/** Kills servers and terminates their database connections, and checks recovery after each fault. */
import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import sql from 'sql-template-tag';
import { interceptRequests } from '../support/switchFaults';

const ROUNDS_PER_DATABASE_OUTAGE = 3;
const ROUNDS_PER_DOUBLE_KILL = 5;
const TERMINATIONS_PER_OUTAGE = 6;

/** The switch commits the matching request, and the server is killed before the response. */
async function killDuringSwitchCall(cluster, server, requestPattern) {
  let exited;
  server.paymentSwitch.intercept = interceptRequests(requestPattern, (response, next) => {
    response.json = () => {
      exited ??= server.kill();
    };
    next();
  });
  await cluster.waitUntil(`the switch receives ${requestPattern}`, () => exited !== undefined);
  await exited;
  server.paymentSwitch.intercept = undefined;
}

const killImmediately = (_cluster, server) => server.kill();

/** The length is odd, so each strategy alternates between the two servers. */
const KILL_STRATEGIES = [
  (cluster, server) => killDuringSwitchCall(cluster, server, /capture$/),
  killImmediately,
  (cluster, server) => killDuringSwitchCall(cluster, server, /POST \/payouts/),
  (cluster, server) => killDuringSwitchCall(cluster, server, /POST \/payments$/),
  killImmediately,
  (cluster, server) => killDuringSwitchCall(cluster, server, /cancel$/),
  killImmediately,
];

/** Repeats the termination to hit reconnections too, then briefly refuses new connections. */
async function injectDatabaseOutage(cluster) {
  let terminatedCount = 0;
  for (let index = 0; index < TERMINATIONS_PER_OUTAGE; index++) {
    terminatedCount += await cluster.terminateConnections();
    await sleep(randomInt(300));
  }
  await cluster.allowConnections(false);
  terminatedCount += await cluster.terminateConnections();
  await sleep(randomInt(1000));
  await cluster.allowConnections(true);
  return terminatedCount;
}

async function waitForProgress(cluster, history) {
  const previousCount = history.completedScenarioCount;
  await cluster.waitUntil(
    'a scenario completes',
    () => history.completedScenarioCount > previousCount,
  );
  const unstartedJobs = sql`
    select from queued_jobs where attempts = 0 and run_at < ${cluster.clock.now()}`;
  await cluster.waitUntil(
    'the queued jobs start',
    async () => (await cluster.db.run(unstartedJobs)) === 0,
  );
}

function waitForCrossServerChat(cluster, { crossServerDeliveries }) {
  const offset = crossServerDeliveries.length;
  const hasReceived = (server) =>
    crossServerDeliveries.slice(offset).some(({ receivingServer }) => receivingServer === server);
  return cluster.waitUntil('each server delivers a message sent through the other', () =>
    cluster.servers.every(hasReceived),
  );
}

export async function injectFaults(cluster, history, killCount, onProgress) {
  const counts = { kills: 0, databaseOutages: 0, terminatedConnections: 0 };
  await waitForCrossServerChat(cluster, history);

  for (let round = 0; counts.kills < killCount; round++) {
    if (round % ROUNDS_PER_DATABASE_OUTAGE === 0) {
      counts.terminatedConnections += await injectDatabaseOutage(cluster);
      counts.databaseOutages++;
      await waitForCrossServerChat(cluster, history);
    }

    const [target, other] = round % 2 ? cluster.servers : cluster.servers.toReversed();
    const killsBoth = (round + 1) % ROUNDS_PER_DOUBLE_KILL === 0 && counts.kills + 2 <= killCount;
    await sleep(randomInt(500));
    await KILL_STRATEGIES[round % KILL_STRATEGIES.length](cluster, target);
    if (killsBoth) await other.kill();
    else await waitForProgress(cluster, history);

    const killedServers = killsBoth ? cluster.servers : [target];
    await Promise.all(killedServers.map((server) => server.start()));
    await waitForCrossServerChat(cluster, history);
    counts.kills += killedServers.length;
    onProgress?.(counts);
  }
  return counts;
}
