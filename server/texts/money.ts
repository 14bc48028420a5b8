/** The pushes about cards, payouts and refunds, by the stage that sends each. */
import type { Transaction } from '@tamis/shared/api/money';
import type { Localized } from '@tamis/shared/constants/locales';

/** `name` is the reader's partner; `amount` is what the reader pays or receives. */
type Wording = (values: { name: string; amount: string }) => { title: string; body: string };

interface MoneyPush extends Localized<Wording> {
  stage: Transaction['stage'];
  to: 'payer' | 'payee';
  opens: 'match' | 'wallet';
}

export const MONEY_PUSHES: MoneyPush[] = [
  {
    stage: 'card_needed',
    to: 'payer',
    opens: 'match',
    en: ({ name, amount }) => ({
      title: 'Your match needs a card',
      body: `We could not renew the ${amount} hold for your match with ${name}. Confirm a card to keep it.`,
    }),
    fr: ({ name, amount }) => ({
      title: 'Votre match attend une carte',
      body: `L’empreinte de ${amount} pour votre match avec ${name} n’a pas pu être renouvelée. Confirmez une carte pour le maintenir.`,
    }),
  },
  {
    stage: 'card_needed',
    to: 'payee',
    opens: 'match',
    en: ({ name }) => ({
      title: 'A card hold was not renewed',
      body: `We have asked ${name} to confirm a card for your match.`,
    }),
    fr: ({ name }) => ({
      title: 'Empreinte bancaire non renouvelée',
      body: `Nous avons demandé à ${name} de confirmer une carte pour votre match.`,
    }),
  },
  {
    stage: 'card_refused',
    to: 'payer',
    opens: 'match',
    en: ({ name, amount }) => ({
      title: 'Your payment was refused',
      body: `Settle ${amount} for your match with ${name} to play paid matches again.`,
    }),
    fr: ({ name, amount }) => ({
      title: 'Votre paiement a été refusé',
      body: `Réglez ${amount} pour votre match avec ${name} afin de rejouer des matchs payants.`,
    }),
  },
  {
    stage: 'awaiting_account',
    to: 'payee',
    opens: 'wallet',
    en: ({ amount }) => ({
      title: `${amount} is waiting for you`,
      body: 'Set up payouts in your Wallet to receive it.',
    }),
    fr: ({ amount }) => ({
      title: `${amount} vous attendent`,
      body: 'Configurez vos versements dans l’onglet Solde pour les recevoir.',
    }),
  },
  {
    stage: 'paid',
    to: 'payee',
    opens: 'wallet',
    en: ({ name, amount }) => ({
      title: `${amount} paid out`,
      body: `Your reward for the match with ${name} was sent to your bank.`,
    }),
    fr: ({ name, amount }) => ({
      title: `Versement de ${amount}`,
      body: `Votre récompense pour le match avec ${name} a été envoyée à votre banque.`,
    }),
  },
  {
    stage: 'bank_refused',
    to: 'payee',
    opens: 'wallet',
    en: ({ amount }) => ({
      title: 'A payout did not go through',
      body: `Your ${amount} is safe. Check your bank details and we will send it again.`,
    }),
    fr: ({ amount }) => ({
      title: 'Un versement n’a pas abouti',
      body: `La somme de ${amount} vous reste due. Vérifiez vos coordonnées bancaires et nous la renverrons.`,
    }),
  },
  {
    stage: 'refunded',
    to: 'payer',
    opens: 'wallet',
    en: ({ amount }) => ({
      title: `${amount} refunded`,
      body: 'It can take a few days to show on your card.',
    }),
    fr: ({ amount }) => ({
      title: `Remboursement de ${amount}`,
      body: 'Il peut mettre quelques jours à apparaître sur votre carte.',
    }),
  },
];
