/** One match, with every action that applies to it. */
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useApiQuery } from '../../../src/api/hooks';
import { mainActionOf, MatchActions } from '../../../src/components/matches/MatchActions';
import { MatchDetails } from '../../../src/components/matches/MatchDetails';
import { SafetyMenu } from '../../../src/components/safety/SafetyMenu';
import { IconButton, Loaded, Screen } from '../../../src/components/ui';

export { ErrorBoundary } from '../../../src/components/shell/ErrorBoundary';

export default function MatchScreen(): ReactNode {
  const { t } = useTranslation('matches');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('GET /matches/:id', { params: { id } });
  const scroll = useRef<ScrollView>(null);

  const match = query.data;
  const mainAction = match && mainActionOf(match);
  const chatInHeader = match?.actions.includes('chat') && mainAction !== 'cancel';

  return (
    <Screen
      back
      title={t('title')}
      scrollRef={scroll}
      onRefresh={query.refetch}
      right={
        <>
          {chatInHeader && (
            <IconButton
              icon="chatbubble-outline"
              color="onBar"
              label={t('chat')}
              onPress={() => router.navigate(`/chat/${id}`)}
            />
          )}
          {match && !match.partner.deleted && <SafetyMenu player={match.partner} matchId={id} />}
        </>
      }
      footer={mainAction && <MatchActions key={id} match={match} />}
    >
      <Loaded query={query}>
        {(loaded) => (
          <MatchDetails
            key={id}
            match={loaded}
            onRequestSent={() => scroll.current?.scrollTo({ y: 0 })}
          />
        )}
      </Loaded>
    </Screen>
  );
}
