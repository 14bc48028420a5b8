/** The backup and restore commands of docs/operations.md. They must be on PATH. */
import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { launchDevServer } from '../../dev/server/launch';
import { createClient } from '../support/client';
import { createDatabase } from '../support/database';
import { fileWorld } from '../support/fileWorld';
import { uploadPhoto } from '../support/images';
import { matchIn, pair } from '../support/matches';
import { setUpPayouts } from '../support/money';
import { openSocket } from '../support/socket';

const runCommand = promisify(execFile);
const frozenAt = new Date('2027-03-01T08:00:00Z');

const world = fileWorld({ frozenAt });
let players;
let completedMatch;
let pendingMatch;
let photoPath;
let restoredDatabase;
let restoredServer;

async function dumpAndRestore(sourceUrl, targetUrl) {
  const directory = await mkdtemp(join(tmpdir(), 'tamis-backup-'));
  const dumpPath = join(directory, 'tamis.dump');
  try {
    await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, sourceUrl]);
    await runCommand('pg_restore', [
      '--no-owner',
      '--no-privileges',
      '--single-transaction',
      `--dbname=${targetUrl}`,
      dumpPath,
    ]);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Removes the server's origin from the response, since photo URLs contain it. */
async function readJson(server, { token }, path) {
  const body = await createClient(server.url, { token }).get(path);
  return JSON.parse(JSON.stringify(body).replaceAll(server.url, ''));
}

async function readPhoto(server) {
  const response = await fetch(server.url + photoPath);
  return Buffer.from(await response.arrayBuffer());
}

beforeAll(async () => {
  players = await pair(world);
  photoPath = new URL(await uploadPhoto(players.slicer)).pathname;
  await setUpPayouts(players.slicer);
  completedMatch = await matchIn(world, 'completed', players);
  pendingMatch = await matchIn(world, 'awaiting_result', players);
  const socket = await openSocket(world, players.challenger);
  await socket.say(completedMatch.id, 'Bien joué 🎾\n\\N');
  await world.advance();

  restoredDatabase = await createDatabase({ empty: true });
  await dumpAndRestore(world.databaseUrl, restoredDatabase.url);
  restoredServer = await launchDevServer({
    databaseUrl: restoredDatabase.url,
    frozenAt,
    logLevel: 'error',
  });
}, 180_000);

afterAll(async () => {
  await restoredServer?.stop();
  await restoredDatabase?.drop();
});

test('the restored wallet has the same balance', async () => {
  const wallet = await readJson(restoredServer, players.slicer, '/wallet');
  expect(wallet.paidCents).toBe(850);
  expect(wallet).toEqual(await readJson(world, players.slicer, '/wallet'));
});

test.each(['/wallet/transactions', '/matches', '/chats', '/discover?sport=tennis'])(
  'the restored %s is the same for both players',
  async (path) => {
    for (const player of Object.values(players)) {
      const { items } = await readJson(restoredServer, player, path);
      expect(items).not.toEqual([]);
      expect(items).toEqual((await readJson(world, player, path)).items);
    }
  },
);

test('the restored chat has the same messages', async () => {
  const path = `/matches/${completedMatch.id}/messages`;
  const page = await readJson(restoredServer, players.slicer, path);
  expect(page.items.at(-1).body).toBe('Bien joué 🎾\n\\N');
  expect(page).toEqual(await readJson(world, players.slicer, path));
});

test('the restored photo has the same bytes', async () => {
  const photo = await readPhoto(restoredServer);
  expect(await sharp(photo).metadata()).toMatchObject({ width: 512, height: 512 });
  expect(photo).toEqual(await readPhoto(world));
});

test('a match in progress at the time of the dump is paid out after the restore', async () => {
  for (const { token } of Object.values(players)) {
    const client = createClient(restoredServer.url, { token });
    await client.post(`/matches/${pendingMatch.id}/result`, { result: 'played' });
  }
  await createClient(restoredServer.url).post('/dev/clock', { advanceMinutes: 0 });

  const wallet = await readJson(restoredServer, players.slicer, '/wallet');
  expect(wallet.paidCents).toBe(1700);
});
