/** Refusals about places. */
import type { Problems } from './problem';

export const placesProblems = {} satisfies Problems;
