/** Refusals of a name, a level, a week or a photo. */
import { MAX_SLOTS, NAME_LENGTH } from '../constants/limits';
import type { Problems } from './problem';

export const profileProblems = {
  name_too_short: {
    status: 400,
    en: `Enter a name of at least ${NAME_LENGTH.min} characters.`,
    fr: `Saisissez un nom d’au moins ${NAME_LENGTH.min} caractères.`,
  },
  name_too_long: {
    status: 400,
    en: `Keep your name to ${NAME_LENGTH.max} characters.`,
    fr: `Limitez votre nom à ${NAME_LENGTH.max} caractères.`,
  },
  name_without_letter: {
    status: 400,
    en: 'A name needs at least one letter.',
    fr: 'Un nom doit contenir au moins une lettre.',
  },
  name_abusive: {
    status: 400,
    en: 'This name could offend other players. Choose another one.',
    fr: 'Ce nom pourrait choquer d’autres joueurs. Choisissez-en un autre.',
  },
  terms_required: {
    status: 400,
    en: 'To use Tamis you must be 18 or older and accept the terms.',
    fr: 'Pour utiliser Tamis, il faut avoir 18 ans ou plus et accepter les conditions.',
  },
  no_sport: {
    status: 400,
    en: 'Choose at least one sport and your level in it.',
    fr: 'Choisissez au moins un sport et votre niveau.',
  },
  sport_repeated: {
    status: 400,
    en: 'Give one level for each sport.',
    fr: 'Indiquez un seul niveau par sport.',
  },
  level_off_ladder: {
    status: 400,
    en: 'This level is not on the sport’s ranking ladder.',
    fr: 'Ce niveau n’existe pas dans le classement de ce sport.',
  },
  sport_not_in_profile: {
    status: 409,
    en: 'This player has no level in that sport.',
    fr: 'Ce profil n’a pas de niveau dans ce sport.',
  },
  too_many_slots: {
    status: 400,
    en: `A week holds ${MAX_SLOTS} slots at most. Remove or join a few.`,
    fr: `Une semaine compte ${MAX_SLOTS} créneaux au plus. Retirez-en ou regroupez-les.`,
  },
  slot_ends_first: {
    status: 400,
    en: 'A slot must end after it starts.',
    fr: 'Un créneau doit finir après son début.',
  },
  slot_outside_day: {
    status: 400,
    en: 'A slot must lie between 00:00 and 24:00. Split one that crosses midnight.',
    fr: 'Un créneau doit tenir entre 00:00 et 24:00. Coupez en deux celui qui passe minuit.',
  },
  slots_overlap: {
    status: 400,
    en: 'Two slots overlap on the same day.',
    fr: 'Deux créneaux se chevauchent le même jour.',
  },
  photo_missing: {
    status: 400,
    en: 'No photo came with the request. Send it in the field “photo”.',
    fr: 'La requête ne contient pas de photo. Envoyez-la dans le champ « photo ».',
  },
  photo_unreadable: {
    status: 400,
    en: 'This file is damaged or is not a photo. Choose a JPEG, PNG or WebP image.',
    fr: 'Ce fichier est abîmé ou n’est pas une photo. Choisissez une image JPEG, PNG ou WebP.',
  },
  photo_heic: {
    status: 415,
    en: 'This photo is in HEIC format, which cannot be read. Save it as a JPEG first.',
    fr: 'Cette photo est au format HEIC, qui n’est pas lu. Enregistrez-la d’abord en JPEG.',
  },
  photo_too_many_pixels: {
    status: 413,
    en: 'This photo has more than {max} megapixels. Choose a smaller one.',
    fr: 'Cette photo dépasse {max} mégapixels. Choisissez-en une plus petite.',
  },
  photo_not_processed: {
    status: 422,
    en: 'This photo could not be processed in time. Try again, or choose a smaller one.',
    fr: 'Cette photo n’a pas pu être traitée à temps. Réessayez, ou choisissez-en une plus petite.',
  },
  photos_busy: {
    status: 429,
    en: 'Too many photos are being sent right now. Try again in a moment.',
    fr: 'Trop de photos sont en cours d’envoi. Réessayez dans un instant.',
  },
} satisfies Problems;
