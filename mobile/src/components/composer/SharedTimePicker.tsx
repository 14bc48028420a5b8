/** Offers the next start times at which both players are free, for a challenge or a reschedule. */
import { formatDayAndTime } from '@tamis/shared/utils/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Output } from '../../api/client';
import { useApiQuery } from '../../api/hooks';
import { useReader } from '../../hooks/useReader';
import { Chip, ChipStrip, Column, Text } from '../ui';

const MAX_OPTION_COUNT = 8;

/** Its `durationMin` is the longest match that fits. */
export type SharedTime = Output<'GET /players/:id/times'>['items'][number];

interface Props {
  playerId: string;
  /** Hides the times at which a match of this duration does not fit. */
  requiredDurationMin?: number;
  /** The selected start, as an ISO instant. */
  value: string | undefined;
  onSelect: (time: SharedTime) => void;
  /** Rendered when there is no time to offer. */
  empty?: ReactNode;
}

export function SharedTimePicker({
  playerId,
  requiredDurationMin = 0,
  value,
  onSelect,
  empty,
}: Props): ReactNode {
  const { t } = useTranslation('composer');
  const reader = useReader();
  const { data } = useApiQuery('GET /players/:id/times', { params: { id: playerId } });
  if (!data) return null;

  const options = data.items
    .filter(({ durationMin }) => durationMin >= requiredDurationMin)
    .slice(0, MAX_OPTION_COUNT);
  if (options.length === 0) return empty;

  return (
    <Column gap="none">
      <Text variant="label" color="muted">
        {t('bothFree')}
      </Text>
      <ChipStrip>
        {options.map((time) => (
          <Chip
            key={time.startAt}
            label={formatDayAndTime(time.startAt, reader)}
            selected={time.startAt === value}
            onPress={() => onSelect(time)}
          />
        ))}
      </ChipStrip>
    </Column>
  );
}
