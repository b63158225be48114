import dayjs from "dayjs";
import type { TFunction } from "i18next";

/** Epoch milliseconds or an RFC 3339 string. */
type Time = number | string;

// Month and weekday names come from the catalogue, because dayjs has no Odia locale.
function formatDayAndMonth(time: Time, t: TFunction): string {
  const date = dayjs(time);
  return `${date.date()} ${t("date.months", { returnObjects: true })[date.month()]}`;
}

export function formatTime(time: Time): string {
  return dayjs(time).format("HH:mm");
}

/** "9 Mar 2027" */
export function formatDate(time: Time, t: TFunction): string {
  return `${formatDayAndMonth(time, t)} ${dayjs(time).year()}`;
}

/** "9 Mar 2027, 14:18" */
export function formatDateTime(time: Time, t: TFunction): string {
  return `${formatDate(time, t)}, ${formatTime(time)}`;
}

/** "Today, 14:18", "Yesterday, 17:26" or "7 Mar, 09:12" */
export function formatRecentDateTime(time: Time, now: number, t: TFunction): string {
  const date = dayjs(time);
  if (date.isSame(now, "day")) return `${t("date.today")}, ${formatTime(time)}`;
  if (date.add(1, "day").isSame(now, "day")) return `${t("date.yesterday")}, ${formatTime(time)}`;
  if (date.isSame(now, "year")) return `${formatDayAndMonth(time, t)}, ${formatTime(time)}`;
  return formatDateTime(time, t);
}

/** "14:18" on the same day, otherwise "7 Mar, 09:12" */
export function formatShortDateTime(time: Time, now: number, t: TFunction): string {
  return dayjs(time).isSame(now, "day")
    ? formatTime(time)
    : `${formatDayAndMonth(time, t)}, ${formatTime(time)}`;
}

/** "just now", "12 min ago", "2 h ago" or "3 days ago" */
export function formatAge(time: Time, now: number, t: TFunction): string {
  const minuteCount = dayjs(now).diff(time, "minute");
  const hourCount = dayjs(now).diff(time, "hour");
  if (minuteCount < 1) return t("date.justNow");
  if (hourCount < 1) return t("date.minutesAgo", { count: minuteCount });
  if (hourCount < 48) return t("date.hoursAgo", { count: hourCount });
  return t("date.daysAgo", { count: dayjs(now).diff(time, "day") });
}
