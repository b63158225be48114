import { useTranslation } from "react-i18next";

import { Icon } from "@/components/common/Icon";
import type { SubmittedRow } from "@/domain/myReports";
import { getReportMeasure, getReportTitle } from "@/domain/reportSummary";
import { getFailureText } from "@/domain/syncText";
import { useSyncState } from "@/hooks/useOutbox";
import { useReportNavigation } from "@/hooks/useReportNavigation";
import { formatRecentDateTime } from "@/utils/formatDate";
import { joinParts } from "@/utils/text";

import { FailureActions } from "./FailureActions";
import { ReportCard } from "./ReportCard";
import { StatusPill } from "./StatusPill";
import { SyncPill } from "./SyncPill";
import { UploadMeter } from "./UploadMeter";

export function SubmittedCard({ row, now }: { row: SubmittedRow; now: number }) {
  const { t } = useTranslation();
  const { id, record, item, status } = row;
  const { openReport } = useReportNavigation();
  const syncState = useSyncState(item);
  const hasFailed = syncState === "failed";

  return (
    <ReportCard
      type={record.type}
      title={getReportTitle(record, t)}
      subtitle={joinParts(
        formatRecentDateTime(record.capturedAt, now, t),
        getReportMeasure(record, t),
      )}
      pills={
        <>
          <SyncPill item={item} />
          {item && <UploadMeter item={item} />}
          {(syncState === "synced" || status !== "submitted") && <StatusPill status={status} />}
        </>
      }
      note={item && getFailureText(item, t)}
      trailing={<Icon name="chevron-forward" color="textSecondary" />}
      footerActions={item && hasFailed && <FailureActions key={id} item={item} />}
      borderColor={hasFailed ? "danger" : undefined}
      onPress={() => openReport(id)}
    />
  );
}
