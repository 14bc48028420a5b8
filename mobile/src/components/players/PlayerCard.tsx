/** A player in Discover: who, how far, what is at stake and when both are free. */
import type { Candidate } from '@tamis/shared/api/search';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useWeekdayNames } from '../../hooks/useWeekdayNames';
import { openCandidateProfile } from '../../utils/navigation';
import { summarizeWindows } from '../../utils/slotFormat';
import { Card, Column, Icon, Row, Text } from '../ui';
import { RankedAvatar } from './RankedAvatar';
import { StakeLine } from './StakeLine';
import { SubscriberCorner } from './SubscriberCorner';

interface Props {
  player: Candidate;
  /** The day that the list is filtered on. */
  weekday?: number;
}

export const PlayerCard = memo(function PlayerCard({ player, weekday }: Props): ReactNode {
  const { t } = useTranslation('players');
  const shared = summarizeWindows(player.sharedSlots, useWeekdayNames().short, weekday);

  return (
    <Card onPress={() => openCandidateProfile(player)} style={styles.card}>
      {player.subscriber && <SubscriberCorner />}
      <Row gap="ms">
        <RankedAvatar player={player} />
        <Column gap="xs" grow>
          <Row align="baseline">
            <Text variant="name" numberOfLines={2} style={styles.name}>
              {player.displayName}
            </Text>
            <Text variant="tag" color="muted">
              {player.distanceKm === 0 ? t('nextDoor') : t('km', { km: player.distanceKm })}
            </Text>
          </Row>
          <StakeLine quote={player} />
          <Row gap="xs">
            <Icon name="time-outline" size={14} color={shared ? 'brand' : 'muted'} />
            <Text variant="caption" color={shared ? 'second' : 'muted'} style={styles.shrink}>
              {shared ?? t('noSharedTime')}
            </Text>
          </Row>
        </Column>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.ms },
  name: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
});
