import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import type { RefreshControlProps } from 'react-native';

import { QueryState } from './query-view';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult;
  data: readonly Item[];
  renderItem: ListRenderItem<Item>;
  /** Shown below the items while the next page loads. */
  skeleton: ReactNode;
  refreshControl: ReactElement<RefreshControlProps> | undefined;
}

/** Fetches the next page of `query` when the end of the list comes into view. */
export function PagedList<Item extends { id: string }>({
  query,
  skeleton,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <FlashList
      {...listProps}
      keyExtractor={({ id }) => id}
      // An item inserted at the top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      onEndReached={loadNextPage}
      ListFooterComponent={
        query.hasNextPage ? (
          <QueryState
            query={{ data: undefined, error: query.error, refetch: query.fetchNextPage }}
            skeleton={skeleton}
          />
        ) : null
      }
    />
  );
}
