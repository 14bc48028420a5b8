/** Brings a database to the current schema. Any number of processes may do so at once. */
import { Logger as QueueLogger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import type { PoolClient } from 'pg';
import { resolveServerPath } from '../paths';
import type { Database } from './connection';
import { QUEUE_NAMES } from './queries/queue';

export type Purpose = 'development' | 'production';

export class WrongDatabase extends Error {}

/** Marks a new database, and refuses one marked otherwise: test logins never meet real data. */
async function claim(client: PoolClient, purpose: Purpose): Promise<void> {
  await client.query('create table if not exists installation (purpose text not null)');
  await client.query('insert into installation select $1 where not exists (table installation)', [
    purpose,
  ]);
  const { rows } = await client.query<{ purpose: Purpose }>('table installation');
  if (rows[0]?.purpose !== purpose) {
    throw new WrongDatabase(
      `DATABASE_URL names a database that is not for ${purpose}. Point it at another one.`,
    );
  }
}

export async function migrate(db: Database, purpose: Purpose): Promise<void> {
  const client = await db.pool.connect();
  const quiet = (): void => undefined;
  try {
    await client.query(`select pg_advisory_lock(hashtext('tamis:migrate'))`);
    await claim(client, purpose);
    for (const schema of QUEUE_NAMES)
      await runMigrations({ pgPool: db.pool, schema, logger: new QueueLogger(() => quiet) });
    await runner({
      dbClient: client,
      dir: resolveServerPath('database/migrations'),
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      log: quiet,
    });
  } finally {
    // Closing the connection is what frees the lock.
    client.release(true);
  }
}
