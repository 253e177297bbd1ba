import { itemsOf, messageOf } from '@pg-booking/client';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { Button } from './Button';
import { ErrorState, Loading, type QueryState } from './States';
import { Text } from './Text';
import { usePullToRefresh } from './usePullToRefresh';

/** Reloading asks for every page again, in turn. Deeper than this, coming back is not worth that much data. */
const MOST_PAGES_RELOADED = 3;

interface PagedListProps<Item> {
  query: QueryState<{ pages: { items: Item[] }[] }> & { hasNextPage: boolean; fetchNextPage: () => unknown };
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
  /** Shown until the first page arrives, in place of the spinner. */
  placeholder?: ReactElement;
  /** Rows kept from an earlier visit, shown until the first page arrives. */
  savedItems?: Item[];
}

/** A virtual list over a paged query, with its loading, empty and error states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  placeholder = <Loading />,
  savedItems,
}: PagedListProps<Item>) {
  const { currentData, error, isFetching, isUninitialized, hasNextPage, fetchNextPage, refetch } = query;
  const items = useMemo(() => itemsOf(currentData), [currentData]);
  const pullToRefresh = usePullToRefresh(refetch);
  const hasFailed = Boolean(error) && !isFetching;

  const isShort = (currentData?.pages.length ?? 0) <= MOST_PAGES_RELOADED;
  const refetchIfShort = useCallback(() => isShort && refetch(), [isShort, refetch]);
  useRefetchOnFocus({ refetch: refetchIfShort, isUninitialized });

  return (
    <FlashList
      data={currentData || hasFailed ? items : (savedItems ?? items)}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View className="px-6 pb-4">{renderItem(item)}</View>}
      ListHeaderComponent={<View className="gap-4 px-6 py-3">{header}</View>}
      ListEmptyComponent={
        currentData ? empty : hasFailed ? <ErrorState error={error} onRetry={refetch} /> : placeholder
      }
      ListFooterComponent={
        <View className="px-6 pb-6">
          {hasNextPage && hasFailed && (
            <Text role="alert" variant="small" tone="muted" className="text-center">
              {messageOf(error)}
            </Text>
          )}
          {hasNextPage && (
            <Button variant="link" label="Show more" busy={isFetching} onPress={fetchNextPage} />
          )}
        </View>
      }
      onEndReached={() => hasNextPage && !isFetching && !error && fetchNextPage()}
      // In screens from the end: far enough that a slow network has answered before the user gets there.
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      {...pullToRefresh}
    />
  );
}
