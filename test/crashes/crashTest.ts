/** One crash test: injects faults under load, waits for recovery, then verifies the data. */
import sql from 'sql-template-tag';
import { expireJobLocks, skipRetryDelays } from '../support/jobs';
import { createCluster } from './cluster';
import { injectFaults } from './faults';
import { startLoad } from './load';
import { verifyData } from './verify';

function countPendingWork({ db }) {
  return db.run(sql`
    select from queued_jobs union all select from money_operations where status = 'pending'`);
}

async function expireRecoveryDelays({ db, clock }) {
  await expireJobLocks(db);
  await skipRetryDelays(db);
  await db.run(sql`
    update payments set due_at = least(due_at, ${clock.now()})
    where match_id in (select match_id from money_operations where status = 'pending')`);
}

/** `skipRecoveryDelays` avoids the wait of about a minute for a killed process's locks to expire. */
export async function runCrashTest({ killCount, skipRecoveryDelays = false, onProgress }) {
  const cluster = await createCluster();
  const loadController = new AbortController();
  try {
    await Promise.all(cluster.servers.map((server) => server.start()));
    const { history, finished } = startLoad(cluster, loadController.signal);
    const [faultCounts] = await Promise.all([
      injectFaults(cluster, history, killCount, onProgress).finally(() => loadController.abort()),
      finished,
    ]);

    await cluster.waitUntil('no job or payment operation is pending', async () => {
      if (skipRecoveryDelays) await expireRecoveryDelays(cluster);
      return (await countPendingWork(cluster)) === 0;
    });
    return { ...faultCounts, ...(await verifyData(cluster, history)) };
  } finally {
    loadController.abort();
    await cluster.destroy();
  }
}
