import dayjs from "dayjs";

import type { FireTrendDay } from "@/api/types";

/** Sums `days` into one chart row for every `daysPerRow`, labelled with the row's first day. */
export function buildTrendRows(days: FireTrendDay[], daysPerRow: number, dateFormat: string) {
  return Array.from({ length: Math.ceil(days.length / daysPerRow) }, (_, rowIndex) => {
    const rowDays = days.slice(rowIndex * daysPerRow, (rowIndex + 1) * daysPerRow);
    const sumField = (field: Exclude<keyof FireTrendDay, "date">) =>
      rowDays.reduce((sum, day) => sum + day[field], 0);
    return {
      label: dayjs(rowDays[0]?.date).format(dateFormat),
      hotspotCount: sumField("hotspotCount"),
      persistentCount: sumField("persistentCount"),
      forestCount: sumField("hotspotCount") - sumField("persistentCount"),
      fireReportCount: sumField("fireReportCount"),
    };
  });
}
