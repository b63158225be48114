import type { ReportStatus } from "@/api/types";
import type { Tone } from "@/theme/tones";

export const STATUS_TONES: Record<ReportStatus, Tone> = {
  draft: "neutral",
  submitted: "info",
  acknowledged: "brand",
  action_taken: "brand",
  closed: "neutral",
  rejected: "danger",
};
