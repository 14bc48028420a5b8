/** Refusals about operator. */
import type { Problems } from './problem';

export const operatorProblems = {} satisfies Problems;
