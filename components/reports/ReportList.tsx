import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { ActivityIndicator, RefreshControl, StyleSheet, View } from "react-native";

import { LoadFailure } from "@/components/common/LoadFailure";
import { Skeleton } from "@/components/common/Skeleton";
import { useColors } from "@/context/ThemeContext";
import type { ReportListQuery } from "@/hooks/useReportList";
import { useTabBarInset } from "@/hooks/useTabBarInset";
import { SPACING } from "@/theme";

interface Props<Item> extends FlashListProps<Item> {
  query: ReportListQuery;
  emptyState: ReactElement;
}

/** A paged list with pull to refresh and its loading, error and empty states. */
export function ReportList<Item>({ query, emptyState, ...props }: Props<Item>) {
  const { brand } = useColors();
  const paddingBottom = useTabBarInset() + SPACING.sm;
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function fetchMore(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  function renderEmptyState() {
    if (query.isPending) return <Skeleton />;
    if (!query.data) return <LoadFailure error={query.error} onRetry={query.refetch} />;
    return query.hasNextPage ? null : emptyState;
  }

  function renderFooter() {
    if (query.isFetchingNextPage) return <ActivityIndicator color={brand} style={styles.spinner} />;
    return query.hasNextPage && query.isError ? (
      <LoadFailure error={query.error} onRetry={fetchMore} />
    ) : null;
  }

  return (
    <FlashList
      contentContainerStyle={{ paddingBottom }}
      // A new report must appear at the top, not above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          colors={[brand]}
          tintColor={brand}
        />
      }
      onEndReached={fetchMore}
      onEndReachedThreshold={1}
      ListEmptyComponent={<View style={styles.emptyState}>{renderEmptyState()}</View>}
      ListFooterComponent={renderFooter()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  emptyState: { paddingHorizontal: SPACING.md },
  spinner: { margin: SPACING.md },
});
