import nodeIcal from "node-ical";
import { buildIncubation } from "@/dev/scenarios/factories";
import { formatICalendar } from "@/lib/calendar/iCalendar";
import { getLocalDate } from "@/lib/dates/calendarDate";
import { setTimeZone, TIME_ZONES } from "../../support/timeZones";

/** Reads the export back with node-ical, which shares no code with the writer. */
function exportEvents(run) {
  const text = formatICalendar([run], new Date("2025-03-05T10:00"));
  return Object.values(nodeIcal.sync.parseICS(text)).filter(({ type }) => type === "VEVENT");
}

test.each(TIME_ZONES)("writes one-day events on the milestone dates in %s", (timeZone) => {
  setTimeZone(timeZone);

  expect(
    exportEvents(buildIncubation()).map(({ datetype, start, end }) => [
      datetype,
      getLocalDate(start),
      getLocalDate(end),
    ]),
  ).toEqual([
    ["date", "2025-03-08", "2025-03-09"],
    ["date", "2025-03-19", "2025-03-20"],
    ["date", "2025-03-21", "2025-03-22"],
    ["date", "2025-03-22", "2025-03-23"],
  ]);
});

test.each(['Barn, "big"; one', "two\nlines", "x\nEND:VEVENT", "Étable 🐣🐣🐣🐣🐣🐣🐣🐣🐣🐣🐣🐣🐣🐣"])(
  "keeps the name %j intact",
  (incubatorName) => {
    expect(exportEvents(buildIncubation({ incubatorName }))[0].summary).toBe(
      `Candle: Chicken (Run 1 – ${incubatorName})`,
    );
  },
);

test("an edited run keeps its event ids, with a higher sequence", () => {
  const run = buildIncubation();
  const [originalEvent] = exportEvents(run);

  const [editedEvent] = exportEvents({ ...run, candleDay: 9, updatedAt: "2025-03-04T00:00:00.000Z" });

  expect(editedEvent.uid).toBe(originalEvent.uid);
  expect(Number(editedEvent.sequence)).toBeGreaterThan(Number(originalEvent.sequence));
});
