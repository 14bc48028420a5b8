/** One line of the Wallet, which says where its money stands and opens its match. */
import type { Transaction } from '@tamis/shared/api/money';
import { formatAmount } from '@tamis/shared/utils/money';
import { sportName } from '@tamis/shared/utils/sports';
import { formatDate, formatDay } from '@tamis/shared/utils/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space, tones, type Tone } from '../../constants/theme';
import { useReader } from '../../hooks/useReader';
import { Card, Column, IconTile, Row, Text, type IconName } from '../ui';

/** Commission has no sign, since the payout beside it is already net. */
const LOOKS: Record<Transaction['type'], { icon: IconName; tone: Tone; sign: string }> = {
  charge: { icon: 'card', tone: 'brand', sign: '−' },
  payout: { icon: 'tennisball', tone: 'ball', sign: '+' },
  refund: { icon: 'arrow-undo', tone: 'sky', sign: '+' },
  commission: { icon: 'pricetag', tone: 'neutral', sign: '' },
};

function stageTone({ stage, status }: Transaction): Tone {
  if (stage === 'card_refused') return 'danger';
  if (status === 'pending') return 'warning';
  return status === 'succeeded' && stage !== 'kept' ? 'success' : 'neutral';
}

interface Props {
  line: Transaction;
  /** The line above. The first line of each day carries the date. */
  previous: Transaction | undefined;
}

export function TransactionRow({ line, previous }: Props): ReactNode {
  const { t } = useTranslation('wallet');
  const reader = useReader();
  const { icon, tone, sign } = LOOKS[line.type];
  const dropped = line.status === 'failed' && line.stage !== 'card_refused';
  const day = formatDate(line.at, reader);

  return (
    <Column>
      {(!previous || formatDate(previous.at, reader) !== day) && (
        <Text variant="tag" color="muted" style={[styles.day, previous && styles.laterDay]}>
          {day}
        </Text>
      )}
      <Card style={styles.card} onPress={() => router.push(`/match/${line.matchId}`)}>
        <IconTile icon={icon} tone={dropped ? 'neutral' : tone} />
        <Column gap="none" grow>
          <Row wrap justify="space-between" gap="none">
            <Text variant="name">{t(`types.${line.type}`)}</Text>
            <Text
              variant="name"
              weight="bold"
              color={line.status === 'succeeded' && sign ? 'text' : 'muted'}
              style={dropped && styles.dropped}
            >
              {line.status === 'succeeded' && sign}
              {formatAmount(line.amountCents, reader.locale)}
            </Text>
          </Row>
          <Text variant="caption" color="muted">
            {line.partner.displayName} · {sportName(line.sport, reader.locale)},{' '}
            {formatDay(line.startAt, reader)}
          </Text>
          <Text variant="tag" color={tones[stageTone(line)].ink} style={styles.stage}>
            {t(`stages.${line.stage}`)}
          </Text>
        </Column>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  day: { marginLeft: space.xs },
  laterDay: { marginTop: space.sm },
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.ms },
  dropped: { textDecorationLine: 'line-through' },
  stage: { marginTop: 2 },
});
