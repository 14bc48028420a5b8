/** Authorizes a match's price: requests the hold, opens the card page, then polls the server. */
import type { Authorization } from '@tamis/shared/api/money';
import { SECOND } from '@tamis/shared/constants/durations';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { refreshTopics } from '../../api/cache';
import type { ApiError } from '../../api/errors';
import { useRuntime } from '../../contexts/RuntimeContext';
import { getReturnUrl, openBrowserSession } from '../../utils/browserSession';
import { feelFailure, feelSuccess } from '../../utils/haptics';

const POLL_INTERVAL = 2 * SECOND;

export type CardChoice = 'saved' | 'new';
type Progress = Authorization | { status: 'none' };
type Step = { card: CardChoice } | { url: string } | 'check';

interface Options {
  onAuthorized: () => void;
  onDeclined: () => void;
}

interface CardAuthorization {
  progress: Progress;
  busy: boolean;
  error: ApiError | null;
  /** Starts a hold on a card, or opens an unfinished page again. */
  authorize: (step: Exclude<Step, 'check'>) => void;
}

export function useCardAuthorization(matchId: string, options: Options): CardAuthorization {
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

  async function runStep(step: Step): Promise<Progress> {
    if (step === 'check') return client.call('POST /matches/:id/authorize/check', { params });
    if ('url' in step) {
      // A page that could not open is unfinished like any other, and is offered again.
      await openBrowserSession(step.url).catch(() => undefined);
      setProgress({ status: 'pending' });
      return runStep('check');
    }
    const body = { card: step.card, returnUrl: getReturnUrl() };
    setProgress({ status: 'none' });
    const authorization = await client.call('POST /matches/:id/authorize', { params, body });
    // The sheet can close during the request, and the card page must not open without it.
    return authorization.status === 'requires_action' && isMounted.current
      ? runStep({ url: authorization.url })
      : authorization;
  }

  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: runStep,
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
  const isPolling = !isPending && (status === 'pending' || status === 'requires_action');
  useEffect(() => {
    if (!isPolling) return;
    const timer = setInterval(() => mutate('check'), POLL_INTERVAL);
    return () => clearInterval(timer);
  }, [isPolling, mutate]);

  const handleAuthorized = useEffectEvent(() => {
    feelSuccess();
    void refreshTopics(cache, ['matches', 'wallet']);
    void cache.invalidateQueries({ queryKey: ['GET /me/card'] });
    options.onAuthorized();
  });
  useEffect(() => {
    if (status === 'authorized') handleAuthorized();
  }, [status]);

  const busy = status === 'pending' || (isPending && variables !== 'check');
  return { progress, busy, error, authorize: mutate };
}
