/** Words for the Settings tab. */

/** Each language goes by its own name, so that anyone can find theirs. */
const languages = { en: 'English', fr: 'Français' };

const en = {
  title: 'Settings',
  preview: 'View my public profile',
  groups: {
    profile: 'Profile',
    payments: 'Payments',
    preferences: 'Preferences',
    account: 'Account',
    about: 'About',
  },
  profile: 'Name and photo',
  levels: 'Sports and levels',
  levelsLead:
    'A changed level shows on your profile for 30 days. Matches already proposed keep their price.',
  area: 'Area',
  availability: 'Availability',
  everyDay: 'Every day',
  noSlots: 'No slots yet',
  pause: {
    title: 'Pause my profile',
    help: 'Hides you from Discover. Your matches and chats go on.',
    on: 'Paused',
  },
  subscription: 'Subscription',
  subscribed: 'Your plan and your prices',
  notSubscribed: 'Own price, top listing, no commission',
  card: 'Saved card',
  notifications: 'Notifications',
  language: 'Language',
  languageLead: 'Emails and notifications use this language too.',
  languages: { ...languages, device: 'Same as my phone' },
  blocked: 'Blocked players',
  support: 'Help and support',
  terms: 'Terms of use',
  privacy: 'Privacy policy',
  placeCredit:
    'Place data: GeoNames (CC BY 4.0); Insee and La Poste, through Etalab (Licence Ouverte).',
  signOut: {
    action: 'Sign out',
    question: 'Sign out of Tamis?',
    comeBack: 'Your account stays as it is, for when you sign in again.',
    comeBackAs: 'Your account stays as it is. To come back, sign in with {{account}}.',
  },
};

const fr: typeof en = {
  title: 'Réglages',
  preview: 'Voir mon profil public',
  groups: {
    profile: 'Profil',
    payments: 'Paiements',
    preferences: 'Préférences',
    account: 'Compte',
    about: 'À propos',
  },
  profile: 'Nom et photo',
  levels: 'Sports et niveaux',
  levelsLead:
    'Un changement de niveau reste visible 30 jours sur votre profil. Les matchs déjà proposés gardent leur prix.',
  area: 'Secteur',
  availability: 'Disponibilités',
  everyDay: 'Tous les jours',
  noSlots: 'Aucun créneau',
  pause: {
    title: 'Profil en pause',
    help: 'Vous masque dans Explorer. Vos matchs et messages continuent.',
    on: 'En pause',
  },
  subscription: 'Abonnement',
  subscribed: 'Votre formule et vos prix',
  notSubscribed: 'Prix libre, tête de liste, sans commission',
  card: 'Carte enregistrée',
  notifications: 'Notifications',
  language: 'Langue',
  languageLead: 'Les e-mails et les notifications suivent aussi cette langue.',
  languages: { ...languages, device: 'Comme mon téléphone' },
  blocked: 'Profils bloqués',
  support: 'Aide et assistance',
  terms: 'Conditions d’utilisation',
  privacy: 'Confidentialité',
  placeCredit: 'Lieux : GeoNames (CC BY 4.0) ; Insee et La Poste, via Etalab (Licence Ouverte).',
  signOut: {
    action: 'Se déconnecter',
    question: 'Vous déconnecter de Tamis ?',
    comeBack: 'Votre compte reste intact jusqu’à votre prochaine connexion.',
    comeBackAs: 'Votre compte reste intact. Pour revenir, connectez-vous avec {{account}}.',
  },
};

export const settings = { en, fr };
