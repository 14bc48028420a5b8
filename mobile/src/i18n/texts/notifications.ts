/** Words for the notification settings, and for Android's channels. */

const en = {
  title: 'Notifications',
  tellMe: 'Tell me about',
  refused: 'Notifications are off on this phone',
  refusedHelp:
    'Everything still works, but you will only see challenges and messages when you open Tamis.',
  openSettings: 'Open phone settings',
  unregistered: 'This phone could not be set up for notifications.',
  groups: {
    challenges: { title: 'Challenges', help: 'New challenges, answers and changes of plan' },
    messages: { title: 'Messages', help: 'When a player writes to you' },
    reminders: {
      title: 'Reminders',
      help: 'A match about to start, a result due, a partner’s reminder',
    },
    money: { title: 'Payments', help: 'Payouts, and a card that needs your attention' },
    suggestions: {
      title: 'Suggestions',
      help: 'A partner a week at most, and the alerts you asked for',
    },
  },
};

const fr: typeof en = {
  title: 'Notifications',
  tellMe: 'Me prévenir pour',
  refused: 'Les notifications sont désactivées sur ce téléphone',
  refusedHelp:
    'Tout fonctionne, mais vous ne verrez les défis et les messages qu’en ouvrant Tamis.',
  openSettings: 'Ouvrir les réglages',
  unregistered: 'Les notifications n’ont pas pu être activées sur ce téléphone.',
  groups: {
    challenges: { title: 'Défis', help: 'Défis reçus, réponses et reports' },
    messages: { title: 'Messages', help: 'Quand quelqu’un vous écrit' },
    reminders: {
      title: 'Rappels',
      help: 'Match imminent, résultat attendu, relance d’un partenaire',
    },
    money: { title: 'Paiements', help: 'Versements et carte à mettre à jour' },
    suggestions: {
      title: 'Suggestions',
      help: 'Un partenaire par semaine au plus, et vos alertes',
    },
  },
};

export const notifications = { en, fr };
