/** Refusals while signing in. */
import type { Problems } from './problem';

export const signInProblems = {
  invalid_email: {
    status: 400,
    en: 'Enter an email address such as lea@example.com.',
    fr: 'Saisissez une adresse e-mail comme lea@exemple.fr.',
  },
  invalid_phone: {
    status: 400,
    en: 'Enter a mobile number such as +33\u00a06\u00a012\u00a034\u00a056\u00a078.',
    fr: 'Saisissez un numéro de mobile comme +33\u00a06\u00a012\u00a034\u00a056\u00a078.',
  },
  sms_country_not_served: {
    status: 400,
    en: 'We can’t text this country. Sign in by email instead.',
    fr: 'Nous n’envoyons pas de SMS dans ce pays. Connectez-vous par e-mail.',
  },
  address_undeliverable: {
    status: 400,
    en: 'This address can’t receive our code. Check it for a typo.',
    fr: 'Cette adresse ne peut pas recevoir notre code. Vérifiez sa saisie.',
  },
  incomplete_code: {
    status: 400,
    en: 'Enter the 6 digits of the code.',
    fr: 'Saisissez les 6 chiffres du code.',
  },
  wrong_code: {
    status: 400,
    en: 'That code isn’t right. Check the latest one we sent.',
    fr: 'Ce code est incorrect. Vérifiez le dernier code reçu.',
  },
  code_expired: {
    status: 400,
    en: 'This code is no longer valid. Ask for a new one.',
    fr: 'Ce code n’est plus valable. Demandez-en un nouveau.',
  },
  code_tries_used: {
    status: 400,
    en: 'Too many wrong tries. Ask for a new code.',
    fr: 'Trop d’essais incorrects. Demandez un nouveau code.',
  },
  invalid_redirect_uri: {
    status: 400,
    en: 'The redirect address does not lead to the Tamis app.',
    fr: 'L’adresse de redirection ne mène pas à l’application Tamis.',
  },
  identity_not_proven: {
    status: 400,
    en: 'We couldn’t confirm this sign-in. Try again.',
    fr: 'Nous n’avons pas pu confirmer cette connexion. Réessayez.',
  },
  sign_in_method_not_offered: {
    status: 404,
    en: 'This way to sign in is not available. Use your email instead.',
    fr: 'Ce mode de connexion n’est pas disponible. Utilisez votre e-mail.',
  },
  too_many_codes: {
    status: 429,
    en: 'Too many codes were asked for. Try again {when}.',
    fr: 'Trop de codes ont été demandés. Réessayez {when}.',
  },
  code_not_sent: {
    status: 503,
    en: 'We couldn’t send the code. Try again in a moment.',
    fr: 'Nous n’avons pas pu envoyer le code. Réessayez dans un instant.',
  },
  identity_provider_down: {
    status: 503,
    en: 'This sign-in service isn’t answering. Try again, or use your email.',
    fr: 'Ce service de connexion ne répond pas. Réessayez ou utilisez votre e-mail.',
  },
} satisfies Problems;
