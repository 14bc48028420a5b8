/** Where a match's money stands, and what cancelling would cost. */
import type { Match } from '@tamis/shared/api/matches';
import { formatPrice } from '@tamis/shared/utils/money';
import { formatDayAndTime } from '@tamis/shared/utils/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useReader } from '../../hooks/useReader';
import { getStakeCents } from '../../utils/quote';
import { InfoRow, LinkRow } from '../ui';
import { moneyPhaseOf } from './phase';

const EARNING = { icon: 'wallet', tone: 'ball' } as const;
const SPENDING = { icon: 'card', tone: 'brand' } as const;

export function MoneyRow({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation('matches');
  const { locale } = useReader();
  const phase = moneyPhaseOf(match);
  const role = match.myRole;
  if (phase === 'free' || role === 'equal')
    return <InfoRow icon="happy" tone="sky" title={t('money.free')} help={t('money.freeHelp')} />;

  const amounts = {
    amount: formatPrice(getStakeCents(match), locale),
    price: formatPrice(match.priceCents, locale),
    commission: formatPrice(match.commissionCents, locale),
  };
  const earning = role === 'slicer' && (phase === 'due' || phase === 'paid');
  const row = { title: t(`money.${role}.${phase}`, amounts), ...(earning ? EARNING : SPENDING) };
  const net = earning
    ? t(match.commissionCents > 0 ? 'money.net' : 'money.whole', amounts)
    : undefined;

  if (phase === 'paid' || phase === 'refunded')
    return <LinkRow {...row} help={net} onPress={() => router.dismissTo('/wallet')} />;
  if (phase === 'frozen') return <InfoRow {...row} help={t('money.frozen')} />;
  return <InfoRow {...row} help={net ?? (match.cause ? undefined : t('money.later'))} />;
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
