/** Why a match with another player cannot be priced. */
import type { Problems } from './problem';

export const playersProblems = {
  own_profile: {
    status: 400,
    en: 'This is your own profile. Choose another player.',
    fr: 'Il s’agit de votre propre profil. Choisissez quelqu’un d’autre.',
  },
  player_paused: {
    status: 409,
    en: 'This player is taking a break and can’t be challenged for now.',
    fr: 'Ce profil est en pause et ne peut pas être défié pour le moment.',
  },
  sport_not_shared: {
    status: 409,
    en: 'You both need a level in this sport.',
    fr: 'Il vous faut à tous les deux un niveau dans ce sport.',
  },
} satisfies Problems;
