import { itemsOf } from '@pg-booking/client';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { Button } from './Button';
import { ErrorState, Loading, type QueryState } from './States';
import { usePullToRefresh } from './usePullToRefresh';

interface PagedListProps<Item> {
  query: QueryState<{ pages: { items: Item[] }[] }> & { hasNextPage: boolean; fetchNextPage: () => unknown };
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
}

/** A virtual list over a paged query, with its loading, empty and error states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
}: PagedListProps<Item>) {
  const { currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } = query;
  const items = useMemo(() => itemsOf(currentData), [currentData]);
  const pullToRefresh = usePullToRefresh(refetch);
  useRefetchOnFocus(query);
  const waiting = error && !isFetching ? <ErrorState error={error} onRetry={refetch} /> : <Loading />;

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View className="px-6 pb-4">{renderItem(item)}</View>}
      ListHeaderComponent={<View className="gap-4 px-6 py-3">{header}</View>}
      ListEmptyComponent={currentData ? empty : waiting}
      ListFooterComponent={
        <View className="pb-6">
          {hasNextPage && (
            <Button variant="link" label="Show more" busy={isFetching} onPress={fetchNextPage} />
          )}
        </View>
      }
      onEndReached={() => hasNextPage && !isFetching && !error && fetchNextPage()}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      {...pullToRefresh}
    />
  );
}
