import { useQuery } from "@tanstack/react-query";

import { hasErrorCode } from "@/api/errors";
import { useSession, useUserServices } from "@/context/SignedInContext";
import { buildReportView } from "@/domain/reportView";
import { SECOND_MS } from "@/utils/duration";

import { useIsScreenVisible } from "./useConnectivity";
import { useReportItem } from "./useOutbox";

const ATTACHMENT_POLL_INTERVAL_MS = 5 * SECOND_MS;

export function useReportView(id: string) {
  const { reports } = useUserServices();
  const { user } = useSession();
  const item = useReportItem(id);
  const query = useQuery({
    ...reports.getDetailQuery(id),
    enabled: item?.isRecordAccepted ?? true,
    subscribed: useIsScreenVisible(),
    // The alert comes before the photos, which then appear as they arrive.
    refetchInterval: ({ state: { data } }) =>
      data && data.attachments.length < data.attachmentIds.length && ATTACHMENT_POLL_INTERVAL_MS,
  });

  // A report that has left the user's scope is not shown from the cache either.
  const isNotFound = hasErrorCode(query.error, "not_found", "validation_failed");
  const serverSources = isNotFound
    ? {}
    : { detail: query.data, listed: reports.findListedReport(id) };
  return { report: buildReportView({ ...serverSources, item, user }), item, query, isNotFound };
}
