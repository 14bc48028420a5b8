/** Refusals about signIn. */
import type { Problems } from './problem';

export const signInProblems = {} satisfies Problems;
