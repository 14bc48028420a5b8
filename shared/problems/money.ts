/** Refusals about money. */
import type { Problems } from './problem';

export const moneyProblems = {} satisfies Problems;
