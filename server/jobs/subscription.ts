/** Background work about subscription. */
import type { Work } from './work';

export const subscriptionWork: Work = {};
