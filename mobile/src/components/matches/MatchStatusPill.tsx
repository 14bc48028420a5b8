/** A match's state, in a word. */
import type { Match } from '@tamis/shared/api/matches';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../ui';
import { PHASE_TONES, phaseOf } from './phase';

export function MatchStatusPill({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation('matches');
  const phase = phaseOf(match);
  return <Pill tone={PHASE_TONES[phase]} label={t(`phase.${phase}`)} />;
}
