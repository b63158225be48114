import { Button, Stack } from "@mantine/core";
import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { ErrorNotice } from "./ErrorNotice";
import { QueryContent } from "./QueryContent";

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  emptyState: ReactNode;
  children: (items: Item[]) => ReactNode;
}

export function PagedList<Item>({ query, emptyState, children }: PagedListProps<Item>) {
  return (
    <QueryContent query={query} skeletonRowCount={8}>
      {({ pages }) => {
        const items = pages.flatMap((page) => page.items);
        if (items.length === 0) return emptyState;
        return (
          <>
            {children(items)}
            {query.hasNextPage && (
              <Stack align="center" p="md">
                {query.isFetchNextPageError && <ErrorNotice error={query.error} />}
                <Button
                  variant="default"
                  loading={query.isFetchingNextPage}
                  onClick={() => query.fetchNextPage()}
                >
                  Show more
                </Button>
              </Stack>
            )}
          </>
        );
      }}
    </QueryContent>
  );
}
