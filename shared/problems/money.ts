/** Refusals about cards and payouts. */
import type { Problems } from './problem';

export const moneyProblems = {
  payment_declined: {
    status: 402,
    en: 'Payment declined — try another card',
    fr: 'Paiement refusé — essayez une autre carte',
  },
  nothing_to_pay: {
    status: 409,
    en: 'You have nothing to pay for this match.',
    fr: 'Vous n’avez rien à payer pour ce match.',
  },
  payment_closed: {
    status: 409,
    en: 'This match is no longer open, so there is nothing to pay.',
    fr: 'Ce match n’est plus d’actualité, il n’y a donc rien à payer.',
  },
  payment_unsettled: {
    status: 409,
    en: 'A payment for an earlier match was refused. Settle it from your Wallet first.',
    fr: 'Le paiement d’un match précédent a été refusé. Réglez-le d’abord depuis l’onglet Solde.',
  },
  too_many_card_tries: {
    status: 429,
    en: 'You have tried {max} times within an hour. Try again later.',
    fr: 'Vous avez fait {max} essais en une heure. Réessayez plus tard.',
  },
  foreign_return_url: {
    status: 400,
    en: 'The return address does not lead to the app.',
    fr: 'L’adresse de retour ne mène pas à l’application.',
  },
  webhook_unsigned: {
    status: 403,
    en: 'This is not signed by the payment provider.',
    fr: 'Ce message n’est pas signé par le prestataire de paiement.',
  },
} satisfies Problems;
