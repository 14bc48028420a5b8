/** Every screen, sheet, dialog and state of the app, grouped into scenarios. */
import * as account from './account';
import * as discover from './discover';
import * as fallbacks from './fallbacks';
import * as matches from './matches';
import { visitNotices } from './notices';
import { visitServerPages } from './serverPages';
import { visitSignUp } from './signUp';

export const SCENARIOS = {
  'sign-up': visitSignUp,
  discover: discover.visitDiscover,
  matches: matches.visitMatches,
  'match-problems': matches.visitMatchProblems,
  'long-names': matches.visitLongNames,
  wallet: account.visitWallet,
  settings: account.visitSettings,
  challenge: discover.visitChallenge,
  empty: fallbacks.visitEmptyStates,
  errors: fallbacks.visitErrorStates,
  notices: visitNotices,
  'server-pages': visitServerPages,
};
