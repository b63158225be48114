import type { TFunction } from "i18next";

import type { FireDetails, SeizureDetails, WildlifeDetails } from "@/api/types";
import { formatNumber, formatRupees } from "@/utils/formatNumber";

import type { Draft } from "./draft";
import { getCompassPoint } from "./geodesy";
import type { ReportContent } from "./reportForm";
import { getSpeciesLabel } from "./species";

export interface ReportField {
  label: string;
  value: string;
  /** Free text, which needs a row of its own. */
  isWide?: boolean;
  isUrgent?: boolean;
}

/** "Surface fire", "Timber seizure" or "Asian elephant" */
export function getReportTitle(report: ReportContent, t: TFunction): string {
  switch (report.type) {
    case "wildlife":
      return getSpeciesLabel(report.details.species, t);
    case "seizure":
      return t(`seizureTitle.${report.details.produceType}`);
    case "fire":
      return t(`fireTitle.${report.details.fireType}`);
  }
}

/** As specific as the fields that are filled in so far allow. */
export function getDraftTitle({ type, values }: Draft, t: TFunction): string {
  if (type === "wildlife" && values.species) return getSpeciesLabel(values.species, t);
  if (type === "seizure" && values.produceType) return t(`seizureTitle.${values.produceType}`);
  if (type === "fire" && values.fireType) return t(`fireTitle.${values.fireType}`);
  return t(`reportName.${type}`);
}

/** "2.5 ha", "3.4 m³" or "7 animals" */
export function getReportMeasure(report: ReportContent, t: TFunction): string {
  switch (report.type) {
    case "wildlife":
      return t("units.animals", { count: report.details.count });
    case "seizure":
      return formatQuantity(report.details, t);
    case "fire":
      return formatArea(report.details, t);
  }
}

function formatQuantity({ quantity, unit }: SeizureDetails, t: TFunction): string {
  return t(`units.${unit}`, { count: quantity, value: formatNumber(quantity) });
}

function formatArea({ areaHa }: FireDetails, t: TFunction): string {
  return t("units.hectares", { value: formatNumber(areaHa) });
}

export function formatWindSpeed(windSpeedMs: number, t: TFunction): string {
  return t("units.metresPerSecond", { value: windSpeedMs.toFixed(1) });
}

export function formatWindDirection(windDirDeg: number, t: TFunction): string {
  return t("fields.windFrom", { direction: t(`compass.${getCompassPoint(windDirDeg)}`) });
}

function formatWind({ windSpeedMs, windDirDeg }: FireDetails, t: TFunction): string {
  const speed = windSpeedMs === undefined ? "" : formatWindSpeed(windSpeedMs, t);
  const direction = windDirDeg === undefined ? "" : formatWindDirection(windDirDeg, t);
  return `${speed}\n${direction}`.trim();
}

function getWildlifeFields(details: WildlifeDetails, t: TFunction): ReportField[] {
  const signs = details.signs.map((sign) => t(`wildlifeSign.${sign}`));
  const conflicts = details.conflict.map((kind) => t(`conflictKind.${kind}`));
  return [
    { label: t("fields.count"), value: formatNumber(details.count) },
    { label: t("fields.signs"), value: signs.join(", ") },
    {
      label: t("fields.conflict"),
      value: conflicts.join(", ") || t("fields.noConflict"),
      isUrgent: conflicts.length > 0,
    },
    { label: t("fields.behaviour"), value: details.behaviour, isWide: true },
  ];
}

function getSeizureFields(details: SeizureDetails, t: TFunction): ReportField[] {
  const { valueInr, vehicleNo = "", accusedCount, caseNo = "" } = details;
  return [
    { label: t("fields.quantity"), value: formatQuantity(details, t) },
    { label: t("fields.valueInr"), value: valueInr === undefined ? "" : formatRupees(valueInr) },
    { label: t("fields.vehicleNo"), value: vehicleNo },
    { label: t("fields.accusedCount"), value: formatNumber(accusedCount) },
    { label: t("fields.caseNo"), value: caseNo },
  ];
}

function getFireFields(details: FireDetails, t: TFunction): ReportField[] {
  return [
    { label: t("fields.stage"), value: t(`fireStage.${details.stage}`) },
    { label: t("fields.areaHa"), value: formatArea(details, t) },
    {
      label: t("fields.settlement"),
      value: t(details.threatToSettlement ? "fields.atRisk" : "fields.notAtRisk"),
      isUrgent: details.threatToSettlement,
    },
    { label: t("fields.wind"), value: formatWind(details, t) },
    { label: t("fields.resources"), value: details.resources, isWide: true },
  ];
}

function getDetailFields(report: ReportContent, t: TFunction): ReportField[] {
  switch (report.type) {
    case "wildlife":
      return getWildlifeFields(report.details, t);
    case "seizure":
      return getSeizureFields(report.details, t);
    case "fire":
      return getFireFields(report.details, t);
  }
}

/** Every filled-in field that the title does not already give. */
export function getReportFields(report: ReportContent, t: TFunction): ReportField[] {
  const notes = { label: t("fields.notes"), value: report.notes ?? "", isWide: true };
  return [...getDetailFields(report, t), notes].filter(({ value }) => value !== "");
}

/** What makes a report urgent: "Settlement at risk", "Human injury", "Carcass". */
export function getUrgentLabels(report: ReportContent, t: TFunction): string[] {
  if (report.type === "fire") {
    return report.details.threatToSettlement ? [t("fields.settlementAtRisk")] : [];
  }
  if (report.type === "seizure") return [];
  const labels: string[] = report.details.conflict.map((kind) => t(`conflictKind.${kind}`));
  return report.details.signs.includes("carcass") ? [...labels, t("wildlifeSign.carcass")] : labels;
}

const REPORT_FLAGS = ["lowAccuracy", "locationEdited", "clockSkew", "locationMocked"] as const;

export type ReportFlag = (typeof REPORT_FLAGS)[number];

/** The reasons to doubt a report's position or time; `flags.<flag>` in the catalogue words them. */
export function getReportFlags(report: Partial<Record<ReportFlag, boolean>>): ReportFlag[] {
  return REPORT_FLAGS.filter((flag) => report[flag]);
}
