/** Refusals about matches. */
import type { Problems } from './problem';

export const matchesProblems = {} satisfies Problems;
