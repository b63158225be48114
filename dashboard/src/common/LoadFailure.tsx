import { Button } from "@mantine/core";
import type { UseQueryResult } from "@tanstack/react-query";
import { IoCloudOffline, IoRefresh } from "react-icons/io5";

import { getErrorMessage } from "../api/errorMessage";
import { t } from "../i18n";
import { StateMessage } from "./StateMessage";

export type QueryStatus<Data = unknown> = Pick<
  UseQueryResult<Data>,
  "data" | "error" | "isFetching"
> & {
  refetch: () => unknown;
};

export function LoadFailure({ query }: { query: QueryStatus }) {
  return (
    <StateMessage
      icon={IoCloudOffline}
      tone="danger"
      title="Could not load this"
      hint={getErrorMessage(query.error)}
      action={
        <Button
          variant="default"
          leftSection={<IoRefresh size={18} />}
          loading={query.isFetching}
          onClick={() => query.refetch()}
        >
          {t("common.retry")}
        </Button>
      }
    />
  );
}
