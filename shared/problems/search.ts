/** Refusals about search. */
import type { Problems } from './problem';

export const searchProblems = {} satisfies Problems;
