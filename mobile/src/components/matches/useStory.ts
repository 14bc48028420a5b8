/** Where a match stands, in a sentence or two. */
import type { Match } from '@tamis/shared/api/matches';
import { formatDayAndTime } from '@tamis/shared/utils/time';
import { useTranslation } from 'react-i18next';
import { useReader } from '../../hooks/useReader';
import { phaseOf } from './phase';

export function useStory(match: Match): string | undefined {
  const { t } = useTranslation('matches');
  const reader = useReader();
  const { cause, causedBy, partner, myResult, partnerResult, expiresAt } = match;
  const words = {
    name: partner.displayName,
    time: expiresAt && formatDayAndTime(expiresAt, reader),
  };
  const phase = phaseOf(match);

  if (phase === 'incoming' || phase === 'sent') return t(`story.${phase}`, words);
  if (phase === 'awaiting_result') {
    return myResult
      ? t(`story.answered.${myResult}`, words)
      : t(`story.asked.${partnerResult ?? 'first'}`, words);
  }

  switch (cause) {
    case null:
      return undefined;
    case 'no_show': {
      const absent = match.myRole === 'slicer' ? 'partner' : 'me';
      return t(`story.${phase === 'disputed' ? 'reported' : 'absent'}.${absent}`, words);
    }
    case 'disagreement':
      return t(`story.disagreement.${myResult === 'not_played' ? 'me' : 'partner'}`, words);
    case 'declined':
    case 'withdrawn':
    case 'cancelled':
    case 'cancelled_with_fee':
      return t(`story.${cause}.${causedBy === partner.id ? 'partner' : 'me'}`, words);
    default:
      return t(`story.${cause}`);
  }
}
