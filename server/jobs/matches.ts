/** The deadlines of matches fire by themselves. */
import { applyDeadlines, nextMatchDeadline } from '../services/matches/deadlines';
import type { Work } from './work';

export const matchesWork: Work = {
  duties: { matchDeadlines: { nextDue: nextMatchDeadline, run: applyDeadlines } },
};
