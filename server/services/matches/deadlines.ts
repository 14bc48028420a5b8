/** Lets time act on matches. */
import { firstDueAt, lockDueRecords } from '../../database/queries/matches';
import { firstDueAtFor } from '../../database/queries/matchLists';
import { listOverdueSteps } from '../../rules/match/stateMachine';
import type { Context } from '../context';
import { lockLiveMatches } from './locking';
import { saveMatches, saveSteps } from './saveSteps';

const BATCH_SIZE = 250;

export function nextMatchDeadline(ctx: Context): Promise<Date | null> {
  return firstDueAt(ctx.db);
}

/** Applies one batch of passed deadlines, the oldest first. */
export function applyDeadlines(ctx: Context): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const now = ctx.clock.now();
    const due = await lockDueRecords(tx, now, BATCH_SIZE);
    const steps = due.flatMap((match) => listOverdueSteps(match, now));
    await saveSteps(ctx, tx, steps);

    // A stored deadline that the table no longer gives is replaced, or it would stay due for ever.
    const moved = new Set(steps.map(({ match }) => match.id));
    await saveMatches(
      tx,
      due.filter(({ id }) => !moved.has(id)),
    );
  });
}

/** A player's lists never wait for the batches to reach their matches. */
export async function applyDeadlinesOf(ctx: Context, userId: string): Promise<void> {
  const due = await firstDueAtFor(ctx.db, userId);
  if (due && due <= ctx.clock.now())
    await ctx.db.transaction((tx) => lockLiveMatches(ctx, tx, userId));
}
