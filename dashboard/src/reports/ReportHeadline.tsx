import { Group, Text } from "@mantine/core";
import { IoWarning } from "react-icons/io5";

import type { Report } from "@/api/types";
import { getReportMeasure, getReportTitle, getUrgentLabels } from "@/domain/reportSummary";
import { joinParts } from "@/utils/text";

import { TonePill } from "../common/TonePill";
import { t } from "../i18n";

export function ReportHeadline({ report }: { report: Report }) {
  return (
    <Group gap="2px 8px">
      <Text ff="heading" fw={600}>
        {joinParts(getReportTitle(report, t), getReportMeasure(report, t))}
      </Text>
      {getUrgentLabels(report, t).map((label) => (
        <TonePill key={label} label={label} icon={IoWarning} tone="fire" />
      ))}
    </Group>
  );
}
