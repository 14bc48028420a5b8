/** Player Profile. */
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../src/api/hooks';
import { ChallengeNotice } from '../../../src/components/players/ChallengeNotice';
import { PlayerActions } from '../../../src/components/players/PlayerActions';
import { PlayerLevel } from '../../../src/components/players/PlayerLevel';
import { PlayerSummary } from '../../../src/components/players/PlayerSummary';
import { PlayerWeek } from '../../../src/components/players/PlayerWeek';
import { SafetyMenu } from '../../../src/components/safety/SafetyMenu';
import { Loaded, Notice, Screen, SectionHeading } from '../../../src/components/ui';
import { useMe } from '../../../src/contexts/MeContext';
import { goBack } from '../../../src/utils/navigation';

export { ErrorBoundary } from '../../../src/components/shell/ErrorBoundary';

export default function PlayerScreen(): ReactNode {
  const { t } = useTranslation('players');
  const { id, sport } = useLocalSearchParams<{ id: string; sport?: string }>();
  const query = useApiQuery('GET /players/:id', { params: { id } });
  const isMine = useMe().id === id;
  const other = isMine ? undefined : query.data;
  const isGone = query.error?.status === 404;

  return (
    <Screen
      back
      title={t('title')}
      right={other && <SafetyMenu player={other} onBlocked={goBack} />}
      footer={other && !isGone && <PlayerActions player={other} sport={sport} />}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>
        {(player) => (
          <>
            {isMine && <Notice icon="eye" text={t('own')} />}
            <PlayerSummary player={player} />
            {!isMine && <ChallengeNotice player={player} />}
            <SectionHeading icon="podium" title={t('levels.title')} />
            {[...player.levels]
              .sort((a, b) => Number(b.sport === sport) - Number(a.sport === sport))
              .map((level) => (
                <PlayerLevel key={level.sport} player={player} level={level} />
              ))}
            <SectionHeading icon="calendar" title={t('week.title')} />
            <PlayerWeek slots={player.slots} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
