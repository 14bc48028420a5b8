/** Everything about one match, with what waits for the player first. */
import type { Match } from '@tamis/shared/api/matches';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFreshMatches } from '../../hooks/useFreshMatches';
import { HeldFeeNotice } from '../safety/HeldFeeNotice';
import { Card, Notice, Text } from '../ui';
import { ChangeRequest } from './ChangeRequest';
import { DisputeCard } from './DisputeCard';
import { LevelQuestion } from './LevelQuestion';
import { MatchFacts } from './MatchFacts';
import { MatchHero } from './MatchHero';
import { PaymentNotice } from './PaymentNotice';
import { PHASE_TONES, phaseOf } from './phase';
import { PlanChangeRows } from './PlanChangeRows';
import { PreparationRows } from './PreparationRows';
import { useStatusText } from './useStatusText';

interface Props {
  match: Match;
  /** A request made at the bottom shows its outcome at the top. */
  onRequestSent: () => void;
}

export function MatchDetails({ match, onRequestSent }: Props): ReactNode {
  const { t } = useTranslation('matches');
  const statusText = useStatusText(match);
  const tone = PHASE_TONES[phaseOf(match)];
  useFreshMatches([match]);
  const preparations = match.state === 'accepted' && <PreparationRows match={match} />;
  // After a block, "Cancel and report" goes above the preparations, where it needs no scrolling.
  const isPartnerReachable = match.actions.includes('chat');

  return (
    <>
      <MatchHero match={match} />
      {match.myLevelAnswer && match.state === 'completed' ? (
        <Notice icon="checkmark-circle" text={t('level.thanks')} />
      ) : (
        statusText !== undefined && (
          <Notice tone={tone === 'neutral' ? 'brand' : tone} text={statusText} />
        )
      )}
      <PaymentNotice match={match} />
      <ChangeRequest key={match.change?.number} match={match} />
      {match.dispute && <DisputeCard match={match} dispute={match.dispute} />}
      {match.actions.includes('rate_level') && (
        <Card>
          <LevelQuestion match={match} />
          <Text variant="caption" color="muted">
            {t('level.help')}
          </Text>
        </Card>
      )}
      <MatchFacts match={match} />
      <HeldFeeNotice match={match} />
      {isPartnerReachable && preparations}
      <PlanChangeRows match={match} onSent={onRequestSent} />
      {!isPartnerReachable && preparations}
    </>
  );
}
