import { formatDate, formatRelativeDate, formatTime } from "@/lib/dates/formatDate";
import { setTimeZone, TIME_ZONES } from "../../support/timeZones";

test.each(TIME_ZONES)("shows the same date in %s", (timeZone) => {
  setTimeZone(timeZone);

  expect(formatDate("2025-03-01", "2025-03-19")).toBe("Sat, Mar 1");
});

test("adds the year when it is not the current one", () => {
  expect(formatDate("2026-01-02", "2025-12-30")).toBe("Fri, Jan 2, 2026");
});

test("formats a time in the device's locale", () => {
  expect(formatTime("20:05")).toMatch(/^8:05\sPM$/);
});

test.each([
  ["2025-03-17", "2 days ago"],
  ["2025-03-18", "Yesterday"],
  ["2025-03-19", "Today"],
  ["2025-03-20", "Tomorrow"],
  ["2025-03-22", "In 3 days"],
])("describes %s relative to 2025-03-19 as %s", (date, expected) => {
  expect(formatRelativeDate(date, "2025-03-19")).toBe(expected);
});
