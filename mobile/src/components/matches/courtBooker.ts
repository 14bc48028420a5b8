/** Who books the court, relative to the signed-in player. */
import type { Match } from '@tamis/shared/api/matches';

export function getCourtBooker({ courtBookerId, partner }: Match): 'nobody' | 'me' | 'partner' {
  if (!courtBookerId) return 'nobody';
  return courtBookerId === partner.id ? 'partner' : 'me';
}
