/** Refusals about profile. */
import type { Problems } from './problem';

export const profileProblems = {} satisfies Problems;
