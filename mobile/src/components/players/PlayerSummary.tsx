/** The top of a profile: who they are, and three figures to judge them by. */
import type { Player } from '@tamis/shared/api/players';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { radius, space, themedStyles } from '../../constants/theme';
import { Card, Column, Icon, Pill, Row, Text } from '../ui';
import { ProfileHeader } from './ProfileHeader';
import { SubscriberBadge } from './SubscriberBadge';

function asStatedPercent({ levelAnswers }: Player['trust']): number | null {
  const agreed = levelAnswers.reduce((sum, { asStated }) => sum + asStated, 0);
  const all = levelAnswers.reduce((sum, { weaker, stronger }) => sum + weaker + stronger, agreed);
  return all === 0 ? null : Math.floor((100 * agreed) / all);
}

export function PlayerSummary({ player }: { player: Player }): ReactNode {
  const { t } = useTranslation('players');
  const styles = useStyles();
  const { trust, matchesPlayed } = player;
  const percent = (value: number | null): string =>
    value === null ? '–' : t('figures.percent', { value });
  const figures = [
    { value: matchesPlayed, label: t('figures.played', { count: matchesPlayed }) },
    { value: percent(trust.turnsUpPercent), label: t('figures.turnsUp') },
    { value: percent(asStatedPercent(trust)), label: t('figures.asStated') },
  ];
  const misses = (['lateCancels', 'noShows'] as const).filter((kind) => trust[kind] > 0);
  const isAround = trust.lastActive === 'today' || trust.lastActive === 'this_week';

  return (
    <Card style={styles.band}>
      <ProfileHeader player={player}>
        <Row gap="xs">
          <Icon name="location-outline" size={16} color="muted" />
          <Text color="muted" style={styles.district}>
            {player.districtLabel}
          </Text>
        </Row>
      </ProfileHeader>
      <Row gap="xs" wrap>
        {player.subscriber && <SubscriberBadge />}
        <Pill tone={isAround ? 'success' : 'neutral'} label={t(`active.${trust.lastActive}`)} />
        {misses.map((kind) => (
          <Pill key={kind} tone="warning" label={t(`missed.${kind}`, { count: trust[kind] })} />
        ))}
      </Row>
      <Row gap="none" align="stretch" style={styles.figures}>
        {figures.map(({ value, label }, index) => (
          <Column
            key={label}
            accessible
            gap="none"
            style={[styles.figure, index > 0 && styles.divided]}
          >
            <Text variant="title" color="brand" center>
              {value}
            </Text>
            <Text variant="caption" color="muted" center>
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  band: { borderRadius: radius.xl },
  district: { flexShrink: 1 },
  figures: {
    marginHorizontal: -space.sm,
    paddingTop: space.ms,
    borderTopWidth: 1,
    borderTopColor: colors.faintLine,
  },
  figure: { flex: 1, paddingHorizontal: space.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.faintLine },
}));
