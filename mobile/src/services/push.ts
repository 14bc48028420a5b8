/** Pushes, as the app needs them from the device. */
import type { PushToken } from '@tamis/shared/api/push';
import type { PushTarget } from '@tamis/shared/constants/notifications';

export interface ReceivedPush {
  target: PushTarget;
  tapped: boolean;
}

export interface PushService {
  /** Asks for permission if need be. Gives null when it is refused. */
  register(): Promise<PushToken | null>;
  /** Gives the token up, and clears the pushes on show. */
  unregister(): Promise<void>;
  /** Also reports the tap that launched the app. Gives a function that stops listening. */
  onReceive(listener: (push: ReceivedPush) => void): () => void;
  /** Clears a chat's pushes, and shows no more of them until the function given is called. */
  muteChats(chatIds: readonly string[]): () => void;
}
