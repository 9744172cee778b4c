import fc from "fast-check";
import { addDays, countDaysBetween, getLocalDate, getLocalInstant, getLocalTime } from "@/lib/dates/calendarDate";
import { assertProperty, isoDateArbitrary } from "../../support/properties";
import { setTimeZone, TIME_ZONES } from "../../support/timeZones";

test("setTimeZone changes the zone that Date uses", () => {
  setTimeZone("Pacific/Kiritimati");

  expect(new Date("2025-03-01T00:00Z").getTimezoneOffset()).toBe(-14 * 60);
});

describe.each(TIME_ZONES)("in %s", (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test("countDaysBetween inverts addDays", () => {
    assertProperty(
      fc.property(isoDateArbitrary, fc.integer({ min: -400, max: 400 }), (date, dayCount) => {
        expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
      }),
    );
  });

  test("a local instant stays on its date at both ends of the day", () => {
    assertProperty(
      fc.property(isoDateArbitrary, fc.constantFrom("00:00", "00:15", "23:59"), (date, time) => {
        expect(getLocalDate(getLocalInstant(date, time))).toBe(date);
      }),
    );
  });

  test("08:00 is 08:00 on every date", () => {
    assertProperty(
      fc.property(isoDateArbitrary, (date) => {
        expect(getLocalTime(getLocalInstant(date, "08:00"))).toBe("08:00");
      }),
    );
  });
});
