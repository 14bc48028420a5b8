/** Pushes, as the app needs them from the device. */
import type { PushTarget } from '@tamis/shared/constants/notifications';

export interface ReceivedPush {
  target: PushTarget;
  tapped: boolean;
}

export interface PushService {
  /** Asks for permission if need be. Gives null when it is refused. */
  register(): Promise<{ token: string; platform: 'ios' | 'android' } | null>;
  /** Also reports the tap that launched the app. Gives a function that stops listening. */
  onReceive(listener: (push: ReceivedPush) => void): () => void;
}
