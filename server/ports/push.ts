/** The services that carry a push to a phone. */
import type { PushPlatform } from '@tamis/shared/api/push';
import type { NotificationGroup, PushTarget } from '@tamis/shared/constants/notifications';

export interface Push {
  token: string;
  title: string;
  body: string;
  group: NotificationGroup;
  target: PushTarget;
}

export type PushOutcome =
  | { status: 'sent' | 'dead_token' }
  /** The same push would be refused again, though the token may be sound. */
  | { status: 'refused'; reason: string };

export interface PushGateway {
  /** Rejects when a later try may succeed. */
  send(push: Push): Promise<PushOutcome>;
}

export interface PushPorts {
  /** A platform with no gateway gets no pushes. */
  push: Partial<Record<PushPlatform, PushGateway>>;
}
