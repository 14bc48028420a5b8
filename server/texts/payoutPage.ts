/** The words of the page at which a player sets up payouts. */
import type { Localized } from '@tamis/shared/constants/locales';

const en = {
  title: 'Set up payouts',
  lead: 'Your rewards are sent to this bank account after each match.',
  labels: {
    holder: 'Account holder',
    iban: 'IBAN',
    line1: 'Street address',
    postcode: 'Postcode',
    city: 'City',
    country: 'Country',
  },
  faults: {
    missing: 'Fill this in.',
    tooLong: 'This is too long for a bank transfer.',
    notIban: 'This is not a valid IBAN. Check each character.',
    notSepa: 'We can only pay accounts in the SEPA area.',
    refused: 'Our payment provider cannot pay this account. Try another one.',
  },
  unreachable: 'Our payment provider is not answering. Nothing was saved: try again in a moment.',
  privacy:
    'Banks need the holder’s address for a transfer. No other player sees it, and Tamis keeps only the last four characters of your IBAN.',
  save: 'Save bank account',
  doneTitle: 'Payouts are set up',
  done: (last4: string) =>
    `Your rewards go to the account ending in ${last4}. You can go back to Tamis.`,
  goneTitle: 'This link is no longer valid',
  gone: 'It has been used, or has expired. Your Wallet shows whether payouts are set up, and gives a new link.',
};

export const PAYOUT_PAGE: Localized<typeof en> = {
  en,
  fr: {
    title: 'Configurer les versements',
    lead: 'Vos récompenses sont versées sur ce compte bancaire après chaque match.',
    labels: {
      holder: 'Titulaire du compte',
      iban: 'IBAN',
      line1: 'Adresse',
      postcode: 'Code postal',
      city: 'Ville',
      country: 'Pays',
    },
    faults: {
      missing: 'Renseignez ce champ.',
      tooLong: 'C’est trop long pour un virement.',
      notIban: 'Cet IBAN n’est pas valide. Vérifiez chaque caractère.',
      notSepa: 'Nous ne versons que sur des comptes de la zone SEPA.',
      refused:
        'Notre prestataire de paiement ne peut pas verser sur ce compte. Essayez-en un autre.',
    },
    unreachable:
      'Notre prestataire de paiement ne répond pas. Rien n’a été enregistré\u00a0: réessayez dans un instant.',
    privacy:
      'Les banques exigent l’adresse du titulaire pour un virement. Aucun autre joueur ne la voit, et Tamis ne conserve que les quatre derniers caractères de votre IBAN.',
    save: 'Enregistrer le compte',
    doneTitle: 'Versements configurés',
    done: (last4) =>
      `Vos récompenses seront versées sur le compte se terminant par ${last4}. Vous pouvez revenir à Tamis.`,
    goneTitle: 'Ce lien n’est plus valable',
    gone: 'Il a déjà servi ou il a expiré. L’onglet Solde indique si les versements sont configurés, et fournit un nouveau lien.',
  },
};
