/** Refusals about account. */
import type { Problems } from './problem';

export const accountProblems = {} satisfies Problems;
