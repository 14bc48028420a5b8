/** Which match is being paid for, and how much. */
import type { Match } from '@tamis/shared/api/matches';
import { formatPrice } from '@tamis/shared/utils/money';
import { sportName } from '@tamis/shared/utils/sports';
import { formatDayAndTime } from '@tamis/shared/utils/time';
import type { ReactNode } from 'react';
import { radius, space, themedStyles } from '../../constants/theme';
import { useReader } from '../../hooks/useReader';
import { Avatar, Column, Row, Text } from '../ui';

export function PaymentSummary({ match }: { match: Match }): ReactNode {
  const reader = useReader();
  return (
    <Row gap="ms" style={useStyles().summary}>
      <Avatar player={match.partner} />
      <Column gap="none" grow>
        <Text variant="name" numberOfLines={2}>
          {match.partner.displayName}
        </Text>
        <Text variant="caption" color="muted">
          {sportName(match.sport, reader.locale)} · {formatDayAndTime(match.startAt, reader)}
        </Text>
      </Column>
      <Text variant="headline">{formatPrice(match.priceCents, reader.locale)}</Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  summary: { padding: space.ms, borderRadius: radius.lg, backgroundColor: colors.field },
}));
