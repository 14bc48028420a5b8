/** Background work about signIn. */
import type { Work } from './work';

export const signInWork: Work = {};
