/** What a chat shows, newest first: the messages that wait in the outbox, then the stored ones. */
import type { Message } from '@tamis/shared/api/chat';
import type { Outgoing } from './outbox';

export type Entry = { key: string } & ({ message: Message } | { outgoing: Outgoing });

/** A message keeps its key when it is acknowledged, and shows once even if that word was lost. */
export function toTimeline(
  stored: readonly Message[],
  waiting: readonly Outgoing[],
  userId: string,
): Entry[] {
  const entries = stored.map((message) => ({
    key: (message.senderId === userId && message.clientId) || message.id,
    message,
  }));
  const keys = new Set(entries.map(({ key }) => key));
  const unsent = waiting
    .filter(({ clientId }) => !keys.has(clientId))
    .map((outgoing) => ({ key: outgoing.clientId, outgoing }));
  return [...unsent.reverse(), ...entries];
}
