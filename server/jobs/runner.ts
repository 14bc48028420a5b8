/** Runs queued jobs, and sweeps for duties that have fallen due. Every process does both. */
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@tamis/shared/constants/durations';
import { Logger as QueueLogger, run, type RunnerOptions } from 'graphile-worker';
import type { Context } from '../services/context';
import { duties, tasks } from './index';
import type { Duty } from './work';

const SWEEP_INTERVAL = 5 * SECOND;
/** Lets requests in between two shares of a backlog. */
const BACKLOG_PAUSE = 20;

export function queueOptions(ctx: Context): RunnerOptions {
  return {
    pgPool: ctx.db.pool,
    noHandleSignals: true,
    parsedCronItems: [],
    taskList: Object.fromEntries(
      [...tasks].map(([name, task]) => [name, (payload: unknown) => task(ctx, payload as never)]),
    ),
    logger: new QueueLogger(() => (level, message) => {
      ctx.log[(level as string) === 'error' ? 'warn' : 'debug'](message);
    }),
  };
}

async function sweep(ctx: Context, name: string, duty: Duty, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    let pause = SWEEP_INTERVAL;
    try {
      const due = await duty.nextDue(ctx);
      if (due && due <= ctx.clock.now()) {
        await duty.run(ctx);
        pause = BACKLOG_PAUSE;
      }
    } catch (error) {
      ctx.log.error({ err: error, duty: name }, 'duty failed');
    }
    await sleep(pause, undefined, { signal }).catch(() => undefined);
  }
}

/** Gives a function that stops the work, once what is under way has finished. */
export async function startJobs(ctx: Context): Promise<() => Promise<void>> {
  const queue = await run({ ...queueOptions(ctx), concurrency: 8 });
  const stopping = new AbortController();
  const sweeps = [...duties].map(([name, duty]) =>
    sweep(ctx, name, duty, AbortSignal.any([stopping.signal])),
  );

  return async () => {
    stopping.abort();
    await Promise.all([queue.stop(), ...sweeps]);
  };
}
