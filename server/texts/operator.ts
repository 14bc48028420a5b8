/** What a player is told of an operator's decision. It never says who reported them. */
import type { Locale, Localized } from '@tamis/shared/constants/locales';
import { levelName, sportName, type Level } from '@tamis/shared/utils/sports';

interface Words {
  title: string;
  body: string;
}

const WORDS = {
  suspended: {
    en: {
      title: 'Your account is suspended',
      body: 'We found a breach of the terms of use. Your challenges and coming matches are cancelled without a fee.',
    },
    fr: {
      title: 'Votre compte est suspendu',
      body: 'Nous avons constaté un manquement aux conditions d’utilisation. Vos défis et vos matchs à venir sont annulés sans frais.',
    },
  },
  reinstated: {
    en: { title: 'Your account is open again', body: 'You can find partners and play as before.' },
    fr: {
      title: 'Votre compte est rétabli',
      body: 'Vous pouvez de nouveau trouver des partenaires et jouer.',
    },
  },
  photo_removed: {
    en: {
      title: 'Your photo was removed',
      body: 'It did not follow the terms of use. You can add another in Settings.',
    },
    fr: {
      title: 'Votre photo a été retirée',
      body: 'Elle ne respectait pas les conditions d’utilisation. Vous pouvez en ajouter une autre dans les réglages.',
    },
  },
  report_upheld: {
    en: {
      title: 'We reviewed your report',
      body: 'We found that the rules were broken. Thank you for telling us.',
    },
    fr: {
      title: 'Votre signalement a été examiné',
      body: 'Nous avons constaté un manquement aux règles. Merci de nous avoir prévenus.',
    },
  },
  report_dismissed: {
    en: {
      title: 'We reviewed your report',
      body: 'We could not establish that the rules were broken. You can always block a player.',
    },
    fr: {
      title: 'Votre signalement a été examiné',
      body: 'Nous n’avons pas pu établir de manquement aux règles. Vous pouvez toujours bloquer un profil.',
    },
  },
} satisfies Record<string, Localized<Words>>;

const FEE = {
  pay: { en: 'The late-cancel fee stands.', fr: 'Les frais d’annulation tardive sont maintenus.' },
  refund: {
    en: 'Your late-cancel fee is refunded.',
    fr: 'Vos frais d’annulation tardive sont remboursés.',
  },
};

export type Decision =
  { kind: keyof typeof WORDS; fee?: keyof typeof FEE } | { kind: 'level_corrected'; level: Level };

export function wordDecision(decision: Decision, locale: Locale): Words {
  if (decision.kind !== 'level_corrected') {
    const { title, body } = WORDS[decision.kind][locale];
    return { title, body: decision.fee ? `${FEE[decision.fee][locale]} ${body}` : body };
  }
  const sport = sportName(decision.level.sport, locale).toLowerCase();
  const level = levelName(decision.level.label, locale);
  return {
    en: { title: 'Your level was corrected', body: `Your ${sport} level is now ${level}.` },
    fr: {
      title: 'Votre niveau a été corrigé',
      body: `Votre niveau de ${sport} est désormais ${level}.`,
    },
  }[locale];
}

export function wordDecisionMail(
  decision: Decision,
  locale: Locale,
  supportEmail: string,
): { subject: string; text: string } {
  const { title, body } = wordDecision(decision, locale);
  const ending = {
    en: `To ask about this decision or to contest it, write to ${supportEmail}.\n\nThe Tamis team`,
    fr: `Pour toute question ou pour contester cette décision, écrivez à ${supportEmail}.\n\nL’équipe Tamis`,
  }[locale];
  return { subject: title, text: `${body}\n\n${ending}` };
}
