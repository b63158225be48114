import type { TFunction } from "i18next";

// Every language uses Latin digits with Indian grouping, as the department's registers do.
const NUMBER_FORMAT = new Intl.NumberFormat("en-IN", { maximumFractionDigits: 3 });

const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

export function formatRupees(value: number): string {
  return `₹${formatNumber(value)}`;
}

export function formatBytes(bytes: number): string {
  return bytes < MEGABYTE
    ? `${Math.ceil(bytes / KILOBYTE)} KB`
    : `${(bytes / MEGABYTE).toFixed(1)} MB`;
}

export function formatDistance(distanceM: number, t: TFunction): string {
  return Math.round(distanceM) < 1000
    ? t("units.metres", { value: Math.round(distanceM) })
    : t("units.kilometres", { value: formatNumber(Math.round(distanceM / 100) / 10) });
}

/** Rounds up, so that an accuracy just over a limit never reads as the limit itself. */
export function formatAccuracy(accuracyM: number, t: TFunction): string {
  return `±${formatDistance(Math.ceil(accuracyM), t)}`;
}

export function formatLatitude(lat: number): string {
  return `${Math.abs(lat).toFixed(5)}°\u00a0${lat < 0 ? "S" : "N"}`;
}

export function formatLongitude(lng: number): string {
  return `${Math.abs(lng).toFixed(5)}°\u00a0${lng < 0 ? "W" : "E"}`;
}

export function formatPosition({ lat, lng }: { lat: number; lng: number }): string {
  return `${formatLatitude(lat)}, ${formatLongitude(lng)}`;
}
