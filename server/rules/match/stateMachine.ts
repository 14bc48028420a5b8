/** Applies commands and deadlines to a match, according to the transition table. */
import type { MatchState } from '@tamis/shared/api/matches';
import type { ProblemCode } from '@tamis/shared/problems';
import { getUpdatedFields, NO_PENDING_CHANGE, type Attempt, type Command } from './commands';
import { PARTIES } from './parties';
import type { MatchRecord } from './record';
import { TRANSITIONS, type Transition } from './table';

/** One applied row of the table. `match` is the resulting match. */
export interface Step {
  row: Transition;
  actorId: string | null;
  at: Date;
  from: MatchState;
  match: MatchRecord;
}

const PROBLEM_BY_FINAL_STATE: Partial<Record<MatchState, ProblemCode>> = {
  expired: 'challenge_expired',
  cancelled: 'match_cancelled',
};

/** Keeps a match's history in order when the clocks of two processes differ. */
export function clampToLastUpdate(match: MatchRecord, at: Date): Date {
  return at > match.updatedAt ? at : match.updatedAt;
}

function applyTransition(row: Transition, attempt: Attempt): Step {
  const { match, actorId, at } = attempt;
  const stateEntry = { ...NO_PENDING_CHANGE, stateSince: at, reason: row.name, reasonBy: actorId };
  return {
    row,
    actorId,
    at,
    from: match.state,
    match: {
      ...match,
      ...getUpdatedFields(attempt),
      ...(row.to && { ...stateEntry, state: row.to }),
      ...(row.money && match.priceCents > 0 && { moneyGoal: row.money }),
      updatedAt: at,
    },
  };
}

/** Returns the step for `command`, or why it is rejected. `match` must have no overdue deadline. */
export function applyCommand(
  match: MatchRecord,
  command: Command,
  actorId: string | null,
  now: Date,
): Step | ProblemCode {
  const attempt = { match, command, actorId, at: clampToLastUpdate(match, now) };
  const rows = TRANSITIONS.filter(
    ({ from, event }) => event === command.event && from.includes(match.state),
  );
  const actorRows = rows.filter(({ by }) => typeof by === 'string' && PARTIES[by](attempt));
  if (rows.length > 0 && actorRows.length === 0) return 'not_yours_to_do';

  for (const row of actorRows) {
    const verdict = row.guard(attempt);
    if (verdict) return verdict === true ? applyTransition(row, attempt) : verdict;
  }
  return PROBLEM_BY_FINAL_STATE[match.state] ?? 'wrong_match_state';
}

/** Returns the step of the earliest deadline, assuming that no command comes first. */
export function getNextDeadlineStep(match: MatchRecord): Step | undefined {
  let next: Step | undefined;
  for (const row of TRANSITIONS) {
    if (typeof row.by === 'string' || !row.from.includes(match.state)) continue;
    const at = clampToLastUpdate(match, row.by(match));
    const attempt = { match, command: { event: row.event } as Command, actorId: null, at };
    if ((!next || at < next.at) && row.guard(attempt) === true)
      next = applyTransition(row, attempt);
  }
  return next;
}

/** Returns the steps of all passed deadlines, in order, each dated at its deadline. */
export function listOverdueSteps(match: MatchRecord, now: Date): Step[] {
  const step = getNextDeadlineStep(match);
  return step && step.at <= now ? [step, ...listOverdueSteps(step.match, now)] : [];
}

export function getMatchAt(match: MatchRecord, now: Date): MatchRecord {
  return listOverdueSteps(match, now).at(-1)?.match ?? match;
}

/** Like `applyCommand`, but returns undefined for a rejected command. */
export function tryCommand(...attempt: Parameters<typeof applyCommand>): Step | undefined {
  const outcome = applyCommand(...attempt);
  return typeof outcome === 'string' ? undefined : outcome;
}
