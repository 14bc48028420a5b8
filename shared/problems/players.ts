/** Refusals about players. */
import type { Problems } from './problem';

export const playersProblems = {} satisfies Problems;
