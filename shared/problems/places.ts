/** The geocoder's refusals. */
import type { Problems } from './problem';

export const placesProblems = {
  place_not_found: {
    status: 404,
    en: 'No place by that name. Check the spelling, or try a postcode or a larger town nearby.',
    fr: 'Aucun lieu de ce nom. Vérifiez l’orthographe, ou essayez un code postal ou une ville voisine.',
  },
  no_place_nearby: {
    status: 404,
    en: 'No town is known near this position. Type the name of one instead.',
    fr: 'Aucune ville connue près de cette position. Saisissez plutôt son nom.',
  },
} satisfies Problems;
