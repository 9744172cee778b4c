import fc from "fast-check";
import { buildIncubation } from "@/dev/scenarios/factories";
import { incubationSchema } from "@/lib/incubation/schema";
import { assertProperty } from "../../support/properties";

function isValid(overrides) {
  return incubationSchema.safeParse(buildIncubation(overrides)).success;
}

test("accepts exactly the offsets with 1 ≤ candle < stop ≤ pip ≤ period ≤ 90", () => {
  const day = fc.constantFrom(0, 1, 2, 18, 90, 91);

  assertProperty(
    fc.property(day, day, day, day, (candleDay, stopRotationDay, pipDay, periodDays) => {
      const isOrdered = candleDay < stopRotationDay && stopRotationDay <= pipDay && pipDay <= periodDays;
      expect(isValid({ candleDay, stopRotationDay, pipDay, periodDays })).toBe(
        isOrdered && candleDay >= 1 && periodDays <= 90,
      );
    }),
    2000,
  );
});

test("accepts exactly the counts with hatched ≤ fertile ≤ set ≤ 500", () => {
  const count = fc.constantFrom(0, 1, 10, 11, 500, 501);

  assertProperty(
    fc.property(count, fc.option(count), fc.option(count), (eggsSet, eggsFertile, eggsHatched) => {
      const isOrdered = (eggsFertile ?? 0) <= eggsSet && (eggsHatched ?? 0) <= (eggsFertile ?? eggsSet);
      expect(isValid({ eggsSet, eggsFertile, eggsHatched })).toBe(isOrdered && eggsSet <= 500);
    }),
  );
});

test.each([
  { incTempF: 89.9 },
  { hatchTempF: 105.1 },
  { incRH: 9 },
  { hatchRH: 50.5 },
  { runNumber: 0 },
  { setDate: "2025-02-30" },
  { turningTimes: ["25:00"] },
])("rejects %j", (overrides) => {
  expect(isValid(overrides)).toBe(false);
});
