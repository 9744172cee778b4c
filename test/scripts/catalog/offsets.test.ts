import { deriveOffsets } from "@/scripts/catalog/offsets";

test.each([
  [14, 5, 12, 13],
  [16, 5, 14, 15],
  [17, 6, 14, 16],
  [21, 7, 18, 20],
  [28, 9, 25, 26],
  [42, 14, 39, 39],
  [60, 20, 57, 57],
])(
  "a %i-day period candles on day %i, stops turning on %i and pips on %i",
  (periodDays, candleDay, stopRotationDay, pipDay) => {
    expect(deriveOffsets(periodDays, periodDays)).toEqual({ candleDay, stopRotationDay, pipDay, periodDays });
  },
);

test("counts only stopRotationDay back from shortestPeriodDays", () => {
  expect(deriveOffsets(30, 28)).toEqual({ ...deriveOffsets(30, 30), stopRotationDay: 25 });
});

test("orders the offsets for every period from 10 to 90 days", () => {
  for (let periodDays = 10; periodDays <= 90; periodDays++) {
    const { candleDay, stopRotationDay, pipDay } = deriveOffsets(periodDays, periodDays);

    expect(candleDay).toBeLessThan(stopRotationDay);
    expect(stopRotationDay).toBeLessThanOrEqual(pipDay);
    expect(pipDay).toBeLessThan(periodDays);
  }
});
