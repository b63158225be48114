import { Button } from "@mantine/core";
import { useDidUpdate } from "@mantine/hooks";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { IoChevronForward, IoCloudOffline, IoDocumentText, IoRadio } from "react-icons/io5";
import { Link } from "react-router";

import { SECOND_MS } from "@/utils/duration";
import { formatAge } from "@/utils/formatDate";
import { joinParts } from "@/utils/text";

import { api, callApi } from "../api/client";
import { IconDisc } from "../common/IconDisc";
import { REPORT_TYPE_ICONS } from "../common/icons";
import { Panel } from "../common/Panel";
import { QueryContent } from "../common/QueryContent";
import { RowText } from "../common/RowText";
import { StateMessage } from "../common/StateMessage";
import { StatusPill } from "../common/StatusPill";
import { TonePill } from "../common/TonePill";
import { useNow } from "../common/useNow";
import { t } from "../i18n";
import { ReportHeadline } from "../reports/ReportHeadline";

const FEED_LENGTH = 5;
const POLL_INTERVAL_MS = 2.5 * SECOND_MS;

export function LatestReportsPanel({ divisionId }: { divisionId: string | undefined }) {
  const queryClient = useQueryClient();
  const now = useNow();
  const query = useQuery({
    queryKey: ["latestReports", divisionId],
    queryFn: () =>
      callApi(api.GET("/reports", { params: { query: { divisionId, limit: FEED_LENGTH } } })),
    refetchInterval: POLL_INTERVAL_MS,
  });

  // The counts, trend and pins cost more than the feed, so they follow it instead of polling as often.
  useDidUpdate(
    () =>
      void queryClient.invalidateQueries({ queryKey: ["statistics"] }, { cancelRefetch: false }),
    [query.data],
  );

  return (
    <Panel
      title="Latest reports"
      mih={400}
      caption={
        query.isError ? (
          <TonePill label="Reconnecting" icon={IoCloudOffline} tone="warning" />
        ) : (
          <TonePill label="Live" icon={IoRadio} tone="brand" />
        )
      }
      actions={
        <Button
          component={Link}
          to="/reports"
          variant="subtle"
          size="sm"
          px="xs"
          rightSection={<IoChevronForward size={16} />}
        >
          View all
        </Button>
      }
    >
      <QueryContent query={query} skeletonRowCount={FEED_LENGTH}>
        {({ items }) =>
          items.length === 0 ? (
            <StateMessage
              icon={IoDocumentText}
              title="No reports yet"
              hint="A report appears here seconds after a phone sends it."
            />
          ) : (
            items.map((report) => (
              <Link key={report.id} to={`/reports/${report.id}`} className="list-row">
                <IconDisc icon={REPORT_TYPE_ICONS[report.type]} tone={report.type} />
                <RowText
                  title={<ReportHeadline report={report} />}
                  caption={joinParts(
                    report.divisionName,
                    report.authorName,
                    formatAge(report.capturedAt, now, t),
                  )}
                />
                <StatusPill status={report.status} />
              </Link>
            ))
          )
        }
      </QueryContent>
    </Panel>
  );
}
