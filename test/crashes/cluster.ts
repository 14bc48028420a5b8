/** Two production server processes on one temporary database. The switch has its own database. */
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@tamis/shared/constants/durations';
import sql from 'sql-template-tag';
import { findFreePort } from '../../dev/network';
import { createMinimalSettings } from '../../dev/productionEnv';
import { serveSwitch } from '../../dev/standIns/money/serve';
import { connect } from '../../server/database/connection';
import { createDatabase } from '../support/database';
import { startProduction } from '../support/production';

const WAIT_TIMEOUT = 3 * MINUTE;
const POLL_INTERVAL_MS = 25;
const clock = { now: () => new Date() };

async function createServerProcess(databaseUrl, switchDb, onUnexpectedExit) {
  const settings = await createMinimalSettings(databaseUrl, await findFreePort());
  const url = settings.PUBLIC_URL;
  // One switch endpoint per server, over shared records, identifies the caller of each request.
  const paymentSwitch = await serveSwitch({
    db: switchDb,
    clock,
    webhookUrl: `${url}/payments/webhook`,
  });
  let current;

  return {
    url,
    paymentSwitch,
    start() {
      current = startProduction({ ...settings, HYPERSWITCH_URL: paymentSwitch.url });
      const { child, ended, ready } = current;
      void ended.then(({ output }) => {
        if (!child.killed) onUnexpectedExit(output);
      });
      return ready();
    },
    async kill() {
      current?.child.kill('SIGKILL');
      await current?.ended;
    },
  };
}

/** The servers are created stopped. */
export async function createCluster() {
  const database = await createDatabase();
  const switchDatabase = await createDatabase();
  // A single connection, so that `terminateConnections` can exclude it by its process id.
  const db = connect(database.url, () => undefined, 1);
  const switchDb = connect(switchDatabase.url, () => undefined, 3);
  await db.run(sql`update installation set purpose = 'production'`);

  const aborted = new AbortController();
  const onUnexpectedExit = (output) =>
    aborted.abort(new Error(`A server exited unexpectedly:\n${output.slice(-3000)}`));
  const servers = [
    await createServerProcess(database.url, switchDb, onUnexpectedExit),
    await createServerProcess(database.url, switchDb, onUnexpectedExit),
  ];

  return {
    db,
    switchDb,
    clock,
    servers,
    allowConnections: database.allowConnections,

    /** Returns the number of terminated connections. */
    terminateConnections: () =>
      db.run(sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and usename = current_user
          and backend_type = 'client backend' and pid <> pg_backend_pid()`),

    /** Returns the first truthy result of `attempt`. */
    async waitUntil(description, attempt) {
      const deadline = Date.now() + WAIT_TIMEOUT;
      while (Date.now() < deadline) {
        aborted.signal.throwIfAborted();
        const result = await attempt();
        if (result) return result;
        await sleep(POLL_INTERVAL_MS);
      }
      assert.fail(`Timed out after ${WAIT_TIMEOUT} ms waiting until ${description}`);
    },

    async destroy() {
      aborted.abort();
      for (const server of servers) {
        await server.kill();
        await server.paymentSwitch.stop();
      }
      await Promise.all([db.pool.end(), switchDb.pool.end()]);
      await Promise.all([database.drop(), switchDatabase.drop()]);
    },
  };
}
