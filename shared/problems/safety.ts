/** Refusals about safety. */
import type { Problems } from './problem';

export const safetyProblems = {} satisfies Problems;
