/** A card as its owner knows it: "Visa •••• 4242". */
import type { SavedCard } from '@tamis/shared/api/money';
import { i18n } from '../../i18n';

export function cardName({ brand, last4 }: NonNullable<SavedCard['card']>): string {
  const name = brand ?? i18n.t('card', { ns: 'payment' });
  return last4 ? `${name} ••••\u00a0${last4}` : name;
}
