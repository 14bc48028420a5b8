/** Reads the transition table: what a command does to a match, and what time does. */
import type { MatchState } from '@tamis/shared/api/matches';
import type { ProblemCode } from '@tamis/shared/problems';
import { factsOf, NO_CHANGE, type Attempt, type Command } from './command';
import { PARTIES } from './guards';
import type { MatchRecord } from './record';
import { TRANSITIONS, type Transition } from './table';

/** One row fired, with the match as it leaves it. */
export interface Step {
  row: Transition;
  actorId: string | null;
  at: Date;
  from: MatchState;
  match: MatchRecord;
}

const TOO_LATE: Partial<Record<MatchState, ProblemCode>> = {
  expired: 'challenge_expired',
  cancelled: 'match_cancelled',
};

/** History never runs backwards, even when the clocks of two processes differ. */
export function notBeforeLastStep(match: MatchRecord, at: Date): Date {
  return at > match.updatedAt ? at : match.updatedAt;
}

function fire(row: Transition, attempt: Attempt): Step {
  const { match, actorId, at } = attempt;
  const entry = { ...NO_CHANGE, stateSince: at, reason: row.name, reasonBy: actorId };
  return {
    row,
    actorId,
    at,
    from: match.state,
    match: {
      ...match,
      ...factsOf(attempt),
      ...(row.to && { ...entry, state: row.to }),
      ...(row.money && match.priceCents > 0 && { moneyGoal: row.money }),
      updatedAt: at,
    },
  };
}

/** The step that a command takes, or why it takes none. No deadline of the match is overdue. */
export function decide(
  match: MatchRecord,
  command: Command,
  actorId: string | null,
  now: Date,
): Step | ProblemCode {
  const attempt = { match, command, actorId, at: notBeforeLastStep(match, now) };
  const rows = TRANSITIONS.filter(
    ({ from, event }) => event === command.event && from.includes(match.state),
  );
  const own = rows.filter(({ by }) => typeof by === 'string' && PARTIES[by](attempt));
  if (rows.length > 0 && own.length === 0) return 'not_yours_to_do';

  for (const row of own) {
    const verdict = row.guard(attempt);
    if (verdict) return verdict === true ? fire(row, attempt) : verdict;
  }
  return TOO_LATE[match.state] ?? 'wrong_match_state';
}

/** The next deadline, as the step that it will take if nobody acts before. */
export function nextDeadline(match: MatchRecord): Step | undefined {
  let next: Step | undefined;
  for (const row of TRANSITIONS) {
    if (typeof row.by === 'string' || !row.from.includes(match.state)) continue;
    const at = notBeforeLastStep(match, row.by(match));
    const attempt = { match, command: { event: row.event } as Command, actorId: null, at };
    if ((!next || at < next.at) && row.guard(attempt) === true) next = fire(row, attempt);
  }
  return next;
}

/** Every deadline that has passed, in order, each dated at its own time. */
export function overdueSteps(match: MatchRecord, now: Date): Step[] {
  const step = nextDeadline(match);
  return step && step.at <= now ? [step, ...overdueSteps(step.match, now)] : [];
}

export function matchAt(match: MatchRecord, now: Date): MatchRecord {
  return overdueSteps(match, now).at(-1)?.match ?? match;
}
