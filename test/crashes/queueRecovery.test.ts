/** The job queues recover from dead workers and from database errors without a restart. */
import { setImmediate } from 'node:timers/promises';
import sql from 'sql-template-tag';
import { expect, onTestFinished, test, vi } from 'vitest';
import { connect } from '../../server/database/connection';
import { runWorkers } from '../../server/jobs/workers';
import { notify } from '../../server/services/push';
import { fileWorld } from '../support/fileWorld';
import { expireJobLocks } from '../support/jobs';

const POLL_OPTIONS = { timeout: 30_000 };

const world = fileWorld();

async function createPushRecipient() {
  const player = await world.player();
  await player.post('/me/push-token', { token: player.id, platform: 'ios' });
  const notice = {
    userId: player.id,
    group: 'reminders',
    target: { screen: 'settings' },
    text: () => ({ title: 'Tamis', body: 'Hello' }),
  };
  return {
    enqueuePush: (db) => notify(world.ctx, db, [notice]),
    countPushes: async () => (await world.nobody.get(`/dev/pushes?token=${player.id}`)).length,
  };
}

test('a job locked by a dead worker runs once the lock is over a minute old', async () => {
  const { enqueuePush, countPushes } = await createPushRecipient();
  await world.db.transaction(async (tx) => {
    await enqueuePush(tx);
    await tx.run(sql`update queue_pushes._private_jobs set locked_by = 'dead', locked_at = now()`);
  });

  await expireJobLocks(world.db);

  await expect.poll(countPushes, POLL_OPTIONS).toBe(1);
});

test('workers continue after losing the connection that records a job’s completion', async () => {
  const { enqueuePush, countPushes } = await createPushRecipient();
  await world.advance();
  let resolveSend;
  vi.spyOn(world.ctx.ports.push.ios, 'send').mockImplementationOnce(
    () => new Promise((resolve) => (resolveSend = resolve)),
  );
  await enqueuePush(world.db);
  await vi.waitUntil(() => resolveSend !== undefined, POLL_OPTIONS);

  // The row lock blocks the worker's DELETE, so its connection can be terminated mid-statement.
  await world.db.transaction(async (tx) => {
    const { pid } = await tx.one(sql`
      select pg_backend_pid() as pid from queue_pushes._private_jobs for update`);
    resolveSend({ status: 'sent' });
    const terminateBlockedDelete = sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where ${pid} = any(pg_blocking_pids(pid)) and query like 'delete%'`;
    await vi.waitUntil(() => world.db.run(terminateBlockedDelete), POLL_OPTIONS);
  });
  await enqueuePush(world.db);

  await expect.poll(countPushes, POLL_OPTIONS).toBe(1);
});

test('losing the connection during LISTEN while workers stop rejects no promise', async () => {
  const onUnhandledRejection = vi.fn();
  process.on('unhandledRejection', onUnhandledRejection);
  onTestFinished(() => process.off('unhandledRejection', onUnhandledRejection));
  const db = connect(world.databaseUrl, () => undefined);
  const listenStarted = new Promise((resolve) => {
    db.pool.on('connect', (client) => {
      const runQuery = client.query.bind(client);
      client.query = (query, ...args) => {
        if (!String(query).startsWith('LISTEN')) return runQuery(query, ...args);
        resolve();
        return runQuery('select pg_sleep(0.1); select pg_terminate_backend(pg_backend_pid())');
      };
    });
  });

  await runWorkers({ ...world.ctx, db }, 'queue_accounts', listenStarted);
  await db.pool.end();
  await setImmediate();

  expect(onUnhandledRejection).not.toHaveBeenCalled();
});
