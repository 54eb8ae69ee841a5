import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '../../theme';
import { LoadState } from './LoadState';
import { useTabBarClearance } from './Screen';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<unknown>;
  /** Undefined until the first page is there. */
  items: readonly Item[] | undefined;
  online: boolean;
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  empty: ReactElement;
}

/** Fetches the next page as the end comes near, and refreshes when pulled down. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  online,
  renderRow,
  header,
  empty,
}: PagedListProps<Item>): ReactElement {
  const [refreshing, setRefreshing] = useState(false);
  const paddingBottom = useTabBarClearance();
  const fetchMore = (): unknown => query.fetchNextPage({ cancelRefetch: false });
  const refresh = (): void => {
    setRefreshing(true);
    query.refetch().finally(() => setRefreshing(false));
  };
  return (
    <FlatList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={items ? empty : <LoadState query={query} online={online} />}
      ListFooterComponent={
        items && query.hasNextPage ? (
          <LoadState query={{ error: query.error, refetch: fetchMore }} online={online} rows={1} />
        ) : null
      }
      onEndReached={() => query.hasNextPage && !query.error && fetchMore()}
      refreshing={refreshing}
      onRefresh={refresh}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.list, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: space.xl, gap: space.md },
});
