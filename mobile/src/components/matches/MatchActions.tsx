/** The main actions of a match, the same on its card and at the foot of its screen. */
import type { Match, MatchAction } from '@tamis/shared/api/matches';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openChallengeComposer } from '../../utils/navigation';
import { Button } from '../ui';
import type { ActionProps } from './ActionRow';
import { IncomingActions } from './IncomingActions';
import { ResultActions } from './ResultActions';
import { UpcomingActions } from './UpcomingActions';

const BY_PRIORITY: MatchAction[] = ['accept', 'cancel', 'result', 'play_again'];

export function mainActionOf(match: Match): MatchAction | undefined {
  return BY_PRIORITY.find((action) => match.actions.includes(action));
}

export function MatchActions({
  onAccepted,
  ...props
}: ActionProps & { onAccepted?: () => void }): ReactNode {
  const { t } = useTranslation('matches');
  const { partner, sport, durationMin, cause } = props.match;

  switch (mainActionOf(props.match)) {
    case 'accept':
      return <IncomingActions {...props} onAccepted={onAccepted} />;
    case 'cancel':
      return <UpcomingActions {...props} />;
    case 'result':
      return <ResultActions {...props} />;
    case 'play_again':
      return (
        <Button
          writes
          small={props.small}
          variant={props.small ? 'soft' : 'brand'}
          icon="repeat"
          label={t(cause === 'played' ? 'playAgain' : 'challengeAgain')}
          onPress={() => openChallengeComposer(partner.id, { sport, durationMin })}
        />
      );
    default:
      return null;
  }
}
