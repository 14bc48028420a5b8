/** Background work about push. */
import type { Work } from './work';

export const pushWork: Work = {};
