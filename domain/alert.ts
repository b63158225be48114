import type { TFunction } from "i18next";
import { z } from "zod";

import type { Alert } from "@/api/types";

/** What a tap on an alert opens. Push notifications carry the same fields. */
export const alertTargetSchema = z.object({
  alertId: z.string().optional(),
  reportId: z.string().optional(),
  /** "west,south,east,north" */
  bbox: z.string().optional(),
});

export type AlertTarget = z.infer<typeof alertTargetSchema>;

export function getAlertTarget({ id, reportId, parameters }: Alert): AlertTarget {
  return reportId ? { alertId: id, reportId } : { alertId: id, bbox: parameters.bbox };
}

export function isUrgentAlert({ kind }: Alert): boolean {
  return kind !== "status_changed" && kind !== "comment_added";
}

export function getAlertText(
  { kind, parameters }: Alert,
  t: TFunction,
): { title: string; body: string } {
  const { actorName: name = "", reportType = "fire", status = "submitted" } = parameters;
  const division = parameters.divisionName ?? t("alertText.unknownDivision");
  const report = t(`reportName.${reportType}`);
  switch (kind) {
    case "fire_report":
    case "human_injury_report":
    case "carcass_report":
      return {
        title: t(`alertText.${kind}`, { division }),
        body: t("alertText.reportedBy", { name }),
      };
    case "status_changed":
      return {
        title: `${report}: ${t(`status.${status}`)}`,
        body: t("alertText.updatedBy", { name }),
      };
    case "comment_added":
      return { title: t("alertText.comment_added", { name }), body: report };
    case "satellite_hotspots": {
      const { hotspotCount = 0, persistentCount = 0 } = parameters;
      const summary = t("alertText.hotspots", { count: hotspotCount, division });
      const industrial = t("alertText.industrial", { count: persistentCount });
      return {
        title: t("alertText.satellite_hotspots"),
        body: persistentCount > 0 ? `${summary}, ${industrial}` : summary,
      };
    }
  }
}
