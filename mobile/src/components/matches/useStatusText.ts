/** The sentence that explains a match's phase: its deadline, or why it ended. */
import type { Match } from '@tamis/shared/api/matches';
import { formatDayAndTime } from '@tamis/shared/utils/time';
import { useTranslation } from 'react-i18next';
import { useReader } from '../../hooks/useReader';
import { phaseOf } from './phase';

export function useStatusText(match: Match): string | undefined {
  const { t } = useTranslation('matches');
  const reader = useReader();
  const { cause, causedBy, partner, myResult, partnerResult, expiresAt } = match;
  const values = {
    name: partner.displayName,
    time: expiresAt && formatDayAndTime(expiresAt, reader),
  };
  const phase = phaseOf(match);

  if (phase === 'incoming' || phase === 'sent') return t(`statusText.${phase}`, values);
  if (phase === 'awaiting_result') {
    return myResult
      ? t(`statusText.answered.${myResult}`, values)
      : t(`statusText.asked.${partnerResult ?? 'first'}`, values);
  }

  switch (cause) {
    case null:
      return undefined;
    case 'no_show': {
      const absent = match.myRole === 'slicer' ? 'partner' : 'me';
      return t(`statusText.${phase === 'disputed' ? 'reported' : 'absent'}.${absent}`, values);
    }
    case 'disagreement':
      return t(`statusText.disagreement.${myResult === 'not_played' ? 'me' : 'partner'}`, values);
    case 'declined':
    case 'withdrawn':
    case 'cancelled':
    case 'cancelled_with_fee':
      return t(`statusText.${cause}.${causedBy === partner.id ? 'partner' : 'me'}`, values);
    default:
      return t(`statusText.${cause}`);
  }
}
