import { useTranslation } from "react-i18next";

import type { ReportStatus } from "@/api/types";
import { Pill } from "@/components/common/Pill";
import { STATUS_TONES } from "@/domain/tones";

import { STATUS_ICONS } from "./icons";

export function StatusPill({ status }: { status: ReportStatus }) {
  const { t } = useTranslation();
  return (
    <Pill
      label={t(`status.${status}`)}
      tone={STATUS_TONES[status]}
      icon={STATUS_ICONS[status]}
      isOutlined={status !== "draft"}
    />
  );
}
