import { Button } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IoDocumentText } from "react-icons/io5";
import { Link, useParams } from "react-router";

import { hasErrorCode } from "@/api/errors";
import type { ReportDetail } from "@/api/types";
import { SECOND_MS } from "@/utils/duration";

import { api, callApi } from "../api/client";
import { QueryContent } from "../common/QueryContent";
import { StateMessage } from "../common/StateMessage";

/** Loads the report that the URL names. */
export function ReportLoader({ children }: { children: (report: ReportDetail) => ReactNode }) {
  const { id = "" } = useParams();
  const query = useQuery({
    queryKey: ["report", id],
    queryFn: () => callApi(api.GET("/reports/{id}", { params: { path: { id } } })),
    // Photos and comments keep arriving after the record.
    refetchInterval: ({ state }) => state.data !== undefined && 5 * SECOND_MS,
  });

  if (hasErrorCode(query.error, "not_found", "validation_failed")) {
    return (
      <StateMessage
        icon={IoDocumentText}
        tone="neutral"
        title="Report not found"
        hint="The link is wrong, or the report belongs to another division."
        action={
          <Button component={Link} to="/reports">
            Go to Reports
          </Button>
        }
      />
    );
  }
  return (
    <QueryContent query={query} skeletonRowCount={8}>
      {children}
    </QueryContent>
  );
}
