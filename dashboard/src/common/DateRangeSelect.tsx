import { DatePickerInput, type DatesRangeValue } from "@mantine/dates";
import { useState } from "react";
import { IoCalendarOutline } from "react-icons/io5";

import { useSession } from "../auth/sessionContext";
import { addDays, getRangeEndingOn, getToday, type DateRange } from "./dateRange";
import { useNow } from "./useNow";

const PRESET_DAY_COUNTS = {
  Today: 1,
  "Last 7 days": 7,
  "Last 30 days": 30,
  "Last 90 days": 90,
  "Last 12 months": 365,
};

interface DateRangeSelectProps {
  value: DateRange | undefined;
  /** Without a limit, the range is optional. */
  maxDayCount?: number;
  onChange: (range: Partial<DateRange>) => void;
}

export function DateRangeSelect({ value, maxDayCount, onChange }: DateRangeSelectProps) {
  const today = getToday(useSession().config.timeZone, useNow());
  // The first of the two clicks that choose a range.
  const [firstDate, setFirstDate] = useState<string | null>(null);

  const presets = Object.entries(PRESET_DAY_COUNTS).map(([label, dayCount]) => ({
    label,
    value: [getRangeEndingOn(today, dayCount).from, today] as [string, string],
  }));
  const activePreset = presets.find(
    ({ value: [from, to] }) => from === value?.from && to === value.to,
  );

  function handleChange([from, to]: DatesRangeValue<string>) {
    const isAbandoned = firstDate !== null && from === null;
    setFirstDate(to === null ? from : null);
    if (from && to) onChange({ from, to });
    else if (!from && !isAbandoned) onChange({ from: undefined, to: undefined });
  }

  function isOutOfReach(date: string): boolean {
    if (!firstDate || !maxDayCount) return false;
    return date <= addDays(firstDate, -maxDayCount) || date >= addDays(firstDate, maxDayCount);
  }

  return (
    <DatePickerInput
      type="range"
      aria-label="Dates"
      placeholder="Any date"
      valueFormat="D MMM YYYY"
      leftSection={<IoCalendarOutline size={18} />}
      miw={125}
      allowSingleDateInRange
      clearable={maxDayCount === undefined}
      clearButtonProps={{ "aria-label": "Clear dates" }}
      popoverProps={{ shadow: "md", position: "bottom-end" }}
      maxDate={today}
      excludeDate={isOutOfReach}
      presets={presets}
      valueFormatter={activePreset && !firstDate ? () => activePreset.label : undefined}
      value={firstDate ? [firstDate, null] : [value?.from ?? null, value?.to ?? null]}
      onChange={handleChange}
    />
  );
}
