import { createI18n } from "@/bootstrap/i18n";

import { formatAge, formatDateTime, formatRecentDateTime } from "./formatDate";

const i18n = createI18n();
const NOW = Date.parse("2027-03-09T14:20+05:30");

test.each([
  ["2027-03-09T00:05+05:30", "Today, 00:05"],
  ["2027-03-08T23:55+05:30", "Yesterday, 23:55"],
  ["2027-03-07T09:12+05:30", "7 Mar, 09:12"],
  ["2026-12-31T09:12+05:30", "31 Dec 2026, 09:12"],
])("formats %s as %s", (time, expected) => {
  expect(formatRecentDateTime(time, NOW, i18n.t)).toBe(expected);
});

test("names the month in Odia", () => {
  expect(formatDateTime(NOW, i18n.getFixedT("or"))).toBe("9 ମାର୍ଚ୍ଚ 2027, 14:20");
});

test("gives a time ahead of the phone's clock no negative age", () => {
  expect(formatAge("2027-03-09T15:00+05:30", NOW, i18n.t)).toBe("just now");
});
