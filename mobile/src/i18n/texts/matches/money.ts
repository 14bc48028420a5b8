/** Translations for a match's price, cancellation fee and card problems. */

const en = {
  money: {
    free: 'Free match',
    freeHelp: 'The court is not included.',
    challenger: {
      due: 'You pay {{amount}}',
      frozen: '{{amount}} on hold',
      paid: 'You paid {{amount}}',
      unsettled: '{{amount}} to settle',
      uncharged: 'Never charged',
      refunded: '{{amount}} returned',
    },
    slicer: {
      due: 'You earn {{amount}}',
      frozen: '{{amount}} on hold',
      paid: 'You earned {{amount}}',
      unsettled: '{{amount}} pending',
      uncharged: 'No reward',
      refunded: 'Reward returned',
    },
    later: 'Charged after the match, whatever the score.',
    frozen: 'Nothing is charged until the dispute is settled.',
    net: '{{price}} less {{commission}} commission.',
    whole: 'With no commission.',
  },
  freeCancel: {
    open: { title: 'Free to cancel', help: 'Until {{time}}.' },
    over: {
      title: 'Starts within 24 h',
      help: 'Cancelling an accepted match now costs the full price.',
    },
  },
  payment: {
    draft: 'This challenge is sent once your card is authorized.',
    beforeMatch: 'Your card hold could not be renewed. Add a card to keep this match.',
    afterMatch: 'Your card hold could not be renewed. Add a card for this match.',
    unsettled: 'Your payment was refused. Settle it to play paid matches again.',
    partner: '{{name}}’s card was refused. We have asked for another.',
    giveCard: 'Add a card',
    settle: 'Settle now',
  },
};

const fr: typeof en = {
  money: {
    free: 'Match gratuit',
    freeHelp: 'Le terrain n’est pas inclus.',
    challenger: {
      due: 'Vous payez {{amount}}',
      frozen: '{{amount}} en suspens',
      paid: 'Vous avez payé {{amount}}',
      unsettled: '{{amount}} à régler',
      uncharged: 'Aucun débit',
      refunded: '{{amount}} remboursés',
    },
    slicer: {
      due: 'Vous recevez {{amount}}',
      frozen: '{{amount}} en suspens',
      paid: 'Vous avez gagné {{amount}}',
      unsettled: '{{amount}} en attente',
      uncharged: 'Sans récompense',
      refunded: 'Récompense restituée',
    },
    later: 'Débité après le match, quel que soit le score.',
    frozen: 'Rien n’est débité avant la fin du litige.',
    net: '{{price}} moins {{commission}} de commission.',
    whole: 'Sans commission.',
  },
  freeCancel: {
    open: { title: 'Annulation gratuite', help: 'Jusqu’au {{time}}.' },
    over: {
      title: 'Début dans les 24 h',
      help: 'Annuler un match accepté coûte désormais le prix entier.',
    },
  },
  payment: {
    draft: 'Ce défi partira une fois votre carte autorisée.',
    beforeMatch:
      'Votre empreinte bancaire n’a pas pu être renouvelée. Ajoutez une carte pour garder ce match.',
    afterMatch:
      'Votre empreinte bancaire n’a pas pu être renouvelée. Ajoutez une carte pour ce match.',
    unsettled: 'Votre paiement a été refusé. Réglez-le pour rejouer des matchs payants.',
    partner: '{{name}} doit fournir une autre carte : la sienne a été refusée.',
    giveCard: 'Ajouter une carte',
    settle: 'Régler maintenant',
  },
};

export const money = { en, fr };
