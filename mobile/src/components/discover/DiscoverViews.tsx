/** Discover within one sport: its three views, and the filters that the list and the map share. */
import type { Level } from '@tamis/shared/utils/sports';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { DISCOVER_VIEWS, type DiscoverView } from '../../hooks/useDiscoverChoices';
import { Column, Segments } from '../ui';
import { FilterBar } from './FilterBar';
import type { Filters } from './filters';
import { SearchResults } from './SearchResults';
import { SuggestionList } from './SuggestionList';

const ICONS = { list: 'list', map: 'map', suggestions: 'sparkles' } as const;

interface Props {
  /** The player's own level in the sport. */
  mine: Level;
  view: DiscoverView;
  onChooseView: (view: DiscoverView) => void;
}

export function DiscoverViews({ mine, view, onChooseView }: Props): ReactNode {
  const { t } = useTranslation('discover');
  const [filters, setFilters] = useState<Filters>({});
  const options = DISCOVER_VIEWS.map((value) => ({
    value,
    icon: ICONS[value],
    label: t(`views.${value}`),
  }));

  return (
    <>
      <Column gap="xs" style={styles.controls}>
        <Segments options={options} value={view} onChange={onChooseView} />
        {view !== 'suggestions' && (
          <FilterBar mine={mine} filters={filters} onChange={setFilters} />
        )}
      </Column>
      {view === 'suggestions' ? (
        <SuggestionList sport={mine.sport} />
      ) : (
        <SearchResults
          sport={mine.sport}
          filters={filters}
          onMap={view === 'map'}
          onClearFilters={() => setFilters({})}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.md, paddingTop: space.ms },
});
