/** Background work about search. */
import type { Work } from './work';

export const searchWork: Work = {};
