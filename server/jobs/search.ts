/** Moves the search rows of lapsed subscribers back among the others. */
import { nextLapse, sweepLapsed } from '../services/search';
import type { Work } from './work';

export const searchWork: Work = {
  duties: { refileLapsedSubscribers: { nextDue: nextLapse, run: sweepLapsed } },
};
