/** Words for Welcome and the code screen. */

const en = {
  tagline: 'Play up. Earn from your level.',
  title: 'Sign in or join',
  or: 'or',
  email: {
    label: 'Email',
    placeholder: 'you@example.com',
    switchTo: 'Use my email',
    sentTitle: 'Check your email',
    notThere: 'Nothing yet? Look in your spam folder.',
    change: 'Change email',
  },
  sms: {
    label: 'Mobile number',
    placeholder: '06 12 34 56 78',
    switchTo: 'Use my phone number',
    sentTitle: 'Check your texts',
    notThere: 'A text can take a minute to arrive.',
    change: 'Change number',
  },
  sendCode: 'Send me a code',
  continueWith: { apple: 'Continue with Apple', google: 'Continue with Google' },
  legal: { terms: 'Terms', privacy: 'Privacy', support: 'Help' },
  code: {
    sentTo: 'Enter the 6-digit code sent to',
    label: 'Sign-in code',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendIn: 'New code in {{seconds}} s',
    resent: 'A new code is on its way. It replaces the last one.',
  },
};

const fr: typeof en = {
  tagline: 'Visez plus haut.\nValorisez votre niveau.',
  title: 'Connexion ou inscription',
  or: 'ou',
  email: {
    label: 'E-mail',
    placeholder: 'vous@exemple.fr',
    switchTo: 'Utiliser mon e-mail',
    sentTitle: 'Consultez vos e-mails',
    notThere: 'Rien reçu ? Regardez dans vos spams.',
    change: 'Changer d’e-mail',
  },
  sms: {
    label: 'Numéro de mobile',
    placeholder: '06 12 34 56 78',
    switchTo: 'Utiliser mon numéro',
    sentTitle: 'Consultez vos SMS',
    notThere: 'Un SMS peut mettre une minute à arriver.',
    change: 'Changer de numéro',
  },
  sendCode: 'Recevoir un code',
  continueWith: { apple: 'Continuer avec Apple', google: 'Continuer avec Google' },
  legal: { terms: 'Conditions', privacy: 'Confidentialité', support: 'Aide' },
  code: {
    sentTo: 'Saisissez les 6 chiffres envoyés à',
    label: 'Code de connexion',
    submit: 'Se connecter',
    resend: 'Renvoyer un code',
    resendIn: 'Nouveau code dans {{seconds}} s',
    resent: 'Un nouveau code arrive. Il remplace le précédent.',
  },
};

export const signIn = { en, fr };
