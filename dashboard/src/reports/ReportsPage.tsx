import { useInfiniteQuery } from "@tanstack/react-query";
import { IoDocumentText } from "react-icons/io5";

import { SECOND_MS } from "@/utils/duration";
import { joinParts } from "@/utils/text";

import { api, callApi } from "../api/client";
import { CURSOR_PAGINATION } from "../api/queries";
import { useSession } from "../auth/sessionContext";
import { NoMatch } from "../common/NoMatch";
import { PagedList } from "../common/PagedList";
import { Panel } from "../common/Panel";
import { StateMessage } from "../common/StateMessage";
import { PageHeader } from "../shell/PageHeader";
import { ExportMenu } from "./ExportMenu";
import { ReportFilterBar } from "./ReportFilterBar";
import { ReportTable } from "./ReportTable";
import { useReportFilters } from "./useReportFilters";

export function ReportsPage() {
  const { scopeName } = useSession();
  const reportFilters = useReportFilters();
  const { apiFilter, hasFilters, clearFilters } = reportFilters;
  const query = useInfiniteQuery({
    queryKey: ["reports", apiFilter],
    queryFn: ({ pageParam: cursor }) =>
      callApi(api.GET("/reports", { params: { query: { ...apiFilter, cursor } } })),
    ...CURSOR_PAGINATION,
    refetchInterval: 15 * SECOND_MS,
  });
  const emptyState = hasFilters ? (
    <NoMatch title="No matching reports" onClear={clearFilters} />
  ) : (
    <StateMessage
      icon={IoDocumentText}
      title="No reports yet"
      hint="Field staff file reports in the Machan app."
    />
  );

  return (
    <>
      <PageHeader title="Reports" subtitle={joinParts(scopeName, "Newest first")}>
        <ExportMenu apiFilter={apiFilter} />
      </PageHeader>
      <ReportFilterBar {...reportFilters} />
      <Panel>
        <PagedList query={query} emptyState={emptyState}>
          {(reports) => <ReportTable reports={reports} />}
        </PagedList>
      </Panel>
    </>
  );
}
