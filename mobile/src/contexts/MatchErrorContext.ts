/** Reports a failed match command to an ancestor that outlives the component that sent it. */
import type { Match } from '@tamis/shared/api/matches';
import { createContext } from 'react';
import type { ApiError } from '../api/errors';

export interface MatchError {
  match: Match;
  error: ApiError;
}

/** Called with undefined when a new command starts. */
export const MatchErrorContext = createContext<(matchError: MatchError | undefined) => void>(
  () => undefined,
);
