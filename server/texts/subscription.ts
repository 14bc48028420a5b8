/** The push that asks a subscriber to mend their payment at the store. */
import type { Reader } from '@tamis/shared/constants/locales';
import { formatDate } from '@tamis/shared/utils/time';

export function renewalFailed(graceEnd: Date, reader: Reader): { title: string; body: string } {
  const date = formatDate(graceEnd, reader);
  return {
    en: {
      title: 'Your subscription did not renew',
      body: `Update your payment method in the store by ${date} to keep your benefits.`,
    },
    fr: {
      title: 'Votre abonnement n’a pas été renouvelé',
      body: `Mettez à jour votre moyen de paiement dans la boutique avant le ${date} pour garder vos avantages.`,
    },
  }[reader.locale];
}
