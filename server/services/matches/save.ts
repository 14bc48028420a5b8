/** Stores steps and all that follows from them, in a fixed number of statements. */
import type { Db } from '../../database/connection';
import { updateRecords } from '../../database/queries/matches';
import { insertEvents } from '../../database/queries/matchEvents';
import { addMarks } from '../../database/queries/playerRecords';
import { signal } from '../../database/queries/signals';
import { nextDeadline, type Step } from '../../rules/match/life';
import { marksOf } from '../../rules/match/marks';
import { audienceOf, type MatchRecord } from '../../rules/match/record';
import type { Context } from '../context';
import { planMoney } from '../money/plan';
import { announce } from './announce';

/** Writes locked matches with their next deadline, and has their players' apps read them again. */
export async function saveMatches(tx: Db, matches: readonly MatchRecord[]): Promise<void> {
  if (matches.length === 0) return;
  await updateRecords(
    tx,
    matches.map((match) => ({ ...match, dueAt: nextDeadline(match)?.at ?? null })),
  );
  await signal(
    tx,
    matches.map((match) => ({ type: 'changed', topic: 'matches', userIds: audienceOf(match) })),
  );
}

export async function saveSteps(ctx: Context, tx: Db, steps: readonly Step[]): Promise<void> {
  if (steps.length === 0) return;
  await saveMatches(tx, [...new Map(steps.map(({ match }) => [match.id, match])).values()]);
  await insertEvents(
    tx,
    steps.map(({ row, from, match, actorId, at }) => ({
      matchId: match.id,
      event: row.name,
      fromState: from,
      toState: match.state,
      actorId,
      at,
    })),
  );

  const paid = steps.filter(({ row, match }) => row.to && match.priceCents > 0);
  if (paid.length > 0) await planMoney(ctx, tx, [...new Set(paid.map(({ match }) => match.id))]);
  await announce(ctx, tx, steps);
  await addMarks(tx, steps.flatMap(marksOf));
}
