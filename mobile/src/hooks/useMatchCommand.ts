/** Sends one kind of command about a match, and shows its outcome at once wherever the match is. */
import type { Page } from '@tamis/shared/api/fields';
import type { Match, matchesApi } from '@tamis/shared/api/matches';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { use } from 'react';
import { setRouteData } from '../api/cache';
import type { Input } from '../api/client';
import type { ApiError } from '../api/errors';
import { useApiMutation } from '../api/hooks';
import { MatchErrorContext } from '../contexts/MatchErrorContext';
import { useRuntime } from '../contexts/RuntimeContext';
import { feelFailure, feelSuccess } from '../utils/haptics';

type CommandRoute = Extract<keyof typeof matchesApi, `POST /matches/:id/${string}`>;
type BodyOf<R extends CommandRoute> = Input<R> extends { body: infer Body } ? [body: Body] : [];

export interface CommandState {
  busy: boolean;
  /** The props of an `ErrorNotice`. */
  failure: { error: ApiError | null; onRetry: () => void };
  reset: () => void;
}

interface MatchCommand<R extends CommandRoute> extends CommandState {
  send: (...body: BodyOf<R>) => void;
}

function updateCachedMatch(cache: QueryClient, match: Match): void {
  setRouteData(cache, 'GET /matches/:id', { params: { id: match.id } }, match);
  cache.setQueriesData<InfiniteData<Page<Match>>>(
    { queryKey: ['GET /matches', {}, 'pages'] },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({
          ...page,
          items: page.items.map((item) => (item.id === match.id ? match : item)),
        })),
      },
  );
}

export function useMatchCommand<R extends CommandRoute>(
  route: R,
  match: Match,
  onDone?: () => void,
): MatchCommand<R> {
  const { cache } = useRuntime();
  const setMatchError = use(MatchErrorContext);
  const { mutate, variables, isPending, error, reset } = useApiMutation(route, {
    changes: ['matches', 'wallet', 'chats'],
    onMutate: () => setMatchError(undefined),
    onSuccess(updatedMatch) {
      feelSuccess();
      onDone?.();
      updateCachedMatch(cache, updatedMatch as Match);
    },
    onError(error) {
      feelFailure();
      setMatchError({ match, error });
    },
  });

  return {
    send: (...[body]) => mutate({ params: { id: match.id }, body } as Input<R>),
    busy: isPending,
    failure: { error, onRetry: () => variables && mutate(variables) },
    reset,
  };
}
