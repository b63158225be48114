/** "9 Mar 2027, 14:18:05 IST": the state's time, whatever the printing computer's time zone. */
export function formatEvidenceTime(time: string | number, timeZone: string): string {
  const format = new Intl.DateTimeFormat("en-IN", {
    dateStyle: "medium",
    timeStyle: "long",
    hourCycle: "h23",
    timeZone,
  });
  return format.format(new Date(time));
}
