/** The groups of pushes that a player can switch off, and where a tap on one leads. */
import type { Sport } from './sports';

export const NOTIFICATION_GROUPS = [
  'challenges',
  'messages',
  'reminders',
  'money',
  'suggestions',
] as const;
export type NotificationGroup = (typeof NOTIFICATION_GROUPS)[number];

export type PushTarget =
  | { screen: 'match' | 'chat'; matchId: string }
  | { screen: 'player'; playerId: string }
  | { screen: 'suggestions'; sport: Sport }
  | { screen: 'wallet' | 'settings' };
