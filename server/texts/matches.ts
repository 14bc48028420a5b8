/** The words for what happens to a match, in its thread and in pushes. */
import type { Localized, Reader } from '@tamis/shared/constants/locales';
import type { Sport } from '@tamis/shared/constants/sports';
import { sportName } from '@tamis/shared/utils/sports';
import { formatDayAndTime } from '@tamis/shared/utils/time';

/** `{who}` is the subject, with its auxiliary in French: "Léa a" or "Vous avez". */
const EVENTS = {
  proposed: { en: '{who} sent a challenge.', fr: '{who} envoyé un défi.' },
  accepted: { en: '{who} accepted the challenge.', fr: '{who} accepté le défi.' },
  declined: { en: '{who} declined the challenge.', fr: '{who} refusé le défi.' },
  expired: { en: 'The challenge expired unanswered.', fr: 'Le défi a expiré sans réponse.' },
  closed: { en: 'The challenge was cancelled.', fr: 'Le défi a été annulé.' },
  reminded: { en: '{who} sent a reminder.', fr: '{who} envoyé un rappel.' },
  cancelled: { en: '{who} cancelled the match.', fr: '{who} annulé le match.' },
  stopped: {
    en: 'Tamis cancelled the match, without a fee.',
    fr: 'Tamis a annulé le match, sans frais.',
  },
  hold_lapsed: {
    en: 'The match was cancelled without a fee: the card hold lapsed.',
    fr: 'Le match a été annulé sans frais\u00a0: l’empreinte bancaire a expiré.',
  },
  court_taken: {
    en: '{who} offered to book the court.',
    fr: '{who} proposé de réserver le terrain.',
  },
  move_asked: {
    en: '{who} asked to move the match to {when}.',
    fr: '{who} demandé à déplacer le match au {when}.',
  },
  call_off_asked: {
    en: '{who} asked to call the match off, without a fee.',
    fr: '{who} proposé d’annuler le match à l’amiable, sans frais.',
  },
  moved: {
    en: '{who} agreed to move the match to {when}.',
    fr: '{who} accepté de déplacer le match au {when}.',
  },
  called_off: {
    en: '{who} agreed to call the match off, without a fee.',
    fr: '{who} accepté d’annuler le match, sans frais.',
  },
  change_declined: {
    en: '{who} declined the change. The match stays on {when}.',
    fr: '{who} refusé le changement. Le match est maintenu le {when}.',
  },
  change_withdrawn: {
    en: '{who} withdrew the request. The match stays on {when}.',
    fr: '{who} retiré la demande. Le match est maintenu le {when}.',
  },
  move_lapsed: {
    en: 'The new time passed unanswered. The match stays on {when}.',
    fr: 'Le nouvel horaire est passé sans réponse. Le match est maintenu le {when}.',
  },
  starting_soon: { en: 'Your match starts soon.', fr: 'Votre match commence bientôt.' },
  result_due: {
    en: 'Did you play? Confirm within 72 hours.',
    fr: 'Avez-vous joué\u00a0? Confirmez sous 72 heures.',
  },
  last_call: {
    en: 'Last day to say whether you played.',
    fr: 'Dernier jour pour dire si vous avez joué.',
  },
  said_played: {
    en: '{who} said that the match was played.',
    fr: '{who} indiqué que le match a été joué.',
  },
  said_not_played: {
    en: '{who} said that the match didn’t happen.',
    fr: '{who} indiqué que le match n’a pas eu lieu.',
  },
  answer_changed: {
    en: '{who} gave a different answer about the match.',
    fr: '{who} changé de réponse au sujet du match.',
  },
  completed: { en: 'The match is confirmed as played.', fr: 'Le match est confirmé comme joué.' },
  not_played: {
    en: 'The match is closed as not played. Nobody pays.',
    fr: 'Le match est clos comme non joué. Personne ne paie.',
  },
  disputed: {
    en: 'The result is disputed. Add your side of the story, or concede.',
    fr: 'Le résultat est contesté. Donnez votre version des faits, ou cédez.',
  },
  no_show: {
    en: '{who} reported a no-show. Each of you can add a statement.',
    fr: '{who} signalé une absence. Chacun peut donner sa version des faits.',
  },
  statement: { en: '{who} added a statement.', fr: '{who} ajouté une déclaration.' },
  conceded: { en: '{who} conceded. The dispute is closed.', fr: '{who} cédé. Le litige est clos.' },
  ruled_played: {
    en: 'Tamis settled the dispute: the match counts as played.',
    fr: 'Tamis a tranché le litige\u00a0: le match compte comme joué.',
  },
  ruled_no_show: {
    en: 'Tamis settled the dispute: the no-show is upheld.',
    fr: 'Tamis a tranché le litige\u00a0: l’absence est retenue.',
  },
  ruled_unplayed: {
    en: 'Tamis settled the dispute: the match counts as not played, and nobody pays.',
    fr: 'Tamis a tranché le litige\u00a0: le match compte comme non joué, et personne ne paie.',
  },
  refunded: {
    en: 'Tamis refunded this match to the Challenger.',
    fr: 'Tamis a remboursé ce match au Challenger.',
  },
} satisfies Record<string, Localized>;

const YOU: Localized = { en: 'You', fr: 'Vous avez' };
const AUXILIARY: Localized = { en: '', fr: ' a' };

export type MatchEvent = keyof typeof EVENTS;

export interface EventDetails {
  /** The start that the event speaks of. */
  startAt: string;
}

interface Telling {
  actorName: string;
  byReader: boolean;
  details: EventDetails;
}

export function wordMatchEvent(event: MatchEvent, telling: Telling, reader: Reader): string {
  const { locale } = reader;
  return EVENTS[event][locale].replace(/\{(who|when)\}/g, (_, gap: string) => {
    if (gap === 'when') return formatDayAndTime(telling.details.startAt, reader);
    return telling.byReader ? YOU[locale] : telling.actorName + AUXILIARY[locale];
  });
}

/** A push never goes to the player who acted, so its subject is always the partner. */
export function wordMatchPush(
  event: MatchEvent,
  about: { partnerName: string; sport: Sport; startAt: Date; details: EventDetails },
  reader: Reader,
): { title: string; body: string } {
  const { partnerName, sport, startAt, details } = about;
  return {
    title: `${partnerName} · ${sportName(sport, reader.locale)} · ${formatDayAndTime(startAt, reader)}`,
    body: wordMatchEvent(event, { actorName: partnerName, byReader: false, details }, reader),
  };
}
