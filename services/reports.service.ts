import { type InfiniteData, infiniteQueryOptions, queryOptions } from "@tanstack/react-query";

import { getAttachmentPath } from "@/api/client";
import { throwNetworkError } from "@/api/errors";
import type { AttachmentSize, operations, Report, ReportPage, StatusInput } from "@/api/types";
import type { Device } from "@/device/types";
import { LocalError } from "@/domain/errors";
import type { AttachmentReference, AttachmentView } from "@/domain/reportView";

import type { ApiService } from "./api.service";
import type { QueryCacheService } from "./queryCache.service";

export type ReportFilter = Omit<
  NonNullable<operations["listReports"]["parameters"]["query"]>,
  "cursor"
>;

export type ReportsService = ReturnType<typeof createReportsService>;

/** Reads and changes the reports that the server holds. */
export function createReportsService(
  { files, sharing }: Device,
  api: ApiService,
  { queryClient }: QueryCacheService,
) {
  function getListQuery(filter: ReportFilter) {
    return infiniteQueryOptions({
      queryKey: ["reports", "list", filter],
      queryFn: ({ pageParam: cursor }) =>
        api.call((client) =>
          client.GET("/reports", { params: { query: { ...filter, cursor: cursor || undefined } } }),
        ),
      initialPageParam: "",
      getNextPageParam: (page) => page.nextCursor,
    });
  }

  function getDetailQuery(id: string) {
    return queryOptions({
      queryKey: ["reports", "detail", id],
      queryFn: () =>
        api.call((client) => client.GET("/reports/{id}", { params: { path: { id } } })),
    });
  }

  function getCountsQuery(divisionId?: string) {
    return queryOptions({
      queryKey: ["reports", "counts", { divisionId }],
      queryFn: () =>
        api.call((client) => client.GET("/report-counts", { params: { query: { divisionId } } })),
    });
  }

  /** Lets a report open at once, and offline, from the list that showed it. */
  function findListedReport(id: string): Report | undefined {
    return queryClient
      .getQueriesData<InfiniteData<ReportPage>>({ queryKey: ["reports", "list"] })
      .flatMap(([, data]) => data?.pages ?? [])
      .flatMap((page) => page.items)
      .find((report) => report.id === id);
  }

  function invalidateReports(): void {
    void queryClient.invalidateQueries({ queryKey: ["reports"] });
  }

  /** Reloads after a failure too: on a 409 another supervisor has moved the report. */
  async function changeStatus(id: string, body: StatusInput): Promise<void> {
    try {
      const report = await api.call((client) =>
        client.POST("/reports/{id}/status", { params: { path: { id } }, body }),
      );
      queryClient.setQueryData(getDetailQuery(id).queryKey, report);
    } finally {
      invalidateReports();
    }
  }

  /** Prefers the phone's own copy, which costs no data and shows offline. */
  function getAttachmentSource(
    { id, reportId, localPath }: AttachmentReference,
    size: AttachmentSize,
  ) {
    return localPath
      ? { uri: files.getUri(localPath) }
      : api.getRemoteSource(getAttachmentPath(reportId, id, size));
  }

  function downloadPdf({ id, reportId }: AttachmentView): Promise<string> {
    const { uri, headers } = api.getRemoteSource(getAttachmentPath(reportId, id));
    return files.download({ url: uri, headers, fileName: `${id}.pdf` }).catch(throwNetworkError);
  }

  async function openPdf(attachment: AttachmentView): Promise<void> {
    const uri = attachment.localPath
      ? files.getUri(attachment.localPath)
      : await downloadPdf(attachment);
    await sharing.openFile(uri, attachment.mime).catch((error) => {
      throw new LocalError("viewer_missing", `no app opened type ${attachment.mime}`, error);
    });
  }

  return {
    getListQuery,
    getDetailQuery,
    getCountsQuery,
    findListedReport,
    invalidateReports,
    changeStatus,
    getAttachmentSource,
    openPdf,
  };
}
