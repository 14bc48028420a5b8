/** Translations for cancelling, rescheduling and calling off a match. */

const en = {
  cancelling: {
    challenge: {
      title: 'Cancel this challenge?',
      confirm: 'Cancel challenge',
      keep: 'Keep the challenge',
    },
    match: { title: 'Cancel this match?', confirm: 'Cancel match', keep: 'Keep the match' },
    free: 'There is no fee, and nobody is charged.',
    late: 'There is no fee, but this close to the start it shows on your profile as a late cancellation.',
    fee: 'Free cancelling ended 24\u00a0h before the start. You will be charged {{fee}}, and it shows on your profile as a late cancellation.',
    pay: 'Cancel and pay {{fee}}',
    instead: 'Rain or a closed court? There is no penalty if {{name}} agrees.',
  },
  planChanges: {
    title: 'If plans change',
    move: { title: 'Move the match', help: 'Free once your partner agrees.' },
    callOff: { title: 'Call it off together', help: 'For rain or a closed court. Nobody pays.' },
    noShow: { title: 'My partner didn’t show', help: 'You were there, and they never came.' },
    report: { title: 'Cancel and report', help: 'If you don’t feel safe with this player.' },
  },
  change: {
    move: 'Pick a new time',
    moveBody: 'The match stays on {{time}} until {{name}} agrees.',
    propose: 'Propose {{time}}',
    callOffTitle: 'Call the match off?',
    callOffBody: 'It is free for both of you once {{name}} agrees. Until then, the match stands.',
    askCallOff: 'Ask to call it off',
    theirs: {
      reschedule: '{{name}} asks to move to {{time}}',
      call_off: '{{name}} asks to call it off',
      help: 'If you agree, there is no fee for anyone.',
    },
    mine: {
      reschedule: 'You asked to move to {{time}}',
      call_off: 'You asked to call it off',
      help: 'The match stands until {{name}} agrees.',
    },
    agree: 'Agree',
    keep: 'Keep as planned',
    withdraw: 'Withdraw request',
  },
};

const fr: typeof en = {
  cancelling: {
    challenge: { title: 'Annuler ce défi ?', confirm: 'Annuler le défi', keep: 'Garder le défi' },
    match: { title: 'Annuler ce match ?', confirm: 'Annuler le match', keep: 'Garder le match' },
    free: 'C’est sans frais, et personne n’est débité.',
    late: 'C’est sans frais, mais si près du début, votre profil indiquera une annulation tardive.',
    fee: 'L’annulation gratuite a pris fin 24 h avant le début. Vous paierez {{fee}}, et votre profil indiquera une annulation tardive.',
    pay: 'Annuler et payer {{fee}}',
    instead: 'Pluie ou terrain fermé ? Aucune pénalité si {{name}} est d’accord.',
  },
  planChanges: {
    title: 'En cas d’imprévu',
    move: { title: 'Déplacer le match', help: 'Gratuit si votre partenaire accepte.' },
    callOff: { title: 'Annuler à l’amiable', help: 'Pluie, terrain fermé : personne ne paie.' },
    noShow: {
      title: 'Mon partenaire n’est pas venu',
      help: 'Vous étiez sur place, et avez attendu en vain.',
    },
    report: { title: 'Annuler et signaler', help: 'Si vous ne vous sentez pas en sécurité.' },
  },
  change: {
    move: 'Nouvel horaire',
    moveBody: 'Le match reste prévu le {{time}} tant que {{name}} n’a pas accepté.',
    propose: 'Proposer {{time}}',
    callOffTitle: 'Annuler à l’amiable ?',
    callOffBody:
      'C’est sans frais pour vous deux si {{name}} accepte. D’ici là, le match est maintenu.',
    askCallOff: 'Proposer d’annuler',
    theirs: {
      reschedule: '{{name}} propose de jouer le {{time}}',
      call_off: '{{name}} propose d’annuler',
      help: 'Si vous acceptez, c’est sans frais pour vous deux.',
    },
    mine: {
      reschedule: 'Vous proposez de jouer le {{time}}',
      call_off: 'Vous proposez d’annuler',
      help: 'Le match est maintenu tant que {{name}} n’a pas accepté.',
    },
    agree: 'Accepter',
    keep: 'Maintenir',
    withdraw: 'Retirer ma demande',
  },
};

export const changes = { en, fr };
