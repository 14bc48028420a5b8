/** The challenge composer. A link may propose the sport, the start and the duration. */
import { MATCH_DURATIONS } from '@tamis/shared/constants/limits';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../src/api/hooks';
import { ChallengeComposer } from '../../../src/components/composer/ChallengeComposer';
import { EmptyState, Loaded, Screen } from '../../../src/components/ui';
import { selectQuote } from '../../../src/utils/quote';

export { ErrorBoundary } from '../../../src/components/shell/ErrorBoundary';

export default function ChallengeScreen(): ReactNode {
  const { t } = useTranslation('composer');
  const link = useLocalSearchParams<{
    id: string;
    sport?: string;
    startAt?: string;
    durationMin?: string;
  }>();
  const player = useApiQuery('GET /players/:id', { params: { id: link.id } }, { staleTime: 0 });
  const firstQuote = player.data && selectQuote(player.data, link.sport);

  if (player.data && firstQuote) {
    const startAt = Date.parse(link.startAt ?? '') ? link.startAt : undefined;
    const durationMin =
      MATCH_DURATIONS.find((minutes) => String(minutes) === link.durationMin) ?? MATCH_DURATIONS[0];
    return (
      <ChallengeComposer
        player={player.data}
        firstQuote={firstQuote}
        proposed={{ startAt, durationMin }}
        reloadQuote={player.refetch}
      />
    );
  }

  return (
    <Screen back title={t('title')}>
      <Loaded query={player}>
        {({ displayName: name }) => (
          <EmptyState
            icon="tennisball-outline"
            title={t('noSport.title')}
            help={t('noSport.help', { name })}
            action={{
              label: t('noSport.action'),
              onPress: () => router.navigate('/settings/levels'),
            }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
