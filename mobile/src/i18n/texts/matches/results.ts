/** Translations for results, no-shows, disputes and the level question. */

const en = {
  result: {
    played: 'We played',
    not_played: "Didn't happen",
    change: 'Change answer',
    contradict: {
      title: 'Open a dispute?',
      body: '{{name}} answered the opposite. Any money stays on hold until one of you concedes or Tamis decides.',
    },
    replace: { title: 'Change your answer?', body: 'You can change it until {{name}} answers.' },
  },
  noShow: {
    title: 'Report a no-show?',
    paid: 'This opens a dispute, and {{name}} can answer. If it is upheld, you are paid as for a late cancellation.',
    free: 'This opens a dispute, and {{name}} can answer. If it is upheld, it shows on their profile.',
    confirm: 'Report no-show',
  },
  dispute: {
    title: 'What happened?',
    review: 'Tamis reads both sides and the chat, then decides.',
    closes: 'Unless it is settled first, it closes as not played on {{time}}.',
    giveSide: 'Give your side',
    theirs: '{{name}} says',
    mine: 'Your statement',
    example: 'Where you were, when, and what you saw…',
    readers: 'Tamis and your partner can read it.',
    saved: 'Sent. You can edit it while the dispute is open.',
    send: 'Send statement',
    update: 'Update statement',
    concede: 'Concede',
    concedeTitle: 'Concede the dispute?',
    concedeConfirm: 'Yes, concede',
    outcome: {
      played: 'The match will count as played.',
      not_played: 'The match will count as not played.',
      no_show: 'It will show on your profile as a no-show.',
      challenger: 'You will be charged {{amount}}.',
      slicer: 'You will receive {{amount}}.',
      unpaid: 'Nobody pays.',
    },
  },
  level: {
    question: 'Level as stated ({{level}})?',
    help: 'Only totals show on your partner’s profile.',
    weaker: 'Weaker',
    as_stated: 'As stated',
    stronger: 'Stronger',
    thanks: 'Thanks for your answer. It keeps levels honest.',
  },
};

const fr: typeof en = {
  result: {
    played: 'On a joué',
    not_played: 'Pas joué',
    change: 'Changer de réponse',
    contradict: {
      title: 'Ouvrir un litige ?',
      body: '{{name}} a répondu l’inverse. Tout paiement reste en attente jusqu’à ce que l’un de vous cède ou que Tamis tranche.',
    },
    replace: {
      title: 'Changer de réponse ?',
      body: 'Vous pouvez en changer tant que {{name}} n’a pas répondu.',
    },
  },
  noShow: {
    title: 'Signaler une absence ?',
    paid: 'Cela ouvre un litige, et {{name}} peut répondre. Si l’absence est retenue, vous recevez la même somme que pour une annulation tardive.',
    free: 'Cela ouvre un litige, et {{name}} peut répondre. Si l’absence est retenue, son profil l’indiquera.',
    confirm: 'Signaler l’absence',
  },
  dispute: {
    title: 'Que s’est-il passé ?',
    review: 'Tamis lit les deux versions et la conversation, puis tranche.',
    closes: 'Sauf décision d’ici là, le match sera clos comme non joué le {{time}}.',
    giveSide: 'Donner ma version',
    theirs: 'Selon {{name}}',
    mine: 'Votre version',
    example: 'Où vous étiez, à quelle heure, ce que vous avez vu…',
    readers: 'Tamis et votre partenaire peuvent la lire.',
    saved: 'Envoyée. Vous pouvez la modifier tant que le litige est ouvert.',
    send: 'Envoyer ma version',
    update: 'Mettre à jour',
    concede: 'Céder',
    concedeTitle: 'Céder et clore le litige ?',
    concedeConfirm: 'Oui, je cède',
    outcome: {
      played: 'Le match comptera comme joué.',
      not_played: 'Le match comptera comme non joué.',
      no_show: 'Votre profil indiquera une absence.',
      challenger: 'Vous paierez {{amount}}.',
      slicer: 'Vous recevrez {{amount}}.',
      unpaid: 'Personne ne paie.',
    },
  },
  level: {
    question: 'Niveau conforme ({{level}}) ?',
    help: 'Seuls les totaux figurent sur son profil.',
    weaker: 'Inférieur',
    as_stated: 'Oui',
    stronger: 'Supérieur',
    thanks: 'Merci pour votre réponse. Elle aide à garder des niveaux fiables.',
  },
};

export const results = { en, fr };
