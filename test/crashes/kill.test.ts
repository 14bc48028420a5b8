/** The short version of `npm run crashes`. */
import { expect, test } from 'vitest';
import { runCrashTest } from './crashTest';

test('a database outage and a SIGKILL during a capture lose and duplicate nothing', async () => {
  const counts = await runCrashTest({ killCount: 1, skipRecoveryDelays: true });
  expect(counts).toMatchObject({ kills: 1, databaseOutages: 1 });
  expect(Object.values(counts)).not.toContain(0);
}, 300_000);
