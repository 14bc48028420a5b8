/** Where a match's money stands, and what cancelling would cost. */
import type { Match } from '@tamis/shared/api/matches';
import { formatPrice } from '@tamis/shared/utils/money';
import { formatDayAndTime } from '@tamis/shared/utils/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useReader } from '../../hooks/useReader';
import { InfoRow } from '../ui';
import { moneyPhaseOf, stakeOf } from './phase';

export function MoneyRow({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation('matches');
  const { locale } = useReader();
  const phase = moneyPhaseOf(match);
  const role = match.myRole;
  if (phase === 'free' || role === 'equal')
    return <InfoRow icon="happy" tone="sky" title={t('money.free')} help={t('money.freeHelp')} />;

  const amounts = {
    amount: formatPrice(stakeOf(match), locale),
    price: formatPrice(match.priceCents, locale),
    commission: formatPrice(match.commissionCents, locale),
  };
  const title = t(`money.${role}.${phase}`, amounts);
  if (role === 'slicer' && (phase === 'due' || phase === 'paid')) {
    const help = t(match.commissionCents > 0 ? 'money.net' : 'money.whole', amounts);
    return <InfoRow icon="wallet" tone="ball" title={title} help={help} />;
  }
  const waits = phase === 'due' && match.state !== 'completed' && match.state !== 'cancelled';
  const help = t(match.state === 'disputed' ? 'money.frozen' : 'money.later');
  return <InfoRow icon="card" title={title} help={waits ? help : undefined} />;
}

export function FreeCancelRow({ until }: { until: string }): ReactNode {
  const { t } = useTranslation('matches');
  const time = formatDayAndTime(until, useReader());
  const period = useNow() < Date.parse(until) ? 'open' : 'over';
  return (
    <InfoRow
      icon="time"
      title={t(`freeCancel.${period}.title`)}
      help={t(`freeCancel.${period}.help`, { time })}
    />
  );
}
