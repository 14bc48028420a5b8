/** What a match will do, or has done, to the reader's pocket. */
import type { Match } from '@tamis/shared/api/matches';
import { formatPrice } from '@tamis/shared/utils/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/useLocale';
import { getStakeCents } from '../../utils/quote';
import { StakePill } from '../players/StakePill';
import { Pill } from '../ui';
import { moneyPhaseOf } from './phase';

export function MoneyPill({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation('matches');
  const amount = formatPrice(getStakeCents(match), useLocale());
  const phase = moneyPhaseOf(match);
  const role = match.myRole;
  if (phase === 'free' || phase === 'due' || role === 'equal') return <StakePill quote={match} />;

  const earned = phase === 'paid' && role === 'slicer';
  const tone = earned ? 'ball' : phase === 'unsettled' ? 'warning' : 'neutral';
  return <Pill tone={tone} label={t(`money.${role}.${phase}`, { amount })} />;
}
