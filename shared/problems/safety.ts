/** Refusals about blocks and reports. */
import type { Problems } from './problem';

export const safetyProblems = {
  aimed_at_oneself: {
    status: 400,
    en: 'You cannot block or report yourself.',
    fr: 'Vous ne pouvez ni vous bloquer ni vous signaler.',
  },
  too_many_blocks: {
    status: 409,
    en: 'You have blocked {max} players. Unblock one in Settings to make room.',
    fr: 'Vous avez bloqué {max} profils. Débloquez-en un dans les réglages pour faire de la place.',
  },
  too_many_reports: {
    status: 429,
    en: 'You have sent {max} reports in a day. You can still block this player, or write to {email}.',
    fr: 'Vous avez envoyé {max} signalements en un jour. Vous pouvez toujours bloquer ce profil ou écrire à {email}.',
  },
} satisfies Problems;
