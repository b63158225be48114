import type { ReportStatus } from "@/api/types";
import { STATUS_TONES } from "@/domain/tones";

import { t } from "../i18n";
import { STATUS_ICONS } from "./icons";
import { TonePill } from "./TonePill";

export function StatusPill({ status }: { status: ReportStatus }) {
  return (
    <TonePill
      variant="outline"
      label={t(`status.${status}`)}
      icon={STATUS_ICONS[status]}
      tone={STATUS_TONES[status]}
    />
  );
}
