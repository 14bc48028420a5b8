/** Refusals about challenges and matches. */
import type { Problems } from './problem';

export const matchesProblems = {
  start_too_soon: {
    status: 400,
    en: 'A match must start at least 2 hours from now.',
    fr: 'Un match doit commencer dans 2 heures au plus tôt.',
  },
  start_too_far: {
    status: 400,
    en: 'A match must start within 30 days.',
    fr: 'Un match doit commencer dans les 30 jours.',
  },
  start_unchanged: {
    status: 400,
    en: 'The match is already at that time. Pick another.',
    fr: 'Le match est déjà prévu à cette heure. Choisissez-en une autre.',
  },
  hold_required: {
    status: 409,
    en: 'Authorize your card before you accept.',
    fr: 'Autorisez votre carte avant d’accepter.',
  },
  quote_changed: {
    status: 409,
    en: 'The price or your role has changed. Check it, then send again.',
    fr: 'Le prix ou votre rôle a changé. Vérifiez, puis renvoyez le défi.',
  },
  fee_changed: {
    status: 409,
    en: 'The cancellation fee has changed. Check it, then confirm again.',
    fr: 'Les frais d’annulation ont changé. Vérifiez, puis confirmez à nouveau.',
  },
  client_id_reused: {
    status: 409,
    en: 'This clientId already belongs to another challenge.',
    fr: 'Ce clientId appartient déjà à un autre défi.',
  },
  own_time_taken: {
    status: 409,
    en: 'You already have a match at that time.',
    fr: 'Vous avez déjà un match à cette heure.',
  },
  partner_time_taken: {
    status: 409,
    en: 'Your partner already has a match at that time.',
    fr: 'Votre partenaire a déjà un match à cette heure.',
  },
  challenge_expired: { status: 409, en: 'This challenge has expired.', fr: 'Ce défi a expiré.' },
  match_cancelled: {
    status: 409,
    en: 'This match has been cancelled.',
    fr: 'Ce match a été annulé.',
  },
  wrong_match_state: {
    status: 409,
    en: 'That is not possible at this stage of the match.',
    fr: 'Ce n’est pas possible à ce stade du match.',
  },
  not_yours_to_do: {
    status: 409,
    en: 'Your side of this match cannot do that.',
    fr: 'Votre rôle dans ce match ne le permet pas.',
  },
  partner_out_of_reach: {
    status: 409,
    en: 'This player can no longer be reached.',
    fr: 'Cette personne n’est plus joignable.',
  },
  already_booking: {
    status: 409,
    en: 'You already book the court.',
    fr: 'C’est déjà vous qui réservez le terrain.',
  },
  change_pending: {
    status: 409,
    en: 'A change of plan is already waiting for an answer.',
    fr: 'Une demande de changement attend déjà une réponse.',
  },
  change_gone: {
    status: 409,
    en: 'This request no longer stands.',
    fr: 'Cette demande n’est plus d’actualité.',
  },
  no_show_too_soon: {
    status: 409,
    en: 'Give your partner until 15 minutes after the start.',
    fr: 'Laissez à votre partenaire 15 minutes après l’heure prévue.',
  },
  level_answered: {
    status: 409,
    en: 'You have already answered for this match.',
    fr: 'Vous avez déjà répondu pour ce match.',
  },
  reminder_too_soon: {
    status: 429,
    en: 'A reminder was sent less than 12 hours ago.',
    fr: 'Un rappel a été envoyé il y a moins de 12 heures.',
  },
  too_many_changes: {
    status: 429,
    en: 'You have asked for 5 changes to this match, which is the limit.',
    fr: 'Vous avez demandé 5 changements pour ce match, c’est le maximum.',
  },
  too_many_challenges: {
    status: 429,
    en: 'You can send 30 challenges a day. Try again later.',
    fr: 'Vous pouvez envoyer 30 défis par jour. Réessayez plus tard.',
  },
  too_many_drafts: {
    status: 429,
    en: 'You have left too many challenges unpaid today. Try again later.',
    fr: 'Vous avez abandonné trop de défis avant paiement aujourd’hui. Réessayez plus tard.',
  },
} satisfies Problems;
