/** Both players on the ladder, with their roles and the price between them. */
import type { Role } from '@tamis/shared/api/fields';
import type { Player, Quote } from '@tamis/shared/api/players';
import type { Me } from '@tamis/shared/api/profile';
import { LADDERS, type Sport } from '@tamis/shared/constants/sports';
import { formatPrice } from '@tamis/shared/utils/money';
import { levelName, type Level } from '@tamis/shared/utils/sports';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, themedStyles } from '../../constants/theme';
import { useMe } from '../../contexts/MeContext';
import { useLocale } from '../../hooks/useLocale';
import { OPPOSITE_ROLES } from '../../utils/quote';
import { Avatar, Card, Column, Pill, Row, Text } from '../ui';

function levelIn({ levels }: Me | Player, sport: Sport): Level | undefined {
  return levels.find((level) => level.sport === sport);
}

function Side({
  player,
  name,
  role,
  sport,
}: {
  player: Me | Player;
  name: string;
  role: Role;
  sport: Sport;
}): ReactNode {
  const roleName = useTranslation().t(`roles.${role}`);
  const level = levelName(levelIn(player, sport)?.label ?? '', useLocale());
  return (
    <Column
      grow
      align="center"
      gap="xs"
      accessible
      role="group"
      aria-label={`${name}, ${level}, ${roleName}`}
    >
      <Avatar player={player} />
      <Text variant="label" center numberOfLines={2} style={useStyles().name}>
        {name}
      </Text>
      <Pill tone="brand" label={level} />
      <Text variant="caption" color="muted" center>
        {roleName}
      </Text>
    </Column>
  );
}

export const QuoteCard = memo(function QuoteCard({
  player,
  sport,
  quote,
}: {
  player: Player;
  sport: Sport;
  quote: Quote;
}): ReactNode {
  const { t } = useTranslation(['composer', 'common']);
  const styles = useStyles();
  const locale = useLocale();
  const me = useMe();
  const rungs = [me, player].map((each) => levelIn(each, sport)?.ladderIndex ?? 0);
  const [low, high] = [Math.min(...rungs), Math.max(...rungs)];

  return (
    <Card>
      <Row align="stretch" style={quote.myRole === 'slicer' && styles.weakerFirst}>
        <Side player={me} name={t('common:you')} role={quote.myRole} sport={sport} />
        <Column grow align="center" justify="center" gap="none">
          <Text variant="display" maxFontSizeMultiplier={1.2}>
            {formatPrice(quote.priceCents, locale)}
          </Text>
          {quote.steps > 0 && (
            <Text variant="caption" color="muted" center>
              {t('steps', { count: quote.steps })}
            </Text>
          )}
        </Column>
        <Side
          player={player}
          name={player.displayName}
          role={OPPOSITE_ROLES[quote.myRole]}
          sport={sport}
        />
      </Row>
      <Row aria-hidden style={styles.ladder}>
        {LADDERS[sport].map((label, index) => (
          <View
            key={label}
            style={[
              styles.rung,
              index > low && index < high && styles.between,
              rungs.includes(index) && styles.taken,
            ]}
          />
        ))}
      </Row>
    </Card>
  );
});

const useStyles = themedStyles((colors) => ({
  weakerFirst: { flexDirection: 'row-reverse' },
  name: { flexGrow: 1, maxWidth: '100%' },
  ladder: { columnGap: 3 },
  rung: { flex: 1, height: 6, borderRadius: radius.sm, backgroundColor: colors.line },
  between: { backgroundColor: colors.brand, opacity: 0.5 },
  taken: { height: 16, backgroundColor: colors.brand },
}));
