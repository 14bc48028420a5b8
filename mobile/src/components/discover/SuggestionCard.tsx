/** A suggested partner and time, one tap from the composer. */
import type { Suggestion } from '@tamis/shared/api/players';
import { formatDay, formatDayAndTime } from '@tamis/shared/utils/time';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiMutation } from '../../api/hooks';
import { space, themedStyles } from '../../constants/theme';
import { useOffline } from '../../hooks/useOffline';
import { useReader } from '../../hooks/useReader';
import { formatTimeRange } from '../../utils/matchTime';
import { openCandidateProfile, openChallengeComposer } from '../../utils/navigation';
import { RankedAvatar } from '../players/RankedAvatar';
import { StakeLine } from '../players/StakeLine';
import { SubscriberCorner } from '../players/SubscriberCorner';
import {
  Button,
  Card,
  Column,
  ErrorNotice,
  IconButton,
  IconTile,
  Pill,
  Row,
  Text,
  Touchable,
} from '../ui';

export function SuggestionCard({ suggestion }: { suggestion: Suggestion }): ReactNode {
  const { t } = useTranslation('discover');
  const styles = useStyles();
  const reader = useReader();
  const cache = useQueryClient();
  const offline = useOffline();
  const dismiss = useApiMutation('POST /suggestions/:id/dismiss', {
    onSuccess: () => cache.invalidateQueries({ queryKey: ['GET /suggestions'] }),
  });
  const { player, startAt, durationMin, reasons } = suggestion;
  const { id, displayName: name, level, myRole } = player;
  const kind = myRole === 'slicer' && player.priceCents === 0 ? 'friendly' : myRole;

  return (
    <Card style={styles.card}>
      {player.subscriber && <SubscriberCorner />}
      <Touchable onPress={() => openCandidateProfile(player)}>
        <Row gap="ms">
          <RankedAvatar player={player} />
          <Column gap="xs" grow>
            <View style={styles.titles}>
              <Text variant="eyebrow" color="brand">
                {t(`suggestions.kinds.${kind}`)}
              </Text>
              <Text variant="name" numberOfLines={2}>
                {name}
              </Text>
            </View>
            <StakeLine quote={player} />
          </Column>
        </Row>
      </Touchable>
      <Row gap="xs" wrap>
        {reasons.map((reason) => (
          <Pill key={reason} label={reason} />
        ))}
      </Row>
      <Row style={styles.when}>
        <IconTile icon="calendar" square />
        <Column accessible gap="none" grow>
          <Text variant="label">{formatDay(startAt, reader)}</Text>
          <Text variant="caption" color="muted">
            {formatTimeRange(suggestion, reader)}
          </Text>
        </Column>
        <Button
          small
          writes
          icon="flash"
          label={t('suggestions.challenge')}
          spokenLabel={t('suggestions.challengeAt', {
            name,
            time: formatDayAndTime(startAt, reader),
          })}
          disabled={dismiss.isPending}
          onPress={() => openChallengeComposer(id, { sport: level.sport, startAt, durationMin })}
        />
      </Row>
      <ErrorNotice error={dismiss.error} />
      <View style={styles.corner}>
        <IconButton
          icon="close"
          color="muted"
          label={t('suggestions.dismiss', { name })}
          disabled={offline || dismiss.isPending}
          onPress={() => dismiss.mutate({ params: { id } })}
        />
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: space.ms, paddingBottom: space.sm },
  titles: { marginRight: space.xl },
  when: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.faintLine },
  corner: { position: 'absolute', top: 0, right: 0 },
}));
