/** Creates and prepares a development database. */
import { readdir, readFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import type { Database } from '../../server/database/connection';
import { migrate } from '../../server/database/migrate';
import { loadPlaces } from '../../server/services/places/load';

const DATABASE_MISSING = '3D000';

export const DEFAULT_DATABASE_URL = `postgres://${encodeURIComponent(userInfo().username)}@localhost/tamis_dev`;

/** The address of another database on the same server. */
export function siblingUrl(url: string, name: string): string {
  const sibling = new URL(url);
  sibling.pathname = `/${name}`;
  return sibling.href;
}

/** Runs one statement on a connection of its own. */
export async function runOnce(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createIfMissing(url: string): Promise<void> {
  try {
    await runOnce(url, 'select');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === DATABASE_MISSING)) throw error;
    const name = decodeURIComponent(new URL(url).pathname.slice(1));
    await runOnce(siblingUrl(url, 'postgres'), `create database ${pg.escapeIdentifier(name)}`);
  }
}

/** The `schema.sql` of the clock and of each stand-in that keeps something. */
async function readDevSchemas(): Promise<string[]> {
  const standIns = join(import.meta.dirname, '../standIns');
  const files = (await readdir(standIns, { recursive: true }))
    .filter((file) => file.endsWith('schema.sql'))
    .map((file) => join(standIns, file));
  return Promise.all(
    [join(import.meta.dirname, 'schema.sql'), ...files].map((file) => readFile(file, 'utf8')),
  );
}

export async function createDevSchema(db: Database): Promise<void> {
  await db.pool.query(`
    select pg_advisory_xact_lock(hashtext('tamis:dev'));
    create schema if not exists dev;
    ${(await readDevSchemas()).join('\n')}`);
}

export async function prepareDatabase(db: Database): Promise<void> {
  await migrate(db, 'development');
  await loadPlaces(db);
  await createDevSchema(db);
}
