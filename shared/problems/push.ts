/** Refusals about push. */
import type { Problems } from './problem';

export const pushProblems = {} satisfies Problems;
