/** Moves time on, running each piece of work on the way at the time that it falls due. */
import { setTimeout as sleep } from 'node:timers/promises';
import sql from 'sql-template-tag';
import { duties } from '../../server/jobs';
import type { Duty } from '../../server/jobs/work';
import type { Context } from '../../server/services/context';
import type { DevClock } from './clock';

const PATIENCE_MS = 120_000;

/** A job locked for long belongs to a process that died, and is not worth waiting for. */
async function queueIsBusy({ db }: Context): Promise<boolean> {
  const { busy } = await db.one<{ busy: boolean }>(sql`
    select exists (
      select from queued_jobs
      where locked_at > now() - interval '20 seconds'
         or (locked_at is null and run_at <= now() and attempts < max_attempts)) as busy`);
  return busy;
}

async function firstDuty(ctx: Context): Promise<{ duty: Duty; due: Date } | undefined> {
  const all = await Promise.all(
    [...duties.values()].map(async (duty) => ({ duty, due: await duty.nextDue(ctx) })),
  );
  return all
    .flatMap(({ duty, due }) => (due ? [{ duty, due }] : []))
    .sort((a, b) => a.due.getTime() - b.due.getTime())[0];
}

export async function travelTo(ctx: Context, clock: DevClock, target: Date): Promise<void> {
  for (const giveUpAt = Date.now() + PATIENCE_MS; Date.now() < giveUpAt;) {
    if (await queueIsBusy(ctx)) {
      await sleep(5);
      continue;
    }
    const next = await firstDuty(ctx);
    if (next && next.due <= target) {
      await clock.moveTo(next.due);
      await next.duty.run(ctx);
    } else if (!(await queueIsBusy(ctx))) {
      return clock.moveTo(target);
    }
  }
  throw new Error('The work that is due did not finish.');
}
