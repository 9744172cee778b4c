import { getMonthStart, getMonthWeeks } from "@/lib/calendar/month";
import { setTimeZone, TIME_ZONES } from "../../support/timeZones";

describe.each(TIME_ZONES)("in %s", (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    [0, "2025-02-23", "2025-04-05"],
    [1, "2025-02-24", "2025-04-06"],
    [6, "2025-03-01", "2025-04-04"],
  ])("with first weekday %i, March 2025 runs from %s to %s", (firstWeekday, ...expectedEnds) => {
    const dates = getMonthWeeks("2025-03-19", firstWeekday).flat();

    expect([dates[0], dates.at(-1)]).toEqual(expectedEnds);
  });

  test("the month after 31 January is February", () => {
    expect(getMonthStart("2025-01-31", 1)).toBe("2025-02-01");
  });
});
