/** Values derived from the server's quote, which a player, a search result and a match all carry. */
import type { Role } from '@tamis/shared/api/fields';
import type { Player, Quote } from '@tamis/shared/api/players';

export type SportQuote = Player['quotes'][number];

export const OPPOSITE_ROLES: Record<Role, Role> = {
  challenger: 'slicer',
  slicer: 'challenger',
  equal: 'equal',
};

/** Returns the quote for `sport`, else the first one, or undefined if no sport is shared. */
export function selectQuote({ quotes }: Player, sport: string | undefined): SportQuote | undefined {
  return quotes.find((quote) => quote.sport === sport) ?? quotes[0];
}

/** Returns the price for a Challenger, and the price net of commission for a Slicer. */
export function getStakeCents({
  myRole,
  priceCents,
  commissionCents,
}: Omit<Quote, 'steps'>): number {
  return myRole === 'slicer' ? priceCents - commissionCents : priceCents;
}
