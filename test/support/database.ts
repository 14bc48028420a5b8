/** Throw-away databases, each a copy of one template that is migrated and holds the places. */
import { hash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createIfMissing, prepareDatabase, runOnce, siblingUrl } from '../../dev/server/database';
import { devSettings } from '../../dev/settings';
import { connect } from '../../server/database/connection';

const urlOf = (name) => siblingUrl(devSettings.databaseUrl, name);
const administer = (statement) => runOnce(urlOf('postgres'), statement);
const randomName = () => `tamis_test_${randomBytes(6).toString('hex')}`;

/** `with (force)` fails for an ordinary role whenever an autovacuum worker is connected. */
async function dropDatabase(name) {
  await administer(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = '${name}' and usename = current_user and backend_type = 'client backend'`);
  await administer(`drop database ${name}`);
}

function schemaHash() {
  const sources = ['server/database/migrations', 'dev/standIns']
    .map((folder) => join(import.meta.dirname, '../..', folder))
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true })
        .sort()
        .map((file) => join(folder, file)),
    )
    .filter((file) => file.endsWith('.sql'))
    .map((file) => readFileSync(file, 'utf8'));
  return hash('sha1', sources.join()).slice(0, 12);
}

/** The global set-up of both test runners. It returns their tear-down. */
export default async function createTemplate() {
  const { keepTestTemplate } = devSettings;
  const name = keepTestTemplate ? `tamis_template_${schemaHash()}` : randomName();
  const db = connect(urlOf(name), console.error);
  await createIfMissing(urlOf(name));
  await prepareDatabase(db).finally(() => db.pool.end());
  process.env.TEST_TEMPLATE = name;
  return () => (keepTestTemplate ? undefined : dropDatabase(name));
}

/** With `empty`, the database is not migrated. */
export async function createDatabase({ empty = false } = {}) {
  const name = randomName();
  await administer(
    `create database ${name} template ${empty ? 'template0' : process.env.TEST_TEMPLATE}`,
  );
  return {
    url: urlOf(name),
    allowConnections: (allowed) =>
      administer(`alter database ${name} allow_connections ${allowed}`),
    drop: () => dropDatabase(name),
  };
}
