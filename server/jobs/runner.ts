/** Runs the queue workers and the sweeps. Every process runs both. */
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@tamis/shared/constants/durations';
import type { Context } from '../services/context';
import { QUEUE_NAMES, recoverAbandonedJobs } from '../services/jobQueues';
import { SWEEPS, type Sweep } from './sweeps';
import { runWorkers } from './workers';

const POLL_INTERVAL = 5 * SECOND;
/** Yields to requests between two batches of a backlog. */
const BACKLOG_DELAY = 20;
const RESTART_DELAY = 250;

interface Loop {
  name: string;
  /** Resolves to the delay before the next iteration, in milliseconds. */
  runIteration: () => Promise<number>;
}

async function runSweepIfDue(ctx: Context, sweep: Sweep): Promise<number> {
  const due = await sweep.nextDue(ctx);
  if (!due || due > ctx.clock.now()) return POLL_INTERVAL;
  await sweep.run(ctx);
  return BACKLOG_DELAY;
}

async function runLoop(ctx: Context, loop: Loop, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    const delay = await loop.runIteration().catch((error: unknown) => {
      ctx.log.error({ err: error, loop: loop.name }, 'background loop failed');
      return POLL_INTERVAL;
    });
    await sleep(delay, undefined, { signal }).catch(() => undefined);
  }
}

/** Returns a function that stops every loop and waits for its current iteration. */
export function startJobs(ctx: Context): () => Promise<void> {
  const shutdown = new AbortController();
  const stopRequested = once(shutdown.signal, 'abort');

  const loops: Loop[] = [
    ...Object.entries(SWEEPS).map(([name, sweep]) => ({
      name,
      runIteration: () => runSweepIfDue(ctx, sweep),
    })),
    ...QUEUE_NAMES.map((queue) => ({
      name: `${queue} workers`,
      runIteration: () => runWorkers(ctx, queue, stopRequested).then(() => RESTART_DELAY),
    })),
    ...QUEUE_NAMES.map((queue) => ({
      name: `${queue} stale locks`,
      runIteration: () => recoverAbandonedJobs(ctx, queue).then(() => POLL_INTERVAL),
    })),
  ];
  // A derived signal per loop keeps each one under Node's listener limit.
  const running = loops.map((loop) => runLoop(ctx, loop, AbortSignal.any([shutdown.signal])));

  return async () => {
    shutdown.abort();
    await Promise.all(running);
  };
}
