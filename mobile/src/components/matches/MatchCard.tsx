/** A match in a list: when, with whom, what is at stake, and what can be done about it. */
import type { Match } from '@tamis/shared/api/matches';
import { levelName, sportName } from '@tamis/shared/utils/sports';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space, tones } from '../../constants/theme';
import { useReader } from '../../hooks/useReader';
import { formatTimeRange } from '../../utils/matchTime';
import { Avatar, Button, Card, Column, Icon, Row, Text, Touchable } from '../ui';
import { ChangeRequest } from './ChangeRequest';
import { getCourtBooker } from './courtBooker';
import { LevelQuestion } from './LevelQuestion';
import { MatchActions } from './MatchActions';
import { MatchStatusPill } from './MatchStatusPill';
import { MoneyPill } from './MoneyPill';
import { PaymentNotice } from './PaymentNotice';
import { PHASE_TONES, phaseOf } from './phase';
import { useMatchDayLabel } from './useMatchDayLabel';
import { useStatusText } from './useStatusText';

interface Props {
  match: Match;
  onAccepted: () => void;
}

/** A separate component, so that a clock tick does not re-render the whole card. */
function MatchDay({ startAt }: Pick<Match, 'startAt'>): ReactNode {
  return (
    <Text variant="name" style={styles.day}>
      {useMatchDayLabel(startAt)}
    </Text>
  );
}

export const MatchCard = memo(function MatchCard({ match, onAccepted }: Props): ReactNode {
  const { t } = useTranslation('matches');
  const reader = useReader();
  const statusText = useStatusText(match);
  const phase = phaseOf(match);
  const line =
    phase === 'accepted'
      ? t(`court.${getCourtBooker(match)}`, { name: match.partner.displayName })
      : statusText;
  const tone = PHASE_TONES[phase];
  const facts = [
    sportName(match.sport, reader.locale),
    levelName(match.partnerLevel.label, reader.locale),
    match.venueNote,
  ];
  const open = (): void => router.navigate(`/match/${match.id}`);

  return (
    <Card stripe={tone === 'neutral' ? 'line' : tones[tone].ink} style={styles.card}>
      <Touchable onPress={open} style={styles.summary}>
        <Row align="flex-start">
          <Row grow wrap gap="none" align="baseline">
            <MatchDay startAt={match.startAt} />
            <Text color="muted">{formatTimeRange(match, reader)}</Text>
          </Row>
          <MatchStatusPill match={match} />
        </Row>
        <Row gap="ms">
          <Avatar player={match.partner} />
          <Column gap="none" grow>
            <Text variant="name" numberOfLines={2}>
              {match.partner.displayName}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {facts.filter(Boolean).join(' · ')}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={18} color="muted" />
        </Row>
        <Row wrap>
          <MoneyPill match={match} />
          {line !== undefined && phase !== 'completed' && (
            <Text variant="caption" color="muted" style={styles.line}>
              {line}
            </Text>
          )}
        </Row>
      </Touchable>
      <PaymentNotice match={match} />
      <ChangeRequest key={match.change?.number} match={match} />
      {match.actions.includes('rate_level') ? (
        <LevelQuestion match={match} />
      ) : (
        tone !== 'neutral' && <MatchActions match={match} small onAccepted={onAccepted} />
      )}
      {match.dispute?.myStatement === null && (
        <Button small variant="soft" label={t('dispute.giveSide')} onPress={open} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingLeft: space.lg, paddingBottom: space.ms },
  summary: { gap: space.ms },
  day: { marginRight: space.sm },
  line: { flexShrink: 1 },
});
