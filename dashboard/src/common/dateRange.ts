import dayjs, { extend } from "dayjs";
import timezone from "dayjs/plugin/timezone";
import utc from "dayjs/plugin/utc";

extend(utc);
extend(timezone);

const DATE_FORMAT = "YYYY-MM-DD";

export const MAX_STATISTICS_DAY_COUNT = 366;

/** Calendar days in the state's time zone, both inclusive, as YYYY-MM-DD. */
export interface DateRange {
  from: string;
  to: string;
}

export function getToday(timeZone: string, now: number): string {
  return dayjs(now).tz(timeZone).format(DATE_FORMAT);
}

export function addDays(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, "day").format(DATE_FORMAT);
}

export function getRangeEndingOn(to: string, dayCount: number): DateRange {
  return { from: addDays(to, 1 - dayCount), to };
}

/** Converts calendar days to the API's instants, of which `to` is exclusive. */
export function toPeriod({ from, to }: DateRange, timeZone: string) {
  return {
    from: dayjs.tz(from, timeZone).toISOString(),
    to: dayjs.tz(addDays(to, 1), timeZone).toISOString(),
  };
}

/** Returns undefined unless both dates are present and in order. */
export function parseDateRange({ from, to }: Partial<DateRange>): DateRange | undefined {
  return from && to && from <= to ? { from, to } : undefined;
}
