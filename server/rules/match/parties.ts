/** Who may send a command: the values of `by` in the transition table. */
import type { Attempt } from './commands';
import { pays, roleOf } from './record';

export const PARTIES = {
  player: ({ actorId }) => actorId !== null,
  sender: ({ match, actorId }) => actorId === match.proposerId,
  receiver: ({ match, actorId }) => actorId !== null && actorId !== match.proposerId,
  payer: ({ match, actorId }) => pays(match, actorId),
  challenger: ({ match, actorId }) => actorId === match.challengerId,
  slicer: ({ match, actorId }) => actorId !== null && roleOf(match, actorId) === 'slicer',
  asker: ({ match, actorId }) => actorId !== null && actorId === match.changeBy,
  asked: ({ match, actorId }) => actorId !== null && actorId !== match.changeBy,
  tamis: ({ actorId }) => actorId === null,
} satisfies Record<string, (attempt: Attempt) => boolean>;

export type Party = keyof typeof PARTIES;
