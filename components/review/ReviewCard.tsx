import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Report } from "@/api/types";
import { AttachmentThumbnail } from "@/components/attachments/AttachmentThumbnail";
import { Pill } from "@/components/common/Pill";
import { FLAG_ICONS } from "@/components/reports/icons";
import { ReportCard } from "@/components/reports/ReportCard";
import { StatusPill } from "@/components/reports/StatusPill";
import { useSession } from "@/context/SignedInContext";
import {
  getReportFlags,
  getReportMeasure,
  getReportTitle,
  getUrgentLabels,
} from "@/domain/reportSummary";
import { useReportNavigation } from "@/hooks/useReportNavigation";
import { RADIUS } from "@/theme";
import { formatAge } from "@/utils/formatDate";
import { joinParts } from "@/utils/text";

export function ReviewCard({ report, now }: { report: Report; now: number }) {
  const { t } = useTranslation();
  const { openReport } = useReportNavigation();
  const { user } = useSession();
  const { id, type, status, thumbnailAttachmentId } = report;
  const showsDivision = user.role === "admin" || report.divisionId !== user.divisionId;

  return (
    <ReportCard
      type={type}
      title={joinParts(getReportTitle(report, t), getReportMeasure(report, t))}
      subtitle={joinParts(
        showsDivision && report.divisionName,
        report.authorName,
        formatAge(report.capturedAt, now, t),
      )}
      pills={
        <>
          <StatusPill status={status} />
          {getUrgentLabels(report, t).map((label) => (
            <Pill key={label} label={label} tone="fire" icon="warning" />
          ))}
          {getReportFlags(report).map((flag) => (
            <Pill
              key={flag}
              label={t(`flags.${flag}.label`)}
              tone="warning"
              icon={FLAG_ICONS[flag]}
            />
          ))}
        </>
      }
      thumbnail={
        thumbnailAttachmentId !== undefined && (
          <AttachmentThumbnail
            attachment={{ id: thumbnailAttachmentId, reportId: id }}
            style={styles.thumbnail}
          />
        )
      }
      borderColor={type === "fire" && status === "submitted" ? "fire" : undefined}
      onPress={() => openReport(id)}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 52, height: 40, borderRadius: RADIUS.sm },
});
