/** A subscriber's price in one sport, from what is typed to what is saved. */
import type { Subscription } from '@tamis/shared/api/subscription';
import type { Sport } from '@tamis/shared/constants/sports';
import { wordProblem, type Problem } from '@tamis/shared/problems/problem';
import { subscriptionProblems } from '@tamis/shared/problems/subscription';
import { isPriceInRange, isWholeEuros, parseEuros } from '@tamis/shared/utils/customPrice';
import { useState } from 'react';
import type { ApiError } from '../api/errors';
import { useApiMutation } from '../api/hooks';
import { useShowSubscription } from './useBilling';
import { useLocale } from './useLocale';

interface PriceForm {
  typed: string;
  cents: number | null;
  type: (typed: string) => void;
  /** What is wrong with the amount, once a save has been tried. */
  problem: string | null;
  save: () => void;
  saving: boolean;
  reset: () => void;
  resetting: boolean;
  error: ApiError | null;
}

function problemWith(cents: number | null): Problem | null {
  if (cents === null) return subscriptionProblems.price_unreadable;
  if (!isPriceInRange(cents)) return subscriptionProblems.price_out_of_range;
  return isWholeEuros(cents) ? null : subscriptionProblems.price_not_whole;
}

export function usePriceForm(
  sport: Sport,
  savedCents: number | undefined,
  onDone: () => void,
): PriceForm {
  const locale = useLocale();
  const show = useShowSubscription();
  const [draft, setDraft] = useState<{ typed: string; submitted?: boolean }>();

  function onSuccess(subscription: Subscription): void {
    show(subscription);
    setDraft(undefined);
    onDone();
  }
  const put = useApiMutation('PUT /me/prices/:sport', { onSuccess });
  const remove = useApiMutation('DELETE /me/prices/:sport', { onSuccess });

  const typed = draft?.typed ?? (savedCents === undefined ? '' : String(savedCents / 100));
  const cents = parseEuros(typed);
  const problem = problemWith(cents);

  return {
    typed,
    cents,
    type: (next) => setDraft({ typed: next }),
    problem: problem && draft?.submitted ? wordProblem(problem, locale) : null,
    save() {
      setDraft({ typed, submitted: true });
      remove.reset();
      if (cents !== null && !problem)
        put.mutate({ params: { sport }, body: { amountCents: cents } });
    },
    saving: put.isPending,
    reset() {
      put.reset();
      remove.mutate({ params: { sport } });
    },
    resetting: remove.isPending,
    error: put.error ?? remove.error,
  };
}
