import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { FlatList } from "react-native";

import { useRefreshControl } from "@/shared/lib/use-refresh-control";

import { ErrorState } from "./error-state";
import { QueryContent } from "./query-content";
import { ListSkeleton } from "./skeleton";

type PaginatedListProps<Item> = {
  /** The result of useCursorQuery. */
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactNode;
  /** Scrolls with the list, and stays visible while it loads or after it fails. */
  header?: ReactNode;
  /** Replaces the query's own refetch on pull-to-refresh. */
  onRefresh?: () => Promise<unknown>;
};

/** A list for use in Screen that loads its next page as its end comes into view. */
export function PaginatedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
  onRefresh = query.refetch,
}: PaginatedListProps<Item>): ReactNode {
  const { data, error, hasNextPage, isFetchNextPageError, fetchNextPage } = query;
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <FlatList
      data={data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      onEndReached={() => {
        if (hasNextPage && !query.isFetchingNextPage && !isFetchNextPageError) void fetchNextPage();
      }}
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 20, paddingBottom: 24 }}
      ListHeaderComponent={
        <>
          {header}
          <QueryContent query={{ ...query, error: isFetchNextPageError ? null : error }}>
            {(items) => items.length === 0 && emptyState}
          </QueryContent>
        </>
      }
      ListFooterComponent={
        <>
          {isFetchNextPageError && <ErrorState error={error} onRetry={fetchNextPage} />}
          {query.isFetchingNextPage && <ListSkeleton rowCount={1} />}
        </>
      }
    />
  );
}
