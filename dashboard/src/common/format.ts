import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/utils/duration";
import { formatNumber, formatRupees } from "@/utils/formatNumber";

const LAKH = 100_000;
const CRORE = 100 * LAKH;

/** "1 hotspot" or "1,204 hotspots"; `noun` must take the plural "s". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? "" : "s"}`;
}

function formatMultiple(value: number, unit: number): string {
  return formatNumber(Math.round((value / unit) * 10) / 10);
}

/** "₹96,000", "₹6.4 lakh" or "₹1.2 crore" */
export function formatRupeesCompact(value: number): string {
  if (value >= CRORE) return `₹${formatMultiple(value, CRORE)} crore`;
  return value >= LAKH ? `₹${formatMultiple(value, LAKH)} lakh` : formatRupees(Math.round(value));
}

/** "< 1 min", "12 min", "5.2 h" or "3 days" */
export function formatDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) return "< 1 min";
  if (durationMs < HOUR_MS) return `${Math.floor(durationMs / MINUTE_MS)} min`;
  if (durationMs < 2 * DAY_MS) return `${formatMultiple(durationMs, HOUR_MS)} h`;
  return formatCount(Math.floor(durationMs / DAY_MS), "day");
}

export function formatAreaKm2(areaKm2: number): string {
  return `${formatNumber(Math.round(areaKm2))} km²`;
}
