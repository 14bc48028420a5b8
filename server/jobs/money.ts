/** Background work about money. */
import type { Work } from './work';

export const moneyWork: Work = {};
