/** The next times that both players have free, each one tap away. */
import type { MatchDuration } from '@tamis/shared/constants/limits';
import { formatDayAndTime } from '@tamis/shared/utils/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/hooks';
import { useReader } from '../../hooks/useReader';
import { Chip, ChipStrip, Column, Text } from '../ui';
import type { Choices } from './useChallengeForm';

const OFFERED = 8;

interface Props {
  playerId: string;
  choices: Choices;
  choose: (change: Partial<Choices>) => void;
}

export function SharedTimes({ playerId, choices, choose }: Props): ReactNode {
  const { t } = useTranslation('composer');
  const reader = useReader();
  const times = useApiQuery('GET /players/:id/times', { params: { id: playerId } }).data?.items;
  if (!times) return null;
  if (times.length === 0) return <Text color="muted">{t('noSharedTime')}</Text>;

  return (
    <Column gap="none">
      <Text variant="label" color="muted">
        {t('bothFree')}
      </Text>
      <ChipStrip>
        {times.slice(0, OFFERED).map(({ startAt, durationMin: longest }) => (
          <Chip
            key={startAt}
            label={formatDayAndTime(startAt, reader)}
            selected={startAt === choices.startAt}
            onPress={() =>
              choose({
                startAt,
                durationMin: Math.min(choices.durationMin, longest) as MatchDuration,
              })
            }
          />
        ))}
      </ChipStrip>
    </Column>
  );
}
