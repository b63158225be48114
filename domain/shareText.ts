import type { TFunction } from "i18next";

import { formatDateTime } from "@/utils/formatDate";

import type { ReportRecord } from "./draft";
import { getReportMeasure, getReportTitle, getUrgentLabels } from "./reportSummary";

/** A fire in English fits one SMS: under 160 characters, and no degree sign to force Unicode. */
export function buildShareText(report: ReportRecord, t: TFunction): string {
  const stage = report.type === "fire" ? [t(`fireStage.${report.details.stage}`)] : [];
  const summary = [
    getReportTitle(report, t),
    ...stage,
    getReportMeasure(report, t),
    ...getUrgentLabels(report, t),
  ];
  return [
    summary.join(", "),
    t("share.location", { position: `${report.lat.toFixed(5)}, ${report.lng.toFixed(5)}` }),
    formatDateTime(report.capturedAt, t),
  ].join("\n");
}
