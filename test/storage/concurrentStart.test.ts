/** Two production processes start at the same time on one empty database. */
import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import sql from 'sql-template-tag';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { findFreePort } from '../../dev/network';
import { createMinimalSettings } from '../../dev/productionEnv';
import { connect } from '../../server/database/connection';
import { createDatabase } from '../support/database';
import { startProduction } from '../support/production';

let database;
let db;
let servers = [];

beforeAll(async () => {
  database = await createDatabase({ empty: true });
  db = connect(database.url, () => undefined);
  const allSettings = [
    await createMinimalSettings(database.url, await findFreePort()),
    await createMinimalSettings(database.url, await findFreePort()),
  ];
  servers = allSettings.map((settings) => ({
    url: settings.PUBLIC_URL,
    ...startProduction(settings),
  }));
  await Promise.all(servers.map((server) => server.ready()));
}, 180_000);

afterAll(async () => {
  for (const { child, ended } of servers) {
    child.kill('SIGKILL');
    await ended;
  }
  await db.pool.end();
  await database.drop();
});

test('both become healthy', async () => {
  const responses = await Promise.all(servers.map(({ url }) => fetch(`${url}/health`)));
  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
});

test('each migration is recorded once, in order', async () => {
  const expectedNames = readdirSync('server/database/migrations')
    .sort()
    .map((fileName) => basename(fileName, '.sql'));
  const rows = await db.many(sql`select name from migrations order by id`);
  expect(rows.map(({ name }) => name)).toEqual(expectedNames);
});

test('the places are loaded once', async () => {
  const reference = await createDatabase();
  const referenceDb = connect(reference.url, () => undefined);
  onTestFinished(async () => {
    await referenceDb.pool.end();
    await reference.drop();
  });

  const countQuery = sql`select count(*) from place_names`;
  expect(await db.one(countQuery)).toEqual(await referenceDb.one(countQuery));
});
