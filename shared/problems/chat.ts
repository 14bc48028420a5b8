/** Refusals about chat. */
import type { Problems } from './problem';

export const chatProblems = {} satisfies Problems;
