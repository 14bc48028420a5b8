/** Refusals to delete an account. */
import type { Problems } from './problem';

export const accountProblems = {
  deletion_blocked: {
    status: 409,
    en: 'You can’t delete your account while a match is accepted, awaiting its result or disputed.',
    fr: 'Vous ne pouvez pas supprimer votre compte tant qu’un match est accepté, en attente de résultat ou contesté.',
  },
} satisfies Problems;
