/** Words for the payment sheet and the saved card. */

const en = {
  title: { hold: 'Card hold', renew: 'Confirm a card', settle: 'Settle this match' },
  why: {
    renew: 'Card holds last a few days, and this one could not be renewed.',
    settle: 'Your card could not be charged. Settle this to play paid matches again.',
  },
  steps: {
    now: 'Held now',
    nowHelp: 'Your bank sets {{amount}} aside. Nothing is charged yet.',
    after: 'Charged after the match',
    afterHelp: 'Or if you cancel an accepted match in its last 24 h.',
    otherwise: 'Released otherwise',
    otherwiseHelp: 'Declined, expired or called off: you pay nothing.',
  },
  choose: 'Pay with',
  card: 'Card',
  anotherCard: 'Another card',
  hold: 'Hold {{amount}}',
  pay: 'Pay {{amount}}',
  enterCard: 'Enter card details',
  willBeSaved:
    'Our payment provider saves your card, to renew holds and for your next matches. You can remove it in Settings.',
  unfinished: 'The payment page is not finished, so nothing is held yet.',
  resume: 'Open it again',
  waiting: 'Waiting for your bank’s answer. This can take a moment.',
  saved: {
    title: 'Saved card',
    none: 'No saved card',
    noneHelp: 'The card that you use for a paid match is saved here for the next ones.',
    keeper: 'Kept by our payment provider',
    keeperHelp: 'Tamis never sees your card’s number.',
    change: 'To use another card',
    changeHelp: 'Choose “Another card” when you next pay.',
    remove: 'Remove card',
    removeTitle: 'Remove this card?',
    removeBody: 'You will be asked for a card at your next paid match.',
    inUse_one:
      'One match has a hold, which stays. If it needs renewing, we will ask you for a card.',
    inUse_other:
      '{{count}} matches have holds, which stay. If they need renewing, we will ask you for a card.',
    confirm: 'Remove',
  },
};

const fr: typeof en = {
  title: { hold: 'Empreinte bancaire', renew: 'Confirmer une carte', settle: 'Régler ce match' },
  why: {
    renew: 'Une empreinte dure quelques jours, et celle-ci n’a pas pu être renouvelée.',
    settle:
      'Votre carte n’a pas pu être débitée. Réglez ce montant pour rejouer des matchs payants.',
  },
  steps: {
    now: 'Réservé maintenant',
    nowHelp: 'Votre banque met {{amount}} de côté, sans rien débiter.',
    after: 'Débité après le match',
    afterHelp: 'Ou si vous annulez un match accepté dans les dernières 24 heures.',
    otherwise: 'Libéré sinon',
    otherwiseHelp: 'Refusé, expiré ou annulé à temps\u00a0: vous ne payez rien.',
  },
  choose: 'Payer avec',
  card: 'Carte',
  anotherCard: 'Une autre carte',
  hold: 'Réserver {{amount}}',
  pay: 'Payer {{amount}}',
  enterCard: 'Saisir ma carte',
  willBeSaved:
    'Notre prestataire enregistre votre carte pour renouveler l’empreinte et pour vos prochains matchs. Vous pouvez la retirer dans Réglages.',
  unfinished: 'Le paiement n’est pas terminé\u00a0: rien n’est encore réservé.',
  resume: 'Rouvrir la page',
  waiting: 'En attente de la réponse de votre banque. Cela peut prendre un instant.',
  saved: {
    title: 'Carte enregistrée',
    none: 'Aucune carte enregistrée',
    noneHelp: 'La carte utilisée pour un match payant est enregistrée ici pour les suivants.',
    keeper: 'Conservée par notre prestataire',
    keeperHelp: 'Tamis ne voit jamais le numéro de votre carte.',
    change: 'Pour changer de carte',
    changeHelp: 'Choisissez «\u00a0Une autre carte\u00a0» lors de votre prochain paiement.',
    remove: 'Retirer la carte',
    removeTitle: 'Retirer cette carte\u00a0?',
    removeBody: 'Une carte vous sera demandée pour votre prochain match payant.',
    inUse_one:
      'Un match garde son empreinte. S’il faut la renouveler, nous vous demanderons une carte.',
    inUse_other:
      '{{count}} matchs gardent leur empreinte. S’il faut la renouveler, nous vous demanderons une carte.',
    confirm: 'Retirer',
  },
};

export const payment = { en, fr };
