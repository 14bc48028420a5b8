/** Words for the export, the deletion and the suspension of an account. */

const en = {
  export: {
    title: 'Export my data',
    help: 'Your profile, matches, messages and payments in one file',
    busy: 'Preparing your file…',
  },
  deletion: {
    title: 'Delete account',
    blockedTitle: 'Finish your matches first',
    seeMatches: 'See my matches',
    payoutTitle: '{{amount}} is not paid out yet',
    payoutHelp: 'Collect it first. Once your account is gone, we can’t send it to you.',
    openWallet: 'Open Wallet',
    billingTitle: 'Your subscription will keep renewing',
    billingHelp: {
      ios: 'Deleting your account doesn’t stop the billing. Cancel it in the App Store.',
      android: 'Deleting your account doesn’t stop the billing. Cancel it in Google Play.',
    },
    effects: 'What happens',
    erased: {
      title: 'Your profile is erased',
      help: 'Name, photo, levels, area, availability, sign-in details and the text of your messages.',
    },
    cancelled: {
      title: 'Open challenges are cancelled',
      help: 'Any hold on your card is released.',
    },
    kept: {
      title: 'Past matches stay, without you',
      help: 'Partners see “Deleted player”. Payment records are kept without your name.',
    },
    start: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmHelp: 'This is immediate and can’t be undone.',
    confirm: 'Delete for good',
    keep: 'Keep my account',
  },
  suspended: {
    title: 'Your account is suspended',
    help: 'You can’t play or chat for now, and other players don’t see you. If you think this is a mistake, write to us.',
    contact: 'Contact support',
    signOut: 'Sign out',
  },
};

const fr: typeof en = {
  export: {
    title: 'Exporter mes données',
    help: 'Profil, matchs, messages et paiements dans un fichier',
    busy: 'Préparation de votre fichier…',
  },
  deletion: {
    title: 'Supprimer le compte',
    blockedTitle: 'Terminez d’abord vos matchs',
    seeMatches: 'Voir mes matchs',
    payoutTitle: 'Il reste {{amount}} à vous verser',
    payoutHelp: 'Récupérez d’abord cette somme. Sans compte, nous ne pourrons plus vous l’envoyer.',
    openWallet: 'Voir mon solde',
    billingTitle: 'Votre abonnement continuera',
    billingHelp: {
      ios: 'Supprimer le compte n’arrête pas la facturation. Résiliez dans l’App Store.',
      android: 'Supprimer le compte n’arrête pas la facturation. Résiliez dans Google Play.',
    },
    effects: 'Ce qui se passe',
    erased: {
      title: 'Votre profil est effacé',
      help: 'Nom, photo, niveaux, zone, disponibilités, identifiants et texte de vos messages.',
    },
    cancelled: {
      title: 'Vos défis en attente sont annulés',
      help: 'Toute somme réservée sur votre carte est libérée.',
    },
    kept: {
      title: 'Vos matchs passés restent, sans vous',
      help: 'Vos partenaires voient « Joueur supprimé ». Les paiements sont conservés sans votre nom.',
    },
    start: 'Supprimer mon compte',
    confirmTitle: 'Supprimer votre compte ?',
    confirmHelp: 'La suppression est immédiate et définitive.',
    confirm: 'Tout supprimer',
    keep: 'Garder mon compte',
  },
  suspended: {
    title: 'Votre compte est suspendu',
    help: 'Vous ne pouvez ni jouer ni discuter, et les autres joueurs ne vous voient plus. Si vous pensez à une erreur, écrivez-nous.',
    contact: 'Contacter l’assistance',
    signOut: 'Se déconnecter',
  },
};

export const account = { en, fr };
