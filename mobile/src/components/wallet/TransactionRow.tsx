/** One line of the Wallet, which says where its money stands and opens its match. */
import type { Transaction } from '@tamis/shared/api/money';
import { formatAmount } from '@tamis/shared/utils/money';
import { sportName } from '@tamis/shared/utils/sports';
import { formatDate, formatDay } from '@tamis/shared/utils/time';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { useReader } from '../../hooks/useReader';
import { Card, Column, IconTile, Row, Text } from '../ui';

const LOOKS = {
  charge: { icon: 'card', tone: 'brand', sign: '−' },
  payout: { icon: 'tennisball', tone: 'ball', sign: '+' },
  refund: { icon: 'arrow-undo', tone: 'sky', sign: '+' },
} as const;

const STATUS_COLORS = { succeeded: 'success', pending: 'warning', failed: 'danger' } as const;

/** It came to nothing, and nobody has anything to do about it. */
function isDropped({ stage }: Transaction): boolean {
  return stage === 'released' || stage === 'withdrawn';
}

/** A footnote to the payout above it, which is already net. */
function CommissionRow({ line }: { line: Transaction }): ReactNode {
  const { t } = useTranslation('wallet');
  const locale = useLocale();
  return (
    <Row accessible justify="space-between" style={styles.commission}>
      <Text variant="caption" color="muted" style={styles.shrinking}>
        {t('types.commission')}
        {line.stage === 'kept' && ` · ${t('stages.kept')}`}
      </Text>
      <Text variant="tag" color="muted" style={isDropped(line) && styles.dropped}>
        {formatAmount(line.amountCents, locale)}
      </Text>
    </Row>
  );
}

interface Props {
  line: Transaction;
  /** The line above. The first line of each day carries the date. */
  previous: Transaction | undefined;
}

export const TransactionRow = memo(function TransactionRow({ line, previous }: Props): ReactNode {
  const { t } = useTranslation('wallet');
  const reader = useReader();
  if (line.type === 'commission') return <CommissionRow line={line} />;

  const { icon, tone, sign } = LOOKS[line.type];
  const moved = line.status === 'succeeded';
  const dropped = isDropped(line);
  const day = formatDate(line.at, reader);

  return (
    <Column>
      {(!previous || formatDate(previous.at, reader) !== day) && (
        <Text variant="label" color="second" style={[styles.day, previous && styles.laterDay]}>
          {day}
        </Text>
      )}
      <Card style={styles.card} onPress={() => router.navigate(`/match/${line.matchId}`)}>
        <IconTile icon={icon} tone={dropped ? 'neutral' : tone} />
        <Column gap="none" grow>
          <Row wrap justify="space-between" style={styles.titleRow}>
            <Text variant="name">{t(`types.${line.type}`)}</Text>
            <Text
              variant="name"
              weight="bold"
              color={moved ? 'text' : 'muted'}
              style={dropped && styles.dropped}
            >
              {moved && sign}
              {formatAmount(line.amountCents, reader.locale)}
            </Text>
          </Row>
          <Text variant="caption" color="muted">
            {line.partner.displayName} · {sportName(line.sport, reader.locale)}
            {formatDate(line.startAt, reader) !== day && `, ${formatDay(line.startAt, reader)}`}
          </Text>
          <Text
            variant="tag"
            color={dropped ? 'second' : STATUS_COLORS[line.status]}
            style={styles.stage}
          >
            {t(`stages.${line.stage}`)}
          </Text>
        </Column>
      </Card>
    </Column>
  );
});

const styles = StyleSheet.create({
  day: { marginLeft: space.xs },
  laterDay: { marginTop: space.sm },
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.ms },
  titleRow: { rowGap: 0 },
  commission: { paddingHorizontal: space.md, paddingBottom: space.xs },
  shrinking: { flexShrink: 1 },
  dropped: { textDecorationLine: 'line-through' },
  stage: { marginTop: 2 },
});
