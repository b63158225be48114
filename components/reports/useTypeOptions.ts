import { useTranslation } from "react-i18next";

import { type ReportType, reportTypeValues } from "@/api/types";
import type { ChipOption } from "@/components/common/Chip";

import { REPORT_TYPE_ICONS } from "./icons";

export function useTypeOptions(): ChipOption<ReportType | "all">[] {
  const { t } = useTranslation();
  return [
    { value: "all", label: t("myReports.allTypes") },
    ...reportTypeValues.map((type) => ({
      value: type,
      label: t(`reportType.${type}`),
      icon: REPORT_TYPE_ICONS[type],
      iconColor: type,
    })),
  ];
}
