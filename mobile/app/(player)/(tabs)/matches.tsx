/** The Matches tab: Incoming, Upcoming and Past. */
import type { MatchSection } from '@tamis/shared/api/matches';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApiQuery } from '../../../src/api/hooks';
import { MatchList } from '../../../src/components/matches/MatchList';
import { Screen, Segments } from '../../../src/components/ui';
import { space } from '../../../src/constants/theme';

export { ErrorBoundary } from '../../../src/components/shell/ErrorBoundary';

const SECTIONS = ['incoming', 'upcoming', 'past'] as const;

export default function MatchesScreen(): ReactNode {
  const { t } = useTranslation(['matches', 'common']);
  const { data: waiting, isFetching } = useApiQuery('GET /matches/waiting', {});
  const [chosen, setChosen] = useState<MatchSection>();
  const showUpcoming = useCallback(() => setChosen('upcoming'), []);

  // The tab opens where something waits, and then stays put while the player deals with it.
  const section = chosen ?? SECTIONS.find((each) => waiting?.[each]) ?? 'upcoming';
  if (!chosen && !isFetching) setChosen(section);

  return (
    <Screen title={t('common:tabs.matches')} fixed>
      <View style={styles.segments}>
        <Segments
          options={SECTIONS.map((value) => ({
            value,
            label: t(`sections.${value}`),
            count: waiting?.[value],
          }))}
          value={section}
          onChange={setChosen}
        />
      </View>
      <MatchList key={section} section={section} onAccepted={showUpcoming} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: space.md, paddingTop: space.ms, paddingBottom: space.xs },
});
