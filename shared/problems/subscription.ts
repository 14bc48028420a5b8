/** Refusals about purchases and a subscriber's prices. */
import type { Problems } from './problem';

export const subscriptionProblems = {
  receipt_invalid: {
    status: 400,
    en: 'The store does not know this purchase.',
    fr: 'La boutique ne reconnaît pas cet achat.',
  },
  receipt_taken: {
    status: 409,
    en: 'This purchase belongs to another Tamis account. Sign in to that account to use it.',
    fr: 'Cet achat appartient à un autre compte Tamis. Connectez-vous à ce compte pour en profiter.',
  },
  too_many_receipts: {
    status: 429,
    en: 'Too many tries. Restore your purchase in an hour.',
    fr: 'Trop de tentatives. Restaurez votre achat dans une heure.',
  },
  purchase_pending: {
    status: 409,
    en: 'The store is still waiting for your payment. Restore your purchase once it has gone through.',
    fr: 'La boutique attend encore votre paiement. Restaurez votre achat une fois celui-ci validé.',
  },
  store_not_offered: {
    status: 409,
    en: 'Tamis is not sold through this store.',
    fr: 'Tamis n’est pas vendu dans cette boutique.',
  },
  store_unreachable: {
    status: 503,
    en: 'The store is not answering. Your purchase is safe: restore it in a moment.',
    fr: 'La boutique ne répond pas. Votre achat n’est pas perdu : restaurez-le dans un instant.',
  },
  store_notification_invalid: {
    status: 400,
    en: 'This notification is not signed by the store.',
    fr: 'Cette notification n’est pas signée par la boutique.',
  },
  subscription_required: {
    status: 403,
    en: 'Subscribe to set your own price.',
    fr: 'Abonnez-vous pour fixer votre prix.',
  },
  price_without_level: {
    status: 409,
    en: 'Add your level in this sport before setting a price.',
    fr: 'Ajoutez votre niveau dans ce sport avant de fixer un prix.',
  },
  price_unreadable: {
    status: 400,
    en: 'Enter an amount in euros, such as 25.',
    fr: 'Saisissez un montant en euros, par exemple 25.',
  },
  price_out_of_range: {
    status: 400,
    en: 'Choose a price between 0 € and 50 €.',
    fr: 'Choisissez un prix entre 0 € et 50 €.',
  },
  price_not_whole: {
    status: 400,
    en: 'Use whole euros, without cents.',
    fr: 'Indiquez des euros entiers, sans centimes.',
  },
} satisfies Problems;
