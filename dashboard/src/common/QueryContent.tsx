import { Skeleton, Stack } from "@mantine/core";
import type { ReactNode } from "react";

import { t } from "../i18n";
import { LoadFailure, type QueryStatus } from "./LoadFailure";

interface QueryContentProps<Data> {
  query: QueryStatus<Data>;
  skeletonRowCount?: number;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, its skeleton or its failure. Data outlasts a failed refresh. */
export function QueryContent<Data>({
  query,
  skeletonRowCount = 4,
  children,
}: QueryContentProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <LoadFailure query={query} />;
  return (
    <Stack role="progressbar" aria-label={t("common.loading")} p="md" gap="sm">
      {Array.from({ length: skeletonRowCount }, (_, index) => (
        <Skeleton key={index} height={44} />
      ))}
    </Stack>
  );
}
