/** Refusals about threads and messages. */
import type { Problems } from './problem';

export const chatProblems = {
  chat_closed: {
    status: 403,
    en: 'You can no longer message this player.',
    fr: 'Vous ne pouvez plus écrire à cette personne.',
  },
  chat_not_found: {
    status: 404,
    en: 'This chat was not found.',
    fr: 'Cette conversation est introuvable.',
  },
  player_on_break: {
    status: 409,
    en: 'This player is taking a break from new chats.',
    fr: 'Ce profil est en pause et ne reçoit pas de nouvelle conversation.',
  },
  awaiting_reply: {
    status: 429,
    en: 'You have sent {max} messages. Wait for a reply, or send a challenge.',
    fr: 'Vous avez envoyé {max} messages. Attendez une réponse ou lancez un défi.',
  },
  too_many_messages: {
    status: 429,
    en: 'You can send {max} messages a minute. Wait a moment.',
    fr: 'Vous pouvez envoyer {max} messages par minute. Patientez un instant.',
  },
  too_many_introductions: {
    status: 429,
    en: 'You can start {max} new chats a day. Try again tomorrow.',
    fr: 'Vous pouvez ouvrir {max} conversations par jour. Réessayez demain.',
  },
  chat_busy: {
    status: 429,
    en: 'Chat is very busy. Try again in a moment.',
    fr: 'La messagerie est très sollicitée. Réessayez dans un instant.',
  },
} satisfies Problems;
