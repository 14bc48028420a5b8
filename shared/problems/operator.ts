/** Refusals that only an operator meets. */
import type { Problems } from './problem';

export const operatorProblems = {
  report_not_found: {
    status: 404,
    en: 'This report was not found.',
    fr: 'Ce signalement est introuvable.',
  },
  report_closed_otherwise: {
    status: 409,
    en: 'This report has already been closed with another decision.',
    fr: 'Ce signalement a déjà été clos par une autre décision.',
  },
  outcome_required: {
    status: 400,
    en: 'This report holds a payout. Give an outcome: "pay" or "refund".',
    fr: 'Ce signalement retient un versement. Indiquez une issue : « pay » ou « refund ».',
  },
  no_payout_held: {
    status: 400,
    en: 'This report holds no payout, so it takes no outcome.',
    fr: 'Ce signalement ne retient aucun versement : n’indiquez pas d’issue.',
  },
  fee_already_refunded: {
    status: 409,
    en: 'This fee has already been refunded, so it cannot be paid out.',
    fr: 'Ces frais ont déjà été remboursés et ne peuvent plus être versés.',
  },
  operator_name_taken: {
    status: 409,
    en: '{name} is already an operator. To replace their token, revoke them first.',
    fr: '{name} est déjà opérateur. Pour remplacer son jeton, révoquez-le d’abord.',
  },
  operator_not_found: {
    status: 404,
    en: 'No active operator is called {name}.',
    fr: 'Aucun opérateur actif ne s’appelle {name}.',
  },
} satisfies Problems;
