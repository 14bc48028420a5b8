/** Advances the development clock, and runs each background job at its due time. */
import { setTimeout as sleep } from 'node:timers/promises';
import sql from 'sql-template-tag';
import { SWEEPS, type Sweep } from '../../server/jobs/sweeps';
import type { Context } from '../../server/services/context';
import type { DevClock } from './clock';

const TIMEOUT_MS = 120_000;

/** Ignores a job locked for over 20 seconds, whose worker is presumed dead. */
async function hasRunnableJobs({ db }: Context): Promise<boolean> {
  const { busy } = await db.one<{ busy: boolean }>(sql`
    select exists (
      select from queued_jobs
      where locked_at > now() - interval '20 seconds'
         or (locked_at is null and run_at <= now() and attempts < max_attempts)) as busy`);
  return busy;
}

async function findEarliestSweep(ctx: Context): Promise<{ sweep: Sweep; due: Date } | undefined> {
  const all = await Promise.all(
    Object.values(SWEEPS).map(async (sweep) => ({ sweep, due: await sweep.nextDue(ctx) })),
  );
  return all
    .flatMap(({ sweep, due }) => (due ? [{ sweep, due }] : []))
    .sort((a, b) => a.due.getTime() - b.due.getTime())[0];
}

export async function advanceTimeTo(ctx: Context, clock: DevClock, target: Date): Promise<void> {
  for (const deadline = Date.now() + TIMEOUT_MS; Date.now() < deadline;) {
    if (await hasRunnableJobs(ctx)) {
      await sleep(5);
      continue;
    }
    const next = await findEarliestSweep(ctx);
    if (next && next.due <= target) {
      await clock.moveTo(next.due);
      await next.sweep.run(ctx);
    } else if (!(await hasRunnableJobs(ctx))) {
      return clock.moveTo(target);
    }
  }
  throw new Error(`Background jobs did not finish within ${TIMEOUT_MS} ms.`);
}
