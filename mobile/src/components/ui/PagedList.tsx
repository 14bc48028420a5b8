/** A paged query as a list, with its loading, empty and failed states. Few rows stay mounted. */
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { uniqueBy } from '../../utils/uniqueBy';
import { Column } from './Flex';
import { Outdated, Unloaded } from './Loaded';
import { Skeleton } from './Skeleton';
import { useBottomInset } from './useBottomInset';
import { usePullToRefresh } from './usePullToRefresh';

interface Props<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  keyOf: (item: Item) => string;
  renderItem: (item: Item, previous: Item | undefined) => ReactElement;
  empty: ReactNode;
  header?: ReactNode;
  /** Shown under the last page. */
  footer?: ReactNode;
  /** Rows run from edge to edge and touch. */
  flat?: boolean;
  /** What a pull reads again, if more than the list. */
  onRefresh?: () => Promise<unknown>;
  /** Called at scroll offset 0. FlatList's `onStartReached` misses a jump to that offset. */
  onScrolledToTop?: () => void;
}

export function PagedList<Item>({
  query,
  keyOf,
  renderItem,
  empty,
  header,
  footer,
  flat,
  onRefresh = query.refetch,
  onScrolledToTop,
}: Props<Item>): ReactNode {
  const { data, hasNextPage, isFetching, isFetchingNextPage, isFetchNextPageError } = query;
  const items = useMemo(() => uniqueBy(data ?? [], keyOf), [data, keyOf]);
  const paddingBottom = useBottomInset() + space.md;
  const bareTop = flat && items.length > 0 && !header && !query.error;

  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <View style={flat ? styles.flatRow : styles.row}>{renderItem(item, items[index - 1])}</View>
      )}
      ListHeaderComponent={
        <Column style={!bareTop && styles.row}>
          {header}
          {!isFetchNextPageError && <Outdated query={query} />}
        </Column>
      }
      ListEmptyComponent={
        <Column style={styles.row}>{data ? empty : <Unloaded query={query} />}</Column>
      }
      ListFooterComponent={
        <Column style={styles.row}>
          {isFetchingNextPage && <Skeleton cards={1} />}
          {isFetchNextPageError && <Outdated query={query} />}
          {data && !hasNextPage && footer}
        </Column>
      }
      onScroll={({ nativeEvent }) => {
        if (nativeEvent.contentOffset.y <= 0) onScrolledToTop?.();
      }}
      onEndReachedThreshold={1}
      onEndReached={() => {
        if (hasNextPage && !isFetchNextPageError)
          void query.fetchNextPage({ cancelRefetch: isFetching && !isFetchingNextPage });
      }}
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={8}
      windowSize={7}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md },
  row: { paddingTop: space.sm },
  flatRow: { marginHorizontal: -space.md },
});
