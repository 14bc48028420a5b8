/** Translations for a match's phase, as a label and as a sentence. */

const en = {
  phase: {
    draft: 'Not sent',
    incoming: 'New challenge',
    sent: 'Sent',
    accepted: 'Accepted',
    awaiting_result: 'Awaiting result',
    disputed: 'Disputed',
    completed: 'Completed',
    no_show: 'No-show',
    not_played: 'Not played',
    refunded: 'Refunded',
    declined: 'Declined',
    cancelled: 'Cancelled',
    called_off: 'Called off',
    expired: 'Expired',
  },
  statusText: {
    incoming: 'Answer by {{time}}.',
    sent: 'Expires {{time}}.',
    asked: {
      first: 'Did you play? With no answer by {{time}}, it counts as played.',
      played: '{{name}} says you played. Answer by {{time}}.',
      not_played: '{{name}} says there was no match. Answer by {{time}}.',
    },
    answered: {
      played: 'You said you played. {{name}} has until {{time}} to answer.',
      not_played: 'You said there was no match. {{name}} has until {{time}} to answer.',
    },
    unanswered: 'It was not answered in time.',
    declined: { me: 'You turned it down.', partner: '{{name}} turned it down.' },
    withdrawn: { me: 'You withdrew.', partner: '{{name}} withdrew.' },
    closed: 'This challenge no longer stands.',
    cancelled: { me: 'You cancelled the match.', partner: '{{name}} cancelled the match.' },
    cancelled_with_fee: {
      me: 'You cancelled within 24 h of the start.',
      partner: '{{name}} cancelled within 24 h of the start.',
    },
    called_off: 'You both agreed not to play.',
    stopped: 'Tamis cancelled the match.',
    hold_lapsed: 'The card hold lapsed and was not replaced.',
    played: 'The match is confirmed as played.',
    not_played: 'The match did not take place.',
    disagreement: {
      me: 'You say there was no match, and {{name}} has not agreed.',
      partner: '{{name}} says there was no match.',
    },
    reported: {
      me: '{{name}} says you didn’t show.',
      partner: 'You reported that {{name}} didn’t show.',
    },
    absent: { me: 'You missed this match.', partner: '{{name}} missed this match.' },
    refunded: 'Tamis reversed this match’s payment.',
  },
};

const fr: typeof en = {
  phase: {
    draft: 'Non envoyé',
    incoming: 'Défi reçu',
    sent: 'Envoyé',
    accepted: 'Accepté',
    awaiting_result: 'À confirmer',
    disputed: 'En litige',
    completed: 'Joué',
    no_show: 'Absence',
    not_played: 'Non joué',
    refunded: 'Remboursé',
    declined: 'Refusé',
    cancelled: 'Annulé',
    called_off: 'Annulé',
    expired: 'Expiré',
  },
  statusText: {
    incoming: 'Répondez avant le {{time}}.',
    sent: 'Expire le {{time}}.',
    asked: {
      first: 'Avez-vous joué ? Sans réponse avant le {{time}}, le match compte comme joué.',
      played: 'Selon {{name}}, vous avez joué. Répondez avant le {{time}}.',
      not_played: 'Selon {{name}}, le match n’a pas eu lieu. Répondez avant le {{time}}.',
    },
    answered: {
      played: 'Vous avez confirmé le match. {{name}} peut répondre jusqu’au {{time}}.',
      not_played: 'Vous avez indiqué ne pas avoir joué. {{name}} peut répondre jusqu’au {{time}}.',
    },
    unanswered: 'Le défi est resté sans réponse.',
    declined: { me: 'Vous avez refusé le défi.', partner: '{{name}} a refusé le défi.' },
    withdrawn: { me: 'Vous avez annulé le défi.', partner: '{{name}} a annulé le défi.' },
    closed: 'Ce défi n’est plus d’actualité.',
    cancelled: { me: 'Vous avez annulé le match.', partner: '{{name}} a annulé le match.' },
    cancelled_with_fee: {
      me: 'Vous avez annulé dans les 24 h avant le début.',
      partner: '{{name}} a annulé dans les 24 h avant le début.',
    },
    called_off: 'Vous avez annulé d’un commun accord.',
    stopped: 'Tamis a annulé le match.',
    hold_lapsed: 'L’empreinte bancaire a expiré sans être remplacée.',
    played: 'Le match est confirmé comme joué.',
    not_played: 'Le match n’a pas eu lieu.',
    disagreement: {
      me: 'Selon vous, le match n’a pas eu lieu. {{name}} ne le confirme pas.',
      partner: 'Selon {{name}}, le match n’a pas eu lieu.',
    },
    reported: {
      me: '{{name}} a signalé votre absence.',
      partner: 'Vous avez signalé que {{name}} n’était pas là.',
    },
    absent: { me: 'Vous avez manqué ce match.', partner: '{{name}} a manqué ce match.' },
    refunded: 'Tamis a annulé le paiement de ce match.',
  },
};

export const status = { en, fr };
