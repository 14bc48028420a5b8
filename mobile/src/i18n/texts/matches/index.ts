/** Translations for the Matches tab and the match screen, merged into one namespace. */
import { changes } from './changes';
import { money } from './money';
import { results } from './results';
import { status } from './status';

const en = {
  ...changes.en,
  ...money.en,
  ...results.en,
  ...status.en,
  title: 'Match',
  sections: { incoming: 'Incoming', upcoming: 'Upcoming', past: 'Past' },
  empty: {
    incoming: {
      title: 'No challenges to answer',
      help: 'When a player challenges you, it shows here.',
    },
    upcoming: {
      title: 'Nothing planned yet',
      help: 'Challenges you send and matches you accept show here.',
    },
    past: {
      title: 'No past matches',
      help: 'After a match, come here to confirm that you played.',
    },
  },
  versus: 'vs',
  accept: 'Accept',
  decline: 'Decline',
  chat: 'Chat',
  cancel: 'Cancel',
  remind: 'Remind',
  remindIn: 'Remind in {{wait}}',
  countdown: 'Remind in {{wait}}',
  remindFailed: 'The reminder was not sent',
  playAgain: 'Play again',
  challengeAgain: 'Send a new challenge',
  court: {
    title: 'Booking',
    nobody: 'Who books the court?',
    me: 'You book the court.',
    partner: '{{name}} books the court.',
    take: 'I’ll book',
  },
  preparation: {
    title: 'Get ready',
    calendar: 'Add to calendar',
    calendarDenied: 'Tamis has no access to your calendar. Allow it in your phone’s settings.',
    share: 'Share with a friend',
    shareHelp: 'Tell someone where, and with whom.',
    event: '{{sport}} with {{name}}',
    signature: 'Arranged on Tamis',
  },
};

const fr: typeof en = {
  ...changes.fr,
  ...money.fr,
  ...results.fr,
  ...status.fr,
  title: 'Match',
  sections: { incoming: 'Reçus', upcoming: 'À venir', past: 'Passés' },
  empty: {
    incoming: {
      title: 'Aucun défi en attente',
      help: 'Les défis que vous recevez s’affichent ici.',
    },
    upcoming: {
      title: 'Rien de prévu',
      help: 'Vos défis envoyés et vos matchs acceptés s’affichent ici.',
    },
    past: {
      title: 'Aucun match passé',
      help: 'Après un match, venez confirmer ici que vous avez joué.',
    },
  },
  versus: 'vs',
  accept: 'Accepter',
  decline: 'Refuser',
  chat: 'Écrire',
  cancel: 'Annuler',
  remind: 'Relancer',
  remindIn: 'Relancer dans {{wait}}',
  countdown: 'Dans {{wait}}',
  remindFailed: 'Le rappel n’est pas parti',
  playAgain: 'Rejouer',
  challengeAgain: 'Envoyer un nouveau défi',
  court: {
    title: 'Terrain',
    nobody: 'Qui réserve le terrain ?',
    me: 'Vous réservez le terrain.',
    partner: '{{name}} réserve le terrain.',
    take: 'Je réserve',
  },
  preparation: {
    title: 'Avant le match',
    calendar: 'Ajouter au calendrier',
    calendarDenied:
      'Tamis n’a pas accès à votre calendrier. Autorisez-le dans les réglages du téléphone.',
    share: 'Prévenir un proche',
    shareHelp: 'Dites-lui où vous jouez, et avec qui.',
    event: '{{sport}} avec {{name}}',
    signature: 'Organisé sur Tamis',
  },
};

export const matches = { en, fr };
