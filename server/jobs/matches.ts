/** Background work about matches. */
import type { Work } from './work';

export const matchesWork: Work = {};
