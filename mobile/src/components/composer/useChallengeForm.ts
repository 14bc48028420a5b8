/** The composer's choices, and the steps from Send to a challenge on its way. */
import type { Match } from '@tamis/shared/api/matches';
import type { Quote } from '@tamis/shared/api/players';
import type { MatchDuration } from '@tamis/shared/constants/limits';
import type { Sport } from '@tamis/shared/constants/sports';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import type { ApiError } from '../../api/errors';
import { useApiMutation } from '../../api/hooks';
import { feelFailure, feelSuccess } from '../../utils/haptics';
import { useOpenPaymentSheet } from '../payment/PaymentSheetProvider';

export interface Choices {
  sport: Sport;
  startAt: string | undefined;
  durationMin: MatchDuration;
  venueNote: string;
  courtBooker: 'me' | 'partner' | undefined;
}

interface ChallengeForm {
  choices: Choices;
  choose: (change: Partial<Choices>) => void;
  send: (quote: Quote) => void;
  sending: boolean;
  error: ApiError | null;
  unsaved: boolean;
}

export function useChallengeForm(
  opponentId: string,
  initial: Choices,
  reloadQuote: () => unknown,
): ChallengeForm {
  const [choices, setChoices] = useState(initial);
  // The same choices go out under the same id, which makes sending them again harmless.
  const [clientId, setClientId] = useState(randomUUID);
  const openPaymentSheet = useOpenPaymentSheet();
  const [sent, setSent] = useState<Match>();

  const cancel = useApiMutation('POST /matches/:id/cancel', { changes: ['matches'] });

  function requestPayment(draft: Match): void {
    openPaymentSheet({
      match: draft,
      onAuthorized: () => setSent(draft),
      onCancel() {
        cancel.mutate({ params: { id: draft.id }, body: {} });
        setClientId(randomUUID());
      },
    });
  }

  const create = useApiMutation('POST /matches', {
    changes: ['matches'],
    onSuccess: (match) => (match.state === 'draft' ? requestPayment(match) : setSent(match)),
    onError(error) {
      feelFailure();
      if (error.status === 409) reloadQuote();
    },
  });
  const { reset } = create;

  useEffect(() => {
    if (!sent) return;
    feelSuccess();
    router.replace(`/match/${sent.id}`);
  }, [sent]);

  return {
    choices,
    choose: useCallback(
      (change) => {
        setChoices((before) => ({ ...before, ...change }));
        setClientId(randomUUID());
        reset();
      },
      [reset],
    ),
    send({ priceCents: expectedPriceCents, myRole: expectedRole }) {
      const { startAt } = choices;
      if (startAt)
        create.mutate({
          body: { ...choices, startAt, clientId, opponentId, expectedPriceCents, expectedRole },
        });
    },
    sending: create.isPending,
    error: create.error,
    unsaved: !sent && choices.venueNote.trim() !== '',
  };
}
