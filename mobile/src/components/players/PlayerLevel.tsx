/** One sport of a profile: the level, what it means for the reader, and how far to trust it. */
import type { Player, Trust } from '@tamis/shared/api/players';
import { levelName, sportName, type Level } from '@tamis/shared/utils/sports';
import { formatDay } from '@tamis/shared/utils/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space, themedStyles, useColors } from '../../constants/theme';
import { useReader } from '../../hooks/useReader';
import { Card, Column, Pill, Row, Text } from '../ui';
import { Legend } from './Legend';
import { StakeLine } from './StakeLine';

const ANSWERS = [
  { answer: 'weaker', color: 'warning' },
  { answer: 'asStated', color: 'brand' },
  { answer: 'stronger', color: 'sky' },
] as const;

function PartnersSay({ totals }: { totals?: Trust['levelAnswers'][number] }): ReactNode {
  const { t } = useTranslation('players');
  const styles = useStyles();
  const colors = useColors();
  const given = ANSWERS.flatMap(({ answer, color }) => {
    const total = totals?.[answer];
    return total ? { color, total, label: t(`levels.answers.${answer}`, { total }) } : [];
  });

  return (
    <Column>
      <Text variant="caption" color="muted">
        {t(given.length > 0 ? 'levels.question' : 'levels.unconfirmed')}
      </Text>
      {given.length > 0 && (
        <>
          <View style={styles.bar}>
            {given.map(({ color, total }) => (
              <View key={color} style={{ flex: total, backgroundColor: colors[color] }} />
            ))}
          </View>
          <Legend entries={given} />
        </>
      )}
    </Column>
  );
}

export function PlayerLevel({ player, level }: { player: Player; level: Level }): ReactNode {
  const { t } = useTranslation('players');
  const styles = useStyles();
  const reader = useReader();
  const quote = player.quotes.find(({ sport }) => sport === level.sport);
  const change = player.trust.levelChanges.find(({ from }) => from.sport === level.sport);
  const raised = change !== undefined && change.from.ladderIndex < level.ladderIndex;
  const label = levelName(level.label, reader.locale);

  return (
    <Card>
      <Row gap="ms">
        <Column gap="none" grow>
          <Text variant="name">{sportName(level.sport, reader.locale)}</Text>
          {quote && quote.myRole !== 'equal' && (
            <Text variant="caption" color="muted">
              {t(`levels.${quote.myRole}`, { count: quote.steps })}
            </Text>
          )}
        </Column>
        <View style={styles.plate}>
          <Text variant={label.length > 4 ? 'label' : 'heading'} color="mint" center>
            {label}
          </Text>
        </View>
      </Row>
      {quote && <StakeLine quote={quote} />}
      {change && (
        <Row>
          <Pill
            tone="warning"
            icon={raised ? 'trending-up' : 'trending-down'}
            label={t(raised ? 'levels.raised' : 'levels.lowered', {
              level: levelName(change.from.label, reader.locale),
              day: formatDay(change.changedAt, reader),
            })}
          />
        </Row>
      )}
      <PartnersSay totals={player.trust.levelAnswers.find(({ sport }) => sport === level.sport)} />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  plate: {
    minWidth: 56,
    paddingHorizontal: space.ms,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.bar,
  },
  bar: { flexDirection: 'row', gap: 2, height: 6, borderRadius: 3, overflow: 'hidden' },
}));
