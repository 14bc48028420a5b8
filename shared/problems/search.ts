/** Why a search can be refused. */
import type { Problems } from './problem';

export const searchProblems = {
  search_needs_level: {
    status: 409,
    en: 'Add your level in this sport to find partners.',
    fr: 'Indiquez votre niveau dans ce sport pour trouver des partenaires.',
  },
} satisfies Problems;
