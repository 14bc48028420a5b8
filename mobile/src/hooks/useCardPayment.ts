/** Takes a match's card hold from the tap to the bank's answer. Only the server says how it went. */
import type { Authorization } from '@tamis/shared/api/money';
import { SECOND } from '@tamis/shared/constants/durations';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { refreshTopics } from '../api/cache';
import type { ApiError } from '../api/errors';
import { useRuntime } from '../contexts/RuntimeContext';
import { returnUrl } from '../utils/browserStep';
import { feelFailure, feelSuccess } from '../utils/haptics';
import { visitPage } from '../utils/visitPage';

const CHECK_INTERVAL = 2 * SECOND;

export type CardChoice = 'saved' | 'new';
type Progress = Authorization | { status: 'none' };
type Move = { card: CardChoice } | { url: string } | 'check';

interface Options {
  onAuthorized: () => void;
  onDeclined: () => void;
}

interface CardPayment {
  progress: Progress;
  busy: boolean;
  error: ApiError | null;
  /** Starts a hold on a card, or opens an unfinished page again. */
  go: (move: Exclude<Move, 'check'>) => void;
}

export function useCardPayment(matchId: string, options: Options): CardPayment {
  const { client, cache } = useRuntime();
  const [progress, setProgress] = useState<Progress>({ status: 'none' });
  const params = { id: matchId };
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function make(move: Move): Promise<Progress> {
    if (move === 'check') return client.call('POST /matches/:id/authorize/check', { params });
    if ('url' in move) {
      // A page that could not open is unfinished like any other, and is offered again.
      await visitPage(move.url).catch(() => undefined);
      setProgress({ status: 'pending' });
      return make('check');
    }
    const body = { card: move.card, returnUrl: returnUrl() };
    setProgress({ status: 'none' });
    const answer = await client.call('POST /matches/:id/authorize', { params, body });
    // The sheet can close during the request, and the card page must not open without it.
    return answer.status === 'requires_action' && isMounted.current
      ? make({ url: answer.url })
      : answer;
  }

  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: make,
    onSuccess: setProgress,
    onError({ refused, code }) {
      if (!refused) return;
      feelFailure();
      setProgress({ status: 'none' });
      if (code === 'payment_declined') options.onDeclined();
      else void refreshTopics(cache, ['matches']);
    },
  });

  const { status } = progress;
  const follows = !isPending && (status === 'pending' || status === 'requires_action');
  useEffect(() => {
    if (!follows) return;
    const timer = setInterval(() => mutate('check'), CHECK_INTERVAL);
    return () => clearInterval(timer);
  }, [follows, mutate]);

  const finish = useEffectEvent(() => {
    feelSuccess();
    void refreshTopics(cache, ['matches', 'wallet']);
    void cache.invalidateQueries({ queryKey: ['GET /me/card'] });
    options.onAuthorized();
  });
  useEffect(() => {
    if (status === 'authorized') finish();
  }, [status]);

  const busy = status === 'pending' || (isPending && variables !== 'check');
  return { progress, busy, error, go: mutate };
}
