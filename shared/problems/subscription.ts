/** Refusals about subscription. */
import type { Problems } from './problem';

export const subscriptionProblems = {} satisfies Problems;
