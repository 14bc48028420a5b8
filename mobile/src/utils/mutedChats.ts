/** The chats that are on screen, whose pushes a `PushService` must not display. */
import type { PushTarget } from '@tamis/shared/constants/notifications';

interface MutedChats {
  /** Returns a function that unmutes `chatIds`. */
  mute: (chatIds: readonly string[]) => () => void;
  isMuted: (target: PushTarget | undefined) => boolean;
}

export function createMutedChats(): MutedChats {
  const chatIdLists = new Set<readonly string[]>();
  return {
    mute(chatIds) {
      chatIdLists.add(chatIds);
      return () => void chatIdLists.delete(chatIds);
    },
    isMuted: (target) =>
      target?.screen === 'chat' && [...chatIdLists].flat().includes(target.matchId),
  };
}
