import type { ReportStatus, ReportType } from "@/api/types";
import type { IconName } from "@/components/common/Icon";
import type { ReportFlag } from "@/domain/reportSummary";

export const REPORT_TYPE_ICONS: Record<ReportType, IconName> = {
  wildlife: "paw",
  seizure: "cube",
  fire: { material: "fire" },
};

export const STATUS_ICONS: Record<ReportStatus, IconName> = {
  draft: "document",
  submitted: "paper-plane",
  acknowledged: "checkmark-circle",
  action_taken: "shield-checkmark",
  closed: "lock-closed",
  rejected: "close-circle",
};

export const FLAG_ICONS: Record<ReportFlag, IconName> = {
  lowAccuracy: { material: "crosshairs-question" },
  locationEdited: "move",
  clockSkew: "time",
  locationMocked: "warning",
};
