/** One's own block on a player: whether it stands, and the calls that set and lift it. */
import type { Topic } from '@tamis/shared/constants/topics';
import type { Output } from '../api/client';
import type { ApiError } from '../api/errors';
import { useApiMutation, useApiQuery } from '../api/hooks';

/** A block hides a player, closes proposals and releases their holds. */
export const TOPICS_OF_A_BLOCK: readonly Topic[] = ['me', 'matches', 'chats', 'wallet'];

interface Block extends Output<'GET /players/:id/block'> {
  set: (blocked: boolean, onSuccess: () => void) => void;
  busy: boolean;
  error: ApiError | null;
  clearError: () => void;
}

export function useBlock(playerId: string, { watch }: { watch: boolean }): Block {
  const input = { params: { id: playerId } };
  const status = useApiQuery('GET /players/:id/block', input, { enabled: watch, staleTime: 0 });
  const block = useApiMutation('PUT /players/:id/block', { changes: TOPICS_OF_A_BLOCK });
  const unblock = useApiMutation('DELETE /players/:id/block', { changes: TOPICS_OF_A_BLOCK });

  return {
    blocked: status.data?.blocked ?? false,
    nextMatch: status.data?.nextMatch ?? null,
    set: (blocked, onSuccess) => (blocked ? block : unblock).mutate(input, { onSuccess }),
    busy: block.isPending || unblock.isPending,
    error: block.error ?? unblock.error,
    clearError() {
      block.reset();
      unblock.reset();
    },
  };
}
