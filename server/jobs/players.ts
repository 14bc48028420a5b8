/** Background work about players. */
import type { Work } from './work';

export const playersWork: Work = {};
