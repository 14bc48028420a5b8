/** A database applies each migration once, so an edit to a released one would never reach it. */
import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

const MIGRATIONS_DIRECTORY = 'server/database/migrations';
const CHECKSUMS_PATH = 'test/storage/migrations.sha256';
const UPDATE_COMMAND = `shasum -a 256 ${MIGRATIONS_DIRECTORY}/*.sql > ${CHECKSUMS_PATH}`;

function readPinnedChecksums() {
  const lines = readFileSync(CHECKSUMS_PATH, 'utf8').trim().split('\n');
  return new Map(
    lines.map((line) => {
      const [checksum, path] = line.split(/\s+/);
      return [path, checksum];
    }),
  );
}

function computeChecksums() {
  const paths = readdirSync(MIGRATIONS_DIRECTORY).map((name) => `${MIGRATIONS_DIRECTORY}/${name}`);
  return new Map(paths.map((path) => [path, hash('sha256', readFileSync(path))]));
}

const pinned = readPinnedChecksums();
const actual = computeChecksums();

test('no pinned migration is edited, renamed or deleted', () => {
  const changedPaths = [...pinned.keys()].filter((path) => actual.get(path) !== pinned.get(path));
  const advice =
    'Restore these migrations and put the change in a new one. ' +
    `Only if they were never released, run: ${UPDATE_COMMAND}\n`;
  expect(changedPaths, advice).toEqual([]);
});

test('every migration is pinned', () => {
  const unpinnedPaths = [...actual.keys()].filter((path) => !pinned.has(path));
  expect(unpinnedPaths, `Pin these new migrations with: ${UPDATE_COMMAND}\n`).toEqual([]);
});
