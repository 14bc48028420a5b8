/** Refusals that any route can give. */
import type { Problems } from './problem';

export const generalProblems = {
  invalid_input: { status: 400, en: '{field}: {cause}', fr: '{field} : {cause}' },
  unreadable_request: {
    status: 400,
    en: 'The request is malformed and could not be read.',
    fr: 'La requête est mal formée et n’a pas pu être lue.',
  },
  unstorable_text: {
    status: 400,
    en: 'This text holds a character that cannot be saved.',
    fr: 'Ce texte contient un caractère impossible à enregistrer.',
  },
  text_empty: { status: 400, en: 'Write something first.', fr: 'Écrivez d’abord quelque chose.' },
  text_too_long: {
    status: 400,
    en: 'Keep it to {max} characters.',
    fr: 'Limitez-vous à {max} caractères.',
  },
  invalid_cursor: {
    status: 400,
    en: 'This page cursor is not valid. Load the list again.',
    fr: 'Ce curseur de page n’est pas valide. Rechargez la liste.',
  },
  unauthenticated: {
    status: 401,
    en: 'Sign in to continue.',
    fr: 'Connectez-vous pour continuer.',
  },
  account_suspended: {
    status: 403,
    en: 'Your account is suspended. Contact support to know more.',
    fr: 'Votre compte est suspendu. Contactez l’assistance pour en savoir plus.',
  },
  onboarding_incomplete: {
    status: 403,
    en: 'Finish your profile first.',
    fr: 'Terminez d’abord votre profil.',
  },
  not_found: { status: 404, en: 'There is nothing here.', fr: 'Il n’y a rien ici.' },
  player_not_found: {
    status: 404,
    en: 'This player is not available.',
    fr: 'Ce profil n’est pas disponible.',
  },
  match_not_found: {
    status: 404,
    en: 'This match was not found.',
    fr: 'Ce match est introuvable.',
  },
  request_too_large: {
    status: 413,
    en: 'The request is larger than 64 kB.',
    fr: 'La requête dépasse 64 ko.',
  },
  photo_too_large: {
    status: 413,
    en: 'This photo is larger than 15 MB. Choose a smaller one.',
    fr: 'Cette photo dépasse 15 Mo. Choisissez-en une plus légère.',
  },
  server_error: {
    status: 500,
    en: 'Something went wrong on our side. Try again.',
    fr: 'Un problème est survenu de notre côté. Réessayez.',
  },
} satisfies Problems;
