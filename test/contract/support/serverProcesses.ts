/** Two server processes on a world's database, each with a heap limit and a maximum lifetime. */
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { afterAll, beforeAll } from 'vitest';

const HEAP_LIMIT_MB = 128;
const LIFETIME_MS = 5 * 60_000;

async function startServerProcess(databaseUrl) {
  const child = fork(new URL('serverProcessEntry.ts', import.meta.url), {
    execArgv: ['--import', 'tsx', `--max-old-space-size=${HEAP_LIMIT_MB}`],
    env: { ...process.env, DATABASE_URL: databaseUrl },
    timeout: LIFETIME_MS,
  });
  const exited = once(child, 'exit');
  const [{ url }] = await once(child, 'message');

  return {
    url,
    /** Returns the process's `{peakRssMb}`. */
    async setClock(now) {
      child.send({ now });
      const [usage] = await once(child, 'message');
      return usage;
    },
    async stop() {
      child.kill();
      await exited;
    },
  };
}

/** Registers the hooks that run both processes for the test file. */
export function useServerProcesses(world) {
  let servers = [];
  const syncClocks = () => Promise.all(servers.map((server) => server.setClock(world.clock.now())));

  beforeAll(async () => {
    const { databaseUrl } = world;
    servers = await Promise.all([startServerProcess(databaseUrl), startServerProcess(databaseUrl)]);
    await syncClocks();
  });
  afterAll(() => Promise.all(servers.map((server) => server.stop())));

  return {
    /** Consecutive values of `index` alternate between the two processes. */
    getServer: (index) => servers[index % servers.length],

    async advanceClock(duration) {
      await world.advance(duration);
      await syncClocks();
    },

    async getPeakRssMb() {
      const usages = await syncClocks();
      return Math.max(...usages.map(({ peakRssMb }) => peakRssMb));
    },
  };
}
